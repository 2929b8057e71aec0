import { matchesSearchText } from '@qafila/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, NoSearchResults, ScreenList, SearchField, SectionHeader } from '../../../components';
import { PERSON_STATUSES, type MapPerson, type PersonStatus } from '../mapPeople';

import type { PeopleViewProps } from './PeopleViewProps';
import { PersonCard } from './PersonCard';
import { PersonRow } from './PersonRow';

interface PeopleListProps extends PeopleViewProps {
  header?: ReactNode;
  /** This person's row is replaced by their card. */
  expandedUserId?: string;
  onRefresh?: () => Promise<unknown>;
}

/** A status is the header of its section. */
type ListItem = MapPerson | PersonStatus;

export function PeopleList({ people, header, expandedUserId, onRefresh, ...rowProps }: PeopleListProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matches = people.filter(({ fullName }) => matchesSearchText(fullName, searchText));
  const listSection = (status: PersonStatus): MapPerson[] => matches.filter((person) => person.status === status);
  const items = PERSON_STATUSES.flatMap((status): ListItem[] => {
    const section = listSection(status);
    return section.length > 0 ? [status, ...section] : [];
  });

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (typeof item === 'string')
      return <SectionHeader title={t(`map.status.${item}`)} note={String(listSection(item).length)} />;
    const Row = item.userId === expandedUserId ? PersonCard : PersonRow;
    return <Row person={item} {...rowProps} />;
  }

  return (
    <ScreenList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.userId)}
      getItemType={(item) => typeof item}
      onRefresh={onRefresh}
      header={
        <>
          {header}
          {people.length > 0 && <SearchField value={searchText} onChange={setSearchText} label={t('map.search')} />}
        </>
      }
      emptyState={
        people.length > 0 ? (
          <NoSearchResults />
        ) : (
          <EmptyState icon="people" title={t('map.nobody.title')} message={t('map.nobody.message')} />
        )
      }
    />
  );
}
