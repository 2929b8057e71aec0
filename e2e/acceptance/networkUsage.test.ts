import { randomBytes } from 'node:crypto';

import { createContentItem } from '@qafila/dev/testing';
import { LIMITS } from '@qafila/domain';
import { act, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createTourStartingIn } from './support/createTourStartingIn';
import { server } from './support/sharedServer';
import { startPhone } from './support/startPhone';
import { startServerProxy } from './support/startServerProxy';

async function startPhoneWithCachedTour() {
  // Random text at the length limit stays above 2 KB when compressed.
  const description = randomBytes(LIMITS.bodyLength / 2).toString('hex');
  const { admin, tour, pilgrim } = await createTourStartingIn(server, 1, { description });
  await createContentItem(admin, tour, 'announcements');
  const proxy = await startServerProxy(server);
  const phone = await startPhone(proxy, pilgrim);
  await phone.waitForCachedText('Meeting point has changed');
  await phone.findByText('Meeting point has changed');
  return { admin, tour, proxy, phone };
}

async function pullToRefresh(phone) {
  act(() => void phone.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await waitFor(() => expect(phone.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false));
}

it('shows Today on a warm start while the phone is online and no request is answered', async () => {
  const { proxy, phone } = await startPhoneWithCachedTour();
  proxy.suspendTraffic();

  phone.restartApp();

  // The timeout is below the HTTP client's, so a failed request cannot be what releases the screen.
  expect(await phone.findByText('Meeting point has changed', {}, { timeout: 15_000 })).toBeOnTheScreen();
  expect(phone.getByText('Day 0')).toBeOnTheScreen();
});

it('transfers under 2 KB, with headers and in both directions, to refresh an unchanged tour', async () => {
  const { proxy, phone } = await startPhoneWithCachedTour();

  // The first attempts can overlap the requests of the app's start.
  await waitFor(async () => {
    proxy.clearTraffic();
    await pullToRefresh(phone);

    expect(
      proxy
        .getTraffic()
        .toString()
        .match(/^HTTP\/1.1 \d+/gm),
    ).toEqual(['HTTP/1.1 304', 'HTTP/1.1 304']);
    expect(proxy.getTraffic().length).toBeLessThan(2000);
  });
});

it('shows a changed tour although the previous one is cached', async () => {
  const { admin, tour, phone } = await startPhoneWithCachedTour();

  await admin.patch(`/tours/${tour.id}`, { title: 'Shawwal Umrah' });

  expect(await phone.findByText(/Shawwal Umrah/)).toBeOnTheScreen();
});
