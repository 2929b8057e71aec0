import {
  getRecordTimeMs,
  isTextRelayable,
  NONCE_BYTES,
  RELAY_LIMITS,
  sealRecord,
  type EnvelopeKind,
  type RelayKeys,
  type RelayRecord,
  type TourRole,
} from '@qafila/domain';

import type { Unsubscribe } from '../../utils/createObservable';
import { TEXT_MESSAGE_KIND } from '../chat/textMessageKind';
import type { DeviceServices } from '../device/DeviceServices';
import { HELP_EVENT_KIND } from '../location/helpEventKind';
import { PING_KIND } from '../location/pingKind';
import type { Outbox } from '../outbox/createOutbox';
import type { AnyOutboxKind, OutboxKind } from '../outbox/OutboxKind';
import type { Session } from '../session/createSession';

import { deleteOwnEnvelope, insertEnvelope, listOwnEnvelopes } from './envelopeStore';

const RELAYED_OUTBOX_KINDS: AnyOutboxKind[] = [HELP_EVENT_KIND, TEXT_MESSAGE_KIND, PING_KIND];

export interface PublisherOptions extends Pick<DeviceServices, 'generateRandomBytes'> {
  signingKey: string;
  getKeys: () => RelayKeys | undefined;
}

/** Offline members need these from staff, also after the server has acknowledged them. */
function isOfferedWhileOnline(role: TourRole, kind: EnvelopeKind): boolean {
  return role !== 'pilgrim' && kind !== 'ping';
}

function listRelayableRecords(outbox: Outbox, tourId: string): RelayRecord[] {
  function listQueuedPayloads<Payload>(kind: OutboxKind<Payload>): Payload[] {
    const records = outbox.listRecords(kind).filter((record) => record.tourId === tourId && !record.errorCode);
    return records.map(({ payload }) => payload);
  }

  const helpEvents = listQueuedPayloads(HELP_EVENT_KIND);
  const messages = listQueuedPayloads(TEXT_MESSAGE_KIND).filter(({ text }) => isTextRelayable(text));
  const newestPings = listQueuedPayloads(PING_KIND).slice(-1);
  return [
    ...helpEvents.map((payload): RelayRecord => ({ kind: 'alert', payload })),
    ...messages.map((payload): RelayRecord => ({ kind: 'message', payload })),
    ...newestPings.map((payload): RelayRecord => ({ kind: 'ping', payload })),
  ].filter((record) => Date.now() - getRecordTimeMs(record) < RELAY_LIMITS.envelopeAgeMs);
}

/** Keeps this phone's own envelopes in step with the outbox. It never changes the outbox. */
export function startPublisher(session: Session, options: PublisherOptions): Unsubscribe {
  const { database, outbox, realtime } = session;
  const { signingKey, getKeys, generateRandomBytes } = options;

  function deleteObsoleteEnvelopes(tourId: string, role: TourRole): void {
    const records = RELAYED_OUTBOX_KINDS.flatMap((kind) => outbox.listRecords(kind));
    for (const { outboxId, kind } of listOwnEnvelopes(database, tourId)) {
      const record = records.find(({ id }) => id === outboxId);
      const isOffered = record ? !record.errorCode : isOfferedWhileOnline(role, kind);
      if (!isOffered) deleteOwnEnvelope(database, outboxId);
    }
  }

  function sealNewRecords(keys: RelayKeys, role: TourRole): void {
    const isConnected = realtime.status.getValue() === 'connected';
    const sealedIds = new Set(listOwnEnvelopes(database, keys.tourId).map(({ outboxId }) => outboxId));
    for (const record of listRelayableRecords(outbox, keys.tourId)) {
      if (sealedIds.has(record.payload.id) || (isConnected && !isOfferedWhileOnline(role, record.kind))) continue;
      const envelope = sealRecord(record, keys, { signingKey, nonce: generateRandomBytes(NONCE_BYTES) });
      if (envelope) insertEnvelope(database, envelope, record.payload.id);
    }
  }

  function syncEnvelopes(): void {
    const keys = getKeys();
    if (!keys?.ownDevice) return;
    // This runs inside enqueueRecord, whose caller must not fail because of the relay.
    try {
      deleteObsoleteEnvelopes(keys.tourId, keys.ownDevice.role);
      sealNewRecords(keys, keys.ownDevice.role);
    } catch (error) {
      session.reportUnexpectedError(error);
    }
  }

  const triggers = [realtime.status, ...RELAYED_OUTBOX_KINDS.map((kind) => outbox.observeChanges(kind))];
  const subscriptions = triggers.map((trigger) => trigger.subscribe(syncEnvelopes));
  syncEnvelopes();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
