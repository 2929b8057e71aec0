import { CalculationMethod, Coordinates, PrayerTimes } from 'adhan';

import { HOLY_CITY_COORDINATES, type HolyCity } from '../content';
import {
  addCalendarDays,
  formatOffsetDateTime,
  getWallClock,
  SAUDI_UTC_OFFSET_MINUTES,
  type CalendarDate,
  type WallClock,
} from '../dates';

import { getHijriDate } from './hijriDate';

export const PRAYER_TIME_NAMES = ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;

export type PrayerTimeName = (typeof PRAYER_TIME_NAMES)[number];

/** Umm al-Qura sets Isha this long after Maghrib in Ramadan. adhan uses 90 minutes all year. */
const RAMADAN_ISHA_INTERVAL_MINUTES = 120;

function formatSaudiTime(instant: Date): string {
  return getWallClock(instant, SAUDI_UTC_OFFSET_MINUTES).time;
}

/** Returns the Umm al-Qura times as `HH:mm` in Saudi time, whatever the device's time zone. */
export function getPrayerTimes(city: HolyCity, date: CalendarDate): Record<PrayerTimeName, string> {
  const { lat, lng } = HOLY_CITY_COORDINATES[city];
  const parameters = CalculationMethod.UmmAlQura();
  if (getHijriDate(date).month === 'ramadan') parameters.ishaInterval = RAMADAN_ISHA_INTERVAL_MINUTES;
  // adhan reads the year, month and day in the device's time zone, so it gets local noon.
  const times = new PrayerTimes(new Coordinates(lat, lng), new Date(`${date}T12:00:00`), parameters);
  return {
    fajr: formatSaudiTime(times.fajr),
    sunrise: formatSaudiTime(times.sunrise),
    dhuhr: formatSaudiTime(times.dhuhr),
    asr: formatSaudiTime(times.asr),
    maghrib: formatSaudiTime(times.maghrib),
    isha: formatSaudiTime(times.isha),
  };
}

export interface NextPrayer extends WallClock {
  name: PrayerTimeName;
  startsAt: Date;
}

function createNextPrayer(name: PrayerTimeName, date: CalendarDate, time: string): NextPrayer {
  const startsAt = new Date(formatOffsetDateTime({ date, time, utcOffsetMinutes: SAUDI_UTC_OFFSET_MINUTES }));
  return { name, date, time, startsAt };
}

/** A prayer stays the next one during its first minute. Sunrise is not a prayer. */
export function getNextPrayer(city: HolyCity, now: Date): NextPrayer {
  const { date: today, time: currentTime } = getWallClock(now, SAUDI_UTC_OFFSET_MINUTES);
  const times = getPrayerTimes(city, today);
  const nextName = PRAYER_TIME_NAMES.find((name) => name !== 'sunrise' && times[name] >= currentTime);
  if (nextName) return createNextPrayer(nextName, today, times[nextName]);

  const tomorrow = addCalendarDays(today, 1);
  return createNextPrayer('fajr', tomorrow, getPrayerTimes(city, tomorrow).fajr);
}
