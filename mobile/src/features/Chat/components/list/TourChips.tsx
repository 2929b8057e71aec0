import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip, ChipRow } from '../../../../components';
import { joinDetails } from '../../../../utils/joinDetails';
import type { ChatTour } from '../../hooks/useChatTours';

interface TourChipsProps {
  chatTours: ChatTour[];
  selectedTourId: string;
  onSelect: (tourId: string) => void;
}

export function TourChips({ chatTours, selectedTourId, onSelect }: TourChipsProps): ReactElement {
  return (
    <View className="px-5 pb-3.5">
      <ChipRow>
        {chatTours.map(({ tour, unreadCount }) => (
          <Chip
            key={tour.id}
            icon={unreadCount > 0 ? 'chatbubble-ellipses' : undefined}
            label={joinDetails(tour.title, unreadCount > 0 && String(unreadCount))}
            isSelected={tour.id === selectedTourId}
            onPress={() => onSelect(tour.id)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
