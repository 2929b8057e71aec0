import { getRequiredExpiryDate, IMAGE_MIME_TYPES, type DocumentInput, type IdentityDocument } from '@qafila/domain';

import type { ServerContext } from '../../context';
import { runInTransaction } from '../../db/runInTransaction';
import { ConflictError, InvalidInputError, NotFoundError } from '../../errors';
import { getToday } from '../../getToday';
import type { Actor } from '../auth/Actor';
import { attachFile } from '../files/attachFile';
import { deleteUnreferencedFiles } from '../files/fileDeletion';
import { assertTourPermission } from '../membership/service';
import { lockTour } from '../tours/queries';
import { updateCompanionName } from '../travellers/queries';
import { emitTravellerUpdated, getOwnTraveller } from '../travellers/service';

import { getVisibleAccountHolderId } from './access';
import { assertSufficientValidity } from './assertSufficientValidity';
import { deleteReplaceableDocument, insertDocument, listDocuments } from './queries';

/** Converts the capitals of a machine-readable zone to title case, and leaves any other spelling as typed. */
function formatFullName({ givenNames, surname }: DocumentInput): string {
  const fullName = `${givenNames} ${surname}`.trim();
  return /^[A-Z ]+$/.test(fullName) ? fullName.replace(/\B[A-Z]/g, (letter) => letter.toLowerCase()) : fullName;
}

export async function getDocuments({ pool }: ServerContext, actor: Actor, tourId: string): Promise<IdentityDocument[]> {
  return listDocuments(pool, tourId, await getVisibleAccountHolderId(pool, actor, tourId));
}

/** A resubmission gets a new id, so that a reviewer who still shows the old one cannot approve it unseen. */
export async function submitDocument(
  context: ServerContext,
  actor: Actor,
  tourId: string,
  input: DocumentInput,
): Promise<IdentityDocument> {
  if (input.birthDate > getToday(context)) throw new InvalidInputError({ birthDate: { code: 'invalidDate' } });

  const { document, releasedKeys } = await runInTransaction(context.pool, async (client) => {
    await assertTourPermission(client, actor, tourId, 'readContent');
    const tour = await lockTour(client, tourId);
    const traveller = await getOwnTraveller(client, actor, input.travellerId);
    if (traveller.tourId !== tourId) throw new NotFoundError('Traveller', input.travellerId);
    assertSufficientValidity(input.expiryDate, tour);
    await attachFile(client, actor, input.imageKey, IMAGE_MIME_TYPES);

    const releasedKeys = await deleteReplaceableDocument(client, input, getRequiredExpiryDate(tour));
    const insertedRow = await insertDocument(client, input, context.getCurrentTime());
    if (!insertedRow) {
      throw new ConflictError(
        'DOCUMENT_ALREADY_EXISTS',
        `travellerId=${traveller.id} already has a document of type=${input.type}`,
      );
    }
    if (traveller.fullName === null) await updateCompanionName(client, traveller.id, formatFullName(input));
    return { document: { ...input, ...insertedRow, tourId, userId: actor.userId }, releasedKeys };
  });

  emitTravellerUpdated(context, document);
  await deleteUnreferencedFiles(context, releasedKeys);
  return document;
}
