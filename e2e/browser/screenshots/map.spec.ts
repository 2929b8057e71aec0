import { createAdmin, createApprovedPilgrim, createPublishedTour, getRelativeDate } from '@qafila/dev/testing';

import { defineLoadStateScreenshots } from '../support/defineLoadStateScreenshots';
import { expect, test } from '../support/test';

test('a pilgrim’s map', async ({ phone }) => {
  await phone.signInAs('pilgrim');
  await phone.press('Map');
  await phone.captureScreen('map/pilgrim', '2 of 2 on the map');
  await phone.page.getByTestId('pin-hotel').click();
  await phone.captureScreen('map/hotel', 'Show a driver');
  await phone.page.getByTestId('pin-staff').click();
  await phone.captureScreen('map/person', /Accurate to/);
  await phone.setOnline(false);
  await phone.press('Share my location');
  await phone.press('Centre on me');
  await phone.captureScreen('map/sharing-offline', /No internet/);
});

test('a guide’s map and list', async ({ phone }) => {
  await phone.signInAs('leader');
  await phone.press('Map');
  await phone.captureScreen('map/staff', /on the map/);
  await phone.press('Show list');
  await phone.captureScreen('map/list', 'Sharing now');
  await phone.fillField('Search by name', 'aisha');
  await phone.press(/Aisha Demir/);
  await phone.captureScreen('map/person-not-sharing', /no location/);
});

test('location permission denied', async ({ phone }) => {
  await phone.denyPermission('location');
  await phone.signInAs('pilgrim');
  await phone.press('Map');
  await phone.captureScreen('map/denied', /Location is not allowed/);
  for (const name of ['My trip', 'Account', /^Settings/]) await phone.press(name);
  await phone.captureScreen('map/settings-denied', 'Language');
});

test('a build without a map', async ({ phone }) => {
  await phone.page.evaluate(() => (previewPhone.services.MapView = null));
  await phone.signInAs('pilgrim');
  await phone.press('Map');
  await phone.press(/Yusuf Kaya.*last seen/);
  await phone.captureScreen('map/list-only', 'Directions');
});

test('outside an active tour', async ({ phone }) => {
  await phone.signInAs('applicant');
  await phone.press('Map');
  await phone.captureScreen('map/before-window', /The map opens on/);
  await phone.signInAs('newPilgrim');
  await phone.press('Map');
  await phone.captureScreen('map/no-tour', 'The map opens with your tour');
});

test('a tour without staff', async ({ phone, server }) => {
  const admin = await createAdmin(server);
  const tour = await createPublishedTour(admin, { startDate: getRelativeDate(1), quota: 1 });
  await phone.signInAs(await createApprovedPilgrim(admin, tour));
  await phone.press('Map');
  await phone.captureScreen('map/empty', 'Nobody to show yet');
});

test('dropping a pin', async ({ phone }) => {
  await phone.signInAs('leader');
  for (const name of ['All days', 'Add', 'Drop a pin']) await phone.press(name);
  await phone.captureScreen('map/drop-pin-empty');
  await phone.press('Madinah');
  await phone.page.getByTestId('map').click();
  await phone.captureScreen('map/drop-pin');
  await phone.press('Use this place');
  await expect(phone.page.getByLabel('Latitude', { exact: true })).toHaveValue(/^24\.467/);
  await phone.captureScreen('map/coordinate-fields');
});

defineLoadStateScreenshots([{ name: 'map/map', login: 'pilgrim', urlPattern: /\/locations$/, controlNames: ['Map'] }]);
