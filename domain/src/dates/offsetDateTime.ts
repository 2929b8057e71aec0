import { getMinuteOfDay, isCalendarDate, type WallClock } from './calendarDate';

/** A local time with its UTC offset, such as `2027-01-13T10:00:00+03:00`. */
export type OffsetDateTime = string;

export interface OffsetDateTimeParts extends WallClock {
  utcOffsetMinutes: number;
}

const OFFSET_DATE_TIME_PATTERN =
  /^\d{4}-\d{2}-\d{2}T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,6})?)?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;

export function isOffsetDateTime(text: string): boolean {
  return OFFSET_DATE_TIME_PATTERN.test(text) && isCalendarDate(text.slice(0, 10));
}

function parseUtcOffset(value: OffsetDateTime): number {
  if (value.endsWith('Z')) return 0;
  const magnitude = getMinuteOfDay(value.slice(-5));
  return value.at(-6) === '-' ? -magnitude : magnitude;
}

export function parseOffsetDateTime(value: OffsetDateTime): OffsetDateTimeParts {
  return { date: value.slice(0, 10), time: value.slice(11, 16), utcOffsetMinutes: parseUtcOffset(value) };
}

/** Returns `+03:00` for 180. */
export function formatUtcOffset(utcOffsetMinutes: number): string {
  const magnitude = Math.abs(utcOffsetMinutes);
  const hours = String(Math.floor(magnitude / 60)).padStart(2, '0');
  const minutes = String(magnitude % 60).padStart(2, '0');
  return `${utcOffsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`;
}

export function formatOffsetDateTime({ date, time, utcOffsetMinutes }: OffsetDateTimeParts): OffsetDateTime {
  return `${date}T${time}:00${formatUtcOffset(utcOffsetMinutes)}`;
}
