/** A date without a time zone, as `YYYY-MM-DD`. Values compare correctly as strings. */
export type CalendarDate = string;

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

/** Saudi Arabia has no daylight saving time. */
export const SAUDI_UTC_OFFSET_MINUTES = 180;

function getUtcMidnightMs(date: CalendarDate): number {
  return Date.parse(`${date}T00:00:00Z`);
}

/** Accepts existing dates of the years 1900 to 2199. */
export function isCalendarDate(text: string): boolean {
  if (!/^(19|20|21)\d{2}-\d{2}-\d{2}$/.test(text)) return false;
  const timestampMs = getUtcMidnightMs(text);
  return !Number.isNaN(timestampMs) && new Date(timestampMs).toISOString().startsWith(text);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(getUtcMidnightMs(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (getUtcMidnightMs(endDate) - getUtcMidnightMs(startDate)) / DAY_MS;
}

export interface WallClock {
  date: CalendarDate;
  /** `HH:mm` */
  time: string;
}

export function getWallClock(instant: Date, utcOffsetMinutes: number): WallClock {
  const shiftedText = new Date(instant.getTime() + utcOffsetMinutes * MINUTE_MS).toISOString();
  return { date: shiftedText.slice(0, 10), time: shiftedText.slice(11, 16) };
}

export function getSaudiDate(instant: Date): CalendarDate {
  return getWallClock(instant, SAUDI_UTC_OFFSET_MINUTES).date;
}

/** `time` is `HH:mm`. */
export function getMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}
