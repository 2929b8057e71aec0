import type { Coordinates } from '@qafila/domain';

import type { MapPerson } from '../mapPeople';

/** What every view of a person needs besides the person. */
export interface PeopleViewContext {
  tourId: string;
  now: Date;
  ownPosition: Coordinates | null;
}

export interface PeopleViewProps {
  people: MapPerson[];
  viewContext: PeopleViewContext;
  /** Undefined clears the selection. */
  onSelect: (userId: string | undefined) => void;
}
