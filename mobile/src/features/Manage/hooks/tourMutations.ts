import type { Tour, TourInput } from '@qafila/domain';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../../context/SessionContext';
import { useAppMutation, type AppMutation } from '../../../hooks/useAppMutation';
import { closeTour, createTour, publishTour, updateTour } from '../../../services/api/tours';
import { tourKeys } from '../../Tours/hooks/tourQueries';
import { tripKeys } from '../../Trip/hooks/tripQueries';

const invalidatedKeys = [tripKeys.memberTours, tourKeys.all];

/** Creates a draft when `tourId` is undefined. */
export function useSaveTourMutation(tourId: string | undefined): AppMutation<TourInput, Tour> {
  const { t } = useTranslation();
  const { http } = useSession();
  return useAppMutation({
    mutationFn: (input) => (tourId ? updateTour(http, tourId, input) : createTour(http, input)),
    invalidatedKeys,
    getSuccessMessage: () => t('common.saved'),
  });
}

export type TourStatusAction = 'publish' | 'close';

export function useTourStatusMutation(tourId: string): AppMutation<TourStatusAction> {
  const { t } = useTranslation();
  const { http } = useSession();
  return useAppMutation({
    mutationFn: (action) => (action === 'publish' ? publishTour(http, tourId) : closeTour(http, tourId)),
    invalidatedKeys,
    getSuccessMessage: (action) => t(`manage.${action}.done`),
  });
}
