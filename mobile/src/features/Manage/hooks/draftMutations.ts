import type { Tour, TourDuplicationInput } from '@qafila/domain';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../../context/SessionContext';
import { useAppMutation, type AppMutation } from '../../../hooks/useAppMutation';
import { deleteDraft, duplicateTour } from '../../../services/api/drafts';
import { tripKeys } from '../../Trip/hooks/tripQueries';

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
