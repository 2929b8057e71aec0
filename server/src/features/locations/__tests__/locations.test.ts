import { TEST_PASSWORD } from '@qafila/dev/testLogins';
import { DAY_MS, getDateOfDay, MAX_PING_BATCH_SIZE, MINUTE_MS } from '@qafila/domain';
import { describe, expect, it, vi } from 'vitest';

import { runInTransaction } from '../../../db/runInTransaction';
import {
  buildPing,
  connectSocket,
  createAdmin,
  createTravellingGroup,
  moveTourToDay,
  setUpTestServer,
  uploadPing,
} from '../../../test-utils';
import { listLastPings } from '../queries';
import { purgeExpiredPings, storePing } from '../service';

const server = setUpTestServer();

const getTimeFromNow = (offsetMs) => new Date(Date.now() + offsetMs).toISOString();
const fetchLocations = async (user, tour) => (await user.get(`/tours/${tour.id}/locations`)).json().items;
const listUserIds = (records) => records.map(({ userId }) => userId).sort();

async function listStoredPings(tour) {
  return (await server.context.pool.query('SELECT id, via FROM location_pings WHERE tour_id = $1', [tour.id])).rows;
}

async function uploadMemberPings({ tour, ...members }) {
  for (const member of Object.values(members)) await uploadPing(member, tour);
}

describe('visibility', () => {
  it.each(['locations', 'members'])('lists only assigned staff in a pilgrim’s %s', async (resource) => {
    const group = await createTravellingGroup(server);
    await uploadMemberPings(group);

    const response = await group.pilgrim.get(`/tours/${group.tour.id}/${resource}`);

    expect(listUserIds(response.json().items)).toEqual([group.leader.id]);
  });

  it('returns every member’s position to staff', async () => {
    const group = await createTravellingGroup(server);
    await uploadMemberPings(group);

    expect(await fetchLocations(group.leader, group.tour)).toHaveLength(4);
  });

  it.each([
    ['pilgrim', ['leader']],
    ['leader', ['admin', 'leader', 'pilgrim', 'otherPilgrim']],
  ])('emits to the %s’s socket the pings of %o', async (viewerName, senderNames) => {
    const group = await createTravellingGroup(server);
    const client = await connectSocket(server, group[viewerName]);

    await uploadMemberPings(group);

    const expectedUserIds = senderNames.map((name) => group[name].id).sort();
    expect(listUserIds(await client.getReceivedEvents('ping:new'))).toEqual(expectedUserIds);
  });

  it('returns 403 to another agency’s admin', async () => {
    const { tour } = await createTravellingGroup(server);
    const nonMember = await createAdmin(server);

    expect((await nonMember.get(`/tours/${tour.id}/locations`)).statusCode).toBe(403);
  });
});

describe('a removed member', () => {
  async function removeConnectedPilgrim() {
    const group = await createTravellingGroup(server);
    await uploadPing(group.pilgrim, group.tour);
    const client = await connectSocket(server, group.pilgrim);
    await group.admin.post(`/requests/${group.pilgrim.request.id}/cancel`);
    return { ...group, client };
  }

  it('receives no more pings', async () => {
    const { leader, tour, client } = await removeConnectedPilgrim();

    await uploadPing(leader, tour);

    expect(await client.getReceivedEvents('ping:new')).toEqual([]);
  });

  it('cannot send a ping', async () => {
    const { tour, client } = await removeConnectedPilgrim();

    expect((await client.socket.emitWithAck('ping:send', buildPing(tour))).error.code).toBe('FORBIDDEN');
  });

  it('is no longer visible to staff', async () => {
    const { leader, tour } = await removeConnectedPilgrim();

    expect(await fetchLocations(leader, tour)).toEqual([]);
  });
});

describe('storage', () => {
  it('stores and emits a resent ping once, with its first path', async () => {
    const { leader, tour } = await createTravellingGroup(server);
    const client = await connectSocket(server, leader);
    const ping = buildPing(tour);
    await storePing(server.context, leader.id, ping, 'bluetooth');

    const acknowledgement = await client.socket.emitWithAck('ping:send', ping);

    expect(acknowledgement.ok).toBe(true);
    expect(await listStoredPings(tour)).toEqual([{ id: ping.id, via: 'bluetooth' }]);
    expect(await client.getReceivedEvents('ping:new')).toHaveLength(1);
  });

  it('neither returns nor emits a late ping', async () => {
    const { leader, pilgrim, tour } = await createTravellingGroup(server);
    const lastPing = await uploadPing(pilgrim, tour);
    const client = await connectSocket(server, leader);

    await uploadPing(pilgrim, tour, { at: getTimeFromNow(-MINUTE_MS) });

    expect(await fetchLocations(leader, tour)).toEqual([{ ...lastPing, userId: pilgrim.id, via: 'internet' }]);
    expect(await client.getReceivedEvents('ping:new')).toEqual([]);
  });

  it('clamps the newest of several future pings to the time of receipt', async () => {
    const { leader, tour } = await createTravellingGroup(server);
    const pings = [1, 3, 2].map((dayCount) => buildPing(tour, { at: getTimeFromNow(dayCount * DAY_MS) }));

    await leader.post(`/tours/${tour.id}/pings`, { pings });

    const [location] = await fetchLocations(leader, tour);
    expect(location.id).toBe(pings[1].id);
    expect(Date.parse(location.at)).toBeLessThanOrEqual(Date.now());
  });

  it('deletes the pings of a deleted account', async () => {
    const { pilgrim, tour } = await createTravellingGroup(server);
    await uploadPing(pilgrim, tour);

    await pilgrim.delete('/me', { password: TEST_PASSWORD });

    expect(await listStoredPings(tour)).toEqual([]);
  });

  it('purges the pings that are older than 7 days', async () => {
    const { pilgrim, tour } = await createTravellingGroup(server);
    await uploadPing(pilgrim, tour, { at: getTimeFromNow(-7.1 * DAY_MS) });
    const recentPing = await uploadPing(pilgrim, tour, { at: getTimeFromNow(-6.9 * DAY_MS) });

    await purgeExpiredPings(server.context);

    expect(await listStoredPings(tour)).toMatchObject([{ id: recentPing.id }]);
  });

  it.each([
    ['a latitude of 91', (ping) => [{ ...ping, lat: 91 }], 'pings[0].lat'],
    ['a time without an offset', (ping) => [{ ...ping, at: '2027-01-08T10:00' }], 'pings[0].at'],
    ['a null ping', () => [null], 'pings[0]'],
    ['an object instead of a list', (ping) => ping, 'pings'],
    ['an oversized batch', (ping) => Array(MAX_PING_BATCH_SIZE + 1).fill(ping), 'pings'],
  ])('names the invalid field for %s', async (_title, getPings, expectedField) => {
    const { pilgrim, tour } = await createTravellingGroup(server);

    const response = await pilgrim.post(`/tours/${tour.id}/pings`, { pings: getPings(buildPing(tour)) });

    expect(Object.keys(response.json().fields)).toEqual([expectedField]);
  });
});

describe('active window', () => {
  it('refuses a ping before the window opens', async () => {
    const { admin, pilgrim, tour } = await createTravellingGroup(server);
    await moveTourToDay(admin, tour, -4);

    const response = await pilgrim.post(`/tours/${tour.id}/pings`, { pings: [buildPing(tour)] });

    expect(response.json().code).toBe('OUTSIDE_ACTIVE_WINDOW');
  });

  it.each([
    [-3, 0],
    [-2, 1],
    [15, 1],
    [16, 0],
  ])('on day %i of 14, returns %i positions', async (dayNumber, expectedCount) => {
    const { pilgrim, tour } = await createTravellingGroup(server);
    await uploadPing(pilgrim, tour);
    const tourDay = { tourId: tour.id, today: getDateOfDay(tour, dayNumber) };

    expect(await listLastPings(server.context.pool, tourDay, [pilgrim.id])).toHaveLength(expectedCount);
  });
});

describe('cost', () => {
  it('runs one statement for ping:send', async () => {
    const { pilgrim, tour } = await createTravellingGroup(server);
    const client = await connectSocket(server, pilgrim);
    const querySpy = vi.spyOn(server.context.pool, 'query');

    await client.socket.emitWithAck('ping:send', buildPing(tour));

    expect(querySpy).toHaveBeenCalledTimes(1);
    querySpy.mockRestore();
  });

  it('reads one row for a member with 7 days of history', async () => {
    const { pilgrim, tour } = await createTravellingGroup(server);
    await server.context.pool.query(
      `INSERT INTO location_pings SELECT gen_random_uuid(), $1, $2, 21.4, 39.8, 10, at, 'internet'
       FROM generate_series(now() - interval '7 days', now(), interval '1 minute') AS at`,
      [pilgrim.id, tour.id],
    );

    const readRowCount = await runInTransaction(server.context.pool, async (client) => {
      const sql = `SELECT seq_tup_read + idx_tup_fetch AS total FROM pg_stat_xact_user_tables WHERE relname = 'location_pings'`;
      const initialCount = (await client.query(sql)).rows[0].total;
      await listLastPings(client, { tourId: tour.id, today: tour.startDate }, [pilgrim.id]);
      return (await client.query(sql)).rows[0].total - initialCount;
    });

    expect(readRowCount).toBe(1);
  });
});
