import type { ChatContact, Conversation, Membership, TourRole } from '@qafila/domain';

import { executeStatement, queryOptionalRow, queryRows, type DatabaseClient } from '../../db/query';

export interface ConversationAccess {
  conversationId: string;
  tourId: string;
  kind: Conversation['kind'];
  membership: Membership;
  /** The other user of a direct chat. */
  peerId: string | null;
  /** Null when the peer is not a member of the tour. */
  peerRole: TourRole | null;
}

// Both fragments take the caller's user id as $2.
const IS_PARTICIPANT = `(kind = 'group' OR $2 IN (first_user_id, second_user_id))`;
const PEER_ID = 'CASE WHEN first_user_id = $2 THEN second_user_id ELSE first_user_id END';

/** Takes the conversation's id as $1 and the caller's user id as $2. */
export const SELECT_CONVERSATION_ACCESS = `
  SELECT conversations.id AS "conversationId", conversations.tour_id AS "tourId", kind, ${PEER_ID} AS "peerId",
    json_build_object('role', caller.role, 'canReviewDocs', caller.can_review_docs) AS membership,
    (SELECT role FROM tour_members
     WHERE kind = 'direct' AND tour_id = conversations.tour_id AND user_id = ${PEER_ID} LIMIT 1) AS "peerRole"
  FROM conversations,
    LATERAL (SELECT * FROM tour_members WHERE tour_id = conversations.tour_id AND user_id = $2 LIMIT 1) caller
  WHERE conversations.id = $1 AND ${IS_PARTICIPANT}`;

/** Returns undefined unless `userId` is a member of the tour and, for a direct chat, one of its two users. */
export function findConversationAccess(
  client: DatabaseClient,
  conversationId: string,
  userId: string,
): Promise<ConversationAccess | undefined> {
  return queryOptionalRow(client, SELECT_CONVERSATION_ACCESS, [conversationId, userId]);
}

export function listUserConversations(client: DatabaseClient, tourId: string, userId: string): Promise<Conversation[]> {
  return queryRows(
    client,
    `WITH members AS (SELECT user_id, role FROM tour_members WHERE tour_id = $1)
     SELECT conversations.id, tour_id AS "tourId", kind, last_sequence AS "lastSequence",
       coalesce(read_markers.sequence, 0) AS "readSequence",
       CASE WHEN kind = 'group' THEN ARRAY(SELECT user_id FROM members ORDER BY user_id)
         ELSE array_remove(ARRAY[first_user_id, second_user_id], NULL) END AS "memberIds",
       CASE WHEN peer.id IS NOT NULL
         THEN json_build_object('userId', peer.id, 'fullName', peer.full_name, 'role', members.role) END AS peer
     FROM conversations
     LEFT JOIN read_markers ON read_markers.user_id = $2 AND read_markers.conversation_id = conversations.id
     LEFT JOIN users peer ON peer.id = ${PEER_ID}
     LEFT JOIN members ON members.user_id = peer.id
     WHERE tour_id = $1 AND ${IS_PARTICIPANT}
     ORDER BY kind = 'group' DESC, peer.full_name, conversations.id`,
    [tourId, userId],
  );
}

export function listTourContacts(client: DatabaseClient, tourId: string): Promise<ChatContact[]> {
  return queryRows(
    client,
    `SELECT user_id AS "userId", full_name AS "fullName", tour_members.role
     FROM tour_members JOIN users ON users.id = user_id
     WHERE tour_id = $1
     ORDER BY tour_members.role = 'pilgrim', full_name, user_id`,
    [tourId],
  );
}

/** Does nothing when the conversation exists. */
export async function insertDirectConversation(
  client: DatabaseClient,
  tourId: string,
  userIds: [string, string],
): Promise<void> {
  await executeStatement(
    client,
    `INSERT INTO conversations (tour_id, kind, first_user_id, second_user_id)
     VALUES ($1, 'direct', least($2::uuid, $3::uuid), greatest($2::uuid, $3::uuid))
     ON CONFLICT DO NOTHING`,
    [tourId, ...userIds],
  );
}

/** The marker never moves back, nor past the conversation's last change. */
export async function upsertReadMarker(
  client: DatabaseClient,
  conversationId: string,
  userId: string,
  sequence: number,
): Promise<void> {
  await executeStatement(
    client,
    `INSERT INTO read_markers (conversation_id, user_id, sequence)
     SELECT id, $2, least($3, last_sequence) FROM conversations WHERE id = $1
     ON CONFLICT (user_id, conversation_id) DO UPDATE SET sequence = greatest(read_markers.sequence, excluded.sequence)`,
    [conversationId, userId, sequence],
  );
}
