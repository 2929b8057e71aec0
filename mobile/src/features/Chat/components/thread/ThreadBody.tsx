import { canMessageDirectly, hasTourPermission, type Membership } from '@qafila/domain';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  EmptyState,
  QueryBoundary,
  ScreenFooter,
  ScreenScrollView,
  type QueryState,
} from '../../../../components';
import type { LocalConversation } from '../../../../services/local/conversationStore';
import { useThread } from '../../hooks/useThread';
import type { ThreadRow } from '../../threadRows';

import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';
import { MessageSheet } from './MessageSheet';
import { ThreadSkeleton } from './ThreadSkeleton';

interface ThreadBodyProps {
  conversation: LocalConversation;
  membership: Membership;
  /** Supplies the error and the retry while the conversation's first page is missing. */
  query: Omit<QueryState<unknown>, 'data'>;
}

/** Render with `key={conversation.id}`. */
export function ThreadBody({ conversation, membership, query }: ThreadBodyProps): ReactElement {
  const { t } = useTranslation();
  const thread = useThread(conversation);
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const isGroup = conversation.kind === 'group';
  const canWrite = isGroup || canMessageDirectly(membership.role, conversation.peer?.role ?? null);
  const selectedMessage = thread.rows.find(({ id, isDeleted }) => id === selectedId && !isDeleted);

  return (
    <>
      {thread.rows.length > 0 ? (
        <MessageList listRef={listRef} conversation={conversation} thread={thread} onSelect={setSelectedId} />
      ) : (
        <QueryBoundary query={{ ...query, data: conversation.isLoaded || undefined }} skeleton={<ThreadSkeleton />}>
          {() => (
            <ScreenScrollView>
              <EmptyState
                icon="chatbubbles"
                title={t('chat.empty.title')}
                message={t(`chat.empty.${canWrite ? conversation.kind : 'closed'}`)}
              />
            </ScreenScrollView>
          )}
        </QueryBoundary>
      )}
      {canWrite ? (
        <MessageComposer conversation={conversation} onEnqueued={() => listRef.current?.scrollToEnd()} />
      ) : (
        <ScreenFooter>
          <Banner tone="neutral" icon="lock-closed" message={t('chat.closed')} />
        </ScreenFooter>
      )}
      {selectedMessage && (
        <MessageSheet
          message={selectedMessage}
          canModerate={isGroup && hasTourPermission(membership, 'superviseMembers')}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  );
}
