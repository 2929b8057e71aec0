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

/** Appears at the top, clear of the back button, the keyboard, the tab bar and footer buttons. Touches pass through it. */
export function Toast({ message, tone }: ToastProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="absolute end-4 start-[76px]" style={{ top: insets.top + 2, pointerEvents: 'none' }}>
      <FadeIn>
        <View
          role="alert"
          className="flex-row items-center gap-3 rounded-card bg-navy py-2 pe-4 ps-2"
          style={SHADOWS.floating}
        >
          <IconTile icon={tone === 'success' ? 'checkmark-circle' : 'alert-circle'} tone={tone} />
          <AppText weight="semibold" color="onHero" className="flex-1">
            {message}
          </AppText>
        </View>
      </FadeIn>
    </View>
  );
}
