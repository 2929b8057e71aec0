import type { InferType } from 'yup';

import { createFileKeyField } from '../files';
import { allowNull, createObjectSchema, createOptionalTextField, createTextField, LIMITS } from '../input';

export const ritualSchema = createObjectSchema({
  title: createTextField(LIMITS.nameLength),
  arabic: createOptionalTextField(LIMITS.bodyLength),
  transliteration: createOptionalTextField(LIMITS.bodyLength),
  translation: createOptionalTextField(LIMITS.bodyLength),
  reference: createOptionalTextField(LIMITS.nameLength),
  audioKey: allowNull(createFileKeyField()),
});
export type RitualInput = InferType<typeof ritualSchema>;
