import type { RoomAssignment, RoomInput, RosterParty } from '@qafila/domain';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../../context/SessionContext';
import { useAppMutation, type AppMutation } from '../../../hooks/useAppMutation';
import type { HttpClient } from '../../../services/api/httpClient';
import { fetchOwnRooms, fetchRoster, saveRoom, type RoomKey } from '../../../services/api/roster';
import { PERSISTED_QUERY } from '../../../services/session/queryCache';
import { tripKeys } from '../../Trip/hooks/tripQueries';

const rosterKeys = {
  parties: (tourId: string) => [...tripKeys.tour(tourId), 'roster'],
  ownRooms: (tourId: string) => [...tripKeys.tour(tourId), 'ownRooms'],
};

export function getRosterQueryOptions(http: HttpClient, tourId: string): UseQueryOptions<RosterParty[]> {
  return {
    ...PERSISTED_QUERY,
    queryKey: rosterKeys.parties(tourId),
    queryFn: () => fetchRoster(http, tourId),
  };
}

export function getOwnRoomsQueryOptions(http: HttpClient, tourId: string): UseQueryOptions<RoomAssignment[]> {
  return {
    ...PERSISTED_QUERY,
    queryKey: rosterKeys.ownRooms(tourId),
    queryFn: () => fetchOwnRooms(http, tourId),
  };
}

export function useRosterQuery(tourId: string): UseQueryResult<RosterParty[]> {
  return useQuery(getRosterQueryOptions(useSession().http, tourId));
}

export function useOwnRoomsQuery(tourId: string): UseQueryResult<RoomAssignment[]> {
  return useQuery(getOwnRoomsQueryOptions(useSession().http, tourId));
}

export function useSaveRoomMutation(roomKey: RoomKey): AppMutation<RoomInput> {
  const { t } = useTranslation();
  const { http } = useSession();
  return useAppMutation({
    mutationFn: (input) => saveRoom(http, roomKey, input),
    invalidatedKeys: [rosterKeys.parties(roomKey.tourId)],
    getSuccessMessage: () => t('common.saved'),
  });
}
