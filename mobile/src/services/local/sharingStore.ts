import type { MemberTour } from '@qafila/domain';

import type { AccountDatabase } from '../../db/accountDatabase';
import type { LocationNotification } from '../device/location/LocationProvider';

import { deleteStoredValue, readStoredValue, writeStoredValue } from './keyValueStore';

export const SHARING_TOPIC = 'locationSharing';

const STATE_KEY = 'locationSharing';
const LAST_PING_TIME_KEY = 'lastPingTimeMs';

/** Exists while sharing is on. It holds what the background task needs, which has no query cache or translations. */
export interface SharingState {
  tour: MemberTour;
  notification: LocationNotification;
}

export function readSharingState(database: AccountDatabase): SharingState | null {
  const json = readStoredValue(database, STATE_KEY);
  return json === null ? null : JSON.parse(json);
}

export function writeSharingState(database: AccountDatabase, state: SharingState): void {
  const json = JSON.stringify(state);
  if (json === readStoredValue(database, STATE_KEY)) return;
  writeStoredValue(database, STATE_KEY, json);
  database.notifyChange(SHARING_TOPIC);
}

export function deleteSharingState(database: AccountDatabase): void {
  deleteStoredValue(database, STATE_KEY);
  database.notifyChange(SHARING_TOPIC);
}

export function readLastPingTimeMs(database: AccountDatabase): number {
  return Number(readStoredValue(database, LAST_PING_TIME_KEY) ?? 0);
}

export function writeLastPingTimeMs(database: AccountDatabase, timeMs: number): void {
  writeStoredValue(database, LAST_PING_TIME_KEY, String(timeMs));
}
