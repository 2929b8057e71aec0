import { canReviewDocument, type IdentityDocument } from '@qafila/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, Sheet } from '../../../../components';
import { useReviewDocumentMutation } from '../../hooks/documentQueries';

import { RejectionForm } from './RejectionForm';

interface ReviewActionsProps {
  document: IdentityDocument;
  onReviewed: () => void;
}

export function ReviewActions({ document, onReviewed }: ReviewActionsProps): ReactElement {
  const { t } = useTranslation();
  const reviewMutation = useReviewDocumentMutation(document.tourId);
  const [isRejecting, setIsRejecting] = useState(false);

  async function rejectDocument(reason: string): Promise<void> {
    await reviewMutation.mutateAsync({ documentId: document.id, action: 'reject', reason });
    onReviewed();
  }

  return (
    <>
      <ButtonRow>
        <Button variant="outline" label={t('documents.review.reject')} onPress={() => setIsRejecting(true)} />
        {canReviewDocument(document.status, 'approved') && (
          <Button
            icon="checkmark"
            label={t('documents.review.approve')}
            isLoading={reviewMutation.isPending && !isRejecting}
            onPress={() => reviewMutation.mutate({ documentId: document.id, action: 'approve' }, onReviewed)}
          />
        )}
      </ButtonRow>
      {isRejecting && (
        <Sheet title={t('documents.review.rejectTitle')} onClose={() => setIsRejecting(false)}>
          <RejectionForm onReject={rejectDocument} />
        </Sheet>
      )}
    </>
  );
}
