import { PRAYER_TIME_NAMES, type PrayerTimeName } from '@qafila/domain';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Card, Icon, type IconName } from '../../../../components';

const TIME_ICONS: Record<PrayerTimeName, IconName> = {
  fajr: 'cloudy-night-outline',
  sunrise: 'sunny-outline',
  dhuhr: 'sunny',
  asr: 'partly-sunny-outline',
  maghrib: 'moon-outline',
  isha: 'moon',
};

interface PrayerTimeTableProps {
  times: Record<PrayerTimeName, string>;
  /** Null when the next prayer is on another day. */
  nextName: PrayerTimeName | null;
}

export function PrayerTimeTable({ times, nextName }: PrayerTimeTableProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card isPadded={false} className="p-1.5">
      {PRAYER_TIME_NAMES.map((name) => {
        const isNext = name === nextName;
        const defaultColor = name === 'sunrise' ? 'textMuted' : 'text';
        const color = isNext ? 'primary' : defaultColor;
        return (
          <View
            key={name}
            accessible
            className={clsx(
              'min-h-[52px] flex-row items-center gap-3 rounded-input px-3.5 py-2',
              isNext ? 'bg-primaryContainer' : 'bg-surface',
            )}
          >
            <Icon name={TIME_ICONS[name]} color={isNext ? 'primary' : 'textMuted'} />
            <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
              <AppText variant="item" color={color}>
                {t(`rituals.times.name.${name}`)}
              </AppText>
              {isNext && (
                <AppText variant="secondary" color={color}>
                  {t('trip.next')}
                </AppText>
              )}
            </View>
            <AppText variant="heading" color={color} direction="ltr">
              {times[name]}
            </AppText>
          </View>
        );
      })}
    </Card>
  );
}
