import type { MemberTour } from '@qafila/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Badge, Card, ProgressBar } from '../../../components';
import { TourHeading } from '../../Tours/components/TourHeading';

import { TourStatusBadge } from './TourStatusBadge';

export function ManagedTourCard({ tour }: { tour: MemberTour }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const takenText = t('tours.seatsTaken', { taken: tour.approvedCount, quota: tour.quota });

  return (
    <Card onPress={() => navigation.navigate('TourHub', { tourId: tour.id })}>
      <TourHeading tour={tour} detail={tour.departureCity} badge={<TourStatusBadge status={tour.status} />} />
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText variant="secondary" color="textMuted">
          {takenText}
        </AppText>
        {tour.pendingRequestCount > 0 && (
          <Badge tone="warning" label={t('manage.pendingCount', { total: tour.pendingRequestCount })} />
        )}
      </View>
      <View aria-hidden>
        <ProgressBar fraction={tour.approvedCount / tour.quota} label={takenText} />
      </View>
    </Card>
  );
}
