import {
  canSendHelpEvent,
  getLocationRetentionCutoff,
  hasTourPermission,
  normalizeHelpEvent,
  type HelpEvent,
  type HelpEventInput,
} from '@qafila/domain';

import type { ServerContext } from '../../context';
import type { DatabaseClient } from '../../db/query';
import { runInTransaction } from '../../db/runInTransaction';
import { ForbiddenError, InvalidInputError } from '../../errors';
import { getToday } from '../../getToday';
import { enqueuePush } from '../../push/enqueuePush';
import { getStaffRoom, getUserRoom } from '../../realtime/rooms';
import type { Actor } from '../auth/Actor';
import { assertActiveWindow } from '../locations/activeWindow';
import { listMemberIds } from '../membership/queries';
import { assertTourPermission } from '../membership/service';

import { HELP_PUSH_TEXT } from './pushText';
import { deleteHelpEventsBefore, insertHelpEvent, listAlertEvents, listHelpEvents, listSupervisorIds } from './queries';

async function assertHelpEventAllowed(context: ServerContext, senderId: string, input: HelpEventInput): Promise<void> {
  const { tourId, type, requesterId } = input;
  const { membership } = await assertTourPermission(context.pool, { userId: senderId }, tourId, 'readContent');
  if (!canSendHelpEvent({ userId: senderId, role: membership.role }, input)) {
    throw new ForbiddenError(`userId=${senderId} may not send type=${type} for requesterId=${requesterId}`);
  }
  // The event is emitted to the requester, who may have been removed since raising the alert.
  if (requesterId !== senderId) {
    await assertTourPermission(context.pool, { userId: requesterId }, tourId, 'readContent');
  }

  await assertActiveWindow(context.pool, { tourId, today: getToday(context) });
}

async function enqueueHelpPush(client: DatabaseClient, event: HelpEvent): Promise<void> {
  const { tourId, requesterId, senderName, type } = event;
  if (type === 'raise') {
    await enqueuePush(client, {
      kind: 'helpAlert',
      userIds: (await listSupervisorIds(client, tourId)).filter((userId) => userId !== requesterId),
      target: { screen: 'map', tourId, recordId: requesterId },
      getText: (locale) => HELP_PUSH_TEXT[locale].raise(senderName),
    });
  }
  if (type === 'answer') {
    await enqueuePush(client, {
      kind: 'helpAlert',
      userIds: [requesterId],
      target: { screen: 'help', tourId },
      getText: (locale) => HELP_PUSH_TEXT[locale].answer(senderName),
    });
  }
}

/** Stores, emits and pushes an event once. A duplicate returns the stored event. */
export async function storeHelpEvent(
  context: ServerContext,
  senderId: string,
  input: HelpEventInput,
  via: HelpEvent['via'],
): Promise<HelpEvent> {
  await assertHelpEventAllowed(context, senderId, input);
  const newEvent = { ...normalizeHelpEvent(input, context.getCurrentTime()), senderId, via };

  const result = await runInTransaction(context.pool, async (client) => {
    const isInserted = await insertHelpEvent(client, newEvent);
    const alertEvents = await listAlertEvents(client, input);
    const storedEvent = alertEvents.find((event) => event.type === input.type && event.senderId === senderId);
    // The id belongs to a different event.
    if (!storedEvent) throw new InvalidInputError({ id: { code: 'invalid' } });

    const isClosed = alertEvents.some(({ type }) => type === 'close');
    if (isInserted && !isClosed) await enqueueHelpPush(client, storedEvent);
    return { isInserted, storedEvent };
  });

  const rooms = [getStaffRoom(input.tourId), getUserRoom(input.requesterId)];
  if (result.isInserted) context.realtime.io.to(rooms).emit('help:new', result.storedEvent);
  return result.storedEvent;
}

/** Staff get the events of every member's alerts, and a pilgrim those of their own. */
export async function getVisibleHelpEvents(context: ServerContext, actor: Actor, tourId: string): Promise<HelpEvent[]> {
  const { membership } = await assertTourPermission(context.pool, actor, tourId, 'readContent');
  const requesterIds = hasTourPermission(membership, 'superviseMembers')
    ? await listMemberIds(context.pool, tourId)
    : [actor.userId];
  return listHelpEvents(context.pool, { tourId, today: getToday(context) }, requesterIds);
}

export function purgeExpiredHelpEvents({ pool, getCurrentTime }: ServerContext): Promise<void> {
  return deleteHelpEventsBefore(pool, getLocationRetentionCutoff(getCurrentTime()));
}
