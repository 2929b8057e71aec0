import type { ServerContext } from '../../context';
import { runInTransaction } from '../../db/runInTransaction';
import { NotFoundError } from '../../errors';
import { lockUser, updateUserRole } from '../account/queries';
import { incrementUserTourRevisions, lockUserTours } from '../account/userTourQueries';
import type { Actor } from '../auth/Actor';
import { deleteIssuedCodes } from '../codes/queries';
import { deleteUserAssignments } from '../staff/queries';
import { emitTourUpdated } from '../tours/emitTourUpdated';

import { lockAgency } from './queries';
import { assertAgencyAdmin, assertNotLastAdmin, broadcastRoleChange } from './service';

/** The member keeps their account, as a pilgrim. */
export async function removeMember(context: ServerContext, actor: Actor, userId: string): Promise<void> {
  const agencyId = assertAgencyAdmin(actor);
  const tourIds = await runInTransaction(context.pool, async (client) => {
    await lockAgency(client, agencyId);
    const member = await lockUser(client, userId);
    if (member.agencyId !== agencyId) throw new NotFoundError('User', userId);
    await assertNotLastAdmin(client, member);
    const affectedTourIds = await lockUserTours(client, userId);

    await incrementUserTourRevisions(client, userId);
    await deleteUserAssignments(client, userId);
    await deleteIssuedCodes(client, userId);
    await updateUserRole(client, userId, { role: 'pilgrim', agencyId: null });
    return affectedTourIds;
  });

  await broadcastRoleChange(context, userId, agencyId);
  for (const tourId of tourIds) emitTourUpdated(context, tourId);
}
