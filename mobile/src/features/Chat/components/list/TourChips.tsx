import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { Chip, ChipRow } from '../../../../components';
import { selectTour } from '../../../../store/tourSelectionSlice';
import { joinDetails } from '../../../../utils/joinDetails';
import { useChatTours } from '../../hooks/useChatTours';

export function TourChips({ selectedTourId }: { selectedTourId: string }): ReactElement | null {
  const dispatch = useDispatch();
  const chatTours = useChatTours();
  if (chatTours.length < 2) return null;

  return (
    <View className="px-5 pb-3.5">
      <ChipRow>
        {chatTours.map(({ tour, unreadCount }) => (
          <Chip
            key={tour.id}
            icon={unreadCount > 0 ? 'chatbubble-ellipses' : undefined}
            label={joinDetails(tour.title, unreadCount > 0 && String(unreadCount))}
            isSelected={tour.id === selectedTourId}
            onPress={() => dispatch(selectTour(tour.id))}
          />
        ))}
      </ChipRow>
    </View>
  );
}
