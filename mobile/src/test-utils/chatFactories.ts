import { randomUUID } from 'node:crypto';

import type { Conversation, Message } from '@qafila/domain';

export function buildConversation(fields: Partial<Conversation> = {}): Conversation {
  return {
    id: 'group',
    tourId: 'tour',
    kind: 'group',
    memberIds: [],
    peer: null,
    lastSequence: 0,
    readSequence: 0,
    ...fields,
  };
}

/** A guide's message in the conversation of buildConversation. */
export function buildMessage(sequence: number, fields: Partial<Message> = {}): Message {
  return {
    id: randomUUID(),
    conversationId: 'group',
    senderId: 'guide',
    senderName: 'Yusuf Kaya',
    senderRole: 'guide',
    text: `Message ${sequence}`,
    imageKey: null,
    sentAt: '2027-01-06T12:00:00.000Z',
    via: 'internet',
    isDeleted: false,
    createdSequence: sequence,
    sequence,
    ...fields,
  };
}
