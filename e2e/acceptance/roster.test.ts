import { createApprovedPilgrim, createContentItem, createTravellingGroup, uploadPing } from '@qafila/dev/testing';
import { setRoom } from '@qafila/dev/testing/guideFixtures';

import { server } from './support/sharedServer';
import { startPhone } from './support/startPhone';

it('finds Şahin as "sahin" and calls him, offline, in a roster that was never opened', async () => {
  const { leader, otherPilgrim } = await createTravellingGroup(server);
  const phone = await startPhone(server, leader);
  await phone.waitForCachedText('"programme"');
  await phone.waitForCachedText('"rooms"');
  phone.setOnline(false);
  phone.restartApp();
  await phone.press('Roster');
  await phone.findByText('Aisha Demir');

  await phone.fillField('Search by name or room', 'sahin');
  await phone.press('Call Omar Şahin');

  expect(phone.queryByText('Aisha Demir')).toBeNull();
  expect(phone.device.lastOpenedUrl.getValue()).toBe(`tel:${otherPilgrim.phone}`);
});

it('adds a newly approved party, with its companion and note, to the open roster', async () => {
  const { admin, leader, tour } = await createTravellingGroup(server);
  const phone = await startPhone(server, leader);
  await phone.press('Roster');
  await phone.findByText('Aisha Demir');

  await createApprovedPilgrim(admin, tour, { fullName: 'Fatma Koç', companions: 1, note: 'We need a wheelchair.' });

  expect(await phone.findByText('“We need a wheelchair.”')).toBeOnTheScreen();
  expect(phone.getByText('Companion 1')).toBeOnTheScreen();
});

it('opens the map on a pilgrim', async () => {
  const { leader, pilgrim, tour } = await createTravellingGroup(server);
  await uploadPing(pilgrim, tour, { lat: 21.4111 });
  const phone = await startPhone(server, leader);
  await phone.press('Roster');

  await phone.press('Show Aisha Demir on the map');
  await phone.press('Directions');

  expect(phone.device.lastOpenedUrl.getValue()).toContain('21.4111');
});

it("shows the room that a guide sets on the pilgrim's open Hotel card", async () => {
  const { leader, pilgrim, tour } = await createTravellingGroup(server);
  await createContentItem(leader, tour, 'hotels');
  const pilgrimPhone = await startPhone(server, pilgrim);
  await pilgrimPhone.press('Hotel');
  const leaderPhone = await startPhone(server, leader);

  await leaderPhone.press('Roster');
  await leaderPhone.press('Set room, Aisha Demir');
  await leaderPhone.fillField('Room number', '412');
  await leaderPhone.press('Save');

  expect(await leaderPhone.findByText('Room 412')).toBeOnTheScreen();
  expect(await pilgrimPhone.findByText('412')).toBeOnTheScreen();
});

it('shows the room offline on a Hotel card that was never opened', async () => {
  const { leader, pilgrim, tour } = await createTravellingGroup(server);
  const hotel = await createContentItem(leader, tour, 'hotels');
  await setRoom(leader, pilgrim, hotel, '412');
  const phone = await startPhone(server, pilgrim);
  await phone.waitForCachedText(hotel.name);
  await phone.waitForCachedText('roomNumber');
  phone.setOnline(false);
  phone.restartApp();

  await phone.press('Hotel');

  expect(await phone.findByText('412')).toBeOnTheScreen();
});
