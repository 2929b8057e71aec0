import type { Message } from '@qafila/domain';
import { DatabaseError } from 'pg';

import { queryOptionalRow, queryRow, queryRows, type DatabaseClient } from '../../db/query';

export type NewMessage = Omit<Message, 'senderName' | 'isDeleted' | 'createdSequence' | 'sequence'> & {
  senderId: string;
};

const MESSAGE_COLUMNS = `
  messages.id, conversation_id AS "conversationId", sender_id AS "senderId", sender_role AS "senderRole",
  (SELECT full_name FROM users WHERE users.id = sender_id) AS "senderName",
  text, image_key AS "imageKey", sent_at AS "sentAt", via, is_deleted AS "isDeleted",
  created_sequence AS "createdSequence", sequence`;

/**
 * Numbers and inserts in one statement, so the conversation's row lock spans no round trip.
 * A stored id fails on `messages_pkey`, which also rolls the numbers back.
 */
const INSERT_MESSAGES = `
  WITH conversation AS (
    UPDATE conversations SET last_sequence = last_sequence + json_array_length($2) WHERE id = $1
    RETURNING last_sequence - json_array_length($2) AS previous_sequence
  )
  INSERT INTO messages
    (id, conversation_id, sender_id, sender_role, text, image_key, sent_at, via, created_sequence, sequence)
  SELECT id, $1, "senderId", "senderRole", text, "imageKey", "sentAt", via,
    previous_sequence + ordinality, previous_sequence + ordinality
  FROM conversation, ROWS FROM (json_to_recordset($2) AS (
    id uuid, "senderId" uuid, "senderRole" text, text text, "imageKey" text, "sentAt" timestamptz, via text
  )) WITH ORDINALITY
  RETURNING ${MESSAGE_COLUMNS}`;

export function insertMessage(client: DatabaseClient, message: NewMessage): Promise<Message> {
  return queryRow(client, INSERT_MESSAGES, [message.conversationId, JSON.stringify([message])]);
}

/** All of `messages` belong to one conversation. Returns them in the same order. */
export async function insertMessages(client: DatabaseClient, messages: readonly NewMessage[]): Promise<Message[]> {
  const rows = await queryRows<Message>(client, INSERT_MESSAGES, [
    messages[0]?.conversationId,
    JSON.stringify(messages),
  ]);
  return rows.sort((first, second) => first.sequence - second.sequence);
}

export function ignoreDuplicateId(error: unknown): undefined {
  if (error instanceof DatabaseError && error.constraint === 'messages_pkey') return undefined;
  throw error;
}

export function findMessage(client: DatabaseClient, messageId: string): Promise<Message | undefined> {
  return queryOptionalRow(client, `SELECT ${MESSAGE_COLUMNS} FROM messages WHERE id = $1`, [messageId]);
}

/** Newest first. A null `beforeSequence` starts at the newest message. */
export function listMessagesCreatedBefore(
  client: DatabaseClient,
  conversationId: string,
  beforeSequence: number | null,
  limit: number,
): Promise<Message[]> {
  return queryRows(
    client,
    `SELECT ${MESSAGE_COLUMNS} FROM messages
     WHERE conversation_id = $1 AND created_sequence < $2::bigint
     ORDER BY created_sequence DESC LIMIT $3`,
    [conversationId, beforeSequence ?? Number.MAX_SAFE_INTEGER, limit],
  );
}

/** Oldest change first. */
export function listMessagesChangedAfter(
  client: DatabaseClient,
  conversationId: string,
  afterSequence: number,
  limit: number,
): Promise<Message[]> {
  return queryRows(
    client,
    `SELECT ${MESSAGE_COLUMNS} FROM messages WHERE conversation_id = $1 AND sequence > $2 ORDER BY sequence LIMIT $3`,
    [conversationId, afterSequence, limit],
  );
}

/** Returns undefined when the message is already deleted. */
export function markMessageDeleted(client: DatabaseClient, message: Message): Promise<Message | undefined> {
  return queryOptionalRow(
    client,
    `WITH conversation AS (
       UPDATE conversations SET last_sequence = last_sequence + 1
       WHERE id = $2 AND EXISTS (SELECT FROM messages WHERE id = $1 AND NOT is_deleted)
       RETURNING last_sequence
     )
     UPDATE messages SET is_deleted = true, text = '', image_key = NULL, sequence = last_sequence
     FROM conversation WHERE id = $1
     RETURNING ${MESSAGE_COLUMNS}`,
    [message.id, message.conversationId],
  );
}
