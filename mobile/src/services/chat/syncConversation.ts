import type { Message, Page } from '@qafila/domain';

import { fetchConversations, fetchMessagePage, putReadMarker } from '../api/chat';
import { storeConversations } from '../local/conversationStore';
import { listImageKeys, storeServerMessages } from '../local/messageStore';
import {
  advanceSyncedSequence,
  isConversationStored,
  updateHistoryCursor,
  updateServerReadSequence,
  type SyncCursor,
} from '../local/syncCursorStore';

import type { ChatContext } from './ChatContext';

export function deleteUnreferencedImages({ database, files }: ChatContext): void {
  files.deleteFilesExcept('chat', listImageKeys(database));
}

export async function refreshConversations(context: ChatContext, tourId: string, signal: AbortSignal): Promise<void> {
  storeConversations(context.database, await fetchConversations(context.http, tourId, signal));
}

function storeHistoryPage(context: ChatContext, conversationId: string, page: Page<Message>): void {
  // A sign-out or the end of the membership may have deleted the conversation during the request.
  if (!isConversationStored(context.database, conversationId)) return;
  storeServerMessages(context, page.items);
  updateHistoryCursor(context.database, conversationId, Number(page.nextCursor ?? 0));
}

export async function downloadOlderPage(context: ChatContext, conversationId: string, cursor: number): Promise<void> {
  storeHistoryPage(context, conversationId, await fetchMessagePage(context.http, conversationId, { cursor }));
}

async function downloadNewestPage(context: ChatContext, cursor: SyncCursor, signal: AbortSignal): Promise<void> {
  const { conversationId, lastSequence } = cursor;
  storeHistoryPage(context, conversationId, await fetchMessagePage(context.http, conversationId, {}, signal));
  // The page was read after lastSequence was, so it reflects every change up to that number.
  advanceSyncedSequence(context.database, conversationId, lastSequence);
}

async function downloadChanges(
  context: ChatContext,
  conversationId: string,
  afterSequence: number,
  signal: AbortSignal,
): Promise<void> {
  const { items, nextCursor } = await fetchMessagePage(context.http, conversationId, { afterSequence }, signal);
  const lastChange = items.at(-1);
  if (!lastChange) return;
  storeServerMessages(context, items);
  if (items.some(({ sequence, createdSequence }) => sequence > createdSequence)) deleteUnreferencedImages(context);
  advanceSyncedSequence(context.database, conversationId, lastChange.sequence);
  if (nextCursor) await downloadChanges(context, conversationId, lastChange.sequence, signal);
}

export async function syncConversation(context: ChatContext, cursor: SyncCursor, signal: AbortSignal): Promise<void> {
  const { conversationId, lastSequence, syncedSequence, readSequence, serverReadSequence } = cursor;
  if (syncedSequence === null) await downloadNewestPage(context, cursor, signal);
  else if (syncedSequence < lastSequence) await downloadChanges(context, conversationId, syncedSequence, signal);

  if (serverReadSequence < readSequence) {
    await putReadMarker(context.http, conversationId, readSequence);
    updateServerReadSequence(context.database, conversationId, readSequence);
  }
}
