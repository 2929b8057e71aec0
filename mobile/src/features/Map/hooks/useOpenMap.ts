import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import { selectTour } from '../../../store/tourSelectionSlice';

/** Returns a function that opens the Map tab for a tour, with the member `userId` selected. */
export function useOpenMap(): (tourId: string, userId?: string) => void {
  const navigation = useNavigation();
  const dispatch = useDispatch();

  return useCallback(
    (tourId, userId) => {
      dispatch(selectTour(tourId));
      navigation.navigate('Tabs', { screen: 'Map', params: { userId } }, { pop: true });
    },
    [dispatch, navigation],
  );
}
