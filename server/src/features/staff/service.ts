import { isBlockingRequest, type StaffAssignmentInput, type TourStaff, type User } from '@qafila/domain';

import type { ServerContext } from '../../context';
import type { DatabaseClient } from '../../db/query';
import { runInTransaction } from '../../db/runInTransaction';
import { ConflictError, NotFoundError } from '../../errors';
import { getTourRoom, getUserRoom } from '../../realtime/rooms';
import { lockUser } from '../account/queries';
import type { Actor } from '../auth/Actor';
import { assertTourPermission } from '../membership/service';
import { listUserRequests } from '../requests/queries';
import { emitTourUpdated } from '../tours/emitTourUpdated';
import { incrementRevision, lockTour } from '../tours/queries';

import { deleteStaffAssignment, upsertStaffAssignment, type TourUserIds } from './queries';

/** Locks the user and then the tour, so that a concurrent removal from the agency leaves no assignment. */
async function lockAssignableUser(client: DatabaseClient, { tourId, userId }: TourUserIds): Promise<User> {
  const user = await lockUser(client, userId);
  const tour = await lockTour(client, tourId);
  if (user.agencyId !== tour.agencyId) throw new NotFoundError('User', userId);
  if (!user.phone) throw new ConflictError('STAFF_PHONE_REQUIRED', `userId=${userId} has no phone`);

  const requests = await listUserRequests(client, userId);
  if (requests.some((request) => request.tourId === tour.id && isBlockingRequest(request))) {
    throw new ConflictError('STAFF_HAS_REQUEST', `userId=${userId} has a join request for tourId=${tour.id}`);
  }
  return user;
}

export async function assignStaff(
  context: ServerContext,
  actor: Actor,
  ids: TourUserIds,
  input: StaffAssignmentInput,
): Promise<TourStaff> {
  const user = await runInTransaction(context.pool, async (client) => {
    await assertTourPermission(client, actor, ids.tourId, 'manageTour');
    const assignedUser = await lockAssignableUser(client, ids);
    await upsertStaffAssignment(client, ids, input);
    await incrementRevision(client, ids.tourId);
    return assignedUser;
  });
  await context.realtime.syncUserAccess([user.id]);
  emitTourUpdated(context, ids.tourId);
  return { userId: user.id, fullName: user.fullName, phone: user.phone, ...input };
}

export async function unassignStaff(context: ServerContext, actor: Actor, ids: TourUserIds): Promise<void> {
  await runInTransaction(context.pool, async (client) => {
    await assertTourPermission(client, actor, ids.tourId, 'manageTour');
    await incrementRevision(client, ids.tourId);
    await deleteStaffAssignment(client, ids);
  });
  await context.realtime.syncUserAccess([ids.userId]);
  // The removed user's sockets have already left the tour's room.
  emitTourUpdated(context, ids.tourId, [getTourRoom(ids.tourId), getUserRoom(ids.userId)]);
}
