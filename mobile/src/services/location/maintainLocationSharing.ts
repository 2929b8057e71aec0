import { FOREGROUND_PING_INTERVAL_MS } from '@qafila/domain';

import type { Unsubscribe } from '../../utils/createObservable';
import type { DeviceServices } from '../device/DeviceServices';
import { readSharingState, SHARING_TOPIC } from '../local/sharingStore';
import type { Session } from '../session/createSession';

import { handleBackgroundUpdate } from './backgroundPings';
import { enqueuePing, revalidateSharing, stopSharing } from './locationSharing';

const POSITION_TIMEOUT_MS = 30_000;

async function sendForegroundPing(services: DeviceServices, session: Session): Promise<void> {
  if (!(await revalidateSharing(services, session))) return;
  const position = await services.location.getPosition(POSITION_TIMEOUT_MS);
  if (position) enqueuePing(services, session, position);
}

/** The system ends background updates when it kills the app, and they can only be started in the foreground. */
async function resumeBackgroundUpdates(services: DeviceServices, session: Session): Promise<void> {
  const state = await revalidateSharing(services, session);
  if (state) await services.location.startBackgroundUpdates(state.notification);
}

/** Sends pings whenever sharing is on. After the returned function is called, the headless task continues alone. */
export function maintainLocationSharing(services: DeviceServices, session: Session): Unsubscribe {
  let timer: ReturnType<typeof setInterval> | undefined;

  function sendPing(): void {
    sendForegroundPing(services, session).catch(session.reportUnexpectedError);
  }

  function schedulePings(): void {
    clearInterval(timer);
    if (!services.isInForeground.getValue() || !readSharingState(session.database)) return;
    timer = setInterval(sendPing, FOREGROUND_PING_INTERVAL_MS);
    sendPing();
    resumeBackgroundUpdates(services, session).catch(session.reportUnexpectedError);
  }

  const subscriptions = [
    services.isInForeground.subscribe(schedulePings),
    session.database.observeChanges(SHARING_TOPIC).subscribe(schedulePings),
    services.location.onBackgroundUpdate((position) =>
      handleBackgroundUpdate(services, session, position).catch(session.reportUnexpectedError),
    ),
    session.onSignOut(() => stopSharing(services, session)),
  ];
  schedulePings();

  return () => {
    clearInterval(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
