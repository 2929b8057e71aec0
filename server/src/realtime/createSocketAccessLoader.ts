import type { Pool } from 'pg';

import { createBatchLoader } from '../db/batching';
import type { Actor } from '../features/auth/Actor';
import { listMembershipsPerUser } from '../features/membership/queries';

import { getAllowedRooms } from './rooms';

interface SocketAccess {
  actor: Actor;
  rooms: string[];
}

export interface SocketAccessLoader {
  /** The result reflects every change that was reported before it resolves. Rejects when `authenticateActor` does. */
  loadAccess: (authenticateActor: () => Promise<Actor>) => Promise<SocketAccess>;
  /** Makes the loads in progress for `userIds` start again. */
  reportChange: (userIds: string[]) => void;
}

export function createSocketAccessLoader(pool: Pool): SocketAccessLoader {
  const loadMemberships = createBatchLoader((userIds: readonly string[]) => listMembershipsPerUser(pool, userIds));
  // A load learns its user only from its first query, so it records every change.
  const pendingLoads = new Set<{ changedUserIds: string[] }>();

  async function readAccess(authenticateActor: () => Promise<Actor>): Promise<SocketAccess> {
    const actor = await authenticateActor();
    return { actor, rooms: getAllowedRooms(actor.userId, await loadMemberships(actor.userId)) };
  }

  async function loadAccess(authenticateActor: () => Promise<Actor>): Promise<SocketAccess> {
    const load: { changedUserIds: string[] } = { changedUserIds: [] };
    pendingLoads.add(load);
    const access = await readAccess(authenticateActor).finally(() => pendingLoads.delete(load));
    return load.changedUserIds.includes(access.actor.userId) ? loadAccess(authenticateActor) : access;
  }

  return {
    loadAccess,
    reportChange(userIds) {
      for (const { changedUserIds } of pendingLoads) changedUserIds.push(...userIds);
    },
  };
}
