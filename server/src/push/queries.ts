import { DEFAULT_NOTIFICATION_PREFERENCES, type DeviceInput, type Locale, type NotificationKind } from '@qafila/domain';

import { executeStatement, queryRows, type DatabaseClient } from '../db/query';

import type { PushToken } from './PushSender';

/** With graphile-worker's exponential backoff, the last attempt runs after about 3.5 hours. */
const MAX_PUSH_ATTEMPT_COUNT = 10;

/** Names logins instead of tokens, so that a phone that signs out before delivery receives nothing. */
export interface PushJob {
  sessionIds: string[];
  title: string;
  body: string;
  route: string;
}

export async function insertPushJob(client: DatabaseClient, job: PushJob): Promise<void> {
  await executeStatement(client, `SELECT graphile_worker.add_job('sendPush', $1::json, max_attempts => $2)`, [
    JSON.stringify(job),
    MAX_PUSH_ATTEMPT_COUNT,
  ]);
}

export function listRecipientSessions(
  client: DatabaseClient,
  userIds: string[],
  kind: NotificationKind,
): Promise<{ id: string; locale: Locale }[]> {
  return queryRows(
    client,
    `SELECT sessions.id, users.locale
     FROM sessions JOIN users ON users.id = sessions.user_id
     WHERE sessions.user_id = ANY($1) AND sessions.push_token IS NOT NULL
       AND coalesce((users.notification_preferences -> $2::text)::boolean, $3)`,
    [userIds, kind, DEFAULT_NOTIFICATION_PREFERENCES[kind]],
  );
}

export function listPushTokens(
  client: DatabaseClient,
  sessionIds: string[],
): Promise<(PushToken & { sessionId: string })[]> {
  return queryRows(
    client,
    `SELECT id AS "sessionId", push_token AS token, platform FROM sessions WHERE id = ANY($1) AND push_token IS NOT NULL`,
    [sessionIds],
  );
}

/** Serialises the registrations of `token` until the transaction ends. A token that no login holds has no row to lock. */
export async function lockPushToken(client: DatabaseClient, token: string): Promise<void> {
  await executeStatement(client, 'SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [token]);
}

export async function deletePushTokens(client: DatabaseClient, tokens: string[]): Promise<void> {
  await executeStatement(client, 'UPDATE sessions SET push_token = NULL WHERE push_token = ANY($1)', [tokens]);
}

export async function updatePushToken(client: DatabaseClient, sessionId: string, device: DeviceInput): Promise<void> {
  await executeStatement(client, 'UPDATE sessions SET platform = $2, push_token = $3 WHERE id = $1', [
    sessionId,
    device.platform,
    device.pushToken,
  ]);
}
