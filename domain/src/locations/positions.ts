import { DAY_MS, MINUTE_MS } from '../dates';

import type { Position } from './types';

export const FOREGROUND_PING_INTERVAL_MS = MINUTE_MS;
export const BACKGROUND_PING_INTERVAL_MS = 5 * MINUTE_MS;
export const MAX_PING_BATCH_SIZE = 500;
export const MAX_ACCURACY_M = 100_000;

const STALE_POSITION_AGE_MS = 15 * MINUTE_MS;
const RETENTION_MS = 7 * DAY_MS;

export function isPositionStale({ at }: Pick<Position, 'at'>, now: Date): boolean {
  return now.getTime() - Date.parse(at) > STALE_POSITION_AGE_MS;
}

/** Pings and help events from before this time are deleted. */
export function getLocationRetentionCutoff(now: Date): Date {
  return new Date(now.getTime() - RETENTION_MS);
}

/** Returns `timestamp` in UTC, or `receivedAt` when a fast clock has put it in the future. */
export function clampToReceiptTime(timestamp: string, receivedAt: Date): string {
  return new Date(Math.min(Date.parse(timestamp), receivedAt.getTime())).toISOString();
}

export function sortNewestFirst<Item extends { at: string }>(items: readonly Item[]): Item[] {
  return [...items].sort((first, second) => Date.parse(second.at) - Date.parse(first.at));
}
