import type { DeviceInput } from '@qafila/domain';

import type { ServerContext } from '../../context';
import { runInTransaction } from '../../db/runInTransaction';
import { deletePushTokens, lockPushToken, updatePushToken } from '../../push/queries';
import { getTourRoom } from '../../realtime/rooms';
import type { Actor } from '../auth/Actor';

import { deleteOldestDeviceKeys, listSessionDevices, upsertDeviceKey } from './queries';

/** Bounds the device list that every phone of a tour downloads. */
const MAX_DEVICE_KEYS_PER_USER = 5;

async function registerPushToken({ pool }: ServerContext, actor: Actor, device: DeviceInput): Promise<void> {
  await runInTransaction(pool, async (client) => {
    // A push token belongs to one login, so registering it moves it.
    if (device.pushToken) {
      await lockPushToken(client, device.pushToken);
      await deletePushTokens(client, [device.pushToken]);
    }
    await updatePushToken(client, actor.sessionId, device);
  });
}

/** Announces a new key at once, because a phone that goes offline without it drops this device's envelopes. */
async function registerSigningKey({ pool, realtime }: ServerContext, actor: Actor, publicKey: string): Promise<void> {
  const isChanged = await upsertDeviceKey(pool, actor.sessionId, publicKey);
  if (!isChanged) return;
  await deleteOldestDeviceKeys(pool, actor.userId, MAX_DEVICE_KEYS_PER_USER);
  for (const { tourId, ...device } of await listSessionDevices(pool, actor)) {
    realtime.io.to(getTourRoom(tourId)).emit('relay:device', { tourId, device });
  }
}

export async function registerDevice(context: ServerContext, actor: Actor, device: DeviceInput): Promise<void> {
  if (device.pushToken !== undefined) await registerPushToken(context, actor, device);
  if (device.signingPublicKey) await registerSigningKey(context, actor, device.signingPublicKey);
}
