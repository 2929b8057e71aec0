import { beforeEach, expect, it, vi } from 'vitest';

import {
  createAdmin,
  createApprovedPilgrim,
  createContentItem,
  createJoinRequest,
  createPilgrim,
  createPublishedTour,
  deliverPushes,
  registerPushToken,
  setUpTestServer,
} from '../../test-utils';

const server = setUpTestServer({ logger: { level: 'silent' } });
let admin, tour, pilgrim;

beforeEach(async () => {
  admin = await createAdmin(server);
  tour = await createPublishedTour(admin);
  pilgrim = await createApprovedPilgrim(admin, tour);
  await registerPushToken(pilgrim);
});

const postAnnouncement = (fields) => createContentItem(admin, tour, 'announcements', fields);

it('sends an announcement to an approved pilgrim with the route to Today', async () => {
  const { title, body } = await postAnnouncement();

  expect(await deliverPushes(server, pilgrim)).toMatchObject([{ title, body, route: `/tours/${tour.id}/today` }]);
});

it('sends nothing to a pending applicant', async () => {
  const applicant = await createPilgrim(server);
  await createJoinRequest(applicant, tour);
  await registerPushToken(applicant);

  await postAnnouncement();

  expect(await deliverPushes(server, applicant)).toEqual([]);
});

it('sends nothing to a login that ended after the push was queued', async () => {
  await postAnnouncement();

  await pilgrim.post('/auth/logout');

  expect(await deliverPushes(server, pilgrim)).toEqual([]);
});

it('moves a token to the login that registers it last', async () => {
  const nextOwner = await createPilgrim(server);
  await nextOwner.put('/me/device', { platform: 'android', pushToken: pilgrim.id });

  await postAnnouncement();

  expect(await deliverPushes(server, pilgrim)).toEqual([]);
});

it('accepts concurrent registrations of one token', async () => {
  const users = await Promise.all(Array.from({ length: 8 }, () => createPilgrim(server)));

  const responses = await Promise.all(
    users.map((user) => user.put('/me/device', { platform: 'android', pushToken: pilgrim.id })),
  );

  expect(responses.map(({ statusCode }) => statusCode)).toEqual(Array(8).fill(204));
});

it('retries after the gateway fails', async () => {
  vi.spyOn(server.pushSender, 'send').mockRejectedValueOnce(new Error('Gateway is unreachable'));
  await postAnnouncement();
  expect(await deliverPushes(server, pilgrim)).toHaveLength(0);

  await server.context.pool.query(
    'SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => now()) FROM graphile_worker.jobs',
  );

  expect(await deliverPushes(server, pilgrim)).toHaveLength(1);
});

it('retries only the tokens that failed', async () => {
  await registerPushToken(await createApprovedPilgrim(admin, tour));
  const sendSpy = vi
    .spyOn(server.pushSender, 'send')
    .mockResolvedValueOnce({ invalidTokens: [], retryTokens: [pilgrim.id] });
  await postAnnouncement();

  await server.runPendingJobs();

  expect(sendSpy.mock.lastCall[0]).toMatchObject([{ token: pilgrim.id }]);
});

it('stops sending to a token that the gateway reports as invalid', async () => {
  vi.spyOn(server.pushSender, 'send').mockResolvedValueOnce({ invalidTokens: [pilgrim.id], retryTokens: [] });
  await postAnnouncement();
  await server.runPendingJobs();

  await postAnnouncement();

  expect(await deliverPushes(server, pilgrim)).toEqual([]);
});

it('keeps the longest announcement under the 4 KB payload limit', async () => {
  await postAnnouncement({ title: '🕋'.repeat(120), body: '🕋'.repeat(4000) });

  const [push] = await deliverPushes(server, pilgrim);

  expect(Buffer.byteLength(JSON.stringify(push))).toBeLessThan(4096);
});
