import {
  createTourSchema,
  getDayCount,
  type MemberTour,
  type Tour,
  type TourDetail,
  type TourInput,
} from '@qafila/domain';

import type { ServerContext } from '../../context';
import type { DatabaseClient } from '../../db/query';
import { runInTransaction } from '../../db/runInTransaction';
import { ConflictError } from '../../errors';
import { getToday } from '../../getToday';
import { parseInput, parsePatch } from '../../plugins/validation';
import { assertAgencyAdmin } from '../agencies/service';
import type { Actor } from '../auth/Actor';
import { listMemberIds } from '../membership/queries';
import { assertTourPermission, assertTourVisible } from '../membership/service';
import { getLastProgrammeDay } from '../programme/queries';

import { emitTourUpdated } from './emitTourUpdated';
import {
  getTour,
  getHotelsAndItinerary,
  insertTour,
  listMemberTours,
  lockTour,
  updateTourFields,
  updateTourStatus,
} from './queries';
import { deriveTourFields, type Stored } from './storedTour';

export async function getTourDetail(context: ServerContext, actor: Actor, tourId: string): Promise<TourDetail> {
  await assertTourVisible(context.pool, actor, tourId);
  const [tour, details] = await Promise.all([
    getTour(context.pool, tourId),
    getHotelsAndItinerary(context.pool, tourId),
  ]);
  return { ...deriveTourFields(tour, getToday(context)), ...details };
}

export async function getMemberTours(context: ServerContext, actor: Actor): Promise<MemberTour[]> {
  const today = getToday(context);
  const tours = await listMemberTours(context.pool, actor.userId);
  return tours.map((tour) => deriveTourFields(tour, today));
}

export async function broadcastTour(context: ServerContext, tourId: string): Promise<Tour> {
  emitTourUpdated(context, tourId);
  return deriveTourFields(await getTour(context.pool, tourId), getToday(context));
}

export async function createTour(context: ServerContext, actor: Actor, fields: unknown): Promise<Tour> {
  const agencyId = assertAgencyAdmin(actor);
  const input = parseInput(createTourSchema(getToday(context)), fields);
  const tourId = await insertTour(context.pool, agencyId, input);
  await context.realtime.syncUserAccess(await listMemberIds(context.pool, tourId));
  return broadcastTour(context, tourId);
}

async function assertNoUpdateConflict(client: DatabaseClient, tour: Stored<Tour>, input: TourInput): Promise<void> {
  if (input.quota < tour.approvedCount) {
    throw new ConflictError(
      'QUOTA_BELOW_APPROVED_COUNT',
      `quota=${input.quota} is below approvedCount=${tour.approvedCount}`,
      { quota: { code: 'tooSmall', limit: tour.approvedCount } },
    );
  }
  const lastProgrammeDay = await getLastProgrammeDay(client, tour.id);
  if (lastProgrammeDay > getDayCount(input)) {
    throw new ConflictError(
      'PROGRAMME_OUTSIDE_TOUR',
      `dayCount=${getDayCount(input)} is below lastProgrammeDay=${lastProgrammeDay}`,
    );
  }
}

export async function updateTour(
  context: ServerContext,
  actor: Actor,
  tourId: string,
  changedFields: unknown,
): Promise<Tour> {
  await runInTransaction(context.pool, async (client) => {
    await assertTourPermission(client, actor, tourId, 'manageTour');
    const tour = await lockTour(client, tourId);
    const input = parsePatch(createTourSchema(getToday(context), tour.endDate), tour, changedFields);
    await assertNoUpdateConflict(client, tour, input);
    await updateTourFields(client, tourId, input);
  });
  return broadcastTour(context, tourId);
}

export async function setTourStatus(
  context: ServerContext,
  actor: Actor,
  tourId: string,
  status: 'published' | 'closed',
): Promise<Tour> {
  await runInTransaction(context.pool, async (client) => {
    await assertTourPermission(client, actor, tourId, 'manageTour');
    const tour = await lockTour(client, tourId);
    if (tour.endDate < getToday(context)) {
      throw new ConflictError('TOUR_FINISHED', `endDate=${tour.endDate} has passed`);
    }
    if (status === 'closed' && tour.status === 'draft') {
      throw new ConflictError('TOUR_NOT_PUBLISHED', `tourId=${tourId} has status=draft`);
    }
    await updateTourStatus(client, tourId, status);
  });
  return broadcastTour(context, tourId);
}
