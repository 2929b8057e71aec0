import { beforeEach, expect, it } from 'vitest';

import {
  createAdmin,
  createApprovedPilgrim,
  createDraftTour,
  createPublishedTour,
  getRelativeDate,
  setUpTestServer,
} from '../../../test-utils';

const server = setUpTestServer();
let admin;

beforeEach(async () => {
  await server.context.pool.query('DELETE FROM tours');
  admin = await createAdmin(server);
});

async function listTourIds(query = '') {
  return (await admin.get(`/tours?${query}`)).json().items.map(({ id }) => id);
}

it('omits draft, closed, full and started tours', async () => {
  const publishedTour = await createPublishedTour(admin);
  await createDraftTour(admin);
  await admin.post(`/tours/${(await createPublishedTour(admin)).id}/close`);
  await createApprovedPilgrim(admin, await createPublishedTour(admin, { quota: 1 }));
  await createPublishedTour(admin, { startDate: getRelativeDate(0) });

  expect(await listTourIds()).toEqual([publishedTour.id]);
});

it('filters by month of departure', async () => {
  const marchTour = await createPublishedTour(admin, { startDate: '2099-03-31' });
  await createPublishedTour(admin, { startDate: '2099-04-01' });

  expect(await listTourIds('month=2099-03')).toEqual([marchTour.id]);
});

it('filters by city in any spelling', async () => {
  const tour = await createPublishedTour(admin, { departureCity: 'İstanbul' });
  await createPublishedTour(admin, { departureCity: 'Ankara' });

  expect(await listTourIds('departureCity=ISTANBUL')).toEqual([tour.id]);
});

it('offers one filter entry for all spellings of a city', async () => {
  for (const departureCity of ['İstanbul', 'istanbul ', 'ISTANBUL']) {
    await createPublishedTour(admin, { departureCity });
  }

  expect((await admin.get('/tours/filters')).json().departureCities).toHaveLength(1);
});

it('pages through tours with the same start date without a gap or a repeat', async () => {
  const tours = await Promise.all(Array.from({ length: 25 }, () => createPublishedTour(admin)));
  const { nextCursor } = (await admin.get('/tours')).json();

  const listedIds = [...(await listTourIds()), ...(await listTourIds(`cursor=${nextCursor}`))];

  expect(listedIds).toEqual(tours.map(({ id }) => id).sort());
});

it('returns 400 for a malformed cursor', async () => {
  expect((await admin.get('/tours?cursor=abc')).statusCode).toBe(400);
});

it("does not fail a request for a concurrent request's malformed cursor", async () => {
  const responses = await Promise.all([admin.get('/tours?cursor=abc'), admin.get('/tours')]);

  expect(responses.map(({ statusCode }) => statusCode)).toEqual([400, 200]);
});
