import type { HelpAlert, HelpAlertKey, HelpEventType, Position } from '@qafila/domain';

import { useServices } from '../../../context/ServicesContext';
import { useSession } from '../../../context/SessionContext';
import { HELP_EVENT_KIND } from '../../../services/location/helpEventKind';

/** An alert without a position is better than a late one. */
const POSITION_TIMEOUT_MS = 4000;
const PERMISSION_PROMPT_TIMEOUT_MS = 10_000;

interface HelpActions {
  raiseAlert: (tourId: string) => Promise<void>;
  answerAlert: (alert: HelpAlert) => void;
  closeAlert: (alert: HelpAlert) => void;
}

export function useHelpActions(): HelpActions {
  const { generateUuid, location } = useServices();
  const { outbox, userId, reportUnexpectedError } = useSession();

  function enqueueEvent(
    { tourId, requesterId, alertId }: HelpAlertKey,
    type: HelpEventType,
    position: Position | null = null,
  ): void {
    const id = generateUuid();
    const payload = { id, tourId, requesterId, alertId, type, position, at: new Date().toISOString() };
    outbox.enqueueRecord(HELP_EVENT_KIND, { id, tourId, payload });
  }

  async function findPosition(): Promise<Position | null> {
    try {
      if ((await location.getAccess()) === 'undetermined') {
        const timeout = new Promise((resolve) => setTimeout(resolve, PERMISSION_PROMPT_TIMEOUT_MS));
        await Promise.race([location.requestAccess(), timeout]);
      }
      return await location.getPosition(POSITION_TIMEOUT_MS);
    } catch (error) {
      reportUnexpectedError(error);
      return null;
    }
  }

  return {
    async raiseAlert(tourId) {
      enqueueEvent({ tourId, requesterId: userId, alertId: generateUuid() }, 'raise', await findPosition());
    },
    answerAlert: ({ raise }) => enqueueEvent(raise, 'answer'),
    closeAlert({ raise }) {
      // An unsent raise would only alarm the staff. The close is still sent, since a nearby phone may hold a copy.
      outbox.discardRecords(HELP_EVENT_KIND, [raise.id]);
      enqueueEvent(raise, 'close');
    },
  };
}
