import type { RitualContent } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ScreenList } from '../../../components';
import type { RouteProps } from '../../../navigation/types';
import { TripScreen } from '../../Trip/components/TripScreen';
import { EditablePrayerRow } from '../components/editor/EditablePrayerRow';
import { StarterPrayersCard } from '../components/editor/StarterPrayersCard';

export function PrayerEditorScreen({ route, navigation }: RouteProps<'PrayerEditor'>): ReactElement {
  const { tourId } = route.params;
  const { t } = useTranslation();
  const openForm = (ritual?: RitualContent): void => navigation.navigate('PrayerForm', { tourId, ritual });

  return (
    <TripScreen
      tourId={tourId}
      title={t('rituals.editor.title')}
      addAction={{ label: t('rituals.editor.add'), onPress: openForm }}
    >
      {({ content: { rituals }, refetch }) => (
        <ScreenList
          data={rituals}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <EditablePrayerRow key={item.id} ritual={item} rituals={rituals} onEdit={() => openForm(item)} />
          )}
          onRefresh={refetch}
          emptyState={
            <EmptyState
              cover="madinahDawn"
              icon="book"
              title={t('trip.noPrayers')}
              message={t('rituals.editor.emptyHint')}
            />
          }
          ListFooterComponent={<StarterPrayersCard tourId={tourId} />}
        />
      )}
    </TripScreen>
  );
}
