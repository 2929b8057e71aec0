import type { DocumentInput, IdentityDocument, SharedFile, SharedFileInput, Tour } from '@qafila/domain';

import { getSpecimenFields } from '../specimens/specimens';

import { createSamplePng, uploadFile } from './fileFixtures';
import { readBody, type TestResponse } from './TestApi';
import { fetchTravellers } from './travellerFixtures';
import type { TestUser } from './userFixtures';

/** Has the signature of a PDF and no pages: the server accepts it, and the viewer reports it as damaged. */
export const TRUNCATED_PDF = Buffer.from('%PDF-1.7\n1 0 obj\n<< /Type /Catalog');

/** By default a valid passport of the account holder, with a newly uploaded image. */
export async function postDocument(
  pilgrim: TestUser,
  tour: Tour,
  { travellerId, imageKey, ...fields }: Partial<DocumentInput> = {},
): Promise<TestResponse> {
  return pilgrim.post(`/tours/${tour.id}/documents`, {
    ...getSpecimenFields(fields),
    travellerId: travellerId ?? (await fetchTravellers(pilgrim, tour))[0]?.id,
    imageKey: imageKey ?? (await uploadFile(pilgrim, createSamplePng())),
  });
}

export function createDocument(
  pilgrim: TestUser,
  tour: Tour,
  input?: Partial<DocumentInput>,
): Promise<IdentityDocument> {
  return readBody(postDocument(pilgrim, tour, input));
}

/** By default a newly uploaded visa for the whole group. */
export async function postSharedFile(
  staff: TestUser,
  tour: Tour,
  { fileKey, ...fields }: Partial<SharedFileInput> = {},
): Promise<TestResponse> {
  return staff.post(`/tours/${tour.id}/shared-files`, {
    travellerId: null,
    kind: 'visa',
    title: 'Umrah visa',
    ...fields,
    fileKey: fileKey ?? (await uploadFile(staff, TRUNCATED_PDF)),
  });
}

export function createSharedFile(staff: TestUser, tour: Tour, input?: Partial<SharedFileInput>): Promise<SharedFile> {
  return readBody(postSharedFile(staff, tour, input));
}
