import {
  clampToReceiptTime,
  getLocationRetentionCutoff,
  getSaudiDate,
  hasTourPermission,
  sortNewestFirst,
  type LocationPing,
  type PingInput,
  type VisibleMember,
} from '@qafila/domain';

import type { ServerContext } from '../../context';
import { getToday } from '../../getToday';
import { getStaffRoom, getTourRoom } from '../../realtime/rooms';
import type { Actor } from '../auth/Actor';
import { assertTourPermission } from '../membership/service';

import { OutsideActiveWindowError } from './activeWindow';
import { deletePingsBefore, listLastPings, listVisibleMembers } from './queries';

interface PingBatch {
  tourId: string;
  pings: Omit<PingInput, 'tourId'>[];
}

/** Keeps only the newest of several pings from the future, because clamping would make their order ambiguous. */
function clampPingTimes(pings: PingBatch['pings'], receivedAt: Date): PingBatch['pings'] {
  return sortNewestFirst(pings)
    .filter((ping, index) => index === 0 || Date.parse(ping.at) < receivedAt.getTime())
    .map((ping) => ({ ...ping, at: clampToReceiptTime(ping.at, receivedAt) }));
}

/** Stores each ping once, and emits `ping:new` only when the sender's last position has changed. */
export async function storePingBatch(
  context: ServerContext,
  senderId: string,
  batch: PingBatch,
  via: LocationPing['via'],
): Promise<void> {
  const { tourId } = batch;
  const receivedAt = context.getCurrentTime();
  const tourDay = { tourId, today: getSaudiDate(receivedAt) };
  const pings = clampPingTimes(batch.pings, receivedAt).map((ping) => ({ ...ping, tourId, userId: senderId, via }));

  const insertions = await Promise.all(pings.map((ping) => context.batchedQueries.insertPing({ ...ping, ...tourDay })));
  if (!insertions[0]?.isAccepted) {
    await assertTourPermission(context.pool, { userId: senderId }, tourId, 'readContent');
    if (pings.length === 0) return;
    throw new OutsideActiveWindowError(tourDay);
  }

  const lastPing = pings.find((_ping, index) => insertions[index]?.isNewPosition);
  const room = insertions[0].isAssignedStaff ? getTourRoom(tourId) : getStaffRoom(tourId);
  if (lastPing) context.realtime.io.to(room).emit('ping:new', lastPing);
}

export async function storePing(
  context: ServerContext,
  senderId: string,
  ping: PingInput,
  via: LocationPing['via'],
): Promise<{ id: string }> {
  await storePingBatch(context, senderId, { tourId: ping.tourId, pings: [ping] }, via);
  return { id: ping.id };
}

export async function getVisibleMembers(
  { pool }: ServerContext,
  actor: Actor,
  tourId: string,
): Promise<VisibleMember[]> {
  const { membership } = await assertTourPermission(pool, actor, tourId, 'readContent');
  return listVisibleMembers(pool, tourId, hasTourPermission(membership, 'superviseMembers'));
}

export async function getVisibleLocations(
  context: ServerContext,
  actor: Actor,
  tourId: string,
): Promise<LocationPing[]> {
  const userIds = (await getVisibleMembers(context, actor, tourId)).map(({ userId }) => userId);
  return listLastPings(context.pool, { tourId, today: getToday(context) }, userIds);
}

export function purgeExpiredPings({ pool, getCurrentTime }: ServerContext): Promise<void> {
  return deletePingsBefore(pool, getLocationRetentionCutoff(getCurrentTime()));
}
