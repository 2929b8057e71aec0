import type { MemberTour } from '@qafila/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, ListRow } from '../../../../components';
import { useReceivedRequestsQuery } from '../../../Requests/hooks/requestQueries';

export function JoinRequestsRow({ tour }: { tour: MemberTour }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const waitlistedCount = useReceivedRequestsQuery(tour.id).data?.filter(
    ({ status }) => status === 'waitlisted',
  ).length;

  return (
    <ListRow
      icon="person-add"
      title={t('requests.review.title')}
      subtitle={
        waitlistedCount
          ? t('manage.hub.waitlistedCount', { total: waitlistedCount })
          : t('tours.seatsLeft', { count: tour.availableSeatCount })
      }
      badge={
        tour.pendingRequestCount > 0 && (
          <Badge tone="warning" label={t('manage.pendingCount', { total: tour.pendingRequestCount })} />
        )
      }
      onPress={() => navigation.navigate('RequestsReview', { tourId: tour.id })}
    />
  );
}
