import { decryptEnvelope } from '@qafila/domain';
import { beforeAll, describe, expect, it } from 'vitest';

import {
  buildHelpRaise,
  buildPing,
  connectSocket,
  createAdmin,
  createApprovedPilgrim,
  createPilgrim,
  createTravellingGroup,
  getDirectConversation,
  getGroupConversation,
  setUpTestServer,
  TEST_PASSWORD,
} from '../../../test-utils';

import { buildMessageRecord, fetchRelayKeys, registerRelayDevice } from './relayFixtures';

const server = setUpTestServer();

const listKeyValues = (keys) => Object.values(keys.audienceKeys).flatMap(Object.values);

describe('audiences', () => {
  const USER_NAMES = ['admin', 'leader', 'pilgrim', 'otherPilgrim'];
  const devices = {};
  let group;

  beforeAll(async () => {
    group = await createTravellingGroup(server);
    for (const name of USER_NAMES) devices[name] = await registerRelayDevice(group[name], group.tour);
  });

  /** Tries every key that each user holds. */
  function listReaders(envelope) {
    return USER_NAMES.filter((name) => listKeyValues(devices[name].keys).some((key) => decryptEnvelope(envelope, key)));
  }

  it('lets every member decrypt a group message', async () => {
    const record = buildMessageRecord(await getGroupConversation(group.pilgrim, group.tour));

    expect(listReaders(devices.pilgrim.sealRecord(record))).toEqual(USER_NAMES);
  });

  it('lets only its two users decrypt a direct message', async () => {
    const record = buildMessageRecord(await getDirectConversation(group.pilgrim, group.tour, group.leader));

    expect(listReaders(devices.pilgrim.sealRecord(record))).toEqual(['leader', 'pilgrim']);
  });

  it.each([
    ['pilgrim', ['admin', 'leader', 'pilgrim']],
    ['leader', USER_NAMES],
    ['admin', ['admin', 'leader']],
  ])("lets only those who may see the %s decrypt that user's ping", (senderName, expectedReaders) => {
    const envelope = devices[senderName].sealRecord({ kind: 'ping', payload: buildPing(group.tour) });

    expect(listReaders(envelope)).toEqual(expectedReaders);
  });

  it('lets only the requester and staff decrypt a help alert', () => {
    const envelope = devices.pilgrim.sealRecord({ kind: 'alert', payload: buildHelpRaise(group.tour, group.pilgrim) });

    expect(listReaders(envelope)).toEqual(['admin', 'leader', 'pilgrim']);
  });
});

describe('rotation', () => {
  const runSql = (sql, ...values) => server.context.pool.query(sql, values);
  const removeFromAgency = (user) =>
    runSql(`UPDATE users SET role = 'pilgrim', agency_id = NULL WHERE id = $1`, user.id);

  it.each([
    ['a booking is cancelled', ({ admin, otherPilgrim }) => admin.post(`/requests/${otherPilgrim.request.id}/cancel`)],
    ['staff are unassigned', ({ admin, tour, leader }) => admin.delete(`/tours/${tour.id}/staff/${leader.id}`)],
    ['staff are removed from the agency', ({ admin, leader }) => admin.delete(`/agency/members/${leader.id}`)],
    ['an account is deleted', ({ otherPilgrim }) => otherPilgrim.delete('/me', { password: TEST_PASSWORD })],
    ['an admin is removed by SQL, bypassing every route', ({ admin }) => removeFromAgency(admin)],
  ])('replaces every key when %s', async (_, removeMember) => {
    const group = await createTravellingGroup(server);
    const previousValues = listKeyValues(await fetchRelayKeys(group.pilgrim, group.tour));

    await removeMember(group);

    const { keyVersion, audienceKeys } = await fetchRelayKeys(group.pilgrim, group.tour);
    expect(keyVersion).toBe(2);
    expect(Object.values(audienceKeys[2]).filter((key) => previousValues.includes(key))).toEqual([]);
  });

  it('rotates when an admin stays a member as a pilgrim', async () => {
    const { admin, tour, pilgrim } = await createTravellingGroup(server);
    await runSql(`UPDATE users SET role = 'admin', agency_id = $2 WHERE id = $1`, pilgrim.id, admin.agencyId);
    await fetchRelayKeys(pilgrim, tour);

    await removeFromAgency(pilgrim);

    expect((await fetchRelayKeys(admin, tour)).keyVersion).toBe(2);
  });

  it('keeps the keys when a member joins', async () => {
    const { admin, tour, pilgrim } = await createTravellingGroup(server);
    const { audienceKeys } = await fetchRelayKeys(pilgrim, tour);

    await createApprovedPilgrim(admin, tour);

    expect((await fetchRelayKeys(pilgrim, tour)).audienceKeys).toEqual(audienceKeys);
  });

  it('announces one rotation when members fetch in parallel after a removal', async () => {
    const { admin, tour, leader, pilgrim, otherPilgrim } = await createTravellingGroup(server);
    await fetchRelayKeys(otherPilgrim, tour);
    const { getReceivedEvents } = await connectSocket(server, pilgrim);
    await admin.post(`/requests/${otherPilgrim.request.id}/cancel`);

    await Promise.all([admin, leader, pilgrim].map((user) => fetchRelayKeys(user, tour)));

    expect(await getReceivedEvents('relay:rotated')).toEqual([{ tourId: tour.id }]);
  });
});

describe('devices', () => {
  it('announces a new device to the tour', async () => {
    const { tour, leader, pilgrim } = await createTravellingGroup(server);
    const { getReceivedEvents } = await connectSocket(server, pilgrim);

    const { keys } = await registerRelayDevice(leader, tour);

    expect(await getReceivedEvents('relay:device')).toEqual([{ tourId: tour.id, device: keys.ownDevice }]);
  });

  it('omits a device whose login has ended', async () => {
    const { tour, leader, pilgrim } = await createTravellingGroup(server);
    await registerRelayDevice(leader, tour);

    await leader.post('/auth/logout');

    expect((await fetchRelayKeys(pilgrim, tour)).devices).toEqual([]);
  });

  it.each(['abcd', 'z'.repeat(64)])('returns 400 for signingPublicKey=%s', async (signingPublicKey) => {
    const pilgrim = await createPilgrim(server);

    expect((await pilgrim.put('/me/device', { platform: 'ios', signingPublicKey })).statusCode).toBe(400);
  });

  it("returns 403 for another agency's admin", async () => {
    const { tour } = await createTravellingGroup(server);
    const otherAdmin = await createAdmin(server);

    expect((await otherAdmin.get(`/tours/${tour.id}/relay-keys`)).statusCode).toBe(403);
  });
});
