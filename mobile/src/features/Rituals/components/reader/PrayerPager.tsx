import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../../../components';

/** A callback is absent at its end of the list. */
export interface PagerActions {
  onPrevious?: () => void;
  onNext?: () => void;
}

/** The previous and next buttons, with `children` between them. */
export function PrayerPager({ onPrevious, onNext, children }: PropsWithChildren<PagerActions>): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="min-h-[68px] flex-row items-center gap-3">
      <IconButton
        icon="chevron-back"
        variant="tonal"
        label={t('rituals.reader.previous')}
        isDisabled={!onPrevious}
        onPress={() => onPrevious?.()}
      />
      <View className="flex-1 items-center">{children}</View>
      <IconButton
        icon="chevron-forward"
        variant="tonal"
        label={t('rituals.reader.next')}
        isDisabled={!onNext}
        onPress={() => onNext?.()}
      />
    </View>
  );
}
