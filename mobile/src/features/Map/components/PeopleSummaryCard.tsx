import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText, Badge, Card, ListRow, TextLink, type BadgeAppearance } from '../../../components';
import { joinDetails } from '../../../utils/joinDetails';
import { useMemberTourQuery } from '../../Trip/hooks/tripQueries';
import { PERSON_STATUSES, type MapPerson, type PersonStatus } from '../mapPeople';

import type { PeopleViewProps } from './PeopleViewProps';
import { PersonRow } from './PersonRow';

/** In points divided by the text scale. A shorter screen keeps the second row's space for the map. */
const MIN_TWO_ROW_SCREEN_HEIGHT = 720;

const STATUS_BADGES: Record<PersonStatus, BadgeAppearance> = {
  needsHelp: { tone: 'error', icon: 'help-buoy' },
  recent: { tone: 'success', icon: 'location' },
  stale: { tone: 'warning', icon: 'time' },
  notSharing: { tone: 'neutral', icon: 'eye-off' },
};

function StatusCounts({ people }: { people: MapPerson[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-2">
      {PERSON_STATUSES.map((status) => {
        const personCount = people.filter((person) => person.status === status).length;
        const label = joinDetails(t(`map.status.${status}`), String(personCount));
        return personCount > 0 && <Badge key={status} {...STATUS_BADGES[status]} label={label} />;
      })}
    </View>
  );
}

/** Shows a pilgrim the first guides, and staff the counts and whoever needs help. */
export function PeopleSummaryCard({
  people,
  onOpenList,
  ...rowProps
}: PeopleViewProps & { onOpenList: () => void }): ReactElement {
  const { t } = useTranslation();
  const { data: tour } = useMemberTourQuery(rowProps.viewContext.tourId);
  const { height, fontScale } = useWindowDimensions();
  const rowCount = height / fontScale < MIN_TWO_ROW_SCREEN_HEIGHT ? 1 : 2;
  const locatedCount = people.filter(({ position }) => position).length;
  const hasPilgrims = people.some(({ role }) => role === 'pilgrim');
  const listedPeople = hasPilgrims ? people.filter(({ alert }) => alert) : people;

  if (people.length === 0) {
    return (
      <Card isPadded={false}>
        <ListRow icon="people" tone="neutral" title={t('map.nobody.title')} subtitle={t('map.nobody.message')} />
      </Card>
    );
  }

  return (
    <Card>
      <View className="flex-row items-center justify-between gap-3">
        <View className="shrink">
          <AppText role="heading" variant="item" weight="bold">
            {t('map.locatedCount', { located: locatedCount, total: people.length })}
          </AppText>
          <AppText variant="secondary" color="textMuted" numberOfLines={1}>
            {tour?.title}
          </AppText>
        </View>
        <TextLink label={t('map.showList')} onPress={onOpenList} />
      </View>
      {listedPeople.slice(0, rowCount).map((person) => (
        <PersonRow key={person.userId} person={person} {...rowProps} />
      ))}
      {hasPilgrims && <StatusCounts people={people} />}
    </Card>
  );
}
