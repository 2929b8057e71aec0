import { MINUTE_MS, parseOffsetDateTime, type OffsetDateTime, type TransportLeg } from '@qafila/domain';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, DashedLine, Icon } from '../../../../components';
import { useFormatters } from '../../../../i18n/useFormatters';
import { useCountdownText } from '../../hooks/useCountdownText';

import { TRANSPORT_ICONS } from './transportIcons';

const NEXT_PALETTE = {
  card: 'border-navy bg-navy',
  badge: 'bg-onHero/15',
  line: 'bg-onHero/30',
  text: 'onHero',
  muted: 'onHeroInfo',
  icon: 'onHeroInfo',
} as const;
const LATER_PALETTE = {
  card: 'border-divider bg-surface',
  badge: 'bg-surfaceVariant',
  line: 'bg-outline',
  text: 'text',
  muted: 'textMuted',
  icon: 'primary',
} as const;

interface BoardingPassProps {
  leg: TransportLeg;
  now: Date;
  isNext: boolean;
}

export function BoardingPass({ leg, now, isNext }: BoardingPassProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatWeekdayDate } = useFormatters();
  const palette = isNext ? NEXT_PALETTE : LATER_PALETTE;
  const minutesUntilDeparture = Math.ceil((Date.parse(leg.departAt) - now.getTime()) / MINUTE_MS);
  const countdownText = useCountdownText(minutesUntilDeparture);

  function renderTime(dateTime: OffsetDateTime): ReactElement {
    return (
      <AppText variant="title" color={palette.text}>
        {parseOffsetDateTime(dateTime).time}
      </AppText>
    );
  }

  function renderEndpoint(placeName: string, dateTime: OffsetDateTime, align: 'start' | 'end'): ReactElement {
    const { date } = parseOffsetDateTime(dateTime);
    return (
      <View className="flex-1">
        <AppText variant="item" color={palette.text} align={align}>
          {placeName}
        </AppText>
        <AppText variant="secondary" color={palette.muted} align={align}>
          {formatWeekdayDate(date)}
        </AppText>
      </View>
    );
  }

  return (
    <View className={clsx('rounded-card border', palette.card)}>
      <View className="flex-row items-center gap-2.5 px-4 pb-3 pt-4">
        <Icon name={TRANSPORT_ICONS[leg.kind]} color={palette.icon} />
        <AppText weight="semibold" color={palette.text} className="flex-1">
          {`${leg.carrier} ${leg.number}`.trim()}
        </AppText>
        <View className={clsx('rounded-full px-2.5 py-1', palette.badge)}>
          <AppText variant="label" weight="semibold" color={palette.muted}>
            {minutesUntilDeparture < 0 ? t('trip.transport.underWay') : countdownText}
          </AppText>
        </View>
      </View>
      <View className="justify-center">
        <DashedLine color={palette.text} />
        {isNext && <View className="absolute -start-3 size-5 rounded-full bg-background" />}
        {isNext && <View className="absolute -end-3 size-5 rounded-full bg-background" />}
      </View>
      <View className="flex-row items-center gap-3 px-4 pt-3">
        {renderTime(leg.departAt)}
        <View className="flex-1">
          <AppText variant="secondary" color={palette.muted} align="center">
            {formatDuration((Date.parse(leg.arriveAt) - Date.parse(leg.departAt)) / MINUTE_MS)}
          </AppText>
          <View className="flex-row items-center gap-1">
            <View className={clsx('h-0.5 flex-1', palette.line)} />
            <Icon name={TRANSPORT_ICONS[leg.kind]} size={20} color={palette.icon} />
            <View className={clsx('h-0.5 flex-1', palette.line)} />
          </View>
        </View>
        {renderTime(leg.arriveAt)}
      </View>
      <View className="flex-row gap-4 px-4 pb-4">
        {renderEndpoint(leg.from, leg.departAt, 'start')}
        {renderEndpoint(leg.to, leg.arriveAt, 'end')}
      </View>
    </View>
  );
}
