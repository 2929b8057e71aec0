import { getOpenHelpAlerts, type HelpAlert, type HelpEvent, type HelpEventInput, type User } from '@qafila/domain';

import type { OutboxRecord } from '../../services/outbox/OutboxKind';

export type DeliveryStatus = 'queued' | 'failed' | 'delivered';

export interface TrackedHelpAlert extends HelpAlert {
  raiseStatus: DeliveryStatus;
  /** Null until the user has answered. */
  ownAnswerStatus: DeliveryStatus | null;
}

/** Returns the open alerts, from the delivered events and the user's own records in the outbox. */
export function trackHelpAlerts(
  deliveredEvents: HelpEvent[],
  records: OutboxRecord<HelpEventInput>[],
  user: Pick<User, 'id' | 'fullName'>,
): TrackedHelpAlert[] {
  const deliveredIds = new Set(deliveredEvents.map(({ id }) => id));
  const undeliveredRecords = records.filter(({ id }) => !deliveredIds.has(id));
  const undeliveredEvents = undeliveredRecords.map(({ payload }): HelpEvent => ({
    ...payload,
    senderId: user.id,
    senderName: user.fullName,
    via: 'internet',
  }));

  function getDeliveryStatus(event: HelpEvent): DeliveryStatus {
    const record = undeliveredRecords.find(({ id }) => id === event.id);
    if (!record) return 'delivered';
    return record.errorCode ? 'failed' : 'queued';
  }

  return getOpenHelpAlerts([...deliveredEvents, ...undeliveredEvents]).map((alert) => {
    const ownAnswer = alert.answers.find(({ senderId }) => senderId === user.id);
    return {
      ...alert,
      raiseStatus: getDeliveryStatus(alert.raise),
      ownAnswerStatus: ownAnswer ? getDeliveryStatus(ownAnswer) : null,
    };
  });
}
