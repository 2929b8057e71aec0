import type { TourSummary } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Card, ProgressBar } from '../../../components';

export function SeatsCard({ tour }: { tour: TourSummary }): ReactElement {
  const { t } = useTranslation();
  const takenText = t('tours.seatsTaken', { taken: tour.approvedCount, quota: tour.quota });
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText variant="item">{t('tours.seatsLeft', { count: tour.availableSeatCount })}</AppText>
        <AppText variant="secondary" color="textMuted">
          {takenText}
        </AppText>
      </View>
      <ProgressBar fraction={tour.approvedCount / tour.quota} label={takenText} />
    </Card>
  );
}
