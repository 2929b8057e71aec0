import type { SharedFile } from '@qafila/domain';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../context/ServicesContext';
import { useSession } from '../../../context/SessionContext';
import { useAppMutation, type AppMutation } from '../../../hooks/useAppMutation';

/** Passes a copy with a readable name to the share sheet, from which it can be printed or opened in another app. */
export function useSharedFileExport({ fileKey, kind, mime }: SharedFile): AppMutation {
  const { t } = useTranslation();
  const { shareSheet } = useServices();
  const { files } = useSession();

  return useAppMutation({
    async mutationFn() {
      const savedUri = await files.downloadFile('sharedFiles', fileKey);
      const fileName = `${t(`documents.kind.${kind}`)}.${fileKey.split('.').at(-1)}`;
      await shareSheet.shareFile(await files.importFile('temporary', fileName, savedUri), mime);
    },
  });
}
