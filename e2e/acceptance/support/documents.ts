import type { TestUser } from '@qafila/dev/testing';

import { startPhone, type Phone } from './startPhone';

export async function openDocuments(phone: Phone): Promise<void> {
  await phone.press('Account');
  await phone.press(/^Documents/);
}

export async function startPhoneOnDocuments(server: { url: string }, user: TestUser): Promise<Phone> {
  const phone = await startPhone(server, user);
  await openDocuments(phone);
  return phone;
}
