import {
  canMessageDirectly,
  isConversationListed,
  TOUR_ROLES,
  type ChatContact,
  type Conversation,
} from '@qafila/domain';

import type { ServerContext } from '../../context';
import type { DatabaseClient } from '../../db/query';
import { ForbiddenError, NotFoundError } from '../../errors';
import type { Actor } from '../auth/Actor';
import { findTourAccess } from '../membership/queries';
import { assertTourPermission } from '../membership/service';

import {
  findConversationAccess,
  findDirectConversation,
  insertDirectConversation,
  listTourContacts,
  listUserConversations,
  upsertReadMarker,
  type ConversationAccess,
} from './queries';

export async function assertConversationAccess(
  client: DatabaseClient,
  conversationId: string,
  userId: string,
): Promise<ConversationAccess> {
  const access = await findConversationAccess(client, conversationId, userId);
  if (!access) throw new NotFoundError('Conversation', conversationId);
  return access;
}

export async function listConversations(
  { pool }: ServerContext,
  actor: Actor,
  tourId: string,
  scope: 'listed' | 'all',
): Promise<Conversation[]> {
  const { membership } = await assertTourPermission(pool, actor, tourId, 'readContent');
  const conversations = await listUserConversations(pool, tourId, actor.userId);
  if (scope === 'all') return conversations;
  return conversations.filter((item) => isConversationListed(item, membership.role, item.lastSequence > 0));
}

/** Returns the members whom `actor` may message directly. */
export async function listChatContacts({ pool }: ServerContext, actor: Actor, tourId: string): Promise<ChatContact[]> {
  const { membership } = await assertTourPermission(pool, actor, tourId, 'readContent');
  const roles = TOUR_ROLES.filter((role) => canMessageDirectly(membership.role, role));
  const contacts = await listTourContacts(pool, tourId, roles);
  return contacts.filter(({ userId }) => userId !== actor.userId);
}

export async function getOrCreateDirectConversation(
  { pool }: ServerContext,
  actor: Actor,
  tourId: string,
  peerId: string,
): Promise<Conversation> {
  const { membership } = await assertTourPermission(pool, actor, tourId, 'readContent');
  const peerRole = (await findTourAccess(pool, tourId, peerId))?.membership?.role ?? null;
  if (peerId === actor.userId || !canMessageDirectly(membership.role, peerRole)) {
    throw new ForbiddenError(`userId=${actor.userId} may not message userId=${peerId} on tourId=${tourId}`);
  }
  await insertDirectConversation(pool, tourId, [actor.userId, peerId]);
  const conversation = await findDirectConversation(pool, tourId, [actor.userId, peerId]);
  if (!conversation) throw new NotFoundError('User', peerId);
  return conversation;
}

export async function markConversationRead(
  { pool }: ServerContext,
  actor: Actor,
  conversationId: string,
  sequence: number,
): Promise<void> {
  await assertConversationAccess(pool, conversationId, actor.userId);
  await upsertReadMarker(pool, conversationId, actor.userId, sequence);
}
