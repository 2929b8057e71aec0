import { createContentItem, createTourWithParty, moveTourToDate, type TestApi } from '@qafila/dev/testing';
import { addCalendarDays, formatOffsetDateTime, getWallClock, type TourInput } from '@qafila/domain';

/** The flight departs from a time zone where it is now noon, so the tour's date cannot change during the test. */
export async function createTourStartingIn(api: TestApi, dayCount: number, fields?: Partial<TourInput>) {
  const now = new Date();
  const utcOffsetMinutes = (12 - now.getUTCHours()) * 60;
  const date = addCalendarDays(getWallClock(now, utcOffsetMinutes).date, dayCount);
  const { admin, pilgrim, tour: futureTour } = await createTourWithParty(api, fields);
  const tour = await moveTourToDate(admin, futureTour, date);
  await createContentItem(admin, tour, 'hotels');
  await createContentItem(admin, tour, 'legs', {
    departAt: formatOffsetDateTime({ date, time: '09:15', utcOffsetMinutes }),
    arriveAt: formatOffsetDateTime({ date, time: '12:55', utcOffsetMinutes }),
  });
  return { admin, tour, pilgrim };
}
