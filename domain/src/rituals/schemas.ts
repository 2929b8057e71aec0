import type { InferType } from 'yup';

import { createObjectSchema, createOptionalTextField, createTextField, LIMITS } from '../input';

export const ritualSchema = createObjectSchema({
  title: createTextField(LIMITS.nameLength),
  arabic: createOptionalTextField(LIMITS.bodyLength),
  transliteration: createOptionalTextField(LIMITS.bodyLength),
  translation: createOptionalTextField(LIMITS.bodyLength),
});
export type RitualInput = InferType<typeof ritualSchema>;
