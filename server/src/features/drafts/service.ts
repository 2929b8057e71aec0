import { countDaysBetween, createTourDuplicationSchema, shiftTourDates, type Tour } from '@qafila/domain';

import type { ServerContext } from '../../context';
import { runInTransaction } from '../../db/runInTransaction';
import { ConflictError } from '../../errors';
import { getToday } from '../../getToday';
import { parseInput } from '../../plugins/validation';
import type { Actor } from '../auth/Actor';
import { listMemberIds } from '../membership/queries';
import { assertTourPermission } from '../membership/service';
import { emitTourUpdated } from '../tours/emitTourUpdated';
import { insertTour, lockTour } from '../tours/queries';
import { broadcastTour } from '../tours/service';

import { copyTourContent, deleteTour } from './queries';

/** Returns a new draft with the tour's content on other dates, and without its members and announcements. */
export async function duplicateTour(
  context: ServerContext,
  actor: Actor,
  sourceTourId: string,
  fields: unknown,
): Promise<Tour> {
  const draftId = await runInTransaction(context.pool, async (client) => {
    await assertTourPermission(client, actor, sourceTourId, 'manageTour');
    const { title, startDate } = parseInput(createTourDuplicationSchema(getToday(context)), fields);

    const source = await lockTour(client, sourceTourId);
    const draftFields = { ...source, ...shiftTourDates(source, startDate), title };
    const targetTourId = await insertTour(client, source.agencyId, draftFields);
    const dayOffset = countDaysBetween(source.startDate, startDate);
    await copyTourContent(client, { sourceTourId, targetTourId, dayOffset });
    return targetTourId;
  });
  await context.realtime.syncUserAccess(await listMemberIds(context.pool, draftId));
  return broadcastTour(context, draftId);
}

export async function deleteDraft(context: ServerContext, actor: Actor, tourId: string): Promise<void> {
  const formerMemberIds = await runInTransaction(context.pool, async (client) => {
    await assertTourPermission(client, actor, tourId, 'manageTour');
    const { status } = await lockTour(client, tourId);
    if (status !== 'draft') throw new ConflictError('TOUR_NOT_DRAFT', `tourId=${tourId} has status=${status}`);

    const memberIds = await listMemberIds(client, tourId);
    await deleteTour(client, tourId);
    return memberIds;
  });
  // The members have to receive the event before they leave the tour's room.
  emitTourUpdated(context, tourId);
  await context.realtime.syncUserAccess(formerMemberIds);
}
