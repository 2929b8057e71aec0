import type { ReceiptSummary } from '@qafila/domain';

import type { ServerContext } from '../../context';
import { getStaffRoom } from '../../realtime/rooms';
import type { Actor } from '../auth/Actor';
import { assertTourPermission } from '../membership/service';

import { insertReceipts, listReceiptSummaries } from './queries';

export async function storeReceipts(
  { pool, realtime }: ServerContext,
  actor: Actor,
  announcementIds: string[],
): Promise<void> {
  for (const receipt of await insertReceipts(pool, actor.userId, announcementIds)) {
    realtime.io.to(getStaffRoom(receipt.tourId)).emit('announcement:seen', receipt);
  }
}

export async function getReceiptSummaries(
  { pool }: ServerContext,
  actor: Actor,
  tourId: string,
): Promise<ReceiptSummary[]> {
  await assertTourPermission(pool, actor, tourId, 'superviseMembers');
  return listReceiptSummaries(pool, tourId);
}
