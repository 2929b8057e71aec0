import type { DeliveredPush } from '@qafila/dev/fakes/DeliveredPush';
import type { TestUser } from '@qafila/dev/testing';
import { act, waitFor } from '@testing-library/react-native';

import type { Phone } from './startPhone';

export function waitForPushRegistration(user: TestUser): Promise<void> {
  return waitFor(async () => expect((await user.get(`/fixtures/users/${user.id}/push-tokens`)).json()).toHaveLength(1));
}

/** Waits for the phone to receive a push, taps the newest one and returns it. */
export async function tapLatestPush({ device }: Phone): Promise<DeliveredPush> {
  const { pushGateway } = device.services;
  const push = await waitFor(async () => {
    const pushes = await pushGateway.fetchDeliveredPushes();
    expect(pushes.length).toBeGreaterThan(0);
    return pushes.at(-1);
  });
  act(() => pushGateway.tapPush(push));
  return push;
}
