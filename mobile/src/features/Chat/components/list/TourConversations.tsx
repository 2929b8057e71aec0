import type { MemberTour } from '@qafila/domain';
import { useState, type ReactElement } from 'react';

import { useChatTours } from '../../hooks/useChatTours';

import { ConversationList } from './ConversationList';
import { TourChips } from './TourChips';

/** The selection is local, so that reading another tour's chat leaves My trip on the active tour. */
export function TourConversations({ initialTour }: { initialTour: MemberTour }): ReactElement {
  const chatTours = useChatTours();
  const [selectedTourId, setSelectedTourId] = useState(initialTour.id);
  const selectedTour = chatTours.find(({ tour }) => tour.id === selectedTourId)?.tour ?? initialTour;

  return (
    <>
      {chatTours.length > 1 && (
        <TourChips chatTours={chatTours} selectedTourId={selectedTour.id} onSelect={setSelectedTourId} />
      )}
      <ConversationList key={selectedTour.id} tour={selectedTour} />
    </>
  );
}
