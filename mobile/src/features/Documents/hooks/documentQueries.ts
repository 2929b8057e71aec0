import {
  hasTourPermission,
  type CompanionInput,
  type DocumentInput,
  type IdentityDocument,
  type MemberTour,
  type Traveller,
  type TravellerReadiness,
} from '@qafila/domain';
import { useQuery, type QueryKey, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../../context/SessionContext';
import { useAppMutation, type AppMutation } from '../../../hooks/useAppMutation';
import {
  fetchDocuments,
  fetchReadiness,
  renameCompanion,
  reviewDocument,
  submitDocument,
  type DocumentReview,
} from '../../../services/api/documents';
import type { HttpClient } from '../../../services/api/httpClient';
import { PERSISTED_QUERY } from '../../../services/session/queryCache';
import { tripKeys } from '../../Trip/hooks/tripQueries';

export const documentKeys = {
  all: (tourId: string): QueryKey => [...tripKeys.tour(tourId), 'documents'],
  readiness: (tourId: string): QueryKey => [...documentKeys.all(tourId), 'readiness'],
  identity: (tourId: string): QueryKey => [...documentKeys.all(tourId), 'identity'],
  sharedFiles: (tourId: string): QueryKey => [...documentKeys.all(tourId), 'sharedFiles'],
};

/** Holds names and states only, so it is persisted. A pilgrim gets their party, and a reviewer every party. */
export function getReadinessQueryOptions(http: HttpClient, tourId: string): UseQueryOptions<TravellerReadiness[]> {
  return { ...PERSISTED_QUERY, queryKey: documentKeys.readiness(tourId), queryFn: () => fetchReadiness(http, tourId) };
}

export function useReadinessQuery(tourId: string, isEnabled = true): UseQueryResult<TravellerReadiness[]> {
  return useQuery({ ...getReadinessQueryOptions(useSession().http, tourId), enabled: isEnabled });
}

/** Returns no travellers while loading, and for staff who may not review documents. */
export function useTourReadiness(tour: MemberTour): TravellerReadiness[] {
  const canReview = hasTourPermission(tour.membership, 'reviewDocuments');
  const { data = [] } = useReadinessQuery(tour.id, canReview);
  return canReview ? data : [];
}

/** Holds document fields, so it must stay in memory. */
export function useDocumentsQuery(tourId: string): UseQueryResult<IdentityDocument[]> {
  const { http } = useSession();
  return useQuery({ queryKey: documentKeys.identity(tourId), queryFn: () => fetchDocuments(http, tourId) });
}

export function useRenameCompanionMutation({ id, tourId }: Traveller): AppMutation<CompanionInput> {
  const { t } = useTranslation();
  const { http } = useSession();
  return useAppMutation({
    mutationFn: (input) => renameCompanion(http, id, input),
    invalidatedKeys: [documentKeys.readiness(tourId)],
    getSuccessMessage: () => t('common.saved'),
  });
}

export function useSubmitDocumentMutation(tourId: string): AppMutation<DocumentInput> {
  const { t } = useTranslation();
  const { http } = useSession();
  return useAppMutation({
    mutationFn: (input) => submitDocument(http, tourId, input),
    invalidatedKeys: [documentKeys.all(tourId)],
    getSuccessMessage: () => t('documents.form.sent'),
  });
}

export function useReviewDocumentMutation(tourId: string): AppMutation<DocumentReview> {
  const { t } = useTranslation();
  const { http } = useSession();
  return useAppMutation({
    mutationFn: (review) => reviewDocument(http, review),
    invalidatedKeys: [documentKeys.all(tourId)],
    getSuccessMessage: ({ action }) => t(`documents.review.done.${action}`),
  });
}
