import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type PropsWithChildren, type ReactElement } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { SPACING } from '../../theme/tokens';
import { Screen, type ScreenProps } from '../layout/Screen';
import { ScreenFooter } from '../layout/ScreenFooter';

import { SubmitButton, type SubmitButtonProps } from './SubmitButton';

const CONTENT_STYLE = { gap: SPACING.gap, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gutter };

interface FormScreenProps extends SubmitButtonProps, Pick<ScreenProps, 'title' | 'subtitle' | 'headerAction'> {
  /** Runs once the form is saved and no other screen covers it. The default goes back. */
  onSaved?: () => void;
}

/** A full-screen form. It keeps the focused field and the button above the keyboard, and asks before discarding. */
export function FormScreen({
  title,
  subtitle,
  headerAction,
  onSaved,
  children,
  ...submitProps
}: PropsWithChildren<FormScreenProps>): ReactElement {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const confirmDiscard = useDiscardConfirmation();
  const [footerHeight, setFooterHeight] = useState(0);
  const { hasUnsavedChanges, isSaved } = submitProps.form;

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  const handleSaved = useEffectEvent(() => (onSaved ? onSaved() : navigation.goBack()));
  useEffect(() => {
    if (isSaved && isFocused) handleSaved();
  }, [isSaved, isFocused]);

  return (
    <Screen title={title} subtitle={subtitle} headerAction={headerAction}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + SPACING.gap}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={CONTENT_STYLE}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <ScreenFooter>
          <SubmitButton {...submitProps} />
        </ScreenFooter>
      </KeyboardStickyView>
    </Screen>
  );
}
