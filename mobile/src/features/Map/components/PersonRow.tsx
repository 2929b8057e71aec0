import type { ReactElement } from 'react';

import { Touchable } from '../../../components';
import type { MapPerson } from '../mapPeople';

import type { PeopleViewProps } from './PeopleViewProps';
import { PersonHeading } from './PersonHeading';

export interface PersonProps extends Omit<PeopleViewProps, 'people'> {
  person: MapPerson;
}

export function PersonRow({ person, viewContext, onSelect }: PersonProps): ReactElement {
  return (
    <Touchable onPress={() => onSelect(person.userId)} className="flex-row items-center gap-3">
      <PersonHeading person={person} viewContext={viewContext} />
    </Touchable>
  );
}
