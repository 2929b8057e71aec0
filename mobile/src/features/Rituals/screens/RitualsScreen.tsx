import { COUNTER_KINDS } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Banner, Chip, ScreenScrollView, TabScreen } from '../../../components';
import { useTourSelection } from '../../Trip/hooks/useTourSelection';
import { CounterPanel } from '../components/counter/CounterPanel';
import { RecentSessions } from '../components/counter/RecentSessions';
import { PrayerTimesLink } from '../components/times/PrayerTimesLink';
import { TourSections } from '../components/TourSections';
import { useCounterSelection } from '../hooks/counterQueries';

export function RitualsScreen(): ReactElement {
  const { t } = useTranslation();
  const { currentTour } = useTourSelection();
  const { selectedKind, selectKind } = useCounterSelection();

  const header = (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <AppText role="heading" variant="title">
        {t('rituals.title')}
      </AppText>
      <View role="radiogroup" className="flex-row gap-2">
        {COUNTER_KINDS.map((kind) => (
          <Chip
            key={kind}
            label={t(`rituals.${kind}.name`)}
            isSelected={kind === selectedKind}
            onPress={() => selectKind(kind)}
          />
        ))}
      </View>
    </View>
  );

  return (
    <TabScreen title={header} headerAction={false}>
      <ScreenScrollView>
        <CounterPanel kind={selectedKind} />
        {currentTour ? (
          <TourSections tourId={currentTour.id} />
        ) : (
          <>
            <PrayerTimesLink />
            <Banner tone="neutral" icon="book" message={t('rituals.prayers.noTour')} />
          </>
        )}
        <RecentSessions />
      </ScreenScrollView>
    </TabScreen>
  );
}
