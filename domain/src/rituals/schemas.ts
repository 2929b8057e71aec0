import type { InferType } from 'yup';

import { LOCALES } from '../accounts';
import { createFileKeyField } from '../files';
import {
  allowNull,
  createEnumField,
  createIntegerField,
  createObjectSchema,
  createOptionalTextField,
  createTextField,
  LIMITS,
} from '../input';

export const ritualSchema = createObjectSchema({
  title: createTextField(LIMITS.nameLength),
  arabic: createOptionalTextField(LIMITS.bodyLength),
  transliteration: createOptionalTextField(LIMITS.bodyLength),
  translation: createOptionalTextField(LIMITS.bodyLength),
  reference: createOptionalTextField(LIMITS.nameLength),
  audioKey: allowNull(createFileKeyField()),
});
export type RitualInput = InferType<typeof ritualSchema>;

/** `position` starts at 1. */
export const ritualPositionSchema = createObjectSchema({ position: createIntegerField(1, LIMITS.contentItemCount) });

/** `locale` is the language of the titles and translations. */
export const starterRitualsSchema = createObjectSchema({ locale: createEnumField(LOCALES) });
