import type { ChatContact, Conversation, Message, MessagePageInput, Page } from '@qafila/domain';

import type { HttpClient } from './httpClient';

/** Includes the direct chats without messages, so that each can be opened offline. */
export async function fetchConversations(
  http: HttpClient,
  tourId: string,
  signal: AbortSignal,
): Promise<Conversation[]> {
  const config = { params: { scope: 'all' }, signal };
  return (await http.get<Page<Conversation>>(`/tours/${tourId}/conversations`, config)).data.items;
}

export async function createDirectConversation(
  http: HttpClient,
  tourId: string,
  userId: string,
): Promise<Conversation> {
  return (await http.post<Conversation>(`/tours/${tourId}/conversations`, { userId })).data;
}

export async function fetchChatContacts(http: HttpClient, tourId: string): Promise<ChatContact[]> {
  return (await http.get<Page<ChatContact>>(`/tours/${tourId}/chat-contacts`)).data.items;
}

export async function fetchMessagePage(
  http: HttpClient,
  conversationId: string,
  params: Partial<MessagePageInput>,
  signal?: AbortSignal,
): Promise<Page<Message>> {
  return (await http.get<Page<Message>>(`/conversations/${conversationId}/messages`, { params, signal })).data;
}

export async function putReadMarker(http: HttpClient, conversationId: string, sequence: number): Promise<void> {
  await http.put(`/conversations/${conversationId}/read-marker`, { sequence });
}

export async function deleteMessage(http: HttpClient, messageId: string): Promise<void> {
  await http.delete(`/messages/${messageId}`);
}
