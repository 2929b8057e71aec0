import type { MemberTour } from '@qafila/domain';

import { useLocalQuery } from '../../../db/useLocalQuery';
import { readUnreadCountsByTourId } from '../../../services/local/conversationStore';
import { CHAT_TOPIC } from '../../../services/local/messageStore';
import { useTourSelection } from '../../Trip/hooks/useTourSelection';

/** Returns the tours whose chats the Chat tab offers. */
export function useChatTours(): { tour: MemberTour; unreadCount: number }[] {
  const { currentTour, selectableTours } = useTourSelection();
  const unreadCounts = useLocalQuery(CHAT_TOPIC, readUnreadCountsByTourId);
  const isCurrentTourMissing = currentTour && !selectableTours.some(({ id }) => id === currentTour.id);
  const tours = isCurrentTourMissing ? [currentTour, ...selectableTours] : selectableTours;
  return tours.map((tour) => ({ tour, unreadCount: unreadCounts.get(tour.id) ?? 0 }));
}
