import { formatPushRoute, LOCALES, type Locale, type NotificationKind, type PushTarget } from '@qafila/domain';

import type { DatabaseClient } from '../db/query';

import { insertPushJob, listRecipientSessions } from './queries';

/** Keeps the payload under the 4 KB limit of APNs and FCM. */
const MAX_BODY_LENGTH = 240;

export interface PushText {
  title: string;
  body: string;
}

export interface PushNotification {
  kind: NotificationKind;
  userIds: string[];
  target: PushTarget;
  /** The text appears on a locked screen, so it must hold no document data. */
  getText: (locale: Locale) => PushText;
}

function truncateBody(body: string): string {
  const codePoints = Array.from(body);
  return codePoints.length > MAX_BODY_LENGTH ? `${codePoints.slice(0, MAX_BODY_LENGTH).join('')}…` : body;
}

/**
 * Queues one job per language for the recipients who have `kind` enabled. Pass the client of the transaction
 * that stores the cause, so that both commit or neither does.
 */
export async function enqueuePush(
  client: DatabaseClient,
  { kind, userIds, target, getText }: PushNotification,
): Promise<void> {
  const sessions = await listRecipientSessions(client, userIds, kind);
  for (const locale of LOCALES) {
    const sessionIds = sessions.filter((session) => session.locale === locale).map(({ id }) => id);
    if (sessionIds.length === 0) continue;
    const { title, body } = getText(locale);
    await insertPushJob(client, {
      sessionIds,
      title,
      body: truncateBody(body),
      route: formatPushRoute(target),
    });
  }
}
