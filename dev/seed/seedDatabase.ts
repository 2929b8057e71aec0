import { getSaudiDate, MINUTE_MS } from '@qafila/domain';
import { executeStatement } from '@qafila/server/src/db/query';

import { createDevServer } from '../server/createDevServer';
import { createAdmin, createPilgrim, createStaff, type TestApi } from '../testing';
import { createInProcessApi } from '../testing/createInProcessApi';
import { registerFixtureRoutes } from '../testing/registerFixtureRoutes';
import { TEST_LOGINS } from '../testLogins';

import { seedActiveTour } from './seedActiveTour';
import { seedChat } from './seedChat';
import { seedCompanionNames } from './seedCompanionNames';
import type { SeedContext } from './SeedContext';
import { seedDocuments } from './seedDocuments';
import { seedGuideTools } from './seedGuideTools';
import { seedLocations } from './seedLocations';
import { seedTeam } from './seedTeam';
import { seedUpcomingTours } from './seedUpcomingTours';

async function createLoginUsers(api: TestApi): Promise<SeedContext['users']> {
  const admin = await createAdmin(api, { ...TEST_LOGINS.admin, phone: '+905320000001' });
  return {
    admin,
    leader: await createStaff(admin, { ...TEST_LOGINS.leader, phone: '+966500000000' }),
    guide: await createStaff(admin, { ...TEST_LOGINS.guide, phone: '+966500000001' }),
    pilgrim: await createPilgrim(api, { ...TEST_LOGINS.pilgrim, phone: '+905320000000' }),
    applicant: await createPilgrim(api, { ...TEST_LOGINS.applicant, phone: '+905320000002' }),
    newPilgrim: await createPilgrim(api, { ...TEST_LOGINS.newPilgrim, phone: null }),
  };
}

/** Fills an empty database with an invented agency, dated relative to `now`. A database with users is left as it is. */
export async function seedDatabase(databaseUrl: string, now: Date): Promise<void> {
  let serverTime = now;
  const server = await createDevServer(databaseUrl, {
    getCurrentTime: () => serverTime,
    extendApp: registerFixtureRoutes,
  });
  const { pool } = server.context;

  if ((await executeStatement(pool, 'SELECT FROM users LIMIT 1')) === 0) {
    const context: SeedContext = {
      pool,
      today: getSaudiDate(now),
      users: await createLoginUsers(createInProcessApi(server)),
      setMinutesAgo: (minuteCount) => (serverTime = new Date(now.getTime() - minuteCount * MINUTE_MS)),
    };
    await seedTeam(context);
    const activeTour = await seedActiveTour(context);
    await seedGuideTools(context, activeTour);
    await seedLocations(context, activeTour);
    await seedChat(context, activeTour);
    const upcomingTour = await seedUpcomingTours(context);
    await seedCompanionNames(activeTour);
    await seedCompanionNames(upcomingTour);
    await seedDocuments(context, activeTour, upcomingTour);
  }
  await server.app.close();
}
