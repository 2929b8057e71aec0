import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHADOWS } from '../theme/tokens';

import { AppText } from './AppText';
import { FadeIn } from './FadeIn';
import { IconTile } from './IconTile';

export interface ToastProps {
  message: string;
  tone: 'success' | 'error';
}

/** Appears at the top, clear of the keyboard, the tab bar and footer buttons. Touches pass through it. */
export function Toast({ message, tone }: ToastProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="absolute inset-x-4" style={{ top: insets.top + 4, pointerEvents: 'none' }}>
      <FadeIn>
        <View
          role="alert"
          className="flex-row items-center gap-3 rounded-card border border-divider bg-surface p-2.5"
          style={SHADOWS.floating}
        >
          <IconTile icon={tone === 'success' ? 'checkmark-circle' : 'alert-circle'} tone={tone} />
          <AppText weight="semibold" className="flex-1">
            {message}
          </AppText>
        </View>
      </FadeIn>
    </View>
  );
}
