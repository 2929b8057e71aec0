import type { Session } from '../session/createSession';

import { getQueuedImageName, IMAGE_MESSAGE_KIND } from './imageMessageKind';
import { TEXT_MESSAGE_KIND, type TextMessagePayload } from './textMessageKind';

const MESSAGE_KINDS = [TEXT_MESSAGE_KIND, IMAGE_MESSAGE_KIND];

export function enqueueTextMessage({ outbox }: Session, tourId: string, payload: TextMessagePayload): void {
  outbox.enqueueRecord(TEXT_MESSAGE_KIND, { id: payload.id, tourId, payload });
}

export async function enqueueImageMessage(
  { outbox, files }: Session,
  tourId: string,
  payload: TextMessagePayload,
  imageUri: string,
): Promise<void> {
  await files.importFile('outbox', getQueuedImageName(payload.id), imageUri);
  outbox.enqueueRecord(IMAGE_MESSAGE_KIND, { id: payload.id, tourId, payload });
}

export function retryMessage({ outbox }: Session, messageId: string): void {
  for (const kind of MESSAGE_KINDS) outbox.retryRecord(kind, messageId);
}

export function discardMessage({ outbox, files }: Session, messageId: string): void {
  for (const kind of MESSAGE_KINDS) outbox.discardRecords(kind, [messageId]);
  files.deleteFile('outbox', getQueuedImageName(messageId));
}

export function discardMessagesExcept(session: Session, keptTourIds: string[]): void {
  for (const { id, tourId } of MESSAGE_KINDS.flatMap((kind) => session.outbox.listRecords(kind))) {
    if (!keptTourIds.includes(tourId)) discardMessage(session, id);
  }
}

/** Queued and failed messages of all conversations. */
export function countUnsentMessages({ outbox }: Session): number {
  return MESSAGE_KINDS.flatMap((kind) => outbox.listRecords(kind)).length;
}
