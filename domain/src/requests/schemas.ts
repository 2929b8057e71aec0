import type { InferType } from 'yup';

import {
  allowNull,
  createIntegerField,
  createObjectSchema,
  createOptionalTextField,
  createTextField,
  LIMITS,
} from '../input';

export const joinRequestSchema = createObjectSchema({
  companions: createIntegerField(0, LIMITS.companionCount).default(0),
  note: createOptionalTextField(LIMITS.noteLength),
});
export type JoinRequestInput = InferType<typeof joinRequestSchema>;

export const optionalReasonSchema = createObjectSchema({ reason: allowNull(createTextField(LIMITS.noteLength)) });
export type ReasonInput = InferType<typeof optionalReasonSchema>;

export const requiredReasonSchema = createObjectSchema({ reason: createTextField(LIMITS.noteLength) });
