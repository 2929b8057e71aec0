import type { NewAgencyInput, User } from '@qafila/domain';
import type { Pool } from 'pg';

import { insertAgency } from './queries';
import { runInTransaction } from '../../db/runInTransaction';
import { ForbiddenError } from '../../errors';
import { insertUser } from '../account/queries';
import type { Actor } from '../auth/Actor';
import { hashPassword } from '../auth/secrets';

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
export function assertAgencyAdmin(actor: Actor): string {
  if (actor.role !== 'admin' || !actor.agencyId) throw new ForbiddenError(`role=${actor.role} is not admin`);
  return actor.agencyId;
}
