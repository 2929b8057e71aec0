import type { InferType } from 'yup';

import { createEnumField, createObjectSchema, createTextField, createUuidField, LIMITS } from '../input';

import { createCodeField } from './codes';
import { createPhoneField } from './fields';
import { regionField } from './schemas';
import { AGENCY_ROLES } from './types';

export const agencySchema = createObjectSchema({
  name: createTextField(LIMITS.nameLength),
  contactPhone: createPhoneField(),
  region: regionField,
});
export type AgencyInput = InferType<typeof agencySchema>;

export const invitationSchema = createObjectSchema({ role: createEnumField(AGENCY_ROLES) });

export const invitationRedemptionSchema = createObjectSchema({ code: createCodeField() });

export const resetCodeRequestSchema = createObjectSchema({ userId: createUuidField() });
