import {
  getTourStatus,
  type JoinRequest,
  type JoinRequestInput,
  type OwnJoinRequest,
  type ReceivedJoinRequest,
} from '@qafila/domain';

import type { ServerContext } from '../../context';
import { ConflictError, ForbiddenError } from '../../errors';
import { getToday } from '../../getToday';
import { getStaffRoom, getUserRoom } from '../../realtime/rooms';
import type { Actor } from '../auth/Actor';
import { assertTourPermission, assertTourVisible } from '../membership/service';
import { getTour } from '../tours/queries';
import { deriveTourFields } from '../tours/storedTour';

import { insertRequest, listTourRequests, listUserRequests } from './queries';

export function emitRequestUpdated({ realtime }: ServerContext, request: JoinRequest): void {
  realtime.io.to([getUserRoom(request.userId), getStaffRoom(request.tourId)]).emit('request:updated', request);
}

export async function getOwnRequests(context: ServerContext, actor: Actor): Promise<OwnJoinRequest[]> {
  const today = getToday(context);
  const requests = await listUserRequests(context.pool, actor.userId);
  return requests.map((request) => ({ ...request, tour: deriveTourFields(request.tour, today) }));
}

export async function getReceivedRequests(
  { pool }: ServerContext,
  actor: Actor,
  tourId: string,
): Promise<ReceivedJoinRequest[]> {
  await assertTourPermission(pool, actor, tourId, 'readRequests');
  return listTourRequests(pool, tourId);
}

export async function createJoinRequest(
  context: ServerContext,
  actor: Actor,
  tourId: string,
  input: JoinRequestInput,
): Promise<JoinRequest> {
  const { pool } = context;
  await assertTourVisible(pool, actor, tourId);
  if (actor.role !== 'pilgrim') throw new ForbiddenError(`role=${actor.role} cannot request seats`);

  const tourStatus = getTourStatus(await getTour(pool, tourId), getToday(context));
  if (tourStatus !== 'published') {
    throw new ConflictError('TOUR_NOT_PUBLISHED', `tourId=${tourId} has status=${tourStatus}`);
  }

  const request = await insertRequest(pool, { ...input, tourId, userId: actor.userId }, context.getCurrentTime());
  if (!request) {
    throw new ConflictError(
      'REQUEST_ALREADY_EXISTS',
      `userId=${actor.userId} already has a request for tourId=${tourId}`,
    );
  }
  emitRequestUpdated(context, request);
  return request;
}
