import type { RitualContent } from '@qafila/domain';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../../context/SessionContext';
import { useAppMutation, type AppMutation } from '../../../hooks/useAppMutation';
import { useLocale } from '../../../i18n/useLocale';
import { addStarterRituals, moveRitual } from '../../../services/api/rituals';
import { tripKeys } from '../../Trip/hooks/tripQueries';

export function useAddStarterPrayersMutation(tourId: string): AppMutation {
  const { t } = useTranslation();
  const { http } = useSession();
  const locale = useLocale();
  return useAppMutation({
    mutationFn: () => addStarterRituals(http, tourId, locale),
    invalidatedKeys: [tripKeys.content(tourId)],
    getSuccessMessage: () => t('rituals.editor.starterAdded'),
  });
}

/** The mutation takes the new position, which starts at 1. */
export function useMovePrayerMutation(ritual: RitualContent): AppMutation<number> {
  const { t } = useTranslation();
  const { http } = useSession();
  return useAppMutation({
    mutationFn: (position) => moveRitual(http, ritual, position),
    invalidatedKeys: [tripKeys.content(ritual.tourId)],
    getSuccessMessage: () => t('common.saved'),
  });
}
