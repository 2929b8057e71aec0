import { useEffect } from 'react';

import { useSession } from '../context/SessionContext';

/** Deletes the temporary files that the app's previous run left behind. */
export function useTemporaryFileCleanup(): void {
  const { files } = useSession();
  useEffect(() => files.deleteFilesExcept('temporary', []), [files]);
}
