import { useMutation } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';

import { useSession } from '../../../context/SessionContext';
import { useLocalQuery } from '../../../db/useLocalQuery';
import { downloadOlderPage } from '../../../services/chat/syncConversation';
import type { LocalConversation } from '../../../services/local/conversationStore';
import { CHAT_TOPIC, findFirstUnreadId, findPageStart, readMessages } from '../../../services/local/messageStore';
import { buildThreadRows, convertStoredMessage, type ThreadRow } from '../threadRows';

import { useUnsentMessages } from './useUnsentMessages';

export interface Thread {
  rows: ThreadRow[];
  hasOlderMessages: boolean;
  isLoadingOlder: boolean;
  olderPageError: Error | null;
  /** Shows the next older page from SQLite, or downloads it once every stored message is shown. */
  loadOlderMessages: () => void;
}

/** The calling component must be keyed by the conversation's id. */
export function useThread({ id, historyCursor }: LocalConversation): Thread {
  const session = useSession();
  const [startPosition, setStartPosition] = useState(() => findPageStart(session.database, id));
  const [firstUnreadId] = useState(() => findFirstUnreadId(session.database, id));
  const unsentMessages = useUnsentMessages();
  const storedMessages = useLocalQuery(
    CHAT_TOPIC,
    useCallback((database) => readMessages(database, id, startPosition), [id, startPosition]),
  );
  const { mutate, isPending, error } = useMutation({ mutationFn: () => downloadOlderPage(session, id, historyCursor) });

  const rows = useMemo(
    () =>
      buildThreadRows(
        storedMessages.map((message) => convertStoredMessage(message, session.userId)),
        unsentMessages.filter(({ conversationId }) => conversationId === id),
        firstUnreadId,
      ),
    [storedMessages, unsentMessages, firstUnreadId, id, session.userId],
  );

  function loadOlderMessages(): void {
    if (startPosition > historyCursor) setStartPosition(findPageStart(session.database, id, startPosition));
    else if (historyCursor > 0 && !isPending) mutate(undefined, { onSuccess: () => setStartPosition(0) });
  }

  return {
    rows,
    hasOlderMessages: startPosition > 0 || historyCursor > 0,
    isLoadingOlder: isPending,
    olderPageError: error,
    loadOlderMessages,
  };
}
