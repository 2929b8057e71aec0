import type { DeliveredPush } from '@qafila/dev/fakes/DeliveredPush';
import type { TestUser } from '@qafila/dev/testing';

import type { TestServer } from './setUpTestServer';

/** Registers the user's id as the push token. */
export async function registerPushToken(user: TestUser): Promise<void> {
  await user.put('/me/device', { platform: 'android', pushToken: user.id });
}

/** Runs the queued jobs and returns the pushes sent to the token of registerPushToken. */
export async function deliverPushes(server: TestServer, user: TestUser): Promise<DeliveredPush[]> {
  await server.runPendingJobs();
  return server.pushSender.deliveredPushes.filter(({ token }) => token === user.id);
}
