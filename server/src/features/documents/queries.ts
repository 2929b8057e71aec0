import type { CalendarDate, DocumentInput, IdentityDocument } from '@qafila/domain';

import { executeStatement, queryOptionalRow, queryRows, type DatabaseClient } from '../../db/query';

const SELECT_DOCUMENTS = `
  SELECT identity_documents.id, tour_id AS "tourId", user_id AS "userId", traveller_id AS "travellerId", type, surname,
    given_names AS "givenNames", number, nationality, birth_date AS "birthDate", expiry_date AS "expiryDate", sex,
    image_key AS "imageKey", status, review_note AS "reviewNote", submitted_at AS "submittedAt"
  FROM identity_documents JOIN tour_travellers ON tour_travellers.id = traveller_id`;

export function lockDocument(client: DatabaseClient, documentId: string): Promise<IdentityDocument | undefined> {
  return queryOptionalRow(
    client,
    `${SELECT_DOCUMENTS} WHERE identity_documents.id = $1 FOR UPDATE OF identity_documents`,
    [documentId],
  );
}

/** Returns those of the party of `accountHolderId`, or of every party when it is null. Oldest first. */
export function listDocuments(
  client: DatabaseClient,
  tourId: string,
  accountHolderId: string | null,
): Promise<IdentityDocument[]> {
  return queryRows(
    client,
    `${SELECT_DOCUMENTS} WHERE tour_id = $1 AND ($2::uuid IS NULL OR user_id = $2)
     ORDER BY submitted_at, identity_documents.id`,
    [tourId, accountHolderId],
  );
}

/** Deletes a document that was rejected or expires too soon. Returns the image keys that this released. */
export async function deleteReplaceableDocument(
  client: DatabaseClient,
  { travellerId, type }: Pick<DocumentInput, 'travellerId' | 'type'>,
  requiredExpiryDate: CalendarDate,
): Promise<string[]> {
  const rows = await queryRows<{ key: string }>(
    client,
    `DELETE FROM identity_documents WHERE traveller_id = $1 AND type = $2 AND (status = 'rejected' OR expiry_date < $3)
     RETURNING image_key AS key`,
    [travellerId, type, requiredExpiryDate],
  );
  return rows.map(({ key }) => key);
}

/** Returns undefined when the traveller already has a document of the type. */
export function insertDocument(
  client: DatabaseClient,
  { travellerId, type, surname, givenNames, number, nationality, birthDate, expiryDate, sex, imageKey }: DocumentInput,
  now: Date,
): Promise<Pick<IdentityDocument, 'id' | 'status' | 'reviewNote' | 'submittedAt'> | undefined> {
  return queryOptionalRow(
    client,
    `INSERT INTO identity_documents
       (traveller_id, type, surname, given_names, number, nationality, birth_date, expiry_date, sex, image_key, submitted_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
     ON CONFLICT DO NOTHING
     RETURNING id, status, review_note AS "reviewNote", submitted_at AS "submittedAt"`,
    [travellerId, type, surname, givenNames, number, nationality, birthDate, expiryDate, sex, imageKey, now],
  );
}

export async function updateDocumentReview(
  client: DatabaseClient,
  { id, status, reviewNote }: IdentityDocument,
): Promise<void> {
  await executeStatement(client, 'UPDATE identity_documents SET status = $2, review_note = $3 WHERE id = $1', [
    id,
    status,
    reviewNote,
  ]);
}
