import type { HelpEvent, HelpEventInput } from '@qafila/domain';

import { emitClientEvent } from '../api/emitClientEvent';
import { postHelpEvent } from '../api/locations';
import { storeHelpEvents } from '../local/locationStore';
import { OUTBOX_PRIORITIES, type OutboxKind } from '../outbox/OutboxKind';

/** Raising, answering and closing an alert. */
export const HELP_EVENT_KIND: OutboxKind<HelpEventInput> = {
  name: 'helpEvent',
  channel: 'default',
  priority: OUTBOX_PRIORITIES.helpAlert,
  batchSize: 1,
  keepsFailedRecords: true,
  async sendBatch({ database, realtime }, [{ payload }]) {
    storeHelpEvents(database, [await emitClientEvent<HelpEvent>(realtime, 'help:send', payload)]);
  },
};

/** The same records as HELP_EVENT_KIND, for the background task, which cannot rely on a socket. */
export const HTTP_HELP_EVENT_KIND: OutboxKind<HelpEventInput> = {
  ...HELP_EVENT_KIND,
  async sendBatch({ database, http }, [{ payload }]) {
    storeHelpEvents(database, [await postHelpEvent(http, payload)]);
  },
};
