import type { Message } from '@qafila/domain';

import type { Observable, Unsubscribe } from '../../utils/createObservable';
import { createRetryingTask } from '../../utils/createRetryingTask';
import { isTransientError } from '../api/isTransientError';
import { CHAT_TOPIC, deleteExpiredRelayedMessages, storeServerMessages } from '../local/messageStore';
import { isConversationStored, listOutdatedCursors, recordLiveChange } from '../local/syncCursorStore';

import type { ChatContext } from './ChatContext';
import { deleteUnreferencedImages, refreshConversations, syncConversation } from './syncConversation';

/** Keeps the conversations of `tourIds`, and the messages of every stored conversation, equal to the server's. */
export function maintainChatSync(
  context: ChatContext,
  tourIds: string[],
  isInForeground: Observable<boolean>,
): Unsubscribe {
  const { database, realtime } = context;
  const staleTourIds = new Set(tourIds);
  /** An admin also hears tours outside `tourIds`, whose messages must not each cause a refresh. */
  const unknownConversationIds = new Set<string>();
  const task = createRetryingTask(runSync, context.reportUnexpectedError);

  /** Resolves with false when `step` has to be repeated. */
  function settleStep(step: Promise<void>): Promise<boolean> {
    return step.then(
      () => true,
      (error: unknown) => {
        context.reportUnexpectedError(error);
        return !isTransientError(error);
      },
    );
  }

  async function refreshTour(tourId: string, signal: AbortSignal): Promise<boolean> {
    staleTourIds.delete(tourId);
    const isSettled = await settleStep(refreshConversations(context, tourId, signal));
    if (!isSettled) staleTourIds.add(tourId);
    return isSettled;
  }

  async function runSync(signal: AbortSignal): Promise<boolean> {
    // The next connection requests a run. A list read before it would miss the messages sent in between.
    if (!realtime.socket.connected) return true;
    const tourResults = await Promise.all([...staleTourIds].map((tourId) => refreshTour(tourId, signal)));
    const conversationResults = await Promise.all(
      listOutdatedCursors(database).map((cursor) => settleStep(syncConversation(context, cursor, signal))),
    );
    const isComplete = [...tourResults, ...conversationResults].every(Boolean);
    if (isComplete && tourResults.length > 0) deleteExpiredRelayedMessages(database, new Date());
    return isComplete;
  }

  function invalidateTours(): void {
    tourIds.forEach((tourId) => staleTourIds.add(tourId));
    task.requestRun();
  }

  function invalidateTour({ tourId }: { tourId: string }): void {
    if (tourIds.includes(tourId)) staleTourIds.add(tourId);
    task.requestRun();
  }

  function receiveMessage(message: Message): void {
    if (isConversationStored(database, message.conversationId)) {
      storeServerMessages(context, [message]);
      if (message.isDeleted) deleteUnreferencedImages(context);
      recordLiveChange(database, message);
      task.requestRun();
    } else if (!unknownConversationIds.has(message.conversationId)) {
      unknownConversationIds.add(message.conversationId);
      invalidateTours();
    }
  }

  realtime.socket
    .on('connect', invalidateTours)
    .on('tour:updated', invalidateTour)
    .on('request:updated', invalidateTour)
    .on('message:new', receiveMessage)
    .on('message:deleted', receiveMessage);
  const subscriptions = [
    database.observeChanges(CHAT_TOPIC).subscribe(task.requestRun),
    isInForeground.subscribe(() => isInForeground.getValue() && invalidateTours()),
  ];
  task.requestRun();

  return () => {
    task.stop();
    subscriptions.forEach((unsubscribe) => unsubscribe());
    realtime.socket
      .off('connect', invalidateTours)
      .off('tour:updated', invalidateTour)
      .off('request:updated', invalidateTour)
      .off('message:new', receiveMessage)
      .off('message:deleted', receiveMessage);
  };
}
