import { canReviewDocument, type IdentityDocument, type ReviewedStatus } from '@qafila/domain';

import type { ServerContext } from '../../context';
import { runInTransaction } from '../../db/runInTransaction';
import { ConflictError, NotFoundError } from '../../errors';
import { enqueuePush } from '../../push/enqueuePush';
import type { Actor } from '../auth/Actor';
import { assertTourPermission } from '../membership/service';
import { getTour } from '../tours/queries';
import { emitTravellerUpdated } from '../travellers/service';

import { canReadAnyRecord } from './access';
import { assertSufficientValidity } from './assertSufficientValidity';
import { REVIEW_PUSH_TEXT } from './pushText';
import { lockDocument, updateDocumentReview } from './queries';

export async function reviewDocument(
  context: ServerContext,
  actor: Actor,
  documentId: string,
  { status, reviewNote }: { status: ReviewedStatus; reviewNote: string | null },
): Promise<IdentityDocument> {
  const reviewedDocument = await runInTransaction(context.pool, async (client) => {
    const document = await lockDocument(client, documentId);
    if (!document || !(await canReadAnyRecord(client, actor, [document]))) {
      throw new NotFoundError('IdentityDocument', documentId);
    }
    await assertTourPermission(client, actor, document.tourId, 'reviewDocuments');
    if (!canReviewDocument(document.status, status)) {
      throw new ConflictError('DOCUMENT_STATUS_CONFLICT', `status=${document.status} cannot change to ${status}`);
    }
    const tour = await getTour(client, document.tourId);
    // The tour's dates may have changed since the submission.
    if (status === 'approved') assertSufficientValidity(document.expiryDate, tour);

    const updatedDocument = { ...document, status, reviewNote };
    await updateDocumentReview(client, updatedDocument);
    await enqueuePush(client, {
      kind: 'documentReview',
      userIds: [document.userId],
      target: { screen: 'documents', tourId: tour.id },
      getText: (locale) => ({ title: tour.title, body: REVIEW_PUSH_TEXT[locale][status] }),
    });
    return updatedDocument;
  });

  emitTravellerUpdated(context, reviewedDocument);
  return reviewedDocument;
}
