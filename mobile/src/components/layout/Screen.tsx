import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_TITLE_FONT_SCALE } from '../../theme/tokens';
import { AppText } from '../AppText';

import { BackButton } from './BackButton';
import { ConnectionBanner } from './ConnectionBanner';
import { ScreenFooter } from './ScreenFooter';

export interface ScreenProps {
  title: string;
  subtitle?: string;
  headerAction?: ReactNode;
  /** Replaces the connection banner. */
  banner?: ReactNode;
  /** Stays at the bottom, outside the scrolling content. */
  footer?: ReactNode;
}

/** The frame of a stack screen. Its child is usually a ScreenScrollView or a ScreenList. */
export function Screen({
  title,
  subtitle,
  headerAction,
  banner = <ConnectionBanner />,
  footer,
  children,
}: PropsWithChildren<ScreenProps>): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <View className="flex-row items-center gap-3 px-5 pb-3 pt-2">
        <BackButton />
        <View className="flex-1">
          <AppText role="heading" variant="heading" numberOfLines={2} maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              variant="secondary"
              color="textMuted"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            >
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {headerAction}
      </View>
      {banner}
      <View className="flex-1">{children}</View>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </View>
  );
}
