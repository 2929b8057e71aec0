import { randomUUID } from 'node:crypto';

import { DAY_MS, getOpenHelpAlerts } from '@qafila/domain';
import { expect, it } from 'vitest';

import {
  buildHelpRaise,
  connectSocket,
  createTravellingGroup,
  deliverPushes,
  moveTourToDay,
  registerPushToken,
  setUpTestServer,
  TEST_PASSWORD,
} from '../../../test-utils';
import { purgeExpiredHelpEvents } from '../service';

const server = setUpTestServer();

const getExpiredTime = () => new Date(Date.now() - 8 * DAY_MS).toISOString();
const buildReply = (raise, type) => ({ ...raise, id: randomUUID(), type });
const fetchHelpEvents = async (user, tour) => (await user.get(`/tours/${tour.id}/help-events`)).json().items;

async function sendHelpEvent(user, event) {
  return (await connectSocket(server, user)).socket.emitWithAck('help:send', event);
}

async function createGroupWithUnsentRaise() {
  const group = await createTravellingGroup(server);
  return { ...group, raise: buildHelpRaise(group.tour, group.pilgrim) };
}

it('emits and pushes an alert once when it is sent twice in parallel', async () => {
  const { leader, pilgrim, tour, raise } = await createGroupWithUnsentRaise();
  await registerPushToken(leader);
  const client = await connectSocket(server, leader);

  const acknowledgements = await Promise.all([sendHelpEvent(pilgrim, raise), sendHelpEvent(pilgrim, raise)]);

  expect(acknowledgements).toMatchObject([{ ok: true }, { ok: true }]);
  expect(await client.getReceivedEvents('help:new')).toMatchObject([{ id: raise.id, senderName: 'Aisha Demir' }]);
  expect(await deliverPushes(server, leader)).toMatchObject([
    { title: 'Aisha Demir needs help', route: `/tours/${tour.id}/map/${pilgrim.id}` },
  ]);
});

it('returns the position of an alert to staff', async () => {
  const { leader, pilgrim, tour, raise } = await createGroupWithUnsentRaise();
  const position = { lat: 21.42, lng: 39.82, accuracyM: 8, at: raise.at };

  await sendHelpEvent(pilgrim, { ...raise, position });

  expect(await fetchHelpEvents(leader, tour)).toMatchObject([{ position }]);
});

it('pushes an answer to the requester', async () => {
  const { leader, pilgrim, raise } = await createGroupWithUnsentRaise();
  await registerPushToken(pilgrim);
  await sendHelpEvent(pilgrim, raise);

  await sendHelpEvent(leader, buildReply(raise, 'answer'));

  expect(await deliverPushes(server, pilgrim)).toMatchObject([{ title: 'Yusuf Kaya is coming' }]);
});

it('hides an alert and its answer from other pilgrims', async () => {
  const { leader, pilgrim, otherPilgrim, tour, raise } = await createGroupWithUnsentRaise();
  const client = await connectSocket(server, otherPilgrim);

  await sendHelpEvent(pilgrim, raise);
  await sendHelpEvent(leader, buildReply(raise, 'answer'));

  expect(await client.getReceivedEvents('help:new')).toEqual([]);
  expect(await fetchHelpEvents(otherPilgrim, tour)).toEqual([]);
});

it('sends no push for a raise that arrives after its close', async () => {
  const { leader, pilgrim, raise } = await createGroupWithUnsentRaise();
  await registerPushToken(leader);
  await sendHelpEvent(leader, buildReply(raise, 'close'));

  expect((await sendHelpEvent(pilgrim, raise)).ok).toBe(true);
  expect(await deliverPushes(server, leader)).toEqual([]);
});

it('refuses a close from another pilgrim', async () => {
  const { otherPilgrim, raise } = await createGroupWithUnsentRaise();

  expect((await sendHelpEvent(otherPilgrim, buildReply(raise, 'close'))).error.code).toBe('FORBIDDEN');
});

it('refuses an id that belongs to a different event', async () => {
  const { pilgrim, raise } = await createGroupWithUnsentRaise();
  await sendHelpEvent(pilgrim, raise);

  expect((await sendHelpEvent(pilgrim, { ...raise, type: 'close' })).error.fields).toEqual({ id: { code: 'invalid' } });
});

it('refuses an alert outside the active window', async () => {
  const { admin, pilgrim, tour, raise } = await createGroupWithUnsentRaise();
  await moveTourToDay(admin, tour, -4);

  expect((await sendHelpEvent(pilgrim, raise)).error.code).toBe('OUTSIDE_ACTIVE_WINDOW');
});

it('emits no alert to a guide who was removed', async () => {
  const { admin, leader, pilgrim, tour, raise } = await createGroupWithUnsentRaise();
  const client = await connectSocket(server, leader);
  await admin.delete(`/tours/${tour.id}/staff/${leader.id}`);

  await sendHelpEvent(pilgrim, raise);

  expect(await client.getReceivedEvents('help:new')).toEqual([]);
});

it('emits no answer to a requester who was removed', async () => {
  const { admin, leader, pilgrim, raise } = await createGroupWithUnsentRaise();
  await sendHelpEvent(pilgrim, raise);
  const client = await connectSocket(server, pilgrim);
  await admin.post(`/requests/${pilgrim.request.id}/cancel`);

  await sendHelpEvent(leader, buildReply(raise, 'answer'));

  expect(await client.getReceivedEvents('help:new')).toEqual([]);
});

it('purges the events that are older than 7 days', async () => {
  const { pilgrim, tour, raise } = await createGroupWithUnsentRaise();
  await sendHelpEvent(pilgrim, raise);
  await sendHelpEvent(pilgrim, buildHelpRaise(tour, pilgrim, { at: getExpiredTime() }));

  await purgeExpiredHelpEvents(server.context);

  expect(await fetchHelpEvents(pilgrim, tour)).toMatchObject([{ id: raise.id }]);
});

it('does not reopen an alert when the guide who closed it deletes their account', async () => {
  const { leader, pilgrim, tour, raise } = await createGroupWithUnsentRaise();
  await sendHelpEvent(pilgrim, raise);
  await sendHelpEvent(leader, buildReply(raise, 'close'));

  await leader.delete('/me', { password: TEST_PASSWORD });

  expect(getOpenHelpAlerts(await fetchHelpEvents(pilgrim, tour))).toEqual([]);
});

it('does not reopen an alert whose close, dated by a slow clock, expires before its raise', async () => {
  const { leader, pilgrim, tour, raise } = await createGroupWithUnsentRaise();
  await sendHelpEvent(pilgrim, raise);
  await sendHelpEvent(leader, { ...buildReply(raise, 'close'), at: getExpiredTime() });

  await purgeExpiredHelpEvents(server.context);

  expect(getOpenHelpAlerts(await fetchHelpEvents(pilgrim, tour))).toEqual([]);
});
