import type { MessageInput } from '@qafila/domain';

import { queryOptionalRow, type DatabaseClient } from '../../db/query';
import { SELECT_CONVERSATION_ACCESS, type ConversationAccess } from '../conversations/queries';

export interface SendAccess extends ConversationAccess {
  isIdStored: boolean;
  /** The peer of a direct chat, or the other members who have turned group notifications on. */
  pushUserIds: string[];
}

/** Reads everything that a send depends on in one round trip, without a lock. */
export function findSendAccess(
  client: DatabaseClient,
  senderId: string,
  { id, conversationId }: MessageInput,
): Promise<SendAccess | undefined> {
  return queryOptionalRow(
    client,
    `SELECT access.*, EXISTS (SELECT FROM messages WHERE id = $3) AS "isIdStored",
       CASE WHEN kind = 'direct' THEN ARRAY["peerId"] ELSE ARRAY(
         SELECT user_id FROM tour_members JOIN users ON users.id = user_id
         WHERE tour_id = "tourId" AND user_id <> $2 AND notification_preferences -> 'groupMessage' = 'true'
       ) END AS "pushUserIds"
     FROM (${SELECT_CONVERSATION_ACCESS}) access`,
    [conversationId, senderId, id],
  );
}
