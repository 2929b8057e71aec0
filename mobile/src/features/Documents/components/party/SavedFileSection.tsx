import { SHARED_FILE_KINDS, type SharedFile, type Traveller } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, SectionHeader } from '../../../../components';
import { getRecipientName } from '../../travellerText';

import { SavedFileRow } from './SavedFileRow';

interface SavedFileSectionProps {
  sharedFiles: SharedFile[];
  travellers: Traveller[];
}

export function SavedFileSection({ sharedFiles, travellers }: SavedFileSectionProps): ReactElement {
  const { t } = useTranslation();
  const filesByKind = SHARED_FILE_KINDS.flatMap((kind) => sharedFiles.filter((file) => file.kind === kind));

  return (
    <>
      <SectionHeader title={t('documents.files.fromAgency')} />
      <ListGroup>
        {sharedFiles.length === 0 && (
          <ListRow
            icon="hourglass"
            tone="neutral"
            title={t('documents.files.empty')}
            subtitle={t('documents.files.emptyHint')}
          />
        )}
        {filesByKind.map((file) => (
          <SavedFileRow key={file.id} sharedFile={file} recipientName={getRecipientName(t, travellers, file)} />
        ))}
      </ListGroup>
    </>
  );
}
