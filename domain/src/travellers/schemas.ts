import type { InferType } from 'yup';

import { createObjectSchema, createTextField, LIMITS } from '../input';

export const companionSchema = createObjectSchema({ fullName: createTextField(LIMITS.nameLength) });
export type CompanionInput = InferType<typeof companionSchema>;
