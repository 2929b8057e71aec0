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

// The parameters of the build functions are SQL expressions.

function buildParticipantCondition(userId: string): string {
  return `(kind = 'group' OR ${userId} IN (first_user_id, second_user_id))`;
}

function buildPeerId(userId: string): string {
  return `CASE WHEN first_user_id = ${userId} THEN second_user_id ELSE first_user_id END`;
}

export function buildConversationAccessQuery(conversationId: string, userId: string): string {
  const peerId = buildPeerId(userId);
  return `
    SELECT conversations.id AS "conversationId", conversations.tour_id AS "tourId", kind, ${peerId} AS "peerId",
      json_build_object('role', caller.role, 'canReviewDocs', caller.can_review_docs) AS membership,
      (SELECT role FROM tour_members
       WHERE kind = 'direct' AND tour_id = conversations.tour_id AND user_id = ${peerId} LIMIT 1) AS "peerRole"
    FROM conversations,
      LATERAL (SELECT * FROM tour_members WHERE tour_id = conversations.tour_id AND user_id = ${userId} LIMIT 1) caller
    WHERE conversations.id = ${conversationId} AND ${buildParticipantCondition(userId)}`;
}

/** Takes the tour's id as $1 and the caller's user id as $2. */
const SELECT_USER_CONVERSATIONS = `
  SELECT conversations.id, tour_id AS "tourId", kind, last_sequence AS "lastSequence",
    coalesce(read_markers.sequence, 0) AS "readSequence",
    CASE WHEN kind = 'group' THEN ARRAY(SELECT user_id FROM tour_members WHERE tour_id = $1 ORDER BY user_id)
      ELSE array_remove(ARRAY[first_user_id, second_user_id], NULL) END AS "memberIds",
    CASE WHEN peer.id IS NOT NULL THEN json_build_object(
      'userId', peer.id, 'fullName', peer.full_name,
      'role', (SELECT role FROM tour_members WHERE tour_id = $1 AND user_id = peer.id LIMIT 1)
    ) END AS peer
  FROM conversations
  LEFT JOIN read_markers ON read_markers.user_id = $2 AND read_markers.conversation_id = conversations.id
  LEFT JOIN users peer ON peer.id = ${buildPeerId('$2')}
  WHERE tour_id = $1 AND ${buildParticipantCondition('$2')}`;

/** Returns undefined unless `userId` is a member of the tour and, for a direct chat, one of its two users. */
export function findConversationAccess(
  client: DatabaseClient,
  conversationId: string,
  userId: string,
): Promise<ConversationAccess | undefined> {
  return queryOptionalRow(client, buildConversationAccessQuery('$1', '$2'), [conversationId, userId]);
}

export function listUserConversations(client: DatabaseClient, tourId: string, userId: string): Promise<Conversation[]> {
  return queryRows(
    client,
    `${SELECT_USER_CONVERSATIONS} ORDER BY kind = 'group' DESC, peer.full_name, conversations.id`,
    [tourId, userId],
  );
}

export function findDirectConversation(
  client: DatabaseClient,
  tourId: string,
  [userId, peerId]: [string, string],
): Promise<Conversation | undefined> {
  return queryOptionalRow(
    client,
    `${SELECT_USER_CONVERSATIONS} AND first_user_id = least($2, $3::uuid) AND second_user_id = greatest($2, $3::uuid)`,
    [tourId, userId, peerId],
  );
}

export function listTourContacts(client: DatabaseClient, tourId: string, roles: TourRole[]): Promise<ChatContact[]> {
  return queryRows(
    client,
    `SELECT user_id AS "userId", full_name AS "fullName", tour_members.role
     FROM tour_members JOIN users ON users.id = user_id
     WHERE tour_id = $1 AND tour_members.role = ANY($2)
     ORDER BY tour_members.role = 'pilgrim', full_name, user_id`,
    [tourId, roles],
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
