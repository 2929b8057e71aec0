import { getCoordinates, type ProgrammeItem } from '@qafila/domain';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText, IconButton } from '../../../../components';
import { useExternalLinks } from '../../../../hooks/useExternalLinks';
import type { ColorName } from '../../../../theme/tokens';
import { useCountdownText } from '../../hooks/useCountdownText';

import { TimelineMarker, type TimelineState } from './TimelineMarker';

const TIME_COLUMN_WIDTH = 50;
const TIME_COLORS: Record<TimelineState, ColorName> = { past: 'textMuted', next: 'primary', later: 'text' };

interface TimelineRowProps {
  item: ProgrammeItem;
  isNext: boolean;
  minutesUntilStart: number;
  /** Gives the row an edit button instead of directions. */
  onEdit?: () => void;
}

function getTimelineState({ isNext, minutesUntilStart }: TimelineRowProps): TimelineState {
  if (isNext) return 'next';
  return minutesUntilStart < 0 ? 'past' : 'later';
}

function CountdownBadge({ minuteCount }: { minuteCount: number }): ReactElement {
  const countdownText = useCountdownText(minuteCount);
  return (
    <View className="rounded-full bg-primary px-2.5 py-1">
      <AppText variant="label" weight="semibold" color="onPrimary">
        {countdownText}
      </AppText>
    </View>
  );
}

export function TimelineRow(props: TimelineRowProps): ReactElement {
  const { item, isNext, minutesUntilStart, onEdit } = props;
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { openDirections } = useExternalLinks();
  const coordinates = getCoordinates(item);
  const state = getTimelineState(props);

  return (
    <View className="flex-row">
      <AppText
        weight="semibold"
        color={TIME_COLORS[state]}
        className="pt-2.5"
        style={{ minWidth: TIME_COLUMN_WIDTH * fontScale }}
      >
        {item.time}
      </AppText>
      <TimelineMarker state={state} />
      <View
        className={clsx(
          'flex-1 flex-row items-center gap-2 rounded-input px-3 py-2.5',
          isNext ? 'bg-primaryContainer' : 'bg-background',
        )}
      >
        <View className="flex-1 gap-0.5">
          <AppText variant="item" color={state === 'past' ? 'textMuted' : 'text'}>
            {item.title}
          </AppText>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            {isNext && <CountdownBadge minuteCount={minutesUntilStart} />}
            {item.place ? (
              <AppText variant="secondary" color="textMuted" className="shrink">
                {item.place}
              </AppText>
            ) : null}
          </View>
        </View>
        {onEdit && (
          <IconButton icon="create-outline" label={t('common.editItem', { name: item.title })} onPress={onEdit} />
        )}
        {!onEdit && coordinates && (
          <IconButton
            icon="navigate"
            variant={isNext ? 'primary' : 'tonal'}
            label={t('trip.directionsTo', { name: item.place ?? item.title })}
            onPress={() => openDirections(coordinates)}
          />
        )}
      </View>
    </View>
  );
}
