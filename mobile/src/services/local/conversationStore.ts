import type { Conversation } from '@qafila/domain';

import type { AccountDatabase } from '../../db/accountDatabase';

import { CHAT_TOPIC, type LocalMessage } from './messageStore';

export interface LocalConversation extends Omit<Conversation, 'lastSequence' | 'readSequence'> {
  lastMessage: LocalMessage | null;
  unreadCount: number;
  /** False until the newest page is stored. */
  isLoaded: boolean;
  /** The `cursor` of the next older page, or 0 when the phone holds the whole history. */
  historyCursor: number;
}

interface ConversationRow extends Pick<LocalConversation, 'unreadCount' | 'historyCursor'> {
  body: string;
  lastMessage: string | null;
  syncedSequence: number | null;
}

export function readConversations(database: AccountDatabase, tourId: string): LocalConversation[] {
  const rows = database.queryRows<ConversationRow>(
    `SELECT body, synced_sequence AS syncedSequence, history_cursor AS historyCursor,
       (SELECT count(*) FROM messages WHERE conversation_id = conversations.id AND is_unread) AS unreadCount,
       (SELECT body FROM messages WHERE conversation_id = conversations.id
        ORDER BY position DESC, sent_at DESC LIMIT 1) AS lastMessage
     FROM conversations WHERE tour_id = ? ORDER BY rowid`,
    [tourId],
  );
  return rows.map(({ body, lastMessage, syncedSequence, ...row }) => ({
    ...JSON.parse(body),
    ...row,
    lastMessage: lastMessage && JSON.parse(lastMessage),
    isLoaded: syncedSequence !== null,
  }));
}

export function readUnreadCountsByTourId(database: AccountDatabase): Map<string, number> {
  const rows = database.queryRows<{ tourId: string; unreadCount: number }>(
    `SELECT tour_id AS tourId, count(*) AS unreadCount
     FROM messages JOIN conversations ON conversations.id = conversation_id
     WHERE is_unread GROUP BY tour_id`,
  );
  return new Map(rows.map(({ tourId, unreadCount }) => [tourId, unreadCount]));
}

export function storeConversations(database: AccountDatabase, conversations: Conversation[]): void {
  database.runInTransaction(() => {
    for (const { lastSequence, readSequence, ...body } of conversations) {
      database.executeStatement(
        `INSERT INTO conversations (id, tour_id, body, last_sequence, read_sequence, server_read_sequence, synced_sequence)
         VALUES (?1, ?2, ?3, ?4, ?5, ?5, CASE WHEN ?4 = 0 THEN 0 END)
         ON CONFLICT (id) DO UPDATE SET body = ?3, last_sequence = max(last_sequence, ?4),
           read_sequence = max(read_sequence, ?5), server_read_sequence = ?5`,
        [body.id, body.tourId, JSON.stringify(body), lastSequence, readSequence],
      );
      // The user may have read these messages on another phone.
      database.executeStatement(
        `UPDATE messages SET is_unread = 0
         WHERE conversation_id = ? AND is_unread AND sequence IS NOT NULL AND position <= ?`,
        [body.id, readSequence],
      );
    }
  });
  database.notifyChange(CHAT_TOPIC);
}

export function markConversationRead(database: AccountDatabase, conversationId: string): void {
  database.runInTransaction(() => {
    database.executeStatement('UPDATE messages SET is_unread = 0 WHERE conversation_id = ? AND is_unread', [
      conversationId,
    ]);
    database.executeStatement(
      'UPDATE conversations SET read_sequence = synced_sequence WHERE id = ? AND synced_sequence > read_sequence',
      [conversationId],
    );
  });
  database.notifyChange(CHAT_TOPIC);
}

export function readDraftText(database: AccountDatabase, conversationId: string): string {
  const sql = 'SELECT draft_text AS text FROM conversations WHERE id = ?';
  return database.queryRows<{ text: string }>(sql, [conversationId])[0]?.text ?? '';
}

export function writeDraftText(database: AccountDatabase, conversationId: string, text: string): void {
  database.executeStatement('UPDATE conversations SET draft_text = ? WHERE id = ?', [text, conversationId]);
}

export function deleteConversationsExcept(database: AccountDatabase, keptTourIds: string[]): void {
  const isRemoved = 'tour_id NOT IN (SELECT value FROM json_each(?))';
  const parameters = [JSON.stringify(keptTourIds)];
  database.runInTransaction(() => {
    database.executeStatement(
      `DELETE FROM messages WHERE conversation_id IN (SELECT id FROM conversations WHERE ${isRemoved})`,
      parameters,
    );
    database.executeStatement(`DELETE FROM conversations WHERE ${isRemoved}`, parameters);
  });
  database.notifyChange(CHAT_TOPIC);
}
