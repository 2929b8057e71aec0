import type { Message } from '@qafila/domain';
import type { Pool } from 'pg';

import { createBatchWriter } from '../../db/batching';

import { ignoreDuplicateId, insertMessage, insertMessages, type NewMessage } from './queries';

/** Behaves as insertMessage does. */
export type MessageWriter = (message: NewMessage) => Promise<Message>;

/** Concurrent messages of a conversation share one statement, so that they do not queue for its row lock. */
export function createMessageWriter(pool: Pool): MessageWriter {
  return createBatchWriter<NewMessage, Message>(async (messages) => {
    const insertions = new Map<string, Promise<Message[] | undefined>>();
    for (const conversationId of new Set(messages.map((message) => message.conversationId))) {
      const conversationMessages = messages.filter((message) => message.conversationId === conversationId);
      insertions.set(
        conversationId,
        insertMessages(pool, conversationId, conversationMessages).catch(ignoreDuplicateId),
      );
    }

    return messages.map(async (message) => {
      const storedMessages = await insertions.get(message.conversationId);
      // One duplicate id rolls back the whole statement, so each of its messages is retried alone.
      return storedMessages?.find(({ id }) => id === message.id) ?? insertMessage(pool, message);
    });
  });
}
