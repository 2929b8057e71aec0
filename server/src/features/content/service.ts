import type { Tour } from '@qafila/domain';

import type { ServerContext } from '../../context';
import type { DatabaseClient } from '../../db/query';
import { runInTransaction } from '../../db/runInTransaction';
import type { TourItemIds } from '../../plugins/validation';
import type { Actor } from '../auth/Actor';
import { assertTourPermission } from '../membership/service';
import { emitTourUpdated } from '../tours/emitTourUpdated';
import { incrementRevision, lockTour } from '../tours/queries';
import type { Stored } from '../tours/storedTour';

import { deleteContentRow, type ContentTable } from './queries';

/** Authorises `applyChange`, runs it in the transaction that increments the revision, and notifies the members. */
export async function changeTourContent<Result>(
  context: ServerContext,
  actor: Actor,
  tourId: string,
  applyChange: (client: DatabaseClient, tour: Stored<Tour>) => Promise<Result>,
): Promise<Result> {
  const result = await runInTransaction(context.pool, async (client) => {
    await assertTourPermission(client, actor, tourId, 'editContent');
    const tour = await lockTour(client, tourId);
    await incrementRevision(client, tourId);
    return applyChange(client, tour);
  });
  emitTourUpdated(context, tourId);
  return result;
}

export function deleteContentItem(
  context: ServerContext,
  actor: Actor,
  table: ContentTable,
  ids: TourItemIds,
): Promise<void> {
  return changeTourContent(context, actor, ids.tourId, (client) => deleteContentRow(client, table, ids));
}
