import { createAdmin, createApprovedPilgrim, createPublishedTour, getRelativeDate } from '@qafila/dev/testing';

import { test } from '../support/test';

test('active tour', async ({ phone }) => {
  await phone.signInAs('pilgrim');
  await phone.captureScreen('trip/today', 'Walk to the Haram');
  await phone.press('+5 new');
  await phone.captureScreen('trip/announcements', 'Meal times');
  await phone.press('Back');
  await phone.press('All days');
  await phone.captureScreen('trip/programme', 'Fajr at the Haram');
  await phone.press('Back');
  await phone.press('Hotel');
  await phone.captureScreen('trip/hotel', 'Ajyad Court');
  await phone.press('Transport/Flights');
  await phone.captureScreen('trip/transport', 'Haramain 3120');
  await phone.press('Prayers');
  await phone.captureScreen('trip/prayers');
  await phone.press('Staff');
  await phone.captureScreen('trip/staff', 'Meryem Aksoy');
  await phone.press('Today');
  await phone.setOnline(false);
  await phone.captureScreen('trip/today-offline', /No internet/);
});

test('before the active window', async ({ phone }) => {
  await phone.signInAs('applicant');
  await phone.press('My trip');
  await phone.captureScreen('trip/upcoming', 'You have no active tour');
  await phone.press('Open my trip');
  await phone.captureScreen('trip/today-before-start', 'Starts in 31 days');
});

test('tour switcher', async ({ phone }) => {
  await phone.signInAs('guide');
  await phone.press(/Switch tour/);
  await phone.captureScreen('trip/switcher', 'Family Umrah');
});

test('tour without content', async ({ phone, server }) => {
  const admin = await createAdmin(server);
  const tour = await createPublishedTour(admin, { startDate: getRelativeDate(1), quota: 1 });
  await phone.signInAs(await createApprovedPilgrim(admin, tour));
  await phone.captureScreen('trip/today-empty', 'Starts tomorrow');
  for (const [section, name] of [
    ['Hotel', 'hotel'],
    ['Transport/Flights', 'transport'],
    ['Prayers', 'prayers'],
    ['Staff', 'staff'],
  ]) {
    await phone.press(section);
    await phone.captureScreen(`trip/${name}-empty`);
  }
});
