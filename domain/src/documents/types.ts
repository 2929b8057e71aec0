import type { CalendarDate } from '../dates';

export const DOCUMENT_TYPES = ['passport', 'id_card'] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

export const DOCUMENT_STATUSES = ['submitted', 'approved', 'rejected'] as const;
export type DocumentStatus = (typeof DOCUMENT_STATUSES)[number];
export type ReviewedStatus = Exclude<DocumentStatus, 'submitted'>;

export const SEXES = ['F', 'M', 'X'] as const;
export type Sex = (typeof SEXES)[number];

export const SHARED_FILE_KINDS = ['visa', 'ticket', 'other'] as const;
export type SharedFileKind = (typeof SHARED_FILE_KINDS)[number];

/** What is printed on a document. One of `surname` and `givenNames` may be empty. */
export interface DocumentFields {
  type: DocumentType;
  surname: string;
  givenNames: string;
  number: string;
  nationality: string;
  birthDate: CalendarDate;
  expiryDate: CalendarDate;
  sex: Sex;
}

export interface IdentityDocument extends DocumentFields {
  id: string;
  tourId: string;
  /** The traveller's account holder. */
  userId: string;
  travellerId: string;
  imageKey: string;
  status: DocumentStatus;
  reviewNote: string | null;
  submittedAt: string;
}

export interface SharedFile {
  id: string;
  tourId: string;
  /** Null for a file of the whole group. */
  travellerId: string | null;
  kind: SharedFileKind;
  title: string;
  fileKey: string;
  mime: string;
  byteCount: number;
  createdAt: string;
}
