import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useScreenReaderMessage } from '../../hooks/useScreenReaderMessage';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

import { SheetBackground, SheetHandle } from './SheetChrome';
import { SheetContext } from './SheetContext';
import { useSheetRegistration } from './SheetHost';

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
}

/**
 * A modal bottom sheet that is open while it is mounted. Its children render in a portal, so keep the state
 * of a text field in a child component: state above the portal reaches the field one render late.
 */
export function Sheet({ title, subtitle, onClose, children }: PropsWithChildren<SheetProps>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const confirmDiscard = useDiscardConfirmation();
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);

  async function dismissSheet(): Promise<void> {
    if (!hasUnsavedChanges || (await confirmDiscard())) onClose();
  }

  useSheetRegistration();
  useScreenReaderMessage(title);
  useHardwareBack(dismissSheet);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={dismissSheet}
        className="absolute inset-0 bg-scrim/60"
      >
        <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
          <View className="flex-1">
            <Pressable aria-hidden tabIndex={-1} className="absolute inset-0" onPress={dismissSheet} />
            <BottomSheet
              accessible={false}
              accessibilityRole="none"
              accessibilityLabel={null}
              topInset={insets.top + SPACING.gap}
              enablePanDownToClose={!hasUnsavedChanges}
              enableContentPanningGesture={false}
              backgroundComponent={SheetBackground}
              handleComponent={SheetHandle}
              onClose={onClose}
            >
              <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <View className="gap-3.5 px-5" style={{ paddingBottom: insets.bottom + SPACING.gap }}>
                  <View className="flex-row items-center gap-3">
                    <View className="flex-1">
                      <AppText role="heading" variant="heading">
                        {title}
                      </AppText>
                      {subtitle ? <AppText color="textMuted">{subtitle}</AppText> : null}
                    </View>
                    <IconButton icon="close" label={t('common.close')} onPress={dismissSheet} />
                  </View>
                  <SheetContext value={{ closeSheet: onClose, setHasUnsavedChanges }}>{children}</SheetContext>
                </View>
              </BottomSheetScrollView>
            </BottomSheet>
          </View>
        </KeyboardAvoidingView>
      </View>
    </Portal>
  );
}
