import { createTourWithParty, fetchTravellers } from '@qafila/dev/testing/travellerFixtures';
import { expect, it } from 'vitest';

import { createAdmin, createApprovedPilgrim, createAssignedStaff, setUpTestServer } from '../../../test-utils';

const server = setUpTestServer();

it('creates one traveller per approved seat', async () => {
  const { travellers } = await createTourWithParty(server, { companions: 2 });

  expect(travellers.map(({ fullName }) => fullName)).toEqual(['Aisha Demir', null, null]);
});

it("lists only the caller's party for a pilgrim", async () => {
  const { admin, tour } = await createTourWithParty(server, { companions: 2 });

  expect(await fetchTravellers(await createApprovedPilgrim(admin, tour), tour)).toHaveLength(1);
});

it('lists every party for a guide', async () => {
  const { admin, tour } = await createTourWithParty(server, { companions: 2 });
  await createApprovedPilgrim(admin, tour);

  expect(await fetchTravellers(await createAssignedStaff(admin, tour), tour)).toHaveLength(4);
});

it("returns 403 to another agency's admin", async () => {
  const { tour } = await createTourWithParty(server, { companions: 2 });
  const otherAdmin = await createAdmin(server);

  expect((await otherAdmin.get(`/tours/${tour.id}/travellers`)).statusCode).toBe(403);
});

it('omits a cancelled party', async () => {
  const { admin, tour, pilgrim } = await createTourWithParty(server, { companions: 2 });

  await admin.post(`/requests/${pilgrim.request.id}/cancel`);

  expect(await fetchTravellers(admin, tour)).toEqual([]);
});

it("stores a companion's name", async () => {
  const { tour, pilgrim, travellers } = await createTourWithParty(server, { companions: 2 });

  await pilgrim.patch(`/travellers/${travellers[1].id}`, { fullName: ' خديجة Şahin ' });

  expect((await fetchTravellers(pilgrim, tour))[1].fullName).toBe('خديجة Şahin');
});

it("returns 404 for renaming another party's companion", async () => {
  const { admin, tour, travellers } = await createTourWithParty(server, { companions: 2 });
  const otherPilgrim = await createApprovedPilgrim(admin, tour);

  expect((await otherPilgrim.patch(`/travellers/${travellers[1].id}`, { fullName: 'Omar' })).statusCode).toBe(404);
});
