import { TEST_PASSWORD, type TestUser } from '@qafila/dev/testing';

import type { Phone } from './startPhone';

export const CODE_PATTERN = /^\w{4}-\w{4}-\w{4}$/;

export async function signInUser(phone: Phone, { email }: TestUser): Promise<void> {
  await phone.fillField('E-mail or phone number', email);
  await phone.fillField('Password', TEST_PASSWORD);
  await phone.press('Sign in');
}

export async function signOutUser(phone: Phone): Promise<void> {
  await phone.press('Account');
  await phone.press('Sign out');
  await phone.findByText('Sign out?');
  await phone.press('Sign out');
  await phone.findByText('Your umrah, together');
}

export async function openSettings(phone: Phone): Promise<void> {
  await phone.press('Account');
  await phone.press('Settings');
}
