import { RELAY_LIMITS, type Message } from '@qafila/domain';

import type { AccountDatabase } from '../../db/accountDatabase';

/** Covers the conversations and messages tables. */
export const CHAT_TOPIC = 'chat';

const PAGE_SIZE = 100;

export type LocalMessage = Omit<Message, 'sequence' | 'createdSequence'>;

export type RelayedMessage = Omit<LocalMessage, 'imageKey' | 'via' | 'isDeleted'>;

/** A Session satisfies this. */
export interface ChatAccount {
  userId: string;
  database: AccountDatabase;
}

function upsertServerMessage({ database, userId }: ChatAccount, message: Message): number {
  const { sequence, createdSequence, ...body } = message;
  const canBeUnread = message.senderId !== userId && !message.isDeleted;
  return database.executeStatement(
    `INSERT INTO messages (id, conversation_id, sequence, position, sent_at, body, is_unread)
     VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7 AND ?4 > coalesce((SELECT read_sequence FROM conversations WHERE id = ?2), 0))
     ON CONFLICT (id) DO UPDATE SET
       conversation_id = ?2, sequence = ?3, position = ?4, sent_at = ?5, body = ?6,
       is_unread = is_unread AND excluded.is_unread
     WHERE sequence IS NULL OR sequence < ?3`,
    [body.id, body.conversationId, sequence, createdSequence, body.sentAt, JSON.stringify(body), Number(canBeUnread)],
  );
}

/** Keeps the version with the highest sequence of each id, so repeated and reordered deliveries are harmless. */
export function storeServerMessages(account: ChatAccount, messages: Message[]): void {
  let rowCount = 0;
  account.database.runInTransaction(() => {
    for (const message of messages) rowCount += upsertServerMessage(account, message);
  });
  if (rowCount > 0) account.database.notifyChange(CHAT_TOPIC);
}

/**
 * Stores a verified message that arrived by Bluetooth, after the newest stored message. The server's copy replaces
 * it later. A known id is ignored, so a relayed copy never restores a deleted message.
 */
export function storeRelayedMessage({ database, userId }: ChatAccount, message: RelayedMessage): void {
  const body: LocalMessage = { ...message, imageKey: null, via: 'bluetooth', isDeleted: false };
  const rowCount = database.executeStatement(
    `INSERT OR IGNORE INTO messages (id, conversation_id, sent_at, body, is_unread, position)
     SELECT ?1, ?2, ?3, ?4, ?5, CAST(coalesce(max(position), 0) AS INTEGER) + 0.5
     FROM messages WHERE conversation_id = ?2`,
    [body.id, body.conversationId, body.sentAt, JSON.stringify(body), Number(body.senderId !== userId)],
  );
  if (rowCount > 0) database.notifyChange(CHAT_TOPIC);
}

/** Deletes the relayed messages that no phone can upload any more. The server lacks them, so staff cannot delete them. */
export function deleteExpiredRelayedMessages(database: AccountDatabase, now: Date): void {
  const cutoff = new Date(now.getTime() - RELAY_LIMITS.envelopeAgeMs).toISOString();
  const rowCount = database.executeStatement('DELETE FROM messages WHERE sequence IS NULL AND sent_at < ?', [cutoff]);
  if (rowCount > 0) database.notifyChange(CHAT_TOPIC);
}

export function findMessage(database: AccountDatabase, messageId: string): LocalMessage | undefined {
  const [row] = database.queryRows<{ body: string }>('SELECT body FROM messages WHERE id = ?', [messageId]);
  return row && JSON.parse(row.body);
}

/** Oldest first. A change to a message before the history cursor stays hidden until that message's page is stored. */
export function readMessages(database: AccountDatabase, conversationId: string, startPosition: number): LocalMessage[] {
  const rows = database.queryRows<{ body: string }>(
    `SELECT body FROM messages
     WHERE conversation_id = ?1 AND position >= max(?2, (SELECT history_cursor FROM conversations WHERE id = ?1))
     ORDER BY position, sent_at`,
    [conversationId, startPosition],
  );
  return rows.map(({ body }) => JSON.parse(body));
}

/** Returns the start position of the stored page that ends before `endPosition`, or 0 when it is the oldest one. */
export function findPageStart(
  database: AccountDatabase,
  conversationId: string,
  endPosition = Number.MAX_SAFE_INTEGER,
): number {
  const [firstRow, olderRow] = database.queryRows<{ position: number }>(
    'SELECT position FROM messages WHERE conversation_id = ? AND position < ? ORDER BY position DESC LIMIT 2 OFFSET ?',
    [conversationId, endPosition, PAGE_SIZE - 1],
  );
  return firstRow && olderRow ? firstRow.position : 0;
}

export function findFirstUnreadId(database: AccountDatabase, conversationId: string): string | undefined {
  const sql = 'SELECT id FROM messages WHERE conversation_id = ? AND is_unread ORDER BY position, sent_at LIMIT 1';
  return database.queryRows<{ id: string }>(sql, [conversationId])[0]?.id;
}

export function listImageKeys(database: AccountDatabase): string[] {
  const sql = `SELECT body ->> 'imageKey' AS imageKey FROM messages WHERE imageKey IS NOT NULL`;
  return database.queryRows<{ imageKey: string }>(sql).map(({ imageKey }) => imageKey);
}
