import type { JoinRequestInput, OwnJoinRequest, ReceivedJoinRequest } from '@qafila/domain';
import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../../context/SessionContext';
import { useAppMutation, type AppMutation } from '../../../hooks/useAppMutation';
import {
  createJoinRequest,
  decideJoinRequest,
  fetchOwnRequests,
  fetchReceivedRequests,
  type RequestDecision,
} from '../../../services/api/requests';
import { PERSISTED_QUERY } from '../../../services/session/queryCache';
import { tourKeys } from '../../Tours/hooks/tourQueries';
import { tripKeys } from '../../Trip/hooks/tripQueries';

const requestKeys = {
  own: ['ownRequests'],
  received: (tourId: string) => [...tripKeys.tour(tourId), 'requests'],
};

/** A request's status affects seat counts and membership as well as the request lists. */
export function getRequestDependentKeys(tourId: string): QueryKey[] {
  return [requestKeys.own, tourKeys.all, tripKeys.memberTours, tripKeys.tour(tourId)];
}

export function useOwnRequestsQuery(): UseQueryResult<OwnJoinRequest[]> {
  const { http } = useSession();
  return useQuery({ ...PERSISTED_QUERY, queryKey: requestKeys.own, queryFn: () => fetchOwnRequests(http) });
}

export function useReceivedRequestsQuery(tourId: string): UseQueryResult<ReceivedJoinRequest[]> {
  const { http } = useSession();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: requestKeys.received(tourId),
    queryFn: () => fetchReceivedRequests(http, tourId),
  });
}

export function useCreateRequestMutation(tourId: string): AppMutation<JoinRequestInput> {
  const { t } = useTranslation();
  const { http } = useSession();
  return useAppMutation({
    mutationFn: (input) => createJoinRequest(http, tourId, input),
    invalidatedKeys: getRequestDependentKeys(tourId),
    getSuccessMessage: () => t('requests.sent'),
  });
}

export function useDecideRequestMutation(tourId: string): AppMutation<RequestDecision> {
  const { t } = useTranslation();
  const { http } = useSession();
  return useAppMutation({
    mutationFn: (decision) => decideJoinRequest(http, decision),
    invalidatedKeys: getRequestDependentKeys(tourId),
    getSuccessMessage: ({ action }) => t(`requests.decided.${action}`),
  });
}
