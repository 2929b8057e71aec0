import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, IconButton, QueryBoundary, Screen, ScreenScrollView } from '../../../components';
import { useWakeLock } from '../../../hooks/useWakeLock';
import type { RouteProps } from '../../../navigation/types';
import { useTripQuery } from '../../Trip/hooks/tripQueries';
import { PrayerText } from '../components/reader/PrayerText';
import { ReaderFooter } from '../components/reader/ReaderFooter';
import { TextSizeBar } from '../components/reader/TextSizeBar';

export function PrayerReaderScreen({ route, navigation }: RouteProps<'PrayerReader'>): ReactElement {
  const { tourId, ritualId } = route.params;
  const { t } = useTranslation();
  const tripQuery = useTripQuery(tourId);
  const [isSizeBarOpen, setIsSizeBarOpen] = useState(false);
  const rituals = tripQuery.data?.content.rituals ?? [];
  const index = rituals.findIndex(({ id }) => id === ritualId);
  const ritual = rituals[index];

  useWakeLock(`prayer-${ritualId}`);

  if (!ritual) {
    const backAction = { label: t('common.back'), onPress: navigation.goBack };
    return (
      <Screen title={t('trip.section.prayers')}>
        <QueryBoundary query={tripQuery}>
          {() => (
            <EmptyState
              icon="book"
              title={t('rituals.reader.removed')}
              message={t('rituals.reader.removedHint')}
              action={backAction}
            />
          )}
        </QueryBoundary>
      </Screen>
    );
  }

  return (
    <Screen
      title={ritual.title}
      subtitle={t('rituals.reader.position', { position: index + 1, total: rituals.length })}
      headerAction={
        <IconButton
          icon="text"
          variant={isSizeBarOpen ? 'primary' : 'surface'}
          label={t('rituals.reader.textSize')}
          onPress={() => setIsSizeBarOpen(!isSizeBarOpen)}
        />
      }
      banner={isSizeBarOpen && <TextSizeBar />}
      footer={
        <ReaderFooter
          ritual={ritual}
          previousRitual={rituals[index - 1]}
          nextRitual={rituals[index + 1]}
          onSelect={(selectedId) => navigation.setParams({ ritualId: selectedId })}
        />
      }
    >
      <ScreenScrollView key={ritual.id}>
        <PrayerText ritual={ritual} />
      </ScreenScrollView>
    </Screen>
  );
}
