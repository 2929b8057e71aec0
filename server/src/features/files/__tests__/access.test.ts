import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import {
  createAdmin,
  createApprovedPilgrim,
  createAssignedStaff,
  createContentItem,
  createPilgrim,
  createPublishedTour,
  createSamplePng,
  createSilentMp3,
  getRelativeDate,
  setUpTestServer,
  uploadFile,
} from '../../../test-utils';

const server = setUpTestServer();

async function createPrayerWithAudio() {
  const admin = await createAdmin(server);
  const tour = await createPublishedTour(admin);
  const guide = await createAssignedStaff(admin, tour);
  const key = await uploadFile(guide, createSilentMp3());
  const ritual = await createContentItem(guide, tour, 'rituals', { audioKey: key });
  return { admin, tour, guide, key, ritual };
}

describe('GET /files/:key', () => {
  it('serves the bytes to a user who may see the record', async () => {
    const { admin, tour, key } = await createPrayerWithAudio();
    const pilgrim = await createApprovedPilgrim(admin, tour);

    const response = await pilgrim.get(`/files/${key}`);

    expect(response.rawPayload.equals(createSilentMp3())).toBe(true);
    expect(response.headers).toMatchObject({ 'content-type': 'audio/mpeg', 'cache-control': 'no-store' });
  });

  it('returns 401 without a token', async () => {
    const { key } = await createPrayerWithAudio();

    expect((await server.sendRequest({ method: 'GET', url: `/files/${key}` })).statusCode).toBe(401);
  });

  it("returns 404 to another agency's admin", async () => {
    const { key } = await createPrayerWithAudio();
    const otherAdmin = await createAdmin(server);

    expect((await otherAdmin.get(`/files/${key}`)).statusCode).toBe(404);
  });

  it('returns 404 to an uploader who has left the tour', async () => {
    const { admin, tour, guide, key } = await createPrayerWithAudio();

    await admin.delete(`/tours/${tour.id}/staff/${guide.id}`);

    expect((await guide.get(`/files/${key}`)).statusCode).toBe(404);
  });

  it("returns 404 for another user's unattached file", async () => {
    const key = await uploadFile(await createPilgrim(server), createSamplePng());
    const admin = await createAdmin(server);

    expect((await admin.get(`/files/${key}`)).statusCode).toBe(404);
  });

  it.each([
    ['an unknown key', `${randomUUID()}.mp3`],
    ['a relative path', '..%2Fpackage.json'],
  ])('returns 404 for %s', async (_description, key) => {
    const pilgrim = await createPilgrim(server);

    expect((await pilgrim.get(`/files/${key}`)).statusCode).toBe(404);
  });
});

describe('attaching a file', () => {
  it("refuses another user's key", async () => {
    const { key } = await createPrayerWithAudio();
    const otherAdmin = await createAdmin(server);
    const otherTour = await createPublishedTour(otherAdmin);

    const response = await otherAdmin.post(`/tours/${otherTour.id}/rituals`, { title: 'Copy', audioKey: key });

    expect(response.statusCode).toBe(404);
  });

  it('refuses a type that the record does not allow', async () => {
    const { admin, tour } = await createPrayerWithAudio();
    const audioKey = await uploadFile(admin, createSamplePng());

    expect((await admin.post(`/tours/${tour.id}/rituals`, { title: 'Image', audioKey })).statusCode).toBe(415);
  });

  it('keeps the key in a duplicated tour', async () => {
    const { admin, tour, key } = await createPrayerWithAudio();

    const response = await admin.post(`/tours/${tour.id}/duplicate`, { title: 'Copy', startDate: getRelativeDate(90) });

    expect((await admin.get(`/tours/${response.json().id}/content`)).json().rituals).toMatchObject([{ audioKey: key }]);
  });

  it('keeps the key when a colleague edits the record', async () => {
    const { admin, tour, key, ritual } = await createPrayerWithAudio();

    const response = await admin.put(`/tours/${tour.id}/rituals/${ritual.id}`, { ...ritual, title: 'Takbir' });

    expect(response.json()).toMatchObject({ title: 'Takbir', audioKey: key });
  });
});
