import { getNextPrayer, getPrayerTimes, getSaudiDate, type CalendarDate, type HolyCity } from '@qafila/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Button, Chip, ChipRow, Screen, ScreenScrollView } from '../../../components';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import type { RouteProps } from '../../../navigation/types';
import { DayStepper } from '../components/times/DayStepper';
import { NextPrayerCard } from '../components/times/NextPrayerCard';
import { PrayerTimeTable } from '../components/times/PrayerTimeTable';

const CITIES: HolyCity[] = ['makkah', 'madinah'];

export function PrayerTimesScreen({ route, navigation }: RouteProps<'PrayerTimes'>): ReactElement {
  const { city } = route.params;
  const { t } = useTranslation();
  const now = useCurrentTime();
  const [selectedDate, setSelectedDate] = useState<CalendarDate | null>(null);
  const today = getSaudiDate(now);
  const date = selectedDate ?? today;
  const nextPrayer = getNextPrayer(city, now);

  return (
    <Screen
      title={t('rituals.times.title')}
      subtitle={t('rituals.times.saudiTime')}
      banner={null}
      headerAction={
        date !== today && (
          <Button variant="tonal" size="compact" label={t('common.today')} onPress={() => setSelectedDate(null)} />
        )
      }
    >
      <ScreenScrollView>
        <ChipRow>
          {CITIES.map((option) => (
            <Chip
              key={option}
              label={t(`rituals.times.city.${option}`)}
              isSelected={option === city}
              onPress={() => navigation.setParams({ city: option })}
            />
          ))}
        </ChipRow>
        <NextPrayerCard city={city} prayer={nextPrayer} now={now} />
        <DayStepper date={date} onChange={setSelectedDate} />
        <PrayerTimeTable
          times={getPrayerTimes(city, date)}
          nextName={nextPrayer.date === date ? nextPrayer.name : null}
        />
        <AppText variant="secondary" color="textMuted" align="center">
          {t('rituals.times.method')}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}
