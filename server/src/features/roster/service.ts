import type { RoomAssignment, RoomInput, RosterParty } from '@qafila/domain';

import type { ServerContext } from '../../context';
import { runInTransaction } from '../../db/runInTransaction';
import type { Actor } from '../auth/Actor';
import { assertTourPermission } from '../membership/service';
import { emitTravellerUpdated } from '../travellers/service';

import { deleteRoom, listParties, listUserRooms, lockApprovedRequest, lockHotel, upsertRoom } from './queries';

/** PostgreSQL's collation depends on the installation, and `C` sorts İbrahim after Zehra. */
const NAME_COLLATOR = new Intl.Collator('en');

export async function getRoster({ pool }: ServerContext, actor: Actor, tourId: string): Promise<RosterParty[]> {
  await assertTourPermission(pool, actor, tourId, 'superviseMembers');
  const parties = await listParties(pool, tourId);
  return parties.sort((first, second) => NAME_COLLATOR.compare(first.fullName, second.fullName));
}

export async function getOwnRooms({ pool }: ServerContext, actor: Actor, tourId: string): Promise<RoomAssignment[]> {
  await assertTourPermission(pool, actor, tourId, 'readContent');
  return listUserRooms(pool, tourId, actor.userId);
}

/** A room is not tour content, which is the same for every caller, so the tour's revision does not change. */
export async function setRoom(
  context: ServerContext,
  actor: Actor,
  { tourId, userId, hotelId }: { tourId: string; userId: string; hotelId: string },
  { roomNumber }: RoomInput,
): Promise<void> {
  await runInTransaction(context.pool, async (client) => {
    await assertTourPermission(client, actor, tourId, 'superviseMembers');
    await lockHotel(client, tourId, hotelId);
    const requestId = await lockApprovedRequest(client, tourId, userId);

    if (roomNumber === null) await deleteRoom(client, requestId, hotelId);
    else await upsertRoom(client, requestId, { hotelId, roomNumber });
  });
  emitTravellerUpdated(context, { tourId, userId });
}
