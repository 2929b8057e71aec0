import { createContentItem, createJoinRequest, readBody } from '../testing';

import { TURKISH_AIRLINE } from './itinerary';
import { MINUTES_PER_DAY, type SeedContext, type SeededTour } from './SeedContext';
import { seedParties } from './seedParties';
import { seedRituals } from './seedRituals';
import { seedTour } from './seedTour';

const ANNOUNCEMENTS: [minutesAgo: number, title: string, body: string][] = [
  [
    6 * MINUTES_PER_DAY,
    'Welcome to the group',
    'We meet at Istanbul Airport at 06:00. Keep your ihram in your hand luggage.',
  ],
  [
    3 * MINUTES_PER_DAY,
    'Bring your medicines',
    'Carry enough for two weeks, with the prescription, in your hand luggage.',
  ],
  [
    2 * MINUTES_PER_DAY,
    'We have arrived',
    'Collect your room key from Meryem in the lobby, and keep a hotel card in your pocket.',
  ],
  [26 * 60, 'Meal times', 'Breakfast is from 06:30 to 09:30 and dinner from 20:00, on floor M.'],
  [25 * 60, 'Wheelchairs are ready', 'Tell Meryem if someone in your family needs one for tawaf.'],
  [12, 'Meeting point has changed', 'We now meet at King Fahd Gate (79). Please bring your group scarf.'],
];

/** A full 45-seat tour on its third day. */
export async function seedActiveTour(context: SeedContext): Promise<SeededTour> {
  const { admin, leader, pilgrim } = context.users;
  context.setMinutesAgo(40 * MINUTES_PER_DAY);
  const tour = await seedTour(context, {
    idDigit: 4,
    title: 'Winter Umrah',
    description: 'Seven nights in Makkah and four in Madinah, in the mildest weeks of the year.',
    departureCity: 'Istanbul',
    quota: 45,
    priceText: '€1,450',
    startsInDays: -2,
    dayCount: 12,
    airline: TURKISH_AIRLINE,
  });

  const request = await createJoinRequest(pilgrim, tour, { companions: 1, note: 'My mother uses a wheelchair.' });
  await readBody(admin.post(`/requests/${request.id}/approve`));
  const otherPilgrims = await seedParties(admin, tour, 43);
  await seedRituals(context, tour);

  for (const [minutesAgo, title, body] of ANNOUNCEMENTS) {
    context.setMinutesAgo(minutesAgo);
    await createContentItem(leader, tour, 'announcements', { title, body });
  }
  return { tour, pilgrims: [pilgrim, ...otherPilgrims] };
}
