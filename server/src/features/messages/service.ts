import { hasTourPermission, type Message, type MessagePageInput, type Page } from '@qafila/domain';

import type { ServerContext } from '../../context';
import { ForbiddenError, NotFoundError } from '../../errors';
import type { Actor } from '../auth/Actor';
import { findConversationAccess } from '../conversations/queries';
import { assertConversationAccess } from '../conversations/service';
import { deleteUnreferencedFiles } from '../files/fileDeletion';

import { getConversationRooms } from './getConversationRooms';
import { findMessage, listMessagesChangedAfter, listMessagesCreatedBefore, markMessageDeleted } from './queries';

const PAGE_SIZE = 100;

/** Items are in ascending order. With `afterSequence`, `nextCursor` is the next `afterSequence`. */
export async function getMessagePage(
  { pool }: ServerContext,
  actor: Actor,
  conversationId: string,
  { afterSequence, cursor }: MessagePageInput,
): Promise<Page<Message>> {
  await assertConversationAccess(pool, conversationId, actor.userId);

  if (afterSequence !== null) {
    const rows = await listMessagesChangedAfter(pool, conversationId, afterSequence, PAGE_SIZE + 1);
    const items = rows.slice(0, PAGE_SIZE);
    return { items, nextCursor: rows.length > PAGE_SIZE ? String(items.at(-1)?.sequence) : null };
  }

  const rows = await listMessagesCreatedBefore(pool, conversationId, cursor, PAGE_SIZE + 1);
  const items = rows.slice(0, PAGE_SIZE).reverse();
  return { items, nextCursor: rows.length > PAGE_SIZE ? String(items.at(0)?.createdSequence) : null };
}

export async function deleteMessage(context: ServerContext, actor: Actor, messageId: string): Promise<void> {
  const message = await findMessage(context.pool, messageId);
  const access = message && (await findConversationAccess(context.pool, message.conversationId, actor.userId));
  if (!message || !access) throw new NotFoundError('Message', messageId);
  if (access.kind !== 'group' || !hasTourPermission(access.membership, 'superviseMembers')) {
    throw new ForbiddenError(`role=${access.membership.role} may not delete in a conversation of kind=${access.kind}`);
  }

  const deletedMessage = await markMessageDeleted(context.pool, message);
  if (!deletedMessage) return;
  context.realtime.io.to(getConversationRooms(access, actor.userId)).emit('message:deleted', deletedMessage);
  if (message.imageKey) await deleteUnreferencedFiles(context, [message.imageKey]);
}
