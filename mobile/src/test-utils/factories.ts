import { randomUUID } from 'node:crypto';

import type { Conversation, HelpEventInput, MemberTour, Message, TourContent, User } from '@qafila/domain';

export function buildUser(fields: Partial<User> = {}): User {
  return {
    id: randomUUID(),
    fullName: 'Aisha Demir',
    email: 'aisha@example.com',
    phone: null,
    role: 'pilgrim',
    agencyId: null,
    locale: 'en',
    createdAt: '2026-12-01T00:00:00.000Z',
    ...fields,
  };
}

export function buildMemberTour(fields: Partial<MemberTour> = {}): MemberTour {
  return {
    id: randomUUID(),
    agencyId: randomUUID(),
    agencyName: 'Nur Travel',
    agencyPhone: '+902125550100',
    title: 'Winter Umrah',
    description: '',
    startDate: '2027-01-06',
    endDate: '2027-01-17',
    departureCity: 'Istanbul',
    priceText: '€1,450',
    quota: 45,
    approvedCount: 43,
    availableSeatCount: 2,
    status: 'active',
    membership: { role: 'pilgrim', canReviewDocs: false },
    legTimes: [{ departAt: '2027-01-06T09:15:00+03:00', arriveAt: '2027-01-06T12:50:00+03:00' }],
    pendingRequestCount: 0,
    ...fields,
  };
}

export function buildTourContent(fields: Partial<TourContent> = {}): TourContent {
  return { revision: 1, programme: [], hotels: [], legs: [], announcements: [], rituals: [], staff: [], ...fields };
}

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

export function buildHelpEventInput(fields: Partial<HelpEventInput> = {}): HelpEventInput {
  return {
    id: 'raise',
    tourId: 'tour',
    requesterId: 'pilgrim',
    alertId: 'alert',
    type: 'raise',
    position: null,
    at: '2026-01-08T10:00:00.000Z',
    ...fields,
  };
}
