import type { MemberTour } from '@qafila/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTourReadiness } from '../../hooks/documentQueries';

import { ReviewSummaryRow } from './ReviewSummaryRow';

export function HubDocumentsRow({ tour }: { tour: MemberTour }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ReviewSummaryRow
      title={t('documents.title')}
      travellers={useTourReadiness(tour)}
      onPress={() => navigation.navigate('Documents', { tourId: tour.id })}
    />
  );
}
