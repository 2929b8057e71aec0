import { agencySchema, type Agency, type NewAgencyInput, type User } from '@qafila/domain';
import type { Pool } from 'pg';

import type { ServerContext } from '../../context';
import type { DatabaseClient } from '../../db/query';
import { runInTransaction } from '../../db/runInTransaction';
import { ConflictError, ForbiddenError } from '../../errors';
import { parsePatch } from '../../plugins/validation';
import { getUserRoom } from '../../realtime/rooms';
import { insertUser } from '../account/queries';
import type { Actor } from '../auth/Actor';
import { hashPassword } from '../auth/secrets';

import { insertAgency, listAgencyMembers, lockAgency, updateAgencyFields } from './queries';

/** Creates an agency and returns its first admin. */
export async function createAgency(pool: Pool, input: NewAgencyInput): Promise<User> {
  const passwordHash = await hashPassword(input.adminPassword);
  return runInTransaction(pool, async (client) => {
    const agency = await insertAgency(client, { name: input.name, contactPhone: input.phone });
    return insertUser(client, {
      fullName: input.adminName,
      email: input.adminEmail,
      phone: null,
      passwordHash,
      role: 'admin',
      agencyId: agency.id,
      locale: 'en',
    });
  });
}

/** Returns the id of the agency that `actor` administers. */
export function assertAgencyAdmin(actor: Pick<Actor, 'role' | 'agencyId'>): string {
  if (actor.role !== 'admin' || !actor.agencyId) throw new ForbiddenError(`role=${actor.role} is not admin`);
  return actor.agencyId;
}

export async function updateAgency({ pool }: ServerContext, actor: Actor, changedFields: unknown): Promise<Agency> {
  const agencyId = assertAgencyAdmin(actor);
  return runInTransaction(pool, async (client) => {
    const { name, contactPhone } = parsePatch(agencySchema, await lockAgency(client, agencyId), changedFields);
    return updateAgencyFields(client, { id: agencyId, name, contactPhone });
  });
}

async function listAdminIds(client: DatabaseClient, agencyId: string): Promise<string[]> {
  const members = await listAgencyMembers(client, agencyId);
  return members.filter(({ role }) => role === 'admin').map(({ id }) => id);
}

/** Call under the agency's row lock, so that its last two admins cannot leave together. */
export async function assertNotLastAdmin(client: DatabaseClient, user: User): Promise<void> {
  if (user.role !== 'admin' || !user.agencyId) return;
  const adminIds = await listAdminIds(client, user.agencyId);
  if (adminIds.length === 1) {
    throw new ConflictError('LAST_ADMIN', `userId=${user.id} is the last admin of agencyId=${user.agencyId}`);
  }
}

/** Call after committing that the user joined or left the agency. Notifies the user and the agency's admins. */
export async function broadcastRoleChange(
  { pool, realtime }: ServerContext,
  userId: string,
  agencyId: string,
): Promise<void> {
  await realtime.syncUserAccess([userId]);
  const adminIds = await listAdminIds(pool, agencyId);
  realtime.io.to([userId, ...adminIds].map(getUserRoom)).emit('team:updated', { userId });
}
