import type { DeviceInput } from '@qafila/domain';

import type { ServerContext } from '../../context';
import { runInTransaction } from '../../db/runInTransaction';
import { deletePushTokens, updatePushToken } from '../../push/queries';
import type { Actor } from '../auth/Actor';

export async function registerDevice({ pool }: ServerContext, actor: Actor, device: DeviceInput): Promise<void> {
  await runInTransaction(pool, async (client) => {
    // A push token belongs to one login, so registering it moves it.
    if (device.pushToken) await deletePushTokens(client, [device.pushToken]);
    if (device.pushToken !== undefined) await updatePushToken(client, actor.sessionId, device);
  });
}
