import { getSeatCount, type CalendarDate } from '@qafila/domain';

import type { ServerContext } from '../../context';
import type { DatabaseClient } from '../../db/query';
import { runInTransaction } from '../../db/runInTransaction';
import { getToday } from '../../getToday';
import { lockAgency } from '../agencies/queries';
import { assertNotLastAdmin } from '../agencies/service';
import type { Actor } from '../auth/Actor';
import { deleteAccountDocuments } from '../documents/documentDeletion';
import { deleteUnreferencedFiles } from '../files/fileDeletion';
import { listUnattachedKeys } from '../files/queries';
import { deleteAlertsClosedByUser } from '../help/queries';
import { anonymizeUserMessages } from '../messages/anonymizeUserMessages';
import { listUserRequests } from '../requests/queries';
import { emitTourUpdated } from '../tours/emitTourUpdated';
import { incrementApprovedCount } from '../tours/queries';

import { assertCurrentPassword } from './passwords';
import { deleteUser, lockUser } from './queries';
import { incrementUserTourRevisions, lockUserTours } from './userTourQueries';

async function releaseFutureSeats(client: DatabaseClient, userId: string, today: CalendarDate): Promise<void> {
  for (const request of await listUserRequests(client, userId)) {
    if (request.status === 'approved' && request.tour.startDate > today) {
      await incrementApprovedCount(client, request.tourId, -getSeatCount(request));
    }
  }
}

/** Foreign keys delete or anonymise the rows that reference the user. */
export async function deleteAccount(context: ServerContext, actor: Actor, password: string): Promise<void> {
  const { userId, agencyId } = actor;
  await assertCurrentPassword(context, userId, password);

  const { tourIds, fileKeys } = await runInTransaction(context.pool, async (client) => {
    if (agencyId) await lockAgency(client, agencyId);
    await assertNotLastAdmin(client, await lockUser(client, userId));
    const affectedTourIds = await lockUserTours(client, userId);

    await releaseFutureSeats(client, userId, getToday(context));
    await incrementUserTourRevisions(client, userId);
    const messages = await anonymizeUserMessages(client, userId);
    const documentKeys = await deleteAccountDocuments(client, userId);
    const unattachedKeys = await listUnattachedKeys(client, userId);
    await deleteAlertsClosedByUser(client, userId);
    await deleteUser(client, userId);
    return {
      tourIds: new Set([...affectedTourIds, ...messages.tourIds]),
      fileKeys: [...messages.imageKeys, ...documentKeys, ...unattachedKeys],
    };
  });

  await context.realtime.syncUserAccess([userId]);
  for (const tourId of tourIds) emitTourUpdated(context, tourId);
  await deleteUnreferencedFiles(context, fileKeys);
}
