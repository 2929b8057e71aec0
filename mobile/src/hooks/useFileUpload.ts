import { MINUTE_MS } from '@qafila/domain';
import { useRef, useState } from 'react';

import { useSession } from '../context/SessionContext';

/** Well within the 24 hours after which the server purges a file that was never attached. */
const KEY_REUSE_MS = 60 * MINUTE_MS;

export interface FileUpload {
  /** Returns the file's key. Submitting a form again does not send the same file again. */
  uploadFile: (uri: string) => Promise<string>;
  /** From 0 to 1 during an upload, otherwise null. */
  progress: number | null;
}

export function useFileUpload(): FileUpload {
  const { files } = useSession();
  const [progress, setProgress] = useState<number | null>(null);
  const lastUploadRef = useRef<{ uri: string; key: string; expiresAtMs: number } | null>(null);

  async function uploadFile(uri: string): Promise<string> {
    const lastUpload = lastUploadRef.current;
    if (lastUpload?.uri === uri && Date.now() < lastUpload.expiresAtMs) return lastUpload.key;
    setProgress(0);
    try {
      const key = await files.uploadFile(uri, setProgress);
      lastUploadRef.current = { uri, key, expiresAtMs: Date.now() + KEY_REUSE_MS };
      return key;
    } finally {
      setProgress(null);
    }
  }

  return { uploadFile, progress };
}
