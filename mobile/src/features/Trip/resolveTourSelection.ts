import { getActiveTours, getUpcomingTours, MINUTE_MS, type MemberTour } from '@qafila/domain';

import type { TourSelection } from '../../store/tourSelectionSlice';

/** A tour opened outside its active window stays in My trip this long, so that it cannot hide an active one. */
const INACTIVE_SELECTION_TIMEOUT_MS = 60 * MINUTE_MS;

export interface ResolvedTourSelection {
  /** The tour that My trip shows. */
  tripTour: MemberTour | undefined;
  /** The tour that the other tabs follow: the trip's, or else the next one, or else the last one. */
  currentTour: MemberTour | undefined;
  /** The switcher's options: the active tours, then the upcoming ones. */
  selectableTours: MemberTour[];
}

/** `tours` is sorted by start date. */
export function resolveTourSelection(tours: MemberTour[], selection: TourSelection, now: Date): ResolvedTourSelection {
  const visibleTours = tours.filter(({ status }) => status !== 'draft');
  const activeTours = getActiveTours(tours, now);
  const upcomingTours = getUpcomingTours(tours, now);

  const isSelectionRecent = now.getTime() - selection.selectedAtMs < INACTIVE_SELECTION_TIMEOUT_MS;
  const selectedTour = (isSelectionRecent ? visibleTours : activeTours).find(({ id }) => id === selection.tourId);
  const tripTour = selectedTour ?? activeTours.find(({ status }) => status === 'active') ?? activeTours[0];

  return {
    tripTour,
    currentTour: tripTour ?? upcomingTours[0] ?? visibleTours.at(-1),
    selectableTours: [...activeTours, ...upcomingTours],
  };
}
