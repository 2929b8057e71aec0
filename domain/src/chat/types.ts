import type { TourRole } from '../tours';

export interface ChatContact {
  userId: string;
  fullName: string;
  /** Null when the user is no longer a member of the tour. */
  role: TourRole | null;
}

export interface Conversation {
  id: string;
  tourId: string;
  kind: 'group' | 'direct';
  memberIds: string[];
  /** The other user of a direct chat. Null for the group, and after that user's account is deleted. */
  peer: ChatContact | null;
  /** Number of the conversation's latest change; 0 before the first message. */
  lastSequence: number;
  /** The caller has read the messages up to this `createdSequence`. */
  readSequence: number;
}

export interface Message {
  id: string;
  conversationId: string;
  /** The three sender fields are null after the sender's account is deleted. */
  senderId: string | null;
  senderName: string | null;
  senderRole: TourRole | null;
  text: string;
  imageKey: string | null;
  sentAt: string;
  via: 'internet' | 'bluetooth';
  /** A deleted message has no text and no image. */
  isDeleted: boolean;
  /** Number of the change that created the message. A thread is ordered by it. */
  createdSequence: number;
  /** Number of the message's latest change. A client catches up by it. */
  sequence: number;
}
