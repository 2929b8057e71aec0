import { gunzipSync } from 'node:zlib';

import { beforeEach, describe, expect, it } from 'vitest';

import {
  createAdmin,
  createAssignedStaff,
  createContentItem,
  createDraftTour,
  createPilgrim,
  createPublishedTour,
  getContentInputs,
  setUpTestServer,
} from '../../../test-utils';

const server = setUpTestServer();
let admin, tour;

beforeEach(async () => {
  admin = await createAdmin(server);
  tour = await createPublishedTour(admin);
});

const requestContent = (headers, user = admin) => user.get(`/tours/${tour.id}/content`, headers);
const getConditionalHeaders = async () => ({ 'if-none-match': (await requestContent()).headers.etag });

describe.each(['programme', 'hotels', 'legs', 'announcements', 'rituals'])('%s', (collection) => {
  it('lists an added item as it was sent', async () => {
    await createContentItem(admin, tour, collection);

    expect((await requestContent()).json()[collection]).toMatchObject([getContentInputs(tour)[collection]]);
  });

  it('replaces the cached content after an edit', async () => {
    const item = await createContentItem(admin, tour, collection);
    const headers = await getConditionalHeaders();

    const edit = await admin.put(`/tours/${tour.id}/${collection}/${item.id}`, {
      ...item,
      title: 'Edited',
      name: 'Edited',
      carrier: 'Edited',
    });

    expect(Object.values(edit.json())).toContain('Edited');
    expect((await requestContent(headers)).json()[collection]).toEqual([edit.json()]);
  });

  it('omits a deleted item', async () => {
    const item = await createContentItem(admin, tour, collection);

    await admin.delete(`/tours/${tour.id}/${collection}/${item.id}`);

    expect((await requestContent()).json()[collection]).toEqual([]);
  });

  it.each(['put', 'delete'])("returns 404 for a %s of another tour's item", async (method) => {
    const item = await createContentItem(admin, await createDraftTour(admin), collection);

    expect((await admin[method](`/tours/${tour.id}/${collection}/${item.id}`, item)).statusCode).toBe(404);
  });
});

it('returns 304 for the current revision', async () => {
  expect((await requestContent(await getConditionalHeaders())).statusCode).toBe(304);
});

it('authorises before it returns 304', async () => {
  expect((await requestContent(await getConditionalHeaders(), await createPilgrim(server))).statusCode).toBe(403);
});

it('changes the revision when staff are assigned', async () => {
  const headers = await getConditionalHeaders();

  const guide = await createAssignedStaff(admin, tour);

  expect((await requestContent(headers)).json().staff).toMatchObject([{ userId: guide.id, phone: guide.phone }]);
});

it('compresses the content for a client that accepts gzip', async () => {
  const response = await requestContent({ 'accept-encoding': 'gzip' });

  expect(gunzipSync(response.rawPayload)).toEqual((await requestContent()).rawPayload);
});

it('keeps the UTC offset of each end of a leg', async () => {
  const times = { departAt: '2099-03-01T23:30:00-03:30', arriveAt: '2099-03-02T20:05:00+05:45' };

  expect(await createContentItem(admin, tour, 'legs', times)).toMatchObject(times);
});

it.each([
  { lat: '21,4225', lng: '39,8262' },
  { lat: '21.4225, 39.8262', lng: '' },
])('reads the coordinates %j', async (coordinates) => {
  expect(await createContentItem(admin, tour, 'hotels', coordinates)).toMatchObject({ lat: 21.4225, lng: 39.8262 });
});

it("refuses a programme item after the tour's last day", async () => {
  const response = await admin.post(`/tours/${tour.id}/programme`, { ...getContentInputs(tour).programme, day: 15 });

  expect(response.json().fields).toEqual({ day: { code: 'tooLarge', limit: 14 } });
});

it('refuses programme item 1,001', async () => {
  await server.context.pool.query(
    `INSERT INTO programme_items (tour_id, day, time, title) SELECT $1, 1, '10:00', 'Item' FROM generate_series(1, 1000)`,
    [tour.id],
  );

  const response = await admin.post(`/tours/${tour.id}/programme`, getContentInputs(tour).programme);

  expect(response.json()).toMatchObject({
    code: 'ITEM_LIMIT_EXCEEDED',
    message: expect.stringContaining('limit=1000'),
  });
});
