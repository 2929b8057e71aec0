import { startOfDay } from 'date-fns/startOfDay';

import type { ApiErrorCode } from '../../services/api/ApiError';
import type { LocalMessage } from '../../services/local/messageStore';

import { mergeUnsentMessages } from './mergeUnsentMessages';

/** A stored message, or one that is still in the outbox. */
export interface ThreadMessage extends LocalMessage {
  /** Every status but `received` marks the user's own message. */
  status: 'received' | 'sent' | 'queued' | 'failed';
  /** Also true for a queued image, which has no key yet. */
  hasImage: boolean;
  errorCode: ApiErrorCode | null;
}

/** Every field is a primitive, so a memoised row re-renders only when its own content changes. */
export interface ThreadRow extends ThreadMessage {
  startsDay: boolean;
  /** True when the message was written before the day of the separator above it. */
  isFromEarlierDay: boolean;
  isFirstUnread: boolean;
}

export function convertStoredMessage(message: LocalMessage, userId: string): ThreadMessage {
  const status = message.senderId === userId ? 'sent' : 'received';
  return { ...message, status, hasImage: message.imageKey !== null, errorCode: null };
}

/** An unsent message that is also stored, because only its acknowledgement was lost, appears once. */
export function buildThreadRows(
  storedMessages: ThreadMessage[],
  unsentMessages: ThreadMessage[],
  firstUnreadId: string | undefined,
): ThreadRow[] {
  const storedIds = new Set(storedMessages.map(({ id }) => id));
  const unstoredMessages = unsentMessages.filter(({ id }) => !storedIds.has(id));
  const messages = mergeUnsentMessages(storedMessages, unstoredMessages);
  // A message that was queued overnight is older than the rows before it, and starts no day.
  let latestDayMs = -Infinity;

  return messages.map((message) => {
    const dayMs = startOfDay(message.sentAt).getTime();
    const startsDay = dayMs > latestDayMs;
    latestDayMs = Math.max(latestDayMs, dayMs);
    const isFirstUnread = message.id === firstUnreadId;
    return { ...message, startsDay, isFromEarlierDay: dayMs < latestDayMs, isFirstUnread };
  });
}
