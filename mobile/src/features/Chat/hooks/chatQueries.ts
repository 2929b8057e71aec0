import type { ChatContact } from '@qafila/domain';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { QueryState } from '../../../components';
import { useSession } from '../../../context/SessionContext';
import { useLocalQuery } from '../../../db/useLocalQuery';
import { fetchChatContacts } from '../../../services/api/chat';
import { getUploadProgressKey } from '../../../services/chat/imageMessageKind';
import { refreshConversations, syncConversation } from '../../../services/chat/syncConversation';
import { readConversations, type LocalConversation } from '../../../services/local/conversationStore';
import { CHAT_TOPIC, findMessage, type LocalMessage } from '../../../services/local/messageStore';
import { listOutdatedCursors } from '../../../services/local/syncCursorStore';
import { PERSISTED_QUERY } from '../../../services/session/queryCache';
import { selectRecord } from '../../../utils/selectRecord';
import { tripKeys } from '../../Trip/hooks/tripQueries';

const chatKeys = {
  conversations: (tourId: string) => [...tripKeys.tour(tourId), 'conversations'],
  contacts: (tourId: string) => [...tripKeys.tour(tourId), 'chatContacts'],
};

/** The data comes from SQLite. The query refreshes it without a socket, and supplies the loading and error states. */
export function useConversationsQuery(tourId: string): QueryState<LocalConversation[]> & { isFetching: boolean } {
  const session = useSession();
  const conversations = useLocalQuery(
    CHAT_TOPIC,
    useCallback((database) => readConversations(database, tourId), [tourId]),
  );
  const { error, isFetching, refetch } = useQuery({
    queryKey: chatKeys.conversations(tourId),
    staleTime: 0,
    async queryFn({ signal }) {
      await refreshConversations(session, tourId, signal);
      const cursors = listOutdatedCursors(session.database).filter((cursor) => cursor.tourId === tourId);
      await Promise.all(cursors.map((cursor) => syncConversation(session, cursor, signal)));
      return null;
    },
  });
  // Every tour has a group conversation, so an empty list has not been downloaded yet.
  return { data: conversations.length > 0 ? conversations : undefined, error, isFetching, refetch };
}

export function useConversationQuery(tourId: string, conversationId: string): QueryState<LocalConversation> {
  return selectRecord(useConversationsQuery(tourId), ({ id }) => id === conversationId);
}

export function useStoredMessage(messageId: string): LocalMessage | undefined {
  return useLocalQuery(
    CHAT_TOPIC,
    useCallback((database) => findMessage(database, messageId), [messageId]),
  );
}

export function useChatContactsQuery(tourId: string): UseQueryResult<ChatContact[]> {
  const { http } = useSession();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: chatKeys.contacts(tourId),
    queryFn: () => fetchChatContacts(http, tourId),
  });
}

/** Returns a fraction while the message's image is uploading, and null otherwise. */
export function useUploadProgress(messageId: string): number | null {
  return useQuery<number | null>({ queryKey: getUploadProgressKey(messageId), queryFn: skipToken }).data ?? null;
}
