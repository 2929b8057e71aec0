import type { Message } from '@qafila/domain';

import type { AccountDatabase } from '../../db/accountDatabase';

import { CHAT_TOPIC } from './messageStore';

/** How far one conversation is synchronised. Move it only after storing the messages that it covers. */
export interface SyncCursor {
  conversationId: string;
  tourId: string;
  lastSequence: number;
  syncedSequence: number | null;
  readSequence: number;
  serverReadSequence: number;
}

/** Returns the conversations with changes to download or a read marker to upload. */
export function listOutdatedCursors(database: AccountDatabase): SyncCursor[] {
  return database.queryRows(
    `SELECT id AS conversationId, tour_id AS tourId, last_sequence AS lastSequence, synced_sequence AS syncedSequence,
       read_sequence AS readSequence, server_read_sequence AS serverReadSequence
     FROM conversations
     WHERE synced_sequence IS NULL OR synced_sequence < last_sequence OR server_read_sequence < read_sequence`,
  );
}

/** A change that does not directly follow the synced one leaves a gap, which listOutdatedCursors then reports. */
export function recordLiveChange(database: AccountDatabase, { conversationId, sequence }: Message): void {
  database.executeStatement(
    `UPDATE conversations SET last_sequence = max(last_sequence, ?2),
       synced_sequence = CASE WHEN synced_sequence = ?2 - 1 THEN ?2 ELSE synced_sequence END
     WHERE id = ?1`,
    [conversationId, sequence],
  );
}

export function isConversationStored(database: AccountDatabase, conversationId: string): boolean {
  return database.queryRows('SELECT 1 FROM conversations WHERE id = ?', [conversationId]).length > 0;
}

export function advanceSyncedSequence(database: AccountDatabase, conversationId: string, sequence: number): void {
  const sql = 'UPDATE conversations SET synced_sequence = max(coalesce(synced_sequence, 0), ?) WHERE id = ?';
  database.executeStatement(sql, [sequence, conversationId]);
  database.notifyChange(CHAT_TOPIC);
}

export function updateHistoryCursor(database: AccountDatabase, conversationId: string, cursor: number): void {
  database.executeStatement('UPDATE conversations SET history_cursor = ? WHERE id = ?', [cursor, conversationId]);
  database.notifyChange(CHAT_TOPIC);
}

export function updateServerReadSequence(database: AccountDatabase, conversationId: string, sequence: number): void {
  const sql = 'UPDATE conversations SET server_read_sequence = ? WHERE id = ?';
  database.executeStatement(sql, [sequence, conversationId]);
}
