import { useCallback, useEffect } from 'react';

import { useSession } from '../context/SessionContext';
import type { FileCollection, SavedFileState } from '../services/files/FileService';

import { useCatchUp } from './useCatchUp';
import { useObservable } from './useObservable';

export type SavedFile = SavedFileState & { retryDownload: () => void };

/** Returns the state of the phone's copy of `key`. A missing file is downloaded on mount and on each reconnection. */
export function useSavedFile(collection: FileCollection, key: string): SavedFile {
  const { files, reportUnexpectedError } = useSession();
  const state = useObservable(files.observeFile(collection, key));

  const startDownload = useCallback(() => {
    files.downloadFile(collection, key).catch(reportUnexpectedError);
  }, [files, collection, key, reportUnexpectedError]);

  useEffect(startDownload, [startDownload]);
  useCatchUp(startDownload);

  return { ...state, retryDownload: startDownload };
}
