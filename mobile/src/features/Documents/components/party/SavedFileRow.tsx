import type { SharedFile } from '@qafila/domain';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../../../components';
import { useSavedFile } from '../../../../hooks/useSavedFile';
import type { SavedFileState } from '../../../../services/files/FileService';
import { joinDetails } from '../../../../utils/joinDetails';
import { SharedFileRow } from '../SharedFileRow';

function getStateText(t: TFunction, state: SavedFileState, byteCount: number): string {
  if (state.status === 'saved') return t('documents.files.saved');
  if (state.status === 'downloading') {
    return t('documents.files.downloading', { percent: Math.round(state.progress * 100) });
  }
  return t('documents.files.notSaved', { kilobytes: Math.ceil(byteCount / 1000) });
}

interface SavedFileRowProps {
  sharedFile: SharedFile;
  recipientName: string | undefined;
}

export function SavedFileRow({ sharedFile, recipientName }: SavedFileRowProps): ReactElement {
  const { t } = useTranslation();
  const state = useSavedFile('sharedFiles', sharedFile.fileKey);
  return (
    <SharedFileRow
      sharedFile={sharedFile}
      subtitle={joinDetails(recipientName, getStateText(t, state, sharedFile.byteCount))}
      trailing={state.status !== 'saved' && <Icon name="cloud-download-outline" color="primary" />}
    />
  );
}
