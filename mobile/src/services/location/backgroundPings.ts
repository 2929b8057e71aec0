import { BACKGROUND_PING_INTERVAL_MS, type Position } from '@qafila/domain';

import type { DeviceServices } from '../device/DeviceServices';
import { readLastPingTimeMs } from '../local/sharingStore';
import { createSession, type Session } from '../session/createSession';

import { HTTP_HELP_EVENT_KIND } from './helpEventKind';
import { enqueuePing, revalidateSharing, SHARING_USER_KEY, stopSharing } from './locationSharing';
import { HTTP_PING_KIND } from './pingKind';

/** Updates arrive about once a minute, and one that is slightly early must not postpone the ping to the next. */
const INTERVAL_TOLERANCE_MS = 10_000;

/** In the foreground the 60-second timer keeps the last ping recent, so this is false there. */
function isBackgroundPingDue({ database }: Session): boolean {
  // The difference is negative after the phone's clock has been set back.
  const elapsedMs = Math.abs(Date.now() - readLastPingTimeMs(database));
  return elapsedMs >= BACKGROUND_PING_INTERVAL_MS - INTERVAL_TOLERANCE_MS;
}

/** Sends any queued help events, and then a ping when one is due. */
export async function handleBackgroundUpdate(
  services: DeviceServices,
  session: Session,
  position: Position,
): Promise<void> {
  if (!(await revalidateSharing(services, session))) return;
  await session.outbox.flushKinds([HTTP_HELP_EVENT_KIND]);
  if (!isBackgroundPingDue(session)) return;

  enqueuePing(services, session, position);
  await session.outbox.flushKinds([HTTP_PING_KIND]);
  // The upload may have revealed that the membership has ended.
  await revalidateSharing(services, session);
}

async function handleHeadlessUpdate(services: DeviceServices, position: Position): Promise<void> {
  const userId = await services.keyValueStorage.getItem(SHARING_USER_KEY);
  if (!userId) return services.location.stopBackgroundUpdates();
  // A forced sign-out here deletes the tokens, and the UI signs out when it next starts without them.
  const session = createSession(services, userId, () => undefined);
  session.onSignOut(() => stopSharing(services, session));
  await handleBackgroundUpdate(services, session, position);
}

/** Handles the background updates that arrive while no signed-in UI is mounted. Call it from the entry point. */
export function registerHeadlessPings(services: DeviceServices): void {
  services.location.onBackgroundUpdate((position) =>
    handleHeadlessUpdate(services, position).catch(services.crashReporter.reportError),
  );
}
