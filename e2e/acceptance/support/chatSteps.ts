import type { TestUser } from '@qafila/dev/testing';

import { startPhone, type Phone } from './startPhone';

export async function openGroupThread(phone: Phone): Promise<void> {
  await phone.press(/^Chat(,|$)/);
  await phone.press(/^Ramadan Umrah group/);
  await phone.findByLabelText('Message');
}

export async function startPhoneOnGroupThread(server: { url: string }, user: TestUser): Promise<Phone> {
  const phone = await startPhone(server, user);
  await openGroupThread(phone);
  await phone.waitForCachedText('memberTours');
  return phone;
}

export async function sendText(phone: Phone, text: string): Promise<void> {
  await phone.fillField('Message', text);
  await phone.press('Send');
}
