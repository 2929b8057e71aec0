import type { Tour, TourDuplicationInput, TourInput } from '@qafila/domain';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../../context/SessionContext';
import { useAppMutation, type AppMutation } from '../../../hooks/useAppMutation';
import {
  closeTour,
  createTour,
  deleteDraft,
  duplicateTour,
  publishTour,
  updateTour,
} from '../../../services/api/tours';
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

export function useDuplicateTourMutation(tourId: string): AppMutation<TourDuplicationInput, Tour> {
  const { t } = useTranslation();
  const { http } = useSession();
  return useAppMutation({
    mutationFn: (input) => duplicateTour(http, tourId, input),
    invalidatedKeys: [tripKeys.memberTours],
    getSuccessMessage: () => t('drafts.duplicate.done'),
  });
}

export function useDeleteDraftMutation(tourId: string): AppMutation {
  const { t } = useTranslation();
  const { http } = useSession();
  return useAppMutation({
    mutationFn: () => deleteDraft(http, tourId),
    invalidatedKeys: [tripKeys.memberTours],
    getSuccessMessage: () => t('common.deleted'),
  });
}
