import { useState } from 'react';

import { useSession } from '../context/SessionContext';
import { createCachingUploader } from '../services/files/createCachingUploader';

export interface FileUpload {
  /** Returns the file's key. Submitting a form again does not send the same file again. */
  uploadFile: (uri: string) => Promise<string>;
  /** From 0 to 1 during an upload, otherwise null. */
  progress: number | null;
}

export function useFileUpload(): FileUpload {
  const { files } = useSession();
  const [progress, setProgress] = useState<number | null>(null);
  const [uploadWithCache] = useState(createCachingUploader);

  return { uploadFile: (uri) => uploadWithCache(files, uri, setProgress).finally(() => setProgress(null)), progress };
}
