import type { PushTarget } from '@qafila/domain';
import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { selectTour } from '../../../store/tourSelectionSlice';

/** The returned function opens a message's thread above its tour's conversation list. */
export function useOpenPushedThread(): (target: PushTarget) => void {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  return ({ tourId, recordId }) => {
    dispatch(selectTour(tourId));
    navigation.navigate('Tabs', { screen: 'Chat' }, { pop: true });
    if (recordId) navigation.navigate('Thread', { tourId, conversationId: recordId });
  };
}
