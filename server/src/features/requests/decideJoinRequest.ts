import {
  canSeatParty,
  canTransitionRequest,
  getAvailableSeatCount,
  getSeatCount,
  getTourStatus,
  hasTourPermission,
  type CalendarDate,
  type JoinRequest,
  type Tour,
} from '@qafila/domain';

import type { ServerContext } from '../../context';
import type { DatabaseClient } from '../../db/query';
import { runInTransaction } from '../../db/runInTransaction';
import { ConflictError, NotFoundError } from '../../errors';
import { getToday } from '../../getToday';
import { enqueuePush } from '../../push/enqueuePush';
import type { Actor } from '../auth/Actor';
import { findTourAccess } from '../membership/queries';
import { assertTourPermission } from '../membership/service';
import { incrementApprovedCount, lockTour } from '../tours/queries';
import type { Stored } from '../tours/storedTour';
import { insertTravellers } from '../travellers/queries';

import { DECISION_PUSH_TEXT, type DecisionStatus } from './pushText';
import { findRequest, lockRequest, updateRequestStatus } from './queries';
import { emitRequestUpdated } from './service';

export interface RequestDecision {
  status: DecisionStatus;
  reason: string | null;
}

/** A request is visible to its applicant and to the tour's staff. */
async function getVisibleRequest(client: DatabaseClient, actor: Actor, requestId: string): Promise<JoinRequest> {
  const request = await findRequest(client, requestId);
  if (!request) throw new NotFoundError('JoinRequest', requestId);
  if (request.userId === actor.userId) return request;

  const access = await findTourAccess(client, request.tourId, actor.userId);
  if (!access?.membership || !hasTourPermission(access.membership, 'readRequests')) {
    throw new NotFoundError('JoinRequest', requestId);
  }
  return request;
}

async function assertDecisionAllowed(
  client: DatabaseClient,
  actor: Actor,
  request: JoinRequest,
  status: DecisionStatus,
): Promise<void> {
  const isWithdrawal = status === 'cancelled' && request.userId === actor.userId && request.status !== 'approved';
  if (!isWithdrawal) {
    await assertTourPermission(client, actor, request.tourId, status === 'cancelled' ? 'manageTour' : 'decideRequests');
  }
  if (!canTransitionRequest(request.status, status)) {
    throw new ConflictError('REQUEST_STATUS_CONFLICT', `status=${request.status} cannot change to ${status}`);
  }
}

async function reserveSeats(
  client: DatabaseClient,
  tour: Stored<Tour>,
  request: JoinRequest,
  today: CalendarDate,
): Promise<void> {
  if (getTourStatus(tour, today) === 'finished') {
    throw new ConflictError('TOUR_FINISHED', `endDate=${tour.endDate} has passed`);
  }
  if (!canSeatParty(tour, request)) {
    throw new ConflictError(
      'QUOTA_EXCEEDED',
      `seatCount=${getSeatCount(request)} exceeds availableSeatCount=${getAvailableSeatCount(tour)}`,
    );
  }
  await incrementApprovedCount(client, tour.id, getSeatCount(request));
  await insertTravellers(client, request);
}

export async function decideJoinRequest(
  context: ServerContext,
  actor: Actor,
  requestId: string,
  { status, reason }: RequestDecision,
): Promise<JoinRequest> {
  const decidedRequest = await runInTransaction(context.pool, async (client) => {
    const { tourId } = await getVisibleRequest(client, actor, requestId);
    // Lock order is tour, then request; the reverse order deadlocks.
    const tour = await lockTour(client, tourId);
    const request = await lockRequest(client, requestId);
    if (!request) throw new NotFoundError('JoinRequest', requestId);
    await assertDecisionAllowed(client, actor, request, status);

    if (status === 'approved') await reserveSeats(client, tour, request, getToday(context));
    if (request.status === 'approved') await incrementApprovedCount(client, tourId, -getSeatCount(request));
    if (request.userId !== actor.userId) {
      await enqueuePush(client, {
        kind: 'requestDecision',
        userIds: [request.userId],
        target: { screen: 'requests', tourId },
        getText: (locale) => ({ title: tour.title, body: DECISION_PUSH_TEXT[locale][status] }),
      });
    }
    return updateRequestStatus(client, { id: requestId, status, reason }, context.getCurrentTime());
  });

  await context.realtime.syncUserAccess([decidedRequest.userId]);
  emitRequestUpdated(context, decidedRequest);
  return decidedRequest;
}
