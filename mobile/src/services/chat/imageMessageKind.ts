import type { Message } from '@qafila/domain';
import type { QueryKey } from '@tanstack/react-query';

import { ApiError } from '../api/ApiError';
import { assertSocketConnected, emitClientEvent } from '../api/emitClientEvent';
import { createCachingUploader } from '../files/createCachingUploader';
import { storeServerMessages } from '../local/messageStore';
import { OUTBOX_PRIORITIES, type OutboxContext, type OutboxKind } from '../outbox/OutboxKind';

import type { TextMessagePayload } from './textMessageKind';

const uploadWithCache = createCachingUploader();

/** The file's name in the `outbox` collection. A URI is not stored, because iOS changes it with an app update. */
export function getQueuedImageName(messageId: string): string {
  return `${messageId}.jpg`;
}

/** The query data is a fraction during the message's upload, and null otherwise. */
export function getUploadProgressKey(messageId: string): QueryKey {
  return ['imageUploadProgress', messageId];
}

async function uploadQueuedImage({ files, queryClient }: OutboxContext, messageId: string): Promise<string> {
  const uri = files.findFile('outbox', getQueuedImageName(messageId));
  if (!uri) throw new ApiError({ code: 'IMAGE_UNREADABLE', message: `No image is saved for messageId=${messageId}` });

  function reportProgress(progress: number | null): void {
    queryClient.setQueryData(getUploadProgressKey(messageId), progress);
  }

  const imageKey = await uploadWithCache(files, uri, reportProgress).finally(() => reportProgress(null));
  // Saved under its key, so that the sender does not download its own image.
  if (!files.findFile('chat', imageKey)) await files.importFile('chat', imageKey, uri);
  return imageKey;
}

/** The payload's `text` is the caption. */
export const IMAGE_MESSAGE_KIND: OutboxKind<TextMessagePayload> = {
  name: 'imageMessage',
  channel: 'upload',
  priority: OUTBOX_PRIORITIES.message,
  batchSize: 1,
  keepsFailedRecords: true,
  async sendBatch(context, [{ payload }]) {
    assertSocketConnected(context.realtime, 'message:send');
    const imageKey = await uploadQueuedImage(context, payload.id);
    const message = await emitClientEvent<Message>(context.realtime, 'message:send', { ...payload, imageKey });
    storeServerMessages(context, [message]);
    context.files.deleteFile('outbox', getQueuedImageName(payload.id));
  },
};
