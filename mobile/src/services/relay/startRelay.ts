import {
  clampToReceiptTime,
  findAudienceKey,
  openRecord,
  type Envelope,
  type RelayDevice,
  type RelayRecord,
} from '@qafila/domain';

import type { Unsubscribe } from '../../utils/createObservable';
import { uploadEnvelopes } from '../api/relay';
import type { RelayTransport } from '../device/relay/RelayTransport';
import { storeRelayedMessage } from '../local/messageStore';
import { storeRelayedHelpEvent, storeRelayedPing } from '../location/relayedRecords';
import type { Session } from '../session/createSession';

import { startPublisher, type PublisherOptions } from './startPublisher';
import { startRelayNode } from './startRelayNode';

interface RelayOptions extends PublisherOptions {
  tourId: string;
  transport: RelayTransport;
}

function storeRecord(session: Session, sender: RelayDevice, { kind, payload }: RelayRecord): void {
  switch (kind) {
    case 'alert':
      return storeRelayedHelpEvent(session, sender, payload);
    case 'message':
      return storeRelayedMessage(session, {
        ...payload,
        sentAt: clampToReceiptTime(payload.sentAt, new Date()),
        senderId: sender.userId,
        senderName: sender.fullName,
        senderRole: sender.role,
      });
    case 'ping':
      return storeRelayedPing(session, sender.userId, payload);
  }
}

/** Connects a relay node to the session: outbox records go out as envelopes, and readable envelopes come in. */
export function startRelay(session: Session, options: RelayOptions): Unsubscribe {
  const { tourId, transport, getKeys } = options;
  const connectionStatus = session.realtime.status;

  function storeReadableRecord(envelope: Envelope, sender: RelayDevice): void {
    const keys = getKeys();
    // A peer can echo this phone's own envelope, which is not a delivery.
    if (!keys || sender.id === keys.ownDevice?.id) return;
    const audienceKey = findAudienceKey(keys, envelope.header);
    const record = audienceKey && openRecord(envelope, sender, audienceKey);
    if (record) storeRecord(session, sender, record);
  }

  const stopPublisher = startPublisher(session, options);
  const stopNode = startRelayNode({
    tourId,
    transport,
    database: session.database,
    isServerReachable: {
      subscribe: connectionStatus.subscribe,
      getValue: () => connectionStatus.getValue() === 'connected',
    },
    findDevice: (deviceId) => getKeys()?.devices.find(({ id }) => id === deviceId),
    onEnvelope: storeReadableRecord,
    uploadEnvelopes: (envelopes) => uploadEnvelopes(session.http, tourId, envelopes),
    reportError: session.reportUnexpectedError,
  });

  return () => {
    stopNode();
    stopPublisher();
  };
}
