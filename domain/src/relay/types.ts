import type { Message } from '../chat';
import type { HelpEventInput, PingInput } from '../locations';
import type { TourRole } from '../tours';

export type RelayRecord =
  | { kind: 'alert'; payload: HelpEventInput }
  | { kind: 'message'; payload: Pick<Message, 'id' | 'conversationId' | 'text' | 'sentAt'> }
  | { kind: 'ping'; payload: PingInput };

/** One login of a tour's member. */
export interface RelayDevice {
  id: string;
  /** Ed25519, in hex. */
  publicKey: string;
  userId: string;
  fullName: string;
  role: TourRole;
  isAssignedStaff: boolean;
}

/** What one phone needs to take part in a tour's relay while offline. */
export interface RelayKeys {
  tourId: string;
  /** Null until this login has registered its public key. */
  ownDevice: RelayDevice | null;
  devices: RelayDevice[];
  /** The version for new envelopes. */
  keyVersion: number;
  /** Hex keys by version, then by audience. */
  audienceKeys: Record<number, Record<string, string>>;
}

/** Only a `deferred` envelope is worth uploading again. */
export type EnvelopeUploadStatus = 'stored' | 'rejected' | 'deferred';
