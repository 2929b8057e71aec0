import type { SharedFile } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../../components';
import { useSharedFileExport } from '../../hooks/useSharedFileExport';

export function ShareFileButton({ sharedFile }: { sharedFile: SharedFile }): ReactElement {
  const { t } = useTranslation();
  const exportMutation = useSharedFileExport(sharedFile);

  return <IconButton icon="share-outline" label={t('documents.viewer.share')} onPress={exportMutation.mutate} />;
}
