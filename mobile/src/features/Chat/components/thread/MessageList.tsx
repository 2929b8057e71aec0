import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useState, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

import { Button, IconButton } from '../../../../components';
import type { LocalConversation } from '../../../../services/local/conversationStore';
import { SHADOWS, SPACING } from '../../../../theme/tokens';
import { useReadMarker } from '../../hooks/useReadMarker';
import type { Thread } from '../../hooks/useThread';
import type { ThreadRow } from '../../threadRows';

import { MessageRow } from './MessageRow';
import { OlderMessagesHeader } from './OlderMessagesHeader';

/** Within this fraction of the list's height from the end, a new message scrolls into view. */
const END_THRESHOLD = 0.25;
const SCROLL_ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: END_THRESHOLD };
const CONTENT_STYLE = { paddingHorizontal: SPACING.gutter };

interface MessageListProps {
  listRef: RefObject<FlashListRef<ThreadRow> | null>;
  conversation: LocalConversation;
  thread: Thread;
  /** Must be stable, or every row re-renders. */
  onSelect: (messageId: string) => void;
}

export function MessageList({ listRef, conversation, thread, onSelect }: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const [isAtEnd, setIsAtEnd] = useState(true);
  useReadMarker(conversation, isAtEnd);
  const isGroup = conversation.kind === 'group';

  const renderItem = useCallback(
    ({ item }: { item: ThreadRow }) => <MessageRow {...item} isGroup={isGroup} onSelect={onSelect} />,
    [isGroup, onSelect],
  );

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
    setIsAtEnd(distanceToEnd <= END_THRESHOLD * layoutMeasurement.height);
  }

  function scrollToEnd(): void {
    listRef.current?.scrollToEnd({ animated: true });
  }

  /** Keeps the newest message in view when the keyboard or a growing composer shortens the list. */
  function handleLayout(): void {
    if (isAtEnd) listRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <View className="flex-1" onLayout={handleLayout}>
      <FlashList
        ref={listRef}
        aria-label={t('chat.messages')}
        data={thread.rows}
        renderItem={renderItem}
        keyExtractor={({ id }) => id}
        getItemType={({ hasImage }) => (hasImage ? 'image' : 'text')}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        contentContainerStyle={CONTENT_STYLE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        onScroll={handleScroll}
        onStartReached={thread.loadOlderMessages}
        onStartReachedThreshold={1}
        ListHeaderComponent={thread.hasOlderMessages ? <OlderMessagesHeader thread={thread} /> : null}
      />
      {!isAtEnd && (
        <View className="absolute bottom-3 end-4 rounded-full" style={SHADOWS.floating}>
          {conversation.unreadCount > 0 ? (
            <Button
              size="compact"
              icon="arrow-down"
              label={t('chat.unreadCount', { count: conversation.unreadCount })}
              onPress={scrollToEnd}
            />
          ) : (
            <IconButton icon="arrow-down" label={t('chat.jumpToNewest')} onPress={scrollToEnd} />
          )}
        </View>
      )}
    </View>
  );
}
