import { hasTourPermission } from '@qafila/domain';
import type { ReactElement, ReactNode } from 'react';

import { Button, QueryBoundary, Screen, type Action } from '../../../components';
import { useMemberTourQuery, useTripQuery, type Trip } from '../hooks/tripQueries';

interface TripScreenProps {
  tourId: string;
  title: string;
  /** The footer button of members who may edit the tour's content. */
  addAction?: Action;
  children: (trip: Trip & { canEdit: boolean; refetch: () => Promise<unknown> }) => ReactNode;
}

/** A stack screen about one tour's content, with its loading and error states. */
export function TripScreen({ tourId, title, addAction, children }: TripScreenProps): ReactElement {
  const tour = useMemberTourQuery(tourId).data;
  const tripQuery = useTripQuery(tourId);
  const canEdit = tour !== undefined && hasTourPermission(tour.membership, 'editContent');

  return (
    <Screen title={title} subtitle={tour?.title} footer={canEdit && addAction && <Button icon="add" {...addAction} />}>
      <QueryBoundary query={tripQuery}>
        {(trip) => children({ ...trip, canEdit, refetch: tripQuery.refetch })}
      </QueryBoundary>
    </Screen>
  );
}
