import { getDayCount, TRANSPORT_KINDS } from '@qafila/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../../../../components';
import { joinDetails } from '../../../../utils/joinDetails';
import { PrayersHubRow } from '../../../Rituals/components/editor/PrayersHubRow';
import { TourStaffRow } from '../../../Team/components/TourStaffRow';
import type { Trip } from '../../../Trip/hooks/tripQueries';

export function HubContentGroup({ tour, content }: Trip): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { tourId: tour.id };
  const emptyText = t('manage.hub.nothingAdded');

  const legSummaries = TRANSPORT_KINDS.map((kind) => {
    const count = content.legs.filter((leg) => leg.kind === kind).length;
    return count > 0 && t(`manage.hub.legCount.${kind}`, { count });
  });

  return (
    <ListGroup>
      <ListRow
        icon="calendar"
        title={t('trip.programme.title')}
        subtitle={joinDetails(
          t('manage.hub.itemCount', { count: content.programme.length }),
          t('common.dayCount', { count: getDayCount(tour) }),
        )}
        onPress={() => navigation.navigate('Programme', params)}
      />
      <ListRow
        icon="bed"
        title={t('tours.hotels')}
        subtitle={joinDetails(...new Set(content.hotels.map(({ city }) => city))) || emptyText}
        onPress={() => navigation.navigate('HotelList', params)}
      />
      <ListRow
        icon="airplane"
        title={t('manage.leg.title')}
        subtitle={joinDetails(...legSummaries) || emptyText}
        onPress={() => navigation.navigate('LegList', params)}
      />
      <PrayersHubRow tour={tour} content={content} />
      <ListRow
        icon="megaphone"
        title={t('trip.announcements.title')}
        subtitle={content.announcements[0]?.title ?? emptyText}
        onPress={() => navigation.navigate('Announcements', params)}
      />
      <TourStaffRow tourId={tour.id} staff={content.staff} />
    </ListGroup>
  );
}
