import { HOLY_CITY_COORDINATES, type Tour } from '@qafila/domain';

import { offsetCoordinates, type Offset } from '../fakes/map/projection';
import type { TestUser } from '../testing';
import { uploadPing } from '../testing/locationFixtures';

import type { SeedContext, SeededTour } from './SeedContext';

/** Successive multiples of this angle spread points evenly on a spiral. */
const GOLDEN_ANGLE_RADIANS = 2.39996;
const START_ANGLE_RADIANS = 0.45;
const PILGRIM_PING_AGES_MINUTES = [0, 2, 1, 4, 26, 0, 3, 1, 5, 48, 2, 1, 0, 3];

async function seedPing(
  context: SeedContext,
  tour: Tour,
  user: TestUser,
  offset: Offset,
  minutesAgo: number,
): Promise<void> {
  await uploadPing(user, tour, {
    ...offsetCoordinates(HOLY_CITY_COORDINATES.makkah, offset),
    accuracyM: 10 + minutesAgo,
    at: context.setMinutesAgo(minutesAgo).toISOString(),
  });
}

/** Puts the staff and most pilgrims around the Haram. The test pilgrim is among those who do not share. */
export async function seedLocations(context: SeedContext, { tour, pilgrims }: SeededTour): Promise<void> {
  const { leader, guide, pilgrim } = context.users;
  await seedPing(context, tour, leader, { x: -250, y: 150 }, 1);
  await seedPing(context, tour, guide, { x: 290, y: -345 }, 22);

  const otherPilgrims = pilgrims.filter(({ id }) => id !== pilgrim.id);
  for (const [index, otherPilgrim] of otherPilgrims.entries()) {
    const minutesAgo = PILGRIM_PING_AGES_MINUTES[index];
    if (minutesAgo === undefined) break;
    const radiusM = 75 * Math.sqrt(index + 2);
    const angle = START_ANGLE_RADIANS + index * GOLDEN_ANGLE_RADIANS;
    await seedPing(
      context,
      tour,
      otherPilgrim,
      { x: radiusM * Math.cos(angle), y: radiusM * Math.sin(angle) },
      minutesAgo,
    );
  }
}
