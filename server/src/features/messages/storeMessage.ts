import {
  canMessageDirectly,
  clampToReceiptTime,
  IMAGE_MIME_TYPES,
  type Message,
  type MessageInput,
} from '@qafila/domain';
import type { Pool } from 'pg';

import type { ServerContext } from '../../context';
import { runInTransaction } from '../../db/runInTransaction';
import { ForbiddenError, NotFoundError } from '../../errors';
import { attachFile } from '../files/attachFile';

import { enqueueMessagePush } from './enqueueMessagePush';
import type { SendAccess } from './findSendAccesses';
import { getConversationRooms } from './getConversationRooms';
import { findMessage, ignoreDuplicateId, insertMessage, type NewMessage } from './queries';

async function getResentMessage(pool: Pool, senderId: string, { id, conversationId }: MessageInput): Promise<Message> {
  const message = await findMessage(pool, id);
  if (message?.senderId !== senderId || message.conversationId !== conversationId) {
    throw new ForbiddenError(`Message id=${id} belongs to another sender or conversation`);
  }
  return message;
}

function commitMessage(
  { pool, batchedQueries }: ServerContext,
  access: SendAccess,
  message: NewMessage,
): Promise<Message> {
  const hasPush = access.pushUserIds.length > 0;
  if (!hasPush && !message.imageKey) return batchedQueries.insertMessage(message);

  return runInTransaction(pool, async (client) => {
    if (message.imageKey) await attachFile(client, { userId: message.senderId }, message.imageKey, IMAGE_MIME_TYPES);
    if (hasPush) await enqueueMessagePush(client, access, message);
    // The insert comes last, so that the conversation's row lock spans only the commit.
    return insertMessage(client, message);
  });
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
  const { pool, batchedQueries, realtime, getCurrentTime } = context;
  const { id: messageId, conversationId } = input;
  const access = await batchedQueries.findSendAccess({ senderId, conversationId, messageId });
  if (!access) throw new NotFoundError('Conversation', conversationId);
  if (access.isIdStored) return getResentMessage(pool, senderId, input);

  const senderRole = access.membership.role;
  if (access.kind === 'direct' && !canMessageDirectly(senderRole, access.peerRole)) {
    throw new ForbiddenError(`senderRole=${senderRole} may not message peerRole=${access.peerRole}`);
  }

  const receivedAt = getCurrentTime();
  const sentAt = input.sentAt ? clampToReceiptTime(input.sentAt, receivedAt) : receivedAt.toISOString();
  const newMessage = { ...input, senderId, senderRole, via, sentAt };
  // A concurrent send of the same id rolls this one back, together with its sequence number and its push.
  const message = await commitMessage(context, access, newMessage).catch(ignoreDuplicateId);
  if (!message) return getResentMessage(pool, senderId, input);

  realtime.io.to(getConversationRooms(access, senderId)).emit('message:new', message);
  return message;
}
