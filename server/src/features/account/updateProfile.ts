import { createProfileSchema, type ProfileInput, type User } from '@qafila/domain';

import type { ServerContext } from '../../context';
import { runInTransaction } from '../../db/runInTransaction';
import { parsePatch } from '../../plugins/validation';
import { emitTourUpdated } from '../tours/emitTourUpdated';

import { assertCurrentPassword } from './passwords';
import { getUser, lockUser, updateUserProfile } from './queries';
import { incrementUserTourRevisions, lockUserTours } from './userTourQueries';

function parseProfile(user: User, changedFields: unknown): ProfileInput {
  return parsePatch(createProfileSchema(user), user, changedFields);
}

export async function updateProfile(context: ServerContext, userId: string, changedFields: unknown): Promise<User> {
  // The schema requires currentPassword for a new e-mail or phone. Hashing is slow, so it runs before any lock.
  const { currentPassword } = parseProfile(await getUser(context.pool, userId), changedFields);
  if (currentPassword !== null) await assertCurrentPassword(context, userId, currentPassword);

  const { updatedUser, tourIds } = await runInTransaction(context.pool, async (client) => {
    const user = await lockUser(client, userId);
    const profile = parseProfile(user, changedFields);
    const affectsTours = profile.fullName !== user.fullName || profile.phone !== user.phone;
    const affectedTourIds = affectsTours ? await lockUserTours(client, userId) : [];
    if (affectsTours) await incrementUserTourRevisions(client, userId);
    return { updatedUser: await updateUserProfile(client, userId, profile), tourIds: affectedTourIds };
  });

  for (const tourId of tourIds) emitTourUpdated(context, tourId);
  return updatedUser;
}
