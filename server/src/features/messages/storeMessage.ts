import { canMessageDirectly, type Message, type MessageInput } from '@qafila/domain';
import { DatabaseError } from 'pg';

import { getConversationRooms } from './getConversationRooms';
import { findMessage, insertMessage, type NewMessage } from './queries';
import type { ServerContext } from '../../context';
import { ForbiddenError } from '../../errors';
import { assertConversationAccess } from '../conversations/service';

function clampSentAt(sentAt: string | null, receivedAt: Date): string {
  return (sentAt && new Date(sentAt) < receivedAt ? new Date(sentAt) : receivedAt).toISOString();
}

function ignoreDuplicateId(error: unknown): undefined {
  if (error instanceof DatabaseError && error.constraint === 'messages_pkey') return undefined;
  throw error;
}

async function getResentMessage(
  { pool }: ServerContext,
  { id, senderId, conversationId }: NewMessage,
): Promise<Message> {
  const message = await findMessage(pool, id);
  if (message?.senderId !== senderId || message.conversationId !== conversationId) {
    throw new ForbiddenError(`Message id=${id} belongs to another sender or conversation`);
  }
  return message;
}

/**
 * Stores and broadcasts a message under the current permissions of `senderId`, however it arrived.
 * A repeated id returns the stored message, takes no sequence number and is not broadcast again.
 */
export async function storeMessage(
  context: ServerContext,
  senderId: string,
  input: MessageInput,
  via: Message['via'],
): Promise<Message> {
  const access = await assertConversationAccess(context.pool, input.conversationId, senderId);
  const senderRole = access.membership.role;
  if (access.kind === 'direct' && !canMessageDirectly(senderRole, access.peerRole)) {
    throw new ForbiddenError(`senderRole=${senderRole} may not message peerRole=${access.peerRole}`);
  }

  const sentAt = clampSentAt(input.sentAt, context.getCurrentTime());
  const newMessage = { ...input, senderId, senderRole, sentAt, via };
  const message = await insertMessage(context.pool, newMessage).catch(ignoreDuplicateId);
  if (!message) return getResentMessage(context, newMessage);

  context.realtime.io.to(getConversationRooms(access, senderId)).emit('message:new', message);
  return message;
}
