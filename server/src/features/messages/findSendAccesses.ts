import { queryRowPerKey, type DatabaseClient } from '../../db/query';
import { buildConversationAccessQuery, type ConversationAccess } from '../conversations/queries';

export interface SendAccessKey {
  senderId: string;
  conversationId: string;
  messageId: string;
}

export interface SendAccess extends ConversationAccess {
  isIdStored: boolean;
  /** The peer of a direct chat, or the other members who have turned group notifications on. */
  pushUserIds: string[];
}

const SELECT_SEND_ACCESS = `
  SELECT access.*, (SELECT true FROM messages WHERE id = key."messageId") IS TRUE AS "isIdStored",
    CASE WHEN kind = 'direct' THEN ARRAY["peerId"] ELSE ARRAY(
      SELECT user_id FROM tour_members JOIN users ON users.id = user_id
      WHERE tour_id = "tourId" AND user_id <> key."senderId" AND notification_preferences -> 'groupMessage' = 'true'
    ) END AS "pushUserIds"
  FROM (${buildConversationAccessQuery('key."conversationId"', 'key."senderId"')}) access`;

/** Reads everything that each send depends on in one round trip, without a lock. */
export function findSendAccesses(
  client: DatabaseClient,
  keys: readonly SendAccessKey[],
): Promise<(SendAccess | undefined)[]> {
  return queryRowPerKey(client, SELECT_SEND_ACCESS, '"senderId" uuid, "conversationId" uuid, "messageId" uuid', keys);
}
