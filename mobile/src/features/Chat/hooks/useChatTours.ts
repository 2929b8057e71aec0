import type { MemberTour } from '@qafila/domain';

import { useLocalQuery } from '../../../db/useLocalQuery';
import { readUnreadCountsByTourId } from '../../../services/local/conversationStore';
import { CHAT_TOPIC } from '../../../services/local/messageStore';
import { useMemberToursQuery } from '../../Trip/hooks/tripQueries';
import { useTourSelection } from '../../Trip/hooks/useTourSelection';

export interface ChatTour {
  tour: MemberTour;
  unreadCount: number;
}

/** Returns the switcher's tours, then each finished tour that is the current one, the last one, or has unread messages. */
export function useChatTours(): ChatTour[] {
  const { data: memberTours = [] } = useMemberToursQuery();
  const { currentTour, selectableTours } = useTourSelection();
  const unreadCounts = useLocalQuery(CHAT_TOPIC, readUnreadCountsByTourId);

  const finishedTours = memberTours.filter(
    (tour) => tour.status !== 'draft' && !selectableTours.some(({ id }) => id === tour.id),
  );
  const listedFinishedTours = finishedTours.filter(
    (tour) => tour.id === currentTour?.id || tour === finishedTours.at(-1) || unreadCounts.get(tour.id),
  );
  return [...selectableTours, ...listedFinishedTours].map((tour) => ({
    tour,
    unreadCount: unreadCounts.get(tour.id) ?? 0,
  }));
}
