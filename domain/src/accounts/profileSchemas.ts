import type { InferType } from 'yup';

import { allowNull, createEnumField, createObjectSchema, createTextField, LIMITS, type InputSchema } from '../input';

import { createCodeField } from './codes';
import {
  createEmailField,
  createIdentifierField,
  createNewPasswordField,
  createPasswordField,
  createPhoneField,
} from './fields';
import { regionField } from './schemas';
import { LOCALES, type User } from './types';

type Identifiers = Pick<User, 'email' | 'phone'>;

export interface ProfileInput extends Identifiers, Pick<User, 'fullName' | 'locale'> {
  currentPassword: string | null;
}

export function hasChangedIdentifier(user: Identifiers, input: Identifiers): boolean {
  return input.email !== user.email || input.phone !== user.phone;
}

/** Validates the new profile of `user`. It has no `role` or `agencyId`, so a body cannot set them. */
export function createProfileSchema(user: User): InputSchema<ProfileInput> {
  // Pilgrims call an agency's members. Only an admin can start without a number.
  const isPhoneRequired = user.role !== 'pilgrim' && user.phone !== null;
  return createObjectSchema({
    fullName: createTextField(LIMITS.nameLength),
    email: allowNull(createEmailField()).test(
      'invalidIdentifier',
      'invalidIdentifier',
      (email, { parent }) => email !== null || parent.phone !== null,
    ),
    phone: allowNull(createPhoneField()).test('required', 'required', (phone) => phone !== null || !isPhoneRequired),
    region: regionField,
    locale: createEnumField(LOCALES),
    currentPassword: allowNull(createPasswordField()).test(
      'required',
      'required',
      (password, { parent }) => password !== null || !hasChangedIdentifier(user, parent),
    ),
  });
}

export const passwordChangeSchema = createObjectSchema({
  currentPassword: createPasswordField(),
  newPassword: createNewPasswordField(),
});
export type PasswordChangeInput = InferType<typeof passwordChangeSchema>;

export const passwordResetSchema = createObjectSchema({
  identifier: createIdentifierField(),
  code: createCodeField(),
  newPassword: createNewPasswordField(),
  region: regionField,
});
export type PasswordResetInput = InferType<typeof passwordResetSchema>;

export const accountDeletionSchema = createObjectSchema({ password: createPasswordField() });
export type AccountDeletionInput = InferType<typeof accountDeletionSchema>;
