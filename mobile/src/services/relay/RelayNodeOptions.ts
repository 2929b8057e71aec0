import type { Envelope, EnvelopeUploadStatus, RelayDevice, SignedEnvelope } from '@qafila/domain';

import type { AccountDatabase } from '../../db/accountDatabase';
import type { Observable } from '../../utils/createObservable';
import type { RelayTransport } from '../device/relay/RelayTransport';

export interface RelayNodeOptions {
  tourId: string;
  database: AccountDatabase;
  transport: RelayTransport;
  isServerReachable: Observable<boolean>;
  findDevice: (deviceId: string) => RelayDevice | undefined;
  /** Called for each new envelope, after it has been verified and stored. */
  onEnvelope: (envelope: Envelope, sender: RelayDevice) => void;
  /** Resolves to one status per envelope, in the same order. */
  uploadEnvelopes: (envelopes: SignedEnvelope[]) => Promise<EnvelopeUploadStatus[]>;
  reportError: (error: unknown) => void;
}
