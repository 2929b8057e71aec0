import { useQuery, type Query, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../../context/ServicesContext';
import { useSession } from '../../../context/SessionContext';

/** The content of a key never changes, and it leaves memory when its screen closes. */
const FILE_CONTENT_QUERY = {
  gcTime: 0,
  staleTime: ({ state }: Query<string>) => (state.data === undefined ? 0 : 'static'),
};

/** Returns the file as base64, and keeps it on the phone. */
export function useSavedFileContentQuery(key: string): UseQueryResult<string> {
  const { fileSystem } = useServices();
  const { files } = useSession();
  return useQuery<string>({
    ...FILE_CONTENT_QUERY,
    queryKey: ['savedFileContent', key],
    queryFn: async () => fileSystem.readBase64(await files.downloadFile('sharedFiles', key)),
  });
}

/** Returns the file as base64, and leaves no copy on the phone. */
export function useRemoteFileContentQuery(key: string): UseQueryResult<string> {
  const { fileSystem } = useServices();
  const { files } = useSession();
  return useQuery<string>({
    ...FILE_CONTENT_QUERY,
    queryKey: ['remoteFileContent', key],
    async queryFn() {
      try {
        return await fileSystem.readBase64(await files.downloadFile('temporary', key));
      } finally {
        files.deleteFile('temporary', key);
      }
    },
  });
}
