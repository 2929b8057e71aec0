import type { Observable, Unsubscribe } from '../../utils/createObservable';
import { createRetryingTask } from '../../utils/createRetryingTask';

import type { AnyOutboxKind, OutboxContext, OutboxKind, OutboxRecord } from './OutboxKind';
import {
  deleteOutboxRecords,
  getOutboxTopic,
  insertOutboxRecord,
  listOutboxRecords,
  updateOutboxErrorCode,
  type NewOutboxRecord,
} from './outboxStore';
import { sendQueuedRecords } from './sendQueuedRecords';

/** A queue in SQLite. A record is written before it is sent, and deleted after the server acknowledges it. */
export interface Outbox {
  /** Ignores an id that is already in the outbox for `kind`. */
  enqueueRecord: <Payload>(kind: OutboxKind<Payload>, record: NewOutboxRecord<Payload>) => void;
  /** Queued and failed records, oldest first. */
  listRecords: <Payload>(kind: OutboxKind<Payload>) => OutboxRecord<Payload>[];
  /** Counts the changes to the records of `kind`. */
  observeChanges: (kind: AnyOutboxKind) => Observable<number>;
  retryRecord: (kind: AnyOutboxKind, recordId: string) => void;
  discardRecords: (kind: AnyOutboxKind, recordIds: string[]) => void;
  /** One attempt without retries, for a background task. Resolves with false when records stay queued. */
  flushKinds: (kinds: AnyOutboxKind[]) => Promise<boolean>;
  /** Sends after each change and connection, and retries with backoff, until the returned function is called. */
  maintainDelivery: () => Unsubscribe;
}

function maintainChannel(context: OutboxContext, kinds: AnyOutboxKind[]): Unsubscribe {
  const { status } = context.realtime;
  const task = createRetryingTask(
    // An offline phone needs no retry timer, because the next connection requests a run.
    async (signal) => status.getValue() === 'offline' || sendQueuedRecords(context, kinds, signal),
    context.reportUnexpectedError,
  );
  const subscriptions = [
    status.subscribe(() => status.getValue() === 'connected' && task.requestRun()),
    ...kinds.map((kind) => context.database.observeChanges(getOutboxTopic(kind)).subscribe(task.requestRun)),
  ];
  task.requestRun();

  return () => {
    task.stop();
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}

export function createOutbox(context: OutboxContext, registeredKinds: AnyOutboxKind[]): Outbox {
  const { database } = context;

  function getChannelKinds(channel: AnyOutboxKind['channel']): AnyOutboxKind[] {
    return registeredKinds.filter((kind) => kind.channel === channel);
  }

  return {
    enqueueRecord: (kind, record) => insertOutboxRecord(database, kind, record),
    listRecords: (kind) => listOutboxRecords(database, kind),
    observeChanges: (kind) => database.observeChanges(getOutboxTopic(kind)),
    retryRecord: (kind, recordId) => updateOutboxErrorCode(database, kind, [recordId], null),
    discardRecords: (kind, recordIds) => deleteOutboxRecords(database, kind, recordIds),
    flushKinds: (kinds) => sendQueuedRecords(context, kinds),
    maintainDelivery() {
      const stopDefaultChannel = maintainChannel(context, getChannelKinds('default'));
      const stopUploadChannel = maintainChannel(context, getChannelKinds('upload'));
      return () => {
        stopDefaultChannel();
        stopUploadChannel();
      };
    },
  };
}
