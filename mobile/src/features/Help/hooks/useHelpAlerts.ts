import type { HelpEventInput } from '@qafila/domain';
import { useMemo } from 'react';

import { useCurrentUser } from '../../../context/SessionContext';
import type { AccountDatabase } from '../../../db/accountDatabase';
import { useLocalQuery } from '../../../db/useLocalQuery';
import { HELP_EVENTS_TOPIC, readHelpEvents } from '../../../services/local/locationStore';
import { HELP_EVENT_KIND } from '../../../services/location/helpEventKind';
import type { OutboxRecord } from '../../../services/outbox/OutboxKind';
import { getOutboxTopic, listOutboxRecords } from '../../../services/outbox/outboxStore';
import { trackHelpAlerts, type TrackedHelpAlert } from '../trackHelpAlerts';

interface OpenHelpAlerts {
  ownAlerts: TrackedHelpAlert[];
  /** Always empty for a pilgrim. */
  receivedAlerts: TrackedHelpAlert[];
}

function listHelpRecords(database: AccountDatabase): OutboxRecord<HelpEventInput>[] {
  return listOutboxRecords(database, HELP_EVENT_KIND);
}

/** Returns the open alerts of all the user's active tours, newest first. */
export function useHelpAlerts(): OpenHelpAlerts {
  const user = useCurrentUser();
  const deliveredEvents = useLocalQuery(HELP_EVENTS_TOPIC, readHelpEvents);
  const records = useLocalQuery(getOutboxTopic(HELP_EVENT_KIND), listHelpRecords);

  return useMemo(() => {
    const alerts = trackHelpAlerts(deliveredEvents, records, user);
    return {
      ownAlerts: alerts.filter(({ raise }) => raise.requesterId === user.id),
      receivedAlerts: alerts.filter(({ raise }) => raise.requesterId !== user.id),
    };
  }, [deliveredEvents, records, user]);
}
