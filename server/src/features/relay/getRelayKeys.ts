import { randomBytes } from 'node:crypto';

import { listUserAudiences, RELAY_KEY_BYTES, type Membership, type RelayKeys } from '@qafila/domain';

import type { ServerContext } from '../../context';
import type { DatabaseClient } from '../../db/query';
import { runInTransaction } from '../../db/runInTransaction';
import { getTourRoom } from '../../realtime/rooms';
import type { Actor } from '../auth/Actor';
import { listUserConversations } from '../conversations/queries';
import { findSessionDeviceId, listTourDevices } from '../devices/queries';
import { assertTourPermission } from '../membership/service';

import { deriveAudienceKey } from './deriveAudienceKey';
import { getCurrentKeyHolders, lockRelaySecret, updateKeyHolders, type RelaySecret } from './queries';

interface KeyGrant extends RelaySecret {
  isRotated: boolean;
  membership: Membership;
  tourMemberIds: string[];
}

function hasRemovedId(previousIds: string[], currentIds: string[]): boolean {
  const currentIdSet = new Set(currentIds);
  return previousIds.some((id) => !currentIdSet.has(id));
}

/**
 * Keys leave the server only after this has recorded who may hold them. It rotates them when a recorded holder has
 * lost membership or a staff role, whatever the cause, so code that removes a user needs no call into the relay.
 */
async function grantCurrentKeyVersion(client: DatabaseClient, actor: Actor, tourId: string): Promise<KeyGrant> {
  const stored = await lockRelaySecret(client, tourId, randomBytes(RELAY_KEY_BYTES));
  const holders = await getCurrentKeyHolders(client, tourId);
  // Checked after `holders` is read, so that a caller who was just removed never receives the rotated keys.
  const { membership } = await assertTourPermission(client, actor, tourId, 'readContent');

  const isRotated =
    hasRemovedId(stored.memberIds, holders.memberIds) || hasRemovedId(stored.staffIds, holders.staffIds);
  const keyVersion = isRotated ? stored.keyVersion + 1 : stored.keyVersion;
  await updateKeyHolders(client, tourId, keyVersion, holders);
  return { secret: stored.secret, keyVersion, isRotated, membership, tourMemberIds: holders.memberIds };
}

/** Includes the previous version, which phones that were offline during a rotation still use. */
function deriveAudienceKeys({ secret, keyVersion }: RelaySecret, audiences: string[]): RelayKeys['audienceKeys'] {
  const audienceKeys: RelayKeys['audienceKeys'] = {};
  for (let version = Math.max(1, keyVersion - 1); version <= keyVersion; version += 1) {
    const entries = audiences.map((audience) => [audience, deriveAudienceKey(secret, version, audience)]);
    audienceKeys[version] = Object.fromEntries(entries);
  }
  return audienceKeys;
}

export async function getRelayKeys(
  { pool, realtime }: ServerContext,
  actor: Actor,
  tourId: string,
): Promise<RelayKeys> {
  await assertTourPermission(pool, actor, tourId, 'readContent');
  const grant = await runInTransaction(pool, (client) => grantCurrentKeyVersion(client, actor, tourId));
  const { keyVersion, membership, tourMemberIds } = grant;
  if (grant.isRotated) realtime.io.to(getTourRoom(tourId)).emit('relay:rotated', { tourId });

  const conversationIds = (await listUserConversations(pool, tourId, actor.userId)).map(({ id }) => id);
  const audiences = listUserAudiences({ userId: actor.userId, membership, tourMemberIds, conversationIds });
  const devices = await listTourDevices(pool, tourId);
  const ownDeviceId = await findSessionDeviceId(pool, actor.sessionId);
  const ownDevice = devices.find(({ id }) => id === ownDeviceId) ?? null;

  return { tourId, ownDevice, devices, keyVersion, audienceKeys: deriveAudienceKeys(grant, audiences) };
}
