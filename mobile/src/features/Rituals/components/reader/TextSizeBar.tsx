import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, IconButton } from '../../../../components';
import { usePrayerTextScale } from '../../hooks/usePrayerTextScale';

const MIN_PERCENT = 80;
const MAX_PERCENT = 200;
const STEP_PERCENT = 20;

export function TextSizeBar(): ReactElement {
  const { t } = useTranslation();
  const { scalePercent, setScalePercent } = usePrayerTextScale();
  return (
    <View className="mx-5 mb-3 flex-row items-center gap-3 rounded-hero bg-primaryContainer p-1.5">
      <IconButton
        icon="remove"
        label={t('rituals.reader.smaller')}
        isDisabled={scalePercent <= MIN_PERCENT}
        onPress={() => setScalePercent(scalePercent - STEP_PERCENT)}
      />
      <AppText aria-live="polite" variant="item" color="primary" align="center" className="flex-1">
        {t('rituals.reader.sizeValue', { percent: scalePercent })}
      </AppText>
      <IconButton
        icon="add"
        label={t('rituals.reader.larger')}
        isDisabled={scalePercent >= MAX_PERCENT}
        onPress={() => setScalePercent(scalePercent + STEP_PERCENT)}
      />
    </View>
  );
}
