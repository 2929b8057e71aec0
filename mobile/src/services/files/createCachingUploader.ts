import { MINUTE_MS } from '@qafila/domain';

import type { ProgressListener } from '../device/files/FileTransfer';

import type { FileService } from './FileService';

/** Well within the 24 hours after which the server purges a file that was never attached. */
const KEY_REUSE_MS = 60 * MINUTE_MS;

type CachingUploader = (files: FileService, uri: string, onProgress: ProgressListener) => Promise<string>;

/** The returned function keeps the key of its last upload, so that a retry does not send the same file again. */
export function createCachingUploader(): CachingUploader {
  let lastUpload: { uri: string; key: string; expiresAtMs: number } | undefined;

  return async (files, uri, onProgress) => {
    if (lastUpload?.uri === uri && Date.now() < lastUpload.expiresAtMs) return lastUpload.key;
    onProgress(0);
    const key = await files.uploadFile(uri, onProgress);
    lastUpload = { uri, key, expiresAtMs: Date.now() + KEY_REUSE_MS };
    return key;
  };
}
