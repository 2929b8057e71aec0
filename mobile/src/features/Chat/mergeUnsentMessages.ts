import type { Message } from '@qafila/domain';

/**
 * Appends the outbox's messages to a thread, merged by time with the Bluetooth messages at its end. A relayed
 * question stays queued on its sender's phone, and would otherwise appear below the reply.
 */
export function mergeUnsentMessages<Item extends Pick<Message, 'via' | 'sentAt'>>(
  storedMessages: Item[],
  unsentMessages: Item[],
): Item[] {
  const messages = [...storedMessages];
  for (const unsentMessage of unsentMessages) {
    const isLaterRelayedMessage = (message: Item | undefined): boolean =>
      message?.via === 'bluetooth' && Date.parse(message.sentAt) > Date.parse(unsentMessage.sentAt);
    let index = messages.length;
    while (isLaterRelayedMessage(messages[index - 1])) index -= 1;
    messages.splice(index, 0, unsentMessage);
  }
  return messages;
}
