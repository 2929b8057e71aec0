import { createApprovedPilgrim, createTravellingGroup, uploadPing } from '@qafila/dev/testing';

import { server } from './support/sharedServer';
import { startPhone } from './support/startPhone';

/** Starts "Bus to Uhud" in airplane mode, for Aisha, Fatma with two companions, and Omar, who shares his location. */
async function startOfflineRollCall() {
  const { admin, leader, otherPilgrim, tour } = await createTravellingGroup(server);
  await createApprovedPilgrim(admin, tour, { fullName: 'Fatma Koç', companions: 2 });
  await uploadPing(otherPilgrim, tour);
  const phone = await startPhone(server, leader);
  await phone.waitForCachedText('"programme"');
  await phone.waitForCachedText('"rooms"');
  await phone.waitForCachedText('visibleMembers');
  phone.setOnline(false);

  await phone.press('Roll call');
  await phone.fillField('Title', 'Bus to Uhud');
  await phone.press('Start counting');
  await phone.findByText('0 of 5');
  return { phone, omar: otherPilgrim };
}

it('restores an offline count after a restart, with the missing traveller first', async () => {
  const { phone } = await startOfflineRollCall();
  await phone.press('Aisha Demir');
  await phone.press('Mark all as here, Fatma Koç');

  phone.restartApp();
  await phone.press('Roll call');
  await phone.press('Close');
  await phone.press(/Bus to Uhud/);

  expect((await phone.findAllByRole('checkbox'))[0]).toHaveAccessibleName('Omar Şahin');
  expect(phone.getByText('4 of 5')).toBeOnTheScreen();
});

it('shows when a missing traveller was last seen, and calls him', async () => {
  const { phone, omar } = await startOfflineRollCall();

  await phone.press('Call Omar Şahin');

  expect(phone.getByRole('checkbox', { name: 'Omar Şahin' })).toHaveTextContent(/last seen/);
  expect(phone.device.lastOpenedUrl.getValue()).toBe(`tel:${omar.phone}`);
});

it('lists an earlier roll call with its total', async () => {
  const { phone } = await startOfflineRollCall();
  await phone.press('Aisha Demir');

  await phone.press('Back');

  expect(await phone.findByRole('button', { name: /Bus to Uhud/ })).toHaveTextContent(/1 of 5/);
});

it('deletes a roll call after confirmation', async () => {
  const { phone } = await startOfflineRollCall();

  await phone.press('Delete roll call');
  await phone.press('Delete');

  expect(await phone.findByText('No roll calls yet')).toBeOnTheScreen();
});
