import type { SharedFile } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../../components';
import { useServices } from '../../../../context/ServicesContext';
import { useSession } from '../../../../context/SessionContext';
import { useAppMutation } from '../../../../hooks/useAppMutation';

/** Hands a copy with a readable name to the share sheet, from which it can be printed or opened in another app. */
export function ShareFileButton({ sharedFile: { fileKey, kind, mime } }: { sharedFile: SharedFile }): ReactElement {
  const { t } = useTranslation();
  const { shareSheet } = useServices();
  const { files } = useSession();

  const shareMutation = useAppMutation({
    async mutationFn() {
      const savedUri = await files.downloadFile('sharedFiles', fileKey);
      const fileName = `${t(`documents.kind.${kind}`)}.${fileKey.split('.').at(-1)}`;
      await shareSheet.shareFile(await files.importFile('temporary', fileName, savedUri), mime);
    },
  });

  return <IconButton icon="share-outline" label={t('documents.viewer.share')} onPress={shareMutation.mutate} />;
}
