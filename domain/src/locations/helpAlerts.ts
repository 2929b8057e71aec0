import { clampToReceiptTime, sortNewestFirst } from './positions';
import type { HelpAlert, HelpAlertKey, HelpEvent, HelpEventInput, VisibleMember } from './types';

/** Only the requester raises an alert, only other staff answer it, and either side closes it. */
export function canSendHelpEvent(
  sender: Pick<VisibleMember, 'userId' | 'role'>,
  { type, requesterId }: Pick<HelpEventInput, 'type' | 'requesterId'>,
): boolean {
  if (sender.userId === requesterId) return type !== 'answer';
  return type !== 'raise' && sender.role !== 'pilgrim';
}

/** Clamps the times, and drops a position from any event but a `raise`. */
export function normalizeHelpEvent(input: HelpEventInput, receivedAt: Date): HelpEventInput {
  const position = input.type === 'raise' ? input.position : null;
  return {
    ...input,
    at: clampToReceiptTime(input.at, receivedAt),
    position: position && { ...position, at: clampToReceiptTime(position.at, receivedAt) },
  };
}

function isSameAlert(first: HelpAlertKey, second: HelpAlertKey): boolean {
  return first.alertId === second.alertId && first.requesterId === second.requesterId && first.tourId === second.tourId;
}

/** Returns the alerts that are raised and not closed, newest first. The order of `events` does not matter. */
export function getOpenHelpAlerts(events: readonly HelpEvent[]): HelpAlert[] {
  const sortedEvents = sortNewestFirst(events);
  return sortedEvents
    .filter(({ type }) => type === 'raise')
    .flatMap((raise) => {
      const alertEvents = sortedEvents.filter((event) => isSameAlert(event, raise));
      if (alertEvents.some(({ type }) => type === 'close')) return [];
      return { raise, answers: alertEvents.filter(({ type }) => type === 'answer').reverse() };
    });
}
