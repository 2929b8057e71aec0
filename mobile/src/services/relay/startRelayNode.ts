import { getRelayServiceUuid } from '@qafila/domain';

import type { Unsubscribe } from '../../utils/createObservable';

import { createReceiver } from './createReceiver';
import type { RelayNodeOptions } from './RelayNodeOptions';
import { startForwarder } from './startForwarder';
import { startUploader } from './startUploader';

/**
 * Carries one tour's envelopes without decrypting them. The parts share only the envelope store:
 * the receiver writes to it, and the forwarder and the uploader read from it.
 */
export function startRelayNode(options: RelayNodeOptions): Unsubscribe {
  const receiver = createReceiver(options);
  const stopTransport = options.transport.startTransport(getRelayServiceUuid(options.tourId), receiver.receiveFragment);
  const stopForwarder = startForwarder(options);
  const stopUploader = startUploader(options);

  return () => {
    stopUploader();
    stopForwarder();
    stopTransport();
    receiver.stop();
  };
}
