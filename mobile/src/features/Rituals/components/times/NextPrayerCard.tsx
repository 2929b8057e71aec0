import { MINUTE_MS, type HolyCity, type NextPrayer } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Cover, HeroCard } from '../../../../components';
import { useCountdownText } from '../../../Trip/hooks/useCountdownText';

interface NextPrayerCardProps {
  city: HolyCity;
  prayer: NextPrayer;
  now: Date;
}

export function NextPrayerCard({ city, prayer, now }: NextPrayerCardProps): ReactElement {
  const { t } = useTranslation();
  const countdownText = useCountdownText(Math.ceil((prayer.startsAt.getTime() - now.getTime()) / MINUTE_MS));
  const isNight = prayer.name === 'fajr' || prayer.name === 'isha';

  return (
    <HeroCard className="flex-row items-center gap-3 px-5 py-4">
      <View className="flex-1">
        <AppText color="onHero">{t(`rituals.times.nextIn.${city}`)}</AppText>
        <AppText variant="title" color="onHero">
          {t(`rituals.times.name.${prayer.name}`)} {prayer.time}
        </AppText>
        <AppText variant="item" color="onHeroAccent">
          {countdownText}
        </AppText>
      </View>
      <Cover name={isNight ? `${city}Night` : `${city}Day`} className="size-[88px] rounded-full" />
    </HeroCard>
  );
}
