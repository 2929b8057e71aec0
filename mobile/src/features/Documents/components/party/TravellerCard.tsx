import type { DocumentType, IdentityDocument, TravellerReadiness } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListGroup } from '../../../../components';

import { DocumentRow } from './DocumentRow';

interface TravellerCardProps {
  traveller: TravellerReadiness;
  documents: IdentityDocument[];
  onRename: () => void;
}

/** The passport always has a row, so that a missing one shows; the optional ID card has one once it is sent. */
export function TravellerCard({ traveller, documents, onRename }: TravellerCardProps): ReactElement {
  const { t } = useTranslation();

  function findDocument(type: DocumentType): IdentityDocument | undefined {
    return documents.find((document) => document.type === type);
  }

  return (
    <ListGroup>
      <DocumentRow traveller={traveller} type="passport" document={findDocument('passport')} />
      {traveller.documentStatuses.id_card && (
        <DocumentRow traveller={traveller} type="id_card" document={findDocument('id_card')} />
      )}
      {traveller.seatIndex > 0 && (
        <Button
          variant="text"
          size="compact"
          label={traveller.fullName ? t('documents.companion.editName') : t('documents.companion.addName')}
          onPress={onRename}
        />
      )}
    </ListGroup>
  );
}
