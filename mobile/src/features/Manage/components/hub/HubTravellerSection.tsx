import { hasTourPermission, type MemberTour } from '@qafila/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, SectionHeader } from '../../../../components';
import { HubReadinessRow } from '../../../Documents/components/staff/HubReadinessRow';
import { useRollCalls } from '../../../RollCall/hooks/useRollCalls';

export function HubTravellerSection({ tour }: { tour: MemberTour }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [latestResult] = useRollCalls(tour.id);
  const params = { tourId: tour.id };

  return (
    <>
      <SectionHeader title={t('roster.travellers')} />
      <ListGroup>
        <ListRow
          icon="people"
          title={t('roster.title')}
          subtitle={t('roster.travellerCount', { count: tour.approvedCount })}
          onPress={() => navigation.navigate('Roster', params)}
        />
        <ListRow
          icon="checkmark-done"
          title={t('rollCall.title')}
          subtitle={latestResult?.rollCall.title ?? t('rollCall.empty')}
          onPress={() => navigation.navigate('RollCalls', params)}
        />
        {hasTourPermission(tour.membership, 'reviewDocuments') && <HubReadinessRow tour={tour} />}
      </ListGroup>
    </>
  );
}
