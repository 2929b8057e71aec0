import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Icon, Touchable, type IconName } from '../../../components';
import { useIsStackedLayout } from '../../../hooks/useIsStackedLayout';
import { TRIP_SECTIONS, type TripSection } from '../routeParams';

const SECTION_ICONS: Record<TripSection, IconName> = {
  today: 'sunny',
  hotel: 'bed',
  transport: 'airplane',
  prayers: 'book',
  staff: 'people',
};

interface SectionTabsProps {
  selectedSection: TripSection;
  onSelect: (section: TripSection) => void;
}

/** The row wraps instead of scrolling, so that large text never hides the Staff tab. */
export function SectionTabs({ selectedSection, onSelect }: SectionTabsProps): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsStackedLayout();
  return (
    <View className="-mx-2.5 -mt-2">
      <View className="absolute inset-x-2.5 bottom-0 h-px bg-divider" />
      <View role="tablist" className="flex-row flex-wrap">
        {TRIP_SECTIONS.map((section) => {
          const isSelected = section === selectedSection;
          const color = isSelected ? 'primary' : 'textMuted';
          return (
            <Touchable
              key={section}
              role="tab"
              aria-label={t(`trip.section.${section}`)}
              aria-selected={isSelected}
              onPress={() => onSelect(section)}
              className="min-h-12 min-w-12 grow items-center justify-center px-1 pb-1.5 pt-1"
            >
              {!isStacked && <Icon name={SECTION_ICONS[section]} size={20} color={color} />}
              <AppText variant="secondary" align="center" color={color} weight={isSelected ? 'semibold' : 'regular'}>
                {t(`trip.section.${section}`)}
              </AppText>
              <View
                className={clsx(
                  'absolute inset-x-2 bottom-0 h-[3px] rounded-full bg-primary',
                  isSelected ? 'opacity-100' : 'opacity-0',
                )}
              />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
