import type { Message } from '@qafila/domain';
import type { Pool } from 'pg';

import { createBatchLoader, createBatchWriter } from './db/batching';
import { insertPings, type PingInsertion, type ReceivedPing } from './features/locations/queries';
import { findSendAccesses, type SendAccess, type SendAccessKey } from './features/messages/findSendAccesses';
import { insertMessages, type NewMessage } from './features/messages/queries';

/** The queries of the most frequent events. Concurrent calls share one statement, outside any transaction. */
export interface BatchedQueries {
  findSendAccess: (key: SendAccessKey) => Promise<SendAccess | undefined>;
  insertMessage: (message: NewMessage) => Promise<Message>;
  insertPing: (ping: ReceivedPing) => Promise<PingInsertion>;
}

export function createBatchedQueries(pool: Pool): BatchedQueries {
  return {
    findSendAccess: createBatchLoader((keys) => findSendAccesses(pool, keys)),
    // One batch per conversation, so that a statement waits for one row lock only.
    insertMessage: createBatchWriter(
      (messages) => insertMessages(pool, messages),
      ({ conversationId }) => conversationId,
    ),
    insertPing: createBatchWriter((pings) => insertPings(pool, pings)),
  };
}
