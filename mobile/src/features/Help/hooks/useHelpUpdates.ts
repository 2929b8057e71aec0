import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../../context/SessionContext';
import { useToast } from '../../../context/ToastContext';
import { useServerEvent } from '../../../hooks/useServerEvent';
import { storeHelpEvents } from '../../../services/local/locationStore';
import { HELP_EVENT_KIND } from '../../../services/location/helpEventKind';
import { useActiveTourIds } from '../../Trip/hooks/useActiveTourIds';

export function useHelpUpdates(): void {
  const { t } = useTranslation();
  const { database, outbox, userId } = useSession();
  const showToast = useToast();
  const activeTourIds = useActiveTourIds();

  useServerEvent('help:new', (event) => {
    if (activeTourIds?.includes(event.tourId)) storeHelpEvents(database, [event]);
    const isClosedByStaff = event.type === 'close' && event.requesterId === userId && event.senderId !== userId;
    if (isClosedByStaff) showToast(t('help.closedBy', { name: event.senderName }));
  });

  useEffect(() => {
    if (!activeTourIds) return;
    const expiredRecords = outbox.listRecords(HELP_EVENT_KIND).filter(({ tourId }) => !activeTourIds.includes(tourId));
    const expiredIds = expiredRecords.map(({ id }) => id);
    outbox.discardRecords(HELP_EVENT_KIND, expiredIds);
  }, [activeTourIds, outbox]);
}
