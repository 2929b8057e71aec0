import BottomSheet from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, IconButton } from '../../../components';
import { SheetBackground, SheetHandle } from '../../../components/sheets/SheetChrome';
import { useHardwareBack } from '../../../hooks/useHardwareBack';
import { SPACING } from '../../../theme/tokens';

import { PeopleList } from './PeopleList';
import type { PeopleViewProps } from './PeopleViewProps';

const SNAP_POINTS = ['100%'];

/** Unlike Sheet it has a fixed height, which a virtualised list needs. */
export function PeopleSheet({ onClose, ...listProps }: PeopleViewProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  useHardwareBack(onClose);

  return (
    <BottomSheet
      snapPoints={SNAP_POINTS}
      topInset={insets.top + SPACING.gutter}
      enableDynamicSizing={false}
      enableContentPanningGesture={false}
      enablePanDownToClose
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onClose={onClose}
    >
      <View className="flex-row items-center gap-3 px-5 pb-3">
        <AppText role="heading" variant="headline" className="flex-1">
          {t('map.people')}
        </AppText>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      <PeopleList {...listProps} />
    </BottomSheet>
  );
}
