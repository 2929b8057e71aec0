import { readBody } from '../testing';
import { fetchTravellers } from '../testing/travellerFixtures';

import type { SeededTour } from './SeedContext';

const GIVEN_NAMES = 'Hatice Mehmet Elif Yunus Sümeyye Hüseyin Esra Ömer Gülsüm Kerem Nesrin'.split(' ');

/** Gives each companion an invented given name and the account holder's surname. */
export async function seedCompanionNames({ tour, pilgrims }: SeededTour): Promise<void> {
  let companionCount = 0;
  for (const pilgrim of pilgrims) {
    const surname = pilgrim.fullName.split(' ').at(-1);
    for (const companion of (await fetchTravellers(pilgrim, tour)).slice(1)) {
      const fullName = `${GIVEN_NAMES[companionCount % GIVEN_NAMES.length]} ${surname}`;
      await readBody(pilgrim.patch(`/travellers/${companion.id}`, { fullName }));
      companionCount += 1;
    }
  }
}
