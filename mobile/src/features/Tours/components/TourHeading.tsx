import type { TourSummary } from '@qafila/domain';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, Cover, getTourCover } from '../../../components';
import { useIsStackedLayout } from '../../../hooks/useIsStackedLayout';
import { useFormatters } from '../../../i18n/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';

interface TourHeadingProps {
  tour: TourSummary;
  /** Follows the dates. */
  detail?: string;
  badge?: ReactNode;
}

/** The first row of a card about a tour: thumbnail, title, dates and a badge. */
export function TourHeading({ tour, detail, badge }: TourHeadingProps): ReactElement {
  const { formatDateRange } = useFormatters();
  const isStacked = useIsStackedLayout();
  return (
    <View className="flex-row gap-3">
      <Cover name={getTourCover(tour.id)} className="size-12 rounded-tile" />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-start justify-between gap-2">
          <AppText variant="item" numberOfLines={3} className="flex-1">
            {tour.title}
          </AppText>
          {!isStacked && <View className="max-w-[55%]">{badge}</View>}
        </View>
        <AppText variant="secondary" color="textMuted">
          {joinDetails(formatDateRange(tour.startDate, tour.endDate), detail)}
        </AppText>
        {isStacked && badge && <View className="items-start pt-1">{badge}</View>}
      </View>
    </View>
  );
}
