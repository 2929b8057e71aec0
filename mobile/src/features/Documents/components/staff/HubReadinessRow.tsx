import type { MemberTour } from '@qafila/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../../components';
import { joinDetails } from '../../../../utils/joinDetails';
import { useTourReadiness } from '../../hooks/documentQueries';
import { countTravellersWith } from '../../readinessCounts';

export function HubReadinessRow({ tour }: { tour: MemberTour }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const travellers = useTourReadiness(tour);

  function formatCount(requirement: 'visa' | 'ticket'): string {
    return `${t(`documents.hub.${requirement}`)} ${countTravellersWith(travellers, requirement)}/${travellers.length}`;
  }

  return (
    <ListRow
      icon="ticket"
      title={t('documents.readiness.title')}
      subtitle={travellers.length > 0 ? joinDetails(formatCount('visa'), formatCount('ticket')) : null}
      onPress={() => navigation.navigate('Readiness', { tourId: tour.id })}
    />
  );
}
