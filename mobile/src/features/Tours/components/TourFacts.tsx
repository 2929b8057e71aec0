import { getDayCount, type TourSummary } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconText } from '../../../components';
import { useFormatters } from '../../../i18n/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';

export function TourFacts({ tour }: { tour: TourSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1">
      <IconText
        icon="calendar-outline"
        text={joinDetails(
          formatDateRange(tour.startDate, tour.endDate),
          t('common.dayCount', { count: getDayCount(tour) }),
        )}
      />
      <IconText icon="airplane-outline" text={t('tours.fromCity', { city: tour.departureCity })} />
    </View>
  );
}
