import { getNextPrayer } from '@qafila/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Icon, Touchable } from '../../../../components';
import type { Trip } from '../../../Trip/hooks/tripQueries';
import { getPrayerCity } from '../../getPrayerCity';

/** For the hero of the active tour. It opens the day's table. */
export function NextPrayerButton({ now, ...trip }: Trip & { now: Date }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const city = getPrayerCity(trip, now);
  const { name, time } = getNextPrayer(city, now);
  const prayerText = `${t(`rituals.times.name.${name}`)} ${time}`;
  const caption = t(`rituals.times.nextIn.${city}`);

  return (
    <Touchable
      aria-label={`${t('rituals.times.title')}, ${caption}: ${prayerText}`}
      onPress={() => navigation.navigate('PrayerTimes', { city })}
      className="min-h-12 max-w-full flex-row items-center gap-1"
    >
      <View className="shrink">
        <AppText variant="label" color="onHero">
          {caption}
        </AppText>
        <AppText variant="item" weight="bold" color="onHeroAccent">
          {prayerText}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={16} color="onHero" />
    </Touchable>
  );
}
