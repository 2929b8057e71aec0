import { getActiveTours, type Position } from '@qafila/domain';

import type { DeviceServices } from '../device/DeviceServices';
import {
  deleteSharingState,
  readSharingState,
  writeLastPingTimeMs,
  writeSharingState,
  type SharingState,
} from '../local/sharingStore';
import type { Session } from '../session/createSession';

import { PING_KIND } from './pingKind';

/** Tells a background task without a UI which account's database to open. */
export const SHARING_USER_KEY = 'locationSharingUserId';

export async function stopSharing(
  { location, keyValueStorage }: DeviceServices,
  { database, outbox }: Session,
): Promise<void> {
  deleteSharingState(database);
  const pingIds = outbox.listRecords(PING_KIND).map(({ id }) => id);
  outbox.discardRecords(PING_KIND, pingIds);
  await Promise.all([location.stopBackgroundUpdates(), keyValueStorage.removeItem(SHARING_USER_KEY)]);
}

/** Call in the foreground, with location access granted. */
export async function startSharing(services: DeviceServices, session: Session, state: SharingState): Promise<void> {
  await services.keyValueStorage.setItem(SHARING_USER_KEY, session.userId);
  // An update that finds no state stops the updates, so the state comes first.
  writeSharingState(session.database, state);
  try {
    await services.location.startBackgroundUpdates(state.notification);
  } catch (error) {
    await stopSharing(services, session);
    throw error;
  }
}

/** Returns the state while sharing may continue. After the active window or without access, it stops the sharing. */
export async function revalidateSharing(services: DeviceServices, session: Session): Promise<SharingState | null> {
  const access = await services.location.getAccess();
  const state = readSharingState(session.database);
  if (state && access === 'granted' && getActiveTours([state.tour], new Date()).length > 0) return state;
  await stopSharing(services, session);
  return null;
}

/** Does nothing when sharing was turned off while the position was being measured. */
export function enqueuePing({ generateUuid }: DeviceServices, { database, outbox }: Session, position: Position): void {
  const tourId = readSharingState(database)?.tour.id;
  if (!tourId) return;
  const id = generateUuid();
  outbox.enqueueRecord(PING_KIND, { id, tourId, payload: { ...position, id, tourId } });
  writeLastPingTimeMs(database, Date.now());
}
