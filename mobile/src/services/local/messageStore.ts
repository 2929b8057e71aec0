import type { Message } from '@qafila/domain';

import type { AccountDatabase } from '../../db/accountDatabase';

/** Covers the conversations and messages tables. */
export const CHAT_TOPIC = 'chat';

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
