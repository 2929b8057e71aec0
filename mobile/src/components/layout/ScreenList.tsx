import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { SPACING } from '../../theme/tokens';

import { ListCell } from './ListCell';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

/** By default FlashList anchors the visible rows, which would hide a row inserted at the top. */
const UNANCHORED_POSITION = { disabled: true };

interface ScreenListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  ref?: Ref<FlashListRef<Item>>;
  header?: ReactNode;
  emptyState?: ReactElement;
  onRefresh?: () => Promise<unknown>;
}

function ItemSeparator(): ReactElement {
  return <View className="h-3" />;
}

/** A virtualised list with the screen's gutter, gaps and bottom clearance. Rows are recycled: key any row state. */
export function ScreenList<Item>({ header, emptyState, onRefresh, ...listProps }: ScreenListProps<Item>): ReactElement {
  const paddingBottom = useBottomInset() + SPACING.gutter;
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={UNANCHORED_POSITION}
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={{ paddingHorizontal: SPACING.gutter, paddingBottom }}
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={ItemSeparator}
      ListHeaderComponent={header ? <View className="gap-3.5 pb-3.5">{header}</View> : null}
      ListEmptyComponent={emptyState && <View className="pt-8">{emptyState}</View>}
      {...listProps}
    />
  );
}
