import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useDispatch } from 'react-redux';

import { selectTour } from '../store/tourSelectionSlice';

interface TabNavigation {
  /** Opens My trip › Today for the tour, whatever its dates. */
  openTrip: (tourId: string) => void;
  openTours: () => void;
  /** Opens the tour's conversation list, with the thread of `conversationId` above it. */
  openChat: (tourId: string, conversationId?: string) => void;
  /** Opens the tour's map, with the member `userId` selected. */
  openMap: (tourId: string, userId?: string) => void;
}

/** Each function first closes the stack screens above the tabs. */
export function useTabNavigation(): TabNavigation {
  const navigation = useNavigation();
  const dispatch = useDispatch();

  return useMemo(
    () => ({
      openTrip(tourId) {
        dispatch(selectTour(tourId));
        navigation.navigate('Tabs', { screen: 'MyTrip', params: { section: 'today' } }, { pop: true });
      },
      openTours: () => navigation.navigate('Tabs', { screen: 'Tours' }, { pop: true }),
      openChat(tourId, conversationId) {
        dispatch(selectTour(tourId));
        navigation.navigate('Tabs', { screen: 'Chat' }, { pop: true });
        if (conversationId) navigation.navigate('Thread', { tourId, conversationId });
      },
      openMap(tourId, userId) {
        dispatch(selectTour(tourId));
        navigation.navigate('Tabs', { screen: 'Map', params: { userId } }, { pop: true });
      },
    }),
    [dispatch, navigation],
  );
}
