import { createContentItem, createTravellingGroup, moveTourToDay } from '@qafila/dev/testing';

import { test } from '../support/test';

test('a help alert, from the card to the answer', async ({ phone, server }) => {
  const { admin, leader, pilgrim, tour } = await createTravellingGroup(server);
  const arabicFields = { arabicName: 'فندق أجياد كورت', arabicAddress: '14 شارع أجياد، مكة' };
  await createContentItem(admin, await moveTourToDay(admin, tour, 3), 'hotels', arabicFields);

  await phone.signInAs(pilgrim);
  await phone.press('I need help');
  await phone.captureScreen('help/card', 'Alert the staff');
  await phone.setOnline(false);
  await phone.press('Alert the staff');
  await phone.captureScreen('help/queued', /waiting for a connection/);
  await phone.setOnline(true);
  await phone.captureScreen('help/delivered', /was sent with your position/);

  await phone.signInAs(leader);
  await phone.captureScreen('help/staff-today', 'Aisha Demir needs help');
  await phone.press(/Show on the map/);
  await phone.captureScreen('help/staff-map', 'Directions');
  await phone.press('I am coming');
  await phone.captureScreen('help/staff-answered', 'You answered that you are coming.');

  await phone.signInAs(pilgrim);
  await phone.captureScreen('help/pilgrim-today', /Yusuf is coming/);
  await phone.press('I need help');
  await phone.captureScreen('help/answered', 'I am safe now');
});

test('showing a driver the hotel', async ({ phone }) => {
  await phone.signInAs('pilgrim');
  await phone.press('Hotel');
  await phone.captureScreen('help/hotel', 'Show a driver');
  await phone.press('Show a driver');
  await phone.captureScreen('help/driver', 'Please take me to this hotel.');
});
