import { DEFAULT_NOTIFICATION_PREFERENCES, type NotificationPreferences } from '@qafila/domain';

import { executeStatement, queryOptionalRow, type DatabaseClient } from '../../db/query';

export async function getNotificationPreferences(
  client: DatabaseClient,
  userId: string,
): Promise<NotificationPreferences> {
  const row = await queryOptionalRow<{ preferences: Partial<NotificationPreferences> }>(
    client,
    'SELECT notification_preferences AS preferences FROM users WHERE id = $1',
    [userId],
  );
  return { ...DEFAULT_NOTIFICATION_PREFERENCES, ...row?.preferences };
}

export async function updateNotificationPreferences(
  client: DatabaseClient,
  userId: string,
  changedPreferences: Partial<NotificationPreferences>,
): Promise<void> {
  await executeStatement(
    client,
    'UPDATE users SET notification_preferences = notification_preferences || $2::jsonb WHERE id = $1',
    [userId, JSON.stringify(changedPreferences)],
  );
}
