import { afterEach, describe, expect, it, vi } from 'vitest';

import { getMinuteOfDay } from '../../dates';
import { getHijriDate } from '../hijriDate';
import { getNextPrayer, getPrayerTimes, PRAYER_TIME_NAMES } from '../prayerTimes';

/** The Umm al-Qura table for Makkah on 2016-01-05. */
const REFERENCE_TIMES = {
  fajr: '05:39',
  sunrise: '06:59',
  dhuhr: '12:26',
  asr: '15:32',
  maghrib: '17:53',
  isha: '19:23',
};

const countMinutesBetween = (startTime, endTime) => getMinuteOfDay(endTime) - getMinuteOfDay(startTime);

afterEach(() => vi.unstubAllEnvs());

describe.each([
  ['UTC', 0],
  ['Asia/Jakarta', -420],
  ['Pacific/Kiritimati', -840],
  ['Pacific/Pago_Pago', 660],
])('getPrayerTimes on a device in %s', (timeZone, expectedOffsetMinutes) => {
  function setTimeZone() {
    vi.stubEnv('TZ', timeZone);
    expect(new Date().getTimezoneOffset()).toBe(expectedOffsetMinutes);
  }

  it.each(PRAYER_TIME_NAMES)('is within a minute of the reference for %s', (name) => {
    setTimeZone();

    const times = getPrayerTimes('makkah', '2016-01-05');

    expect(Math.abs(countMinutesBetween(times[name], REFERENCE_TIMES[name]))).toBeLessThanOrEqual(1);
  });

  it.each([
    ['2027-02-07', 90],
    ['2027-02-08', 120],
    ['2027-03-08', 120],
    ['2027-03-09', 90],
  ])('sets Isha on %s to %i minutes after Maghrib', (date, expectedMinuteCount) => {
    setTimeZone();

    const { maghrib, isha } = getPrayerTimes('madinah', date);

    expect(countMinutesBetween(maghrib, isha)).toBe(expectedMinuteCount);
  });
});

describe('getNextPrayer', () => {
  it.each([
    ['00:10', 'fajr', '2027-01-08'],
    ['06:15', 'dhuhr', '2027-01-08'],
    ['13:48', 'asr', '2027-01-08'],
    ['22:00', 'fajr', '2027-01-09'],
  ])('at %s Saudi time is %s on %s', (time, expectedName, expectedDate) => {
    const nextPrayer = getNextPrayer('makkah', new Date(`2027-01-08T${time}:00+03:00`));

    expect(nextPrayer).toMatchObject({ name: expectedName, date: expectedDate });
  });
});

it('converts a date to the Umm al-Qura calendar', () => {
  expect(getHijriDate('2027-02-08')).toEqual({ year: 1448, month: 'ramadan', day: 1 });
});
