import type { InferType } from 'yup';

import { createFileKeyField } from '../files';
import {
  createDateField,
  createEnumField,
  createObjectSchema,
  createOptionalTextField,
  createRule,
  createStringField,
  createTextField,
  createUuidField,
  LIMITS,
  normalizeDigits,
} from '../input';

import { isNationalityCode } from './nationalities';
import { DOCUMENT_TYPES, SEXES, SHARED_FILE_KINDS } from './types';

/** The longest number that fits a TD1 zone. */
const MAX_NUMBER_LENGTH = 23;

/** A Turkish keyboard capitalises i as İ. */
function normalizeCode(text: string): string {
  return normalizeDigits(text)
    .toUpperCase()
    .replaceAll('İ', 'I')
    .replace(/[\s./-]/g, '');
}

const documentShape = {
  travellerId: createUuidField(),
  type: createEnumField(DOCUMENT_TYPES),
  surname: createOptionalTextField(LIMITS.nameLength)
    .optional()
    .test('nameRequired', 'required', (surname, { parent }) => Boolean(surname || parent.givenNames)),
  givenNames: createOptionalTextField(LIMITS.nameLength),
  number: createStringField(normalizeCode)
    .test(createRule('invalidDocumentNumber', (number: string) => /^[A-Z\d]+$/.test(number)))
    .test(createRule('tooLong', (number: string) => number.length <= MAX_NUMBER_LENGTH, MAX_NUMBER_LENGTH)),
  nationality: createStringField(normalizeCode).test(createRule('invalid', isNationalityCode)),
  birthDate: createDateField(),
  expiryDate: createDateField(),
  sex: createEnumField(SEXES),
};

/** For the Review form, whose photo has no key until it is uploaded. */
export const documentFieldsSchema = createObjectSchema(documentShape);

export const documentSchema = createObjectSchema({ ...documentShape, imageKey: createFileKeyField() });
export type DocumentInput = InferType<typeof documentSchema>;

/** `travellerId` has no default, so that an omission cannot show one person's visa to the whole group. */
const sharedFileShape = {
  travellerId: createUuidField().nullable(),
  kind: createEnumField(SHARED_FILE_KINDS),
  title: createTextField(LIMITS.nameLength),
};

export const sharedFileFieldsSchema = createObjectSchema(sharedFileShape);
export type SharedFileFieldsInput = InferType<typeof sharedFileFieldsSchema>;

export const sharedFileSchema = createObjectSchema({ ...sharedFileShape, fileKey: createFileKeyField() });
export type SharedFileInput = InferType<typeof sharedFileSchema>;
