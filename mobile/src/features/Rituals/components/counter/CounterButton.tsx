import { getSaiDirection, TOTAL_LAP_COUNT, type CounterKind } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, HeroCard, Icon, Touchable } from '../../../../components';
import { describeCount } from '../../describeCount';

import { CounterRing, RING_SIZE } from './CounterRing';

const COUNT_STYLE = { fontSize: 96, lineHeight: 112 };
const TOTAL_STYLE = { fontSize: 40, lineHeight: COUNT_STYLE.lineHeight };
/** The caption has to fit inside the ring. */
const MAX_CAPTION_SCALE = 1.2;

interface CounterButtonProps {
  kind: CounterKind;
  count: number;
  onPress: () => void;
}

/** It stays enabled at seven, so that a pilgrim who taps without looking feels the finishing pattern again. */
export function CounterButton({ kind, count, onPress }: CounterButtonProps): ReactElement {
  const { t } = useTranslation();
  const isFinished = count === TOTAL_LAP_COUNT;

  return (
    <Touchable
      aria-label={`${t(`rituals.${kind}.countLap`)}, ${describeCount(t, kind, count)}`}
      onPress={() => onPress()}
    >
      <HeroCard className="select-none items-center gap-5 px-5 pb-5 pt-7">
        <View className="items-center justify-center px-9" style={{ width: RING_SIZE, height: RING_SIZE }}>
          <View className="absolute inset-0">
            <CounterRing count={count} />
          </View>
          <AppText weight="bold" color="onHero" direction="ltr" allowFontScaling={false} style={COUNT_STYLE}>
            {count}
            <AppText weight="bold" color="onHero" direction="ltr" allowFontScaling={false} style={TOTAL_STYLE}>
              /{TOTAL_LAP_COUNT}
            </AppText>
          </AppText>
          <AppText
            variant="item"
            color={isFinished ? 'onHeroAccent' : 'onHero'}
            align="center"
            maxFontSizeMultiplier={MAX_CAPTION_SCALE}
          >
            {t(`rituals.${kind}.${isFinished ? 'finished' : 'caption'}`)}
          </AppText>
        </View>
        <View className="items-center gap-2.5">
          {kind === 'sai' && !isFinished && (
            <View className="max-w-full flex-row items-center gap-2 rounded-hero bg-scrim/30 px-4 py-2">
              <Icon name="walk" color="onHeroAccent" />
              <AppText variant="heading" color="onHeroAccent" className="shrink">
                {t(`rituals.sai.${getSaiDirection(count + 1)}`)}
              </AppText>
            </View>
          )}
          <AppText color="onHero" align="center">
            {t(`rituals.${kind}.${isFinished ? 'nextStep' : 'hint'}`)}
          </AppText>
        </View>
      </HeroCard>
    </Touchable>
  );
}
