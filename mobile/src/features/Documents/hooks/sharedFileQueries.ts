import type { SharedFile, SharedFileInput } from '@qafila/domain';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../../context/SessionContext';
import { useAppMutation, type AppMutation } from '../../../hooks/useAppMutation';
import type { HttpClient } from '../../../services/api/httpClient';
import { createSharedFile, fetchSharedFiles, removeSharedFile } from '../../../services/api/sharedFiles';
import { PERSISTED_QUERY } from '../../../services/session/queryCache';

import { documentKeys } from './documentQueries';

export function getSharedFilesQueryOptions(http: HttpClient, tourId: string): UseQueryOptions<SharedFile[]> {
  return {
    ...PERSISTED_QUERY,
    queryKey: documentKeys.sharedFiles(tourId),
    queryFn: () => fetchSharedFiles(http, tourId),
  };
}

export function useSharedFilesQuery(tourId: string): UseQueryResult<SharedFile[]> {
  return useQuery(getSharedFilesQueryOptions(useSession().http, tourId));
}

export function useShareFileMutation(tourId: string): AppMutation<SharedFileInput> {
  const { t } = useTranslation();
  const { http } = useSession();
  return useAppMutation({
    mutationFn: (input) => createSharedFile(http, tourId, input),
    invalidatedKeys: [documentKeys.all(tourId)],
    getSuccessMessage: () => t('documents.share.done'),
  });
}

export function useRemoveSharedFileMutation(tourId: string): AppMutation<SharedFile> {
  const { t } = useTranslation();
  const { http } = useSession();
  return useAppMutation({
    mutationFn: (sharedFile) => removeSharedFile(http, sharedFile),
    invalidatedKeys: [documentKeys.all(tourId)],
    getSuccessMessage: () => t('documents.remove.done'),
  });
}
