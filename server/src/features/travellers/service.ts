import { hasTourPermission, type CompanionInput, type Traveller } from '@qafila/domain';

import type { ServerContext } from '../../context';
import type { DatabaseClient } from '../../db/query';
import { ForbiddenError, NotFoundError } from '../../errors';
import { getStaffRoom, getUserRoom } from '../../realtime/rooms';
import type { Actor } from '../auth/Actor';
import { assertTourPermission } from '../membership/service';
import { emitTourUpdated } from '../tours/emitTourUpdated';

import { findTraveller, listTravellers, updateCompanionName } from './queries';

/** Tells the traveller's account holder and the tour's staff to refetch. The event holds no personal data. */
export function emitTravellerUpdated(
  context: ServerContext,
  { tourId, userId }: Pick<Traveller, 'tourId' | 'userId'>,
): void {
  emitTourUpdated(context, tourId, [getUserRoom(userId), getStaffRoom(tourId)]);
}

export async function getOwnTraveller(client: DatabaseClient, actor: Actor, travellerId: string): Promise<Traveller> {
  const traveller = await findTraveller(client, travellerId);
  if (traveller?.userId !== actor.userId) throw new NotFoundError('Traveller', travellerId);
  return traveller;
}

export async function getTravellers({ pool }: ServerContext, actor: Actor, tourId: string): Promise<Traveller[]> {
  const { membership } = await assertTourPermission(pool, actor, tourId, 'readContent');
  return listTravellers(pool, tourId, hasTourPermission(membership, 'superviseMembers') ? null : actor.userId);
}

export async function renameCompanion(
  context: ServerContext,
  actor: Actor,
  travellerId: string,
  { fullName }: CompanionInput,
): Promise<Traveller> {
  const traveller = await getOwnTraveller(context.pool, actor, travellerId);
  if (traveller.seatIndex === 0) {
    throw new ForbiddenError(`travellerId=${travellerId} is the account holder, whose name is set by PATCH /me`);
  }
  await updateCompanionName(context.pool, travellerId, fullName);
  emitTravellerUpdated(context, traveller);
  return { ...traveller, fullName };
}
