import { getDayCount, getNextProgrammeItem, getTourClock, groupProgrammeByDay } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, ScreenList, SectionHeader } from '../../../components';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormatters } from '../../../i18n/useFormatters';
import type { RouteProps } from '../../../navigation/types';
import { Timeline } from '../components/timeline/Timeline';
import { TripScreen } from '../components/TripScreen';

/** Every day of the tour, opened at today. Staff add and edit items here. */
export function ProgrammeScreen({ route, navigation }: RouteProps<'Programme'>): ReactElement {
  const { tourId } = route.params;
  const { t } = useTranslation();
  const { formatTourDay } = useFormatters();
  const now = useCurrentTime();

  return (
    <TripScreen tourId={tourId} title={t('trip.programme.title')}>
      {({ tour, content, canEdit, refetch }) => {
        const clock = getTourClock(tour, now);
        const nextItem = getNextProgrammeItem(content.programme, clock);
        const days = groupProgrammeByDay(content.programme, getDayCount(tour));
        const todayIndex = days.findIndex(({ day }) => day === clock.dayNumber);
        return (
          <ScreenList
            data={days}
            keyExtractor={({ day }) => String(day)}
            initialScrollIndex={todayIndex > 0 ? todayIndex : undefined}
            onRefresh={refetch}
            renderItem={({ item: { day, items } }) => (
              <View className="gap-2.5">
                <SectionHeader
                  title={formatTourDay(tour, day)}
                  note={day === clock.dayNumber ? t('common.today') : undefined}
                  action={
                    canEdit
                      ? {
                          label: t('common.add'),
                          onPress: () => navigation.navigate('ProgrammeItemForm', { tourId, day }),
                        }
                      : undefined
                  }
                />
                {items.length === 0 ? (
                  <Banner tone="neutral" icon="sunny" message={t('trip.programme.emptyDay')} />
                ) : (
                  <Timeline
                    items={items}
                    clock={clock}
                    nextItem={nextItem}
                    onEdit={
                      canEdit ? (item) => navigation.navigate('ProgrammeItemForm', { tourId, day, item }) : undefined
                    }
                  />
                )}
              </View>
            )}
          />
        );
      }}
    </TripScreen>
  );
}
