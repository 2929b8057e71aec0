import { expect, it } from 'vitest';

import {
  buildPing,
  connectSocket,
  createPilgrim,
  createTravellingGroup,
  holdLocks,
  setUpTestServer,
} from '../../../test-utils';
import { storePing } from '../service';

const server = setUpTestServer();

it('authorises each sender of concurrent pings', async () => {
  const { tour, leader, pilgrim } = await createTravellingGroup(server);
  const senders = [await createPilgrim(server), pilgrim];

  const results = await Promise.allSettled(
    senders.map(({ id }) => storePing(server.context, id, buildPing(tour), 'internet')),
  );

  expect(results).toMatchObject([{ reason: { code: 'FORBIDDEN' } }, { status: 'fulfilled' }]);
  expect((await leader.get(`/tours/${tour.id}/locations`)).json().items).toMatchObject([{ userId: pilgrim.id }]);
});

it("sends a pilgrim the leader's ping, and not the concurrent ping of another pilgrim", async () => {
  const { tour, leader, pilgrim, otherPilgrim } = await createTravellingGroup(server);
  const { getReceivedEvents } = await connectSocket(server, pilgrim);

  await Promise.all([otherPilgrim, leader].map(({ id }) => storePing(server.context, id, buildPing(tour), 'internet')));

  expect(await getReceivedEvents('ping:new')).toMatchObject([{ userId: leader.id }]);
});

it('emits a ping once when it arrives by both paths at the same time', async () => {
  const { tour, leader, pilgrim } = await createTravellingGroup(server);
  const { getReceivedEvents } = await connectSocket(server, leader);
  const ping = buildPing(tour);

  await Promise.all(['internet', 'bluetooth'].map((via) => storePing(server.context, pilgrim.id, ping, via)));

  expect(await getReceivedEvents('ping:new')).toMatchObject([{ id: ping.id, via: 'internet' }]);
});

it("stores the other pings of a batch when one sender's account is deleted during the insert", async () => {
  const { tour, leader, pilgrim, otherPilgrim } = await createTravellingGroup(server);
  const deletion = await holdLocks(server.databaseUrl, 'DELETE FROM users WHERE id = $1', [otherPilgrim.id]);
  const results = Promise.allSettled(
    [otherPilgrim, pilgrim].map(({ id }) => storePing(server.context, id, buildPing(tour), 'internet')),
  );
  await deletion.waitForBlockedWrites();

  await deletion.releaseLock();
  await results;

  expect((await leader.get(`/tours/${tour.id}/locations`)).json().items).toMatchObject([{ userId: pilgrim.id }]);
});
