import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { PeopleViewProps } from './PeopleViewProps';
import { PersonRow } from './PersonRow';
import { AppText, Card, ListRow, TextLink } from '../../../components';

/** In points divided by the text scale. A shorter screen keeps the second row's space for the map. */
const MIN_TWO_ROW_SCREEN_HEIGHT = 720;

export function PeopleSummaryCard({
  people,
  onOpenList,
  ...rowProps
}: PeopleViewProps & { onOpenList: () => void }): ReactElement {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const rowCount = height / fontScale < MIN_TWO_ROW_SCREEN_HEIGHT ? 1 : 2;
  const locatedCount = people.filter(({ position }) => position).length;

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
        <AppText role="heading" variant="item" weight="bold" className="shrink">
          {t('map.locatedCount', { located: locatedCount, total: people.length })}
        </AppText>
        <TextLink label={t('map.showList')} onPress={onOpenList} />
      </View>
      {people.slice(0, rowCount).map((person) => (
        <PersonRow key={person.userId} person={person} {...rowProps} />
      ))}
    </Card>
  );
}
