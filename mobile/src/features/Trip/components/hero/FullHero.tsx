import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText, ButtonRow, HeroCard } from '../../../../components';
import { useIsStackedLayout } from '../../../../hooks/useIsStackedLayout';
import { DocumentsButton } from '../../../Documents/components/DocumentsButton';
import { canRequestHelp, HelpButton } from '../../../Help/components/HelpButton';
import { NextPrayerButton } from '../../../Rituals/components/times/NextPrayerButton';
import type { SectionProps } from '../SectionProps';

import { getDayHeadline } from './getDayHeadline';
import { HeroOrnament } from './HeroOrnament';
import { TourSwitcher } from './TourSwitcher';

/** Below this width the hero is smaller, which keeps the next programme item on the screen. */
const NARROW_SCREEN_WIDTH = 380;

export function FullHero({ tour, content, clock, now }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsStackedLayout();
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  const { title, suffix } = getDayHeadline(t, tour, clock.dayNumber);

  return (
    <HeroCard className={isNarrow ? 'gap-1.5 px-4 py-3.5' : 'gap-2.5 px-5 py-[18px]'}>
      <HeroOrnament />
      <View>
        <TourSwitcher tour={tour} />
        <View className={isStacked ? 'items-start' : 'flex-row flex-wrap items-center gap-x-3'}>
          <View
            className={clsx('flex-row flex-wrap items-baseline gap-x-1.5', isStacked ? 'w-full' : 'min-w-32 flex-1')}
          >
            <AppText role="heading" variant={suffix && !isNarrow ? 'display' : 'title'} color="onHero">
              {title}
            </AppText>
            {suffix ? (
              <AppText variant="item" weight="regular" color="onHero">
                {suffix}
              </AppText>
            ) : null}
          </View>
          <NextPrayerButton tour={tour} content={content} now={now} />
        </View>
      </View>
      <ButtonRow>
        <DocumentsButton tourId={tour.id} />
        {canRequestHelp({ tour, clock }) && <HelpButton tourId={tour.id} />}
      </ButtonRow>
    </HeroCard>
  );
}
