import type { CalendarDate, Tour } from '@qafila/domain';
import type { ServerContext } from '@qafila/server/src/context';

import type { TestUser } from '../testing';
import type { TestLoginName } from '../testLogins';

export const MINUTES_PER_DAY = 1440;

/** The seed calls the real routes, so its data follows every rule of the server. */
export interface SeedContext {
  pool: ServerContext['pool'];
  today: CalendarDate;
  users: Record<TestLoginName, TestUser>;
  /** Sets the server's clock to `minuteCount` minutes before the time of seeding, and returns that time. */
  setMinutesAgo: (minuteCount: number) => Date;
}

export interface SeededTour {
  tour: Tour;
  /** The account holders with an approved request. */
  pilgrims: TestUser[];
}
