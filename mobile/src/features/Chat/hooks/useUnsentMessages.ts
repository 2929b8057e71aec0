import { useCallback, useMemo } from 'react';

import { useCurrentUser } from '../../../context/SessionContext';
import type { AccountDatabase } from '../../../db/accountDatabase';
import { useLocalQuery } from '../../../db/useLocalQuery';
import { IMAGE_MESSAGE_KIND } from '../../../services/chat/imageMessageKind';
import { TEXT_MESSAGE_KIND, type TextMessagePayload } from '../../../services/chat/textMessageKind';
import type { OutboxKind } from '../../../services/outbox/OutboxKind';
import { getOutboxTopic, listOutboxRecords } from '../../../services/outbox/outboxStore';
import type { ThreadMessage } from '../threadRows';

function useOutboxMessages(kind: OutboxKind<TextMessagePayload>): ThreadMessage[] {
  const { id: senderId, fullName: senderName } = useCurrentUser();
  const readMessages = useCallback(
    (database: AccountDatabase): ThreadMessage[] =>
      listOutboxRecords(database, kind).map(({ payload, errorCode }) => ({
        ...payload,
        senderId,
        senderName,
        senderRole: null,
        imageKey: null,
        via: 'internet',
        isDeleted: false,
        status: errorCode ? 'failed' : 'queued',
        hasImage: kind === IMAGE_MESSAGE_KIND,
        errorCode,
      })),
    [kind, senderId, senderName],
  );
  return useLocalQuery(getOutboxTopic(kind), readMessages);
}

/** Returns the queued and failed messages of all conversations, oldest first. */
export function useUnsentMessages(): ThreadMessage[] {
  const textMessages = useOutboxMessages(TEXT_MESSAGE_KIND);
  const imageMessages = useOutboxMessages(IMAGE_MESSAGE_KIND);
  return useMemo(
    () =>
      [...textMessages, ...imageMessages].sort((first, second) => Date.parse(first.sentAt) - Date.parse(second.sentAt)),
    [textMessages, imageMessages],
  );
}
