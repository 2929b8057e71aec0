import { useEffect, useState } from 'react';

import { useServices } from '../../../context/ServicesContext';
import { useSession } from '../../../context/SessionContext';

interface TemporaryFile {
  uri: string | null;
  /** Takes over the cache file at `sourceUri`, and returns its new URI. */
  replaceFile: (sourceUri: string, extension: string) => Promise<string>;
}

/**
 * Holds a form's photo or file until it is replaced or the screen closes. The file lives in the `temporary`
 * collection, so the next start deletes it if the app is killed first.
 */
export function useTemporaryFile(): TemporaryFile {
  const { fileSystem, generateUuid } = useServices();
  const { files } = useSession();
  const [file, setFile] = useState<{ name: string; uri: string } | null>(null);

  useEffect(() => {
    if (file) return () => files.deleteFile('temporary', file.name);
  }, [file, files]);

  async function replaceFile(sourceUri: string, extension: string): Promise<string> {
    const name = `${generateUuid()}.${extension}`;
    try {
      const uri = await files.importFile('temporary', name, sourceUri);
      setFile({ name, uri });
      return uri;
    } finally {
      fileSystem.deleteFile(sourceUri);
    }
  }

  return { uri: file?.uri ?? null, replaceFile };
}
