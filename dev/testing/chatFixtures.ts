import { randomUUID } from 'node:crypto';

import type { Conversation, Message, MessageInput, Page, Tour } from '@qafila/domain';

import { readBody, type TestApi } from './TestApi';
import { createApprovedPilgrim, createAssignedStaff, createTourInActiveWindow } from './tourFixtures';
import { type TestUser } from './userFixtures';

export async function listConversations(user: TestUser, tour: Pick<Tour, 'id'>): Promise<Conversation[]> {
  return (await readBody<Page<Conversation>>(user.get(`/tours/${tour.id}/conversations`))).items;
}

export async function getGroupConversation(user: TestUser, tour: Pick<Tour, 'id'>): Promise<Conversation> {
  const conversation = (await listConversations(user, tour)).find(({ kind }) => kind === 'group');
  if (!conversation) throw new Error(`tourId=${tour.id} has no group conversation`);
  return conversation;
}

export function getDirectConversation(user: TestUser, tour: Pick<Tour, 'id'>, peer: TestUser): Promise<Conversation> {
  return readBody(user.post(`/tours/${tour.id}/conversations`, { userId: peer.id }));
}

export function getMessageInput(conversation: Conversation, fields: Partial<MessageInput> = {}): MessageInput {
  return { id: randomUUID(), conversationId: conversation.id, text: 'Salam', imageKey: null, sentAt: null, ...fields };
}

/** Returns the newest page. */
export async function listMessages(user: TestUser, conversation: Conversation): Promise<Message[]> {
  return (await readBody<Page<Message>>(user.get(`/conversations/${conversation.id}/messages`))).items;
}

export type MessageFields = Partial<MessageInput & Pick<Message, 'via'>>;

export function createMessage(
  sender: TestUser,
  conversation: Conversation,
  { via = 'internet', ...fields }: MessageFields = {},
): Promise<Message> {
  const body = { senderId: sender.id, input: getMessageInput(conversation, fields), via };
  return readBody(sender.post('/fixtures/messages', body));
}

/** A tour in its active window, with a guide, a pilgrim and the group conversation. */
export async function createChatTour(api: TestApi) {
  const { admin, tour } = await createTourInActiveWindow(api);
  const guide = await createAssignedStaff(admin, tour);
  const pilgrim = await createApprovedPilgrim(admin, tour);
  return { admin, tour, guide, pilgrim, group: await getGroupConversation(pilgrim, tour) };
}
