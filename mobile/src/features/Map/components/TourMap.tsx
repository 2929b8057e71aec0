import { getCurrentHotel, getTourClock, type MemberTour } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSkeleton, QueryBoundary, SkeletonBlock, TabScreen } from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { useSession } from '../../../context/SessionContext';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useHelpAlerts } from '../../Help/hooks/useHelpAlerts';
import { useTourContentQuery } from '../../Trip/hooks/tripQueries';
import { useLastPings, useVisibleMembersQuery } from '../hooks/locationQueries';
import { useOwnPosition } from '../hooks/useOwnPosition';
import { getMapPeople } from '../mapPeople';

import { PeopleList } from './PeopleList';
import { PeopleMap } from './PeopleMap';
import type { PeopleViewProps } from './PeopleViewProps';
import { SharingCard } from './SharingCard';

const skeleton = (
  <ListSkeleton rowCount={1}>
    <SkeletonBlock className="h-16 rounded-card" />
    <SkeletonBlock className="h-96 rounded-hero" />
  </ListSkeleton>
);

interface TourMapProps extends Pick<PeopleViewProps, 'onSelect'> {
  tour: MemberTour;
  selectedUserId: string | undefined;
}

/** Shows the tour's people on the map or, in a build without one, as a list. */
export function TourMap({ tour, selectedUserId, onSelect }: TourMapProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const session = useSession();
  const now = useCurrentTime();
  const ownPosition = useOwnPosition();
  const membersQuery = useVisibleMembersQuery(tour.id);
  const hotels = useTourContentQuery(tour.id).data?.hotels ?? [];
  const lastPings = useLastPings(tour.id);
  const alerts = useHelpAlerts().receivedAlerts.filter(({ raise }) => raise.tourId === tour.id);

  const otherMembers = membersQuery.data?.filter(({ userId }) => userId !== session.userId) ?? [];
  const people = getMapPeople(otherMembers, lastPings, alerts, now);
  const viewProps = { people, viewContext: { tourId: tour.id, now, ownPosition }, onSelect };

  if (MapView && membersQuery.data) {
    const hotel = getCurrentHotel(hotels, getTourClock(tour, now).date);
    return <PeopleMap {...viewProps} MapView={MapView} hotel={hotel} selectedUserId={selectedUserId} />;
  }

  return (
    <TabScreen title={t('map.title')}>
      <QueryBoundary query={membersQuery} skeleton={skeleton}>
        {() => (
          <PeopleList
            {...viewProps}
            header={<SharingCard />}
            expandedUserId={selectedUserId}
            onRefresh={membersQuery.refetch}
          />
        )}
      </QueryBoundary>
    </TabScreen>
  );
}
