import type { Announcement, AnnouncementInput } from '@qafila/domain';

import type { ServerContext } from '../../context';
import type { TourItemIds } from '../../plugins/validation';
import { enqueuePush } from '../../push/enqueuePush';
import { getTourRoom } from '../../realtime/rooms';
import type { Actor } from '../auth/Actor';
import { assertItemCapacity } from '../content/queries';
import { changeTourContent } from '../content/service';
import { listMemberIds } from '../membership/queries';

import { insertAnnouncement, isAnnouncementStored, updateAnnouncement } from './queries';

/** A repeated `input.id`, as after a lost response, edits the stored announcement. */
export async function addAnnouncement(
  context: ServerContext,
  actor: Actor,
  tourId: string,
  input: AnnouncementInput,
): Promise<Announcement> {
  const announcement = await changeTourContent(context, actor, tourId, async (client) => {
    if (input.id && (await isAnnouncementStored(client, input.id))) {
      return updateAnnouncement(client, { tourId, itemId: input.id }, input);
    }
    await assertItemCapacity(client, 'announcements', tourId);
    const memberIds = await listMemberIds(client, tourId);
    await enqueuePush(client, {
      kind: 'announcement',
      userIds: memberIds.filter((userId) => userId !== actor.userId),
      target: { screen: 'today', tourId },
      getText: () => ({ title: input.title, body: input.body }),
    });
    return insertAnnouncement(client, { ...input, tourId, authorId: actor.userId }, context.getCurrentTime());
  });
  context.realtime.io.to(getTourRoom(tourId)).emit('announcement:new', announcement);
  return announcement;
}

/** An edit sends no second push. */
export function editAnnouncement(
  context: ServerContext,
  actor: Actor,
  ids: TourItemIds,
  input: AnnouncementInput,
): Promise<Announcement> {
  return changeTourContent(context, actor, ids.tourId, (client) => updateAnnouncement(client, ids, input));
}
