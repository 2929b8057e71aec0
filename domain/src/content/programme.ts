import { getMinuteOfDay } from '../dates';

import type { ProgrammeItem } from './types';

const MINUTES_PER_DAY = 1440;

interface ProgrammeTime {
  dayNumber: number;
  time: string;
}

export interface ProgrammeDay {
  day: number;
  items: ProgrammeItem[];
}

/** Negative once the item's start minute has passed. */
export function getMinutesUntilItem(item: Pick<ProgrammeItem, 'day' | 'time'>, clock: ProgrammeTime): number {
  return (item.day - clock.dayNumber) * MINUTES_PER_DAY + getMinuteOfDay(item.time) - getMinuteOfDay(clock.time);
}

/** Returns the first item that has not started, on any day. `programme` is chronological. */
export function getNextProgrammeItem(
  programme: readonly ProgrammeItem[],
  clock: ProgrammeTime,
): ProgrammeItem | undefined {
  return programme.find((item) => getMinutesUntilItem(item, clock) >= 0);
}

/** Returns one entry for each day from 1 to `dayCount`, including days without items. */
export function groupProgrammeByDay(programme: readonly ProgrammeItem[], dayCount: number): ProgrammeDay[] {
  const days = Array.from({ length: dayCount }, (_, index): ProgrammeDay => ({ day: index + 1, items: [] }));
  for (const item of programme) days[item.day - 1]?.items.push(item);
  return days;
}
