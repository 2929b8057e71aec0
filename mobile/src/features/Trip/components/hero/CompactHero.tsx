import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, HeroCard } from '../../../../components';
import { useIsStackedLayout } from '../../../../hooks/useIsStackedLayout';
import { canRequestHelp, HelpButton } from '../../../Help/components/HelpButton';
import type { SectionProps } from '../SectionProps';

import { getDayHeadline } from './getDayHeadline';
import { TourSwitcher } from './TourSwitcher';

export function CompactHero({ tour, clock }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsStackedLayout();
  const { title, suffix } = getDayHeadline(t, tour, clock.dayNumber);

  return (
    <HeroCard className={isStacked ? 'gap-2 px-5 py-4' : 'flex-row flex-wrap items-center gap-2 py-2.5 pe-2.5 ps-5'}>
      <View className={isStacked ? 'w-full' : 'min-w-24 flex-1'}>
        <TourSwitcher tour={tour} />
        <View className="flex-row flex-wrap items-baseline gap-x-1.5">
          <AppText role="heading" variant="heading" color="onHero">
            {title}
          </AppText>
          {suffix ? <AppText color="onHero">{suffix}</AppText> : null}
        </View>
      </View>
      {canRequestHelp({ tour, clock }) && <HelpButton tourId={tour.id} />}
    </HeroCard>
  );
}
