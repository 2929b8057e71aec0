import { randomUUID } from 'node:crypto';

import { createFakeLocationProvider } from '@qafila/dev/fakes/createFakeLocationProvider';
import { MINUTE_MS } from '@qafila/domain';

import { createTestServices } from '../../../test-utils/createTestServices';
import { buildMemberTour } from '../../../test-utils/factories';
import { createObservable } from '../../../utils/createObservable';
import { readSharingState } from '../../local/sharingStore';
import { deleteTokens, writeTokens } from '../../local/tokenStore';
import { createSession } from '../../session/createSession';
import { registerHeadlessPings } from '../backgroundPings';
import { startSharing, stopSharing } from '../locationSharing';
import { maintainLocationSharing } from '../maintainLocationSharing';
import { PING_KIND } from '../pingKind';

const MID_TOUR_TIME = '2027-01-08T10:00:00+03:00';
const LAST_WINDOW_MINUTE = '2027-01-18T23:59:30+03:00';
const sharingState = {
  tour: buildMemberTour({ endDate: '2027-01-17' }),
  notification: { title: 'Title', body: 'Body' },
};

afterEach(() => jest.useRealTimers());

async function createSharingServices(isPermitted = createObservable(true)) {
  return {
    ...(await createTestServices()),
    location: createFakeLocationProvider(isPermitted),
    isInForeground: createObservable(true),
    generateUuid: randomUUID,
  };
}

/** Turns sharing on in an offline phone, whose pings therefore stay in the outbox. */
async function startSharingAt(startTime) {
  const isPermitted = createObservable(true);
  const services = await createSharingServices(isPermitted);
  await writeTokens(services.secureStorage, 'user', { accessToken: 'access', refreshToken: 'refresh' });
  jest.useFakeTimers({ now: new Date(startTime) });
  const session = createSession(services, 'user', () => undefined);
  registerHeadlessPings(services);
  const unmountUi = maintainLocationSharing(services, session);
  await startSharing(services, session, sharingState);
  await jest.advanceTimersByTimeAsync(0);

  return {
    isPermitted,
    services,
    session,
    unmountUi,
    listPingMinutes: () =>
      session.outbox
        .listRecords(PING_KIND)
        .map(({ payload }) => (Date.parse(payload.at) - Date.parse(startTime)) / MINUTE_MS),
    async advanceMinutes(minuteCount) {
      for (let index = 0; index < minuteCount; index += 1) {
        await jest.advanceTimersByTimeAsync(MINUTE_MS);
        await services.location.emitBackgroundUpdate();
      }
    },
  };
}

function expectSharingStopped({ services, session, listPingMinutes }) {
  expect(readSharingState(session.database)).toBeNull();
  expect(services.location.hasBackgroundUpdates.getValue()).toBe(false);
  expect(listPingMinutes()).toEqual([]);
}

describe('in the foreground', () => {
  it('pings at once and then every 60 seconds', async () => {
    const phone = await startSharingAt(MID_TOUR_TIME);

    await phone.advanceMinutes(6);

    expect(phone.listPingMinutes()).toEqual([0, 1, 2, 3, 4, 5, 6]);
  });

  it('stops when the active window ends', async () => {
    const phone = await startSharingAt(LAST_WINDOW_MINUTE);
    expect(phone.listPingMinutes()).toEqual([0]);

    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expectSharingStopped(phone);
  });

  it('stops when the permission is revoked', async () => {
    const phone = await startSharingAt(MID_TOUR_TIME);

    phone.isPermitted.setValue(false);
    await phone.advanceMinutes(1);

    expectSharingStopped(phone);
  });

  it('continues after minutes without a fix', async () => {
    const phone = await startSharingAt(MID_TOUR_TIME);
    phone.services.location.coordinates.setValue(null);
    await phone.advanceMinutes(2);

    phone.services.location.coordinates.setValue({ lat: 21.42, lng: 39.82 });
    await phone.advanceMinutes(1);

    expect(phone.listPingMinutes()).toEqual([0, 3]);
  });

  it('restarts the background updates that ended with the app', async () => {
    const { services, session, unmountUi } = await startSharingAt(MID_TOUR_TIME);
    unmountUi();
    await services.location.stopBackgroundUpdates();

    maintainLocationSharing(services, session);
    await jest.advanceTimersByTimeAsync(0);

    expect(services.location.hasBackgroundUpdates.getValue()).toBe(true);
  });
});

describe.each([
  ['in the background', (phone) => phone.services.isInForeground.setValue(false)],
  ['without the UI', (phone) => phone.unmountUi()],
])('%s', (_title, leaveForeground) => {
  it('pings every 5 minutes', async () => {
    const phone = await startSharingAt(MID_TOUR_TIME);
    leaveForeground(phone);

    await phone.advanceMinutes(14);

    expect(phone.listPingMinutes()).toEqual([0, 5, 10]);
  });

  it('stops when the active window ends', async () => {
    const phone = await startSharingAt(LAST_WINDOW_MINUTE);
    leaveForeground(phone);

    await phone.advanceMinutes(1);

    expectSharingStopped(phone);
  });
});

it('discards queued pings, and a position that arrives later, when it is turned off', async () => {
  const phone = await startSharingAt(MID_TOUR_TIME);
  const position = await phone.services.location.getPosition();
  jest.spyOn(phone.services.location, 'getPosition').mockImplementation(async () => {
    await stopSharing(phone.services, phone.session);
    return position;
  });

  await phone.advanceMinutes(1);

  expectSharingStopped(phone);
});

it('stops on a forced sign-out', async () => {
  const phone = await startSharingAt(MID_TOUR_TIME);

  await phone.session.signOut('forced');

  expectSharingStopped(phone);
});

it('stops without the UI when the login has ended', async () => {
  const phone = await startSharingAt(MID_TOUR_TIME);
  phone.unmountUi();
  await deleteTokens(phone.services.secureStorage, 'user');

  await phone.advanceMinutes(5);
  await jest.advanceTimersByTimeAsync(0);

  expectSharingStopped(phone);
});

it('stays off when the system refuses background updates', async () => {
  const services = await createSharingServices();
  const session = createSession(services, 'user', () => undefined);
  jest.spyOn(services.location, 'startBackgroundUpdates').mockRejectedValue(new Error('Refused'));

  await expect(startSharing(services, session, sharingState)).rejects.toThrow('Refused');

  expect(readSharingState(session.database)).toBeNull();
});
