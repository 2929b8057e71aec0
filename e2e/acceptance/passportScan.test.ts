import { getSpecimens } from '@qafila/dev/specimens/specimens';
import { createSamplePng } from '@qafila/dev/testing';
import { createTourWithParty } from '@qafila/dev/testing/travellerFixtures';
import { getRequiredExpiryDate } from '@qafila/domain';
import { openAccountDatabase } from '@qafila/mobile/src/db/accountDatabase';
import { readStoredValue } from '@qafila/mobile/src/services/local/keyValueStore';
import { waitFor } from '@testing-library/react-native';

import { startPhoneOnDocuments } from './support/documents';
import { server } from './support/sharedServer';

async function openScanner({ isCameraAllowed = true } = {}) {
  const party = await createTourWithParty(server);
  const phone = await startPhoneOnDocuments(server, party.pilgrim);
  phone.device.permissions.camera.setValue(isCameraAllowed);
  await phone.press('Scan passport/ID');
  await phone.press('Open the camera');
  return { ...party, phone };
}

async function scanSpecimen(specimenName) {
  const scanner = await openScanner();
  await scanner.phone.press(specimenName);
  await scanner.phone.press('Take photo');
  return scanner;
}

it('highlights a number with a wrong check digit, and disables Submit until it is edited', async () => {
  const { phone } = await scanSpecimen('Wrong check digit');

  const numberField = await phone.findByLabelText('Passport number');
  expect(numberField).toHaveProp('accessibilityHint', expect.stringContaining('We may have misread this'));
  expect(phone.getByRole('button', { name: 'Submit' })).toBeDisabled();

  await phone.fillField('Passport number', 'U12345679');

  await waitFor(() => expect(phone.getByRole('button', { name: 'Submit' })).toBeEnabled());
});

it('submits a failed number once it is confirmed', async () => {
  const { phone } = await scanSpecimen('Wrong check digit');

  await phone.press('It matches my passport');
  await phone.press('Submit');

  expect(await phone.findByText('Passport ···· 5678')).toBeOnTheScreen();
});

it('leaves neither the photo nor the fields on the phone after the upload', async () => {
  const { phone, pilgrim } = await scanSpecimen('Valid passport');
  const { sqlite, fileSystem } = phone.device.services;

  await phone.press('Submit');
  await phone.findByText('Passport ···· 5678');
  await phone.waitForCachedText('"passport":"submitted"');

  await waitFor(() => expect(fileSystem.listAllPaths()).toEqual([]));
  expect(readStoredValue(openAccountDatabase(sqlite, pilgrim.id), 'queryCache')).not.toMatch(
    /U12345678|1958-03-14|SAHIN|imageKey/,
  );
});

it('blocks a passport that expires too soon, and names the required date', async () => {
  const { phone, tour } = await scanSpecimen('Expiring passport');
  const [year, , day] = getRequiredExpiryDate(tour).split('-');

  await phone.findByText(new RegExp(`valid until ${Number(day)} \\w+ ${year} or later. Please renew it`));
  expect(phone.getByRole('button', { name: 'Submit' })).toBeDisabled();
});

it('keeps a photo without a machine-readable zone for manual entry', async () => {
  const { phone } = await scanSpecimen('Cropped passport');

  await phone.findByText(/We could not read this photo/);
  await phone.press('Type the details');

  expect(await phone.findByText('Photo attached')).toBeOnTheScreen();
});

it('recognises a picked image when the camera permission is denied', async () => {
  const { phone } = await openScanner({ isCameraAllowed: false });
  phone.device.services.filePicker.setNextFile('card.png', createSamplePng());
  phone.device.services.textRecognizer.setNextText(getSpecimens()['Valid ID card'].mrz);

  await phone.findByText('Camera access is off');
  await phone.press('Choose a photo');

  expect(await phone.findByLabelText('Card number')).toHaveDisplayValue('A12Y34567');
});

it('keeps the form for a retry after an offline submission', async () => {
  const { phone } = await scanSpecimen('Valid passport');
  await phone.findByText('Photo attached');
  phone.setOnline(false);
  await phone.press('Submit');
  await phone.findByText(/Nothing was sent/);

  phone.setOnline(true);
  await phone.press('Submit');

  expect(await phone.findByText('Passport ···· 5678')).toBeOnTheScreen();
});
