import type { ReactElement, Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { SPACING } from '../../theme/tokens';

import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

interface ScreenScrollViewProps extends ScrollViewProps {
  onRefresh?: () => Promise<unknown>;
  ref?: Ref<ScrollView>;
}

/** Scrolling content of bounded length, with the screen's gutter, gaps and bottom clearance. */
export function ScreenScrollView({ onRefresh, ...scrollViewProps }: ScreenScrollViewProps): ReactElement {
  const paddingBottom = useBottomInset() + SPACING.gutter;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={{ flexGrow: 1, gap: SPACING.gap, paddingHorizontal: SPACING.gutter, paddingBottom }}
      {...scrollViewProps}
    />
  );
}
