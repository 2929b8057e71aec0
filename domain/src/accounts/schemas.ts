import type { InferType } from 'yup';

import { allowNull, createEnumField, createObjectSchema, createTextField, LIMITS } from '../input';
import { signingPublicKeyField } from '../relay/schemas';

import {
  createEmailField,
  createIdentifierField,
  createNewPasswordField,
  createPasswordField,
  createPhoneField,
} from './fields';
import { DEVICE_PLATFORMS, LOCALES } from './types';

const MAX_TOKEN_LENGTH = 512;

/** ISO 3166-1 alpha-2 code that completes a national phone number. */
export const regionField = allowNull(createTextField(2));

export const loginSchema = createObjectSchema({
  identifier: createIdentifierField(),
  password: createPasswordField(),
  region: regionField,
});
export type LoginInput = InferType<typeof loginSchema>;

export const signupSchema = createObjectSchema({
  fullName: createTextField(LIMITS.nameLength),
  identifier: createIdentifierField(),
  password: createNewPasswordField(),
  region: regionField,
  locale: createEnumField(LOCALES).default('en'),
});
export type SignupInput = InferType<typeof signupSchema>;

export const refreshTokenSchema = createObjectSchema({ refreshToken: createTextField(MAX_TOKEN_LENGTH) });

/** An omitted `pushToken` keeps the stored one; null deletes it. */
export const deviceSchema = createObjectSchema({
  platform: createEnumField(DEVICE_PLATFORMS),
  pushToken: createTextField(MAX_TOKEN_LENGTH).notRequired(),
  signingPublicKey: signingPublicKeyField.notRequired(),
});
export type DeviceInput = InferType<typeof deviceSchema>;

export const newAgencySchema = createObjectSchema({
  name: createTextField(LIMITS.nameLength),
  phone: createPhoneField(),
  adminName: createTextField(LIMITS.nameLength),
  adminEmail: createEmailField(),
  adminPassword: createNewPasswordField(),
});
export type NewAgencyInput = InferType<typeof newAgencySchema>;
