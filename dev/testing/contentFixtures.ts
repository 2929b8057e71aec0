import { addCalendarDays, type Tour, type TourContent } from '@qafila/domain';

import { readBody } from './TestApi';
import type { TestUser } from './userFixtures';

export type ContentCollection = Exclude<keyof TourContent, 'revision' | 'staff'>;

/** Returns a valid request body for each kind of content. */
export function getContentInputs({ startDate }: Tour): Record<ContentCollection, object> {
  return {
    programme: { day: 1, time: '14:30', title: 'Walk to the Haram', place: 'Hotel lobby' },
    hotels: {
      name: 'Ajyad Court',
      city: 'Makkah',
      address: 'Ajyad Street 14',
      checkIn: startDate,
      checkOut: addCalendarDays(startDate, 9),
    },
    legs: {
      kind: 'flight',
      carrier: 'Turkish Airlines',
      number: 'TK 94',
      from: 'Istanbul',
      to: 'Jeddah',
      departAt: `${startDate}T09:15:00+03:00`,
      arriveAt: `${startDate}T12:55:00+03:00`,
    },
    announcements: { title: 'Meeting point has changed', body: 'We now meet at King Fahd Gate.' },
    rituals: {
      title: 'At the Black Stone',
      arabic: 'اللَّهُ أَكْبَرُ',
      transliteration: 'Allahu akbar.',
      translation: 'Allah is the greatest.',
    },
  };
}

export function createContentItem<Collection extends ContentCollection>(
  staff: TestUser,
  tour: Tour,
  collection: Collection,
  fields: object = {},
): Promise<TourContent[Collection][number]> {
  return readBody(staff.post(`/tours/${tour.id}/${collection}`, { ...getContentInputs(tour)[collection], ...fields }));
}
