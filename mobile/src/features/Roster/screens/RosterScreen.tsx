import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSkeleton, QueryBoundary, Screen, SkeletonBlock } from '../../../components';
import type { RouteProps } from '../../../navigation/types';
import { combineQueries } from '../../../utils/combineQueries';
import { useTripQuery } from '../../Trip/hooks/tripQueries';
import { EmptyRoster } from '../components/EmptyRoster';
import { PartyList } from '../components/PartyList';
import { useRosterQuery } from '../hooks/rosterQueries';
import { formatRosterSize } from '../rosterText';

const skeleton = (
  <ListSkeleton>
    <SkeletonBlock className="h-12 rounded-full" />
  </ListSkeleton>
);

export function RosterScreen({ route }: RouteProps<'Roster'>): ReactElement {
  const { tourId } = route.params;
  const { t } = useTranslation();
  const rosterQuery = useRosterQuery(tourId);
  const query = combineQueries(rosterQuery, useTripQuery(tourId));

  return (
    <Screen title={t('roster.title')} subtitle={rosterQuery.data && formatRosterSize(t, rosterQuery.data)}>
      <QueryBoundary query={query} skeleton={skeleton}>
        {([parties, trip]) =>
          parties.length === 0 ? (
            <EmptyRoster tourId={tourId} />
          ) : (
            <PartyList {...trip} parties={parties} onRefresh={query.refetch} />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
