import { createPasswordProtectedPdf } from '@qafila/dev/specimens/createSpecimenPdf';
import { createDocument } from '@qafila/dev/testing/documentFixtures';
import { createTourWithParty } from '@qafila/dev/testing/travellerFixtures';
import { addCalendarDays } from '@qafila/domain';

import { defineLoadStateScreenshots } from '../support/defineLoadStateScreenshots';
import { openSharedFile } from '../support/openSharedFile';
import { test } from '../support/test';

async function openDocuments(phone, login) {
  await phone.signInAs(login);
  await phone.press('Account');
  await phone.press(/^Documents/);
}

async function createClosedTourWithParty(server) {
  const party = await createTourWithParty(server, { companions: 1 });
  await party.admin.post(`/tours/${party.tour.id}/close`);
  return party;
}

test("a pilgrim's documents and the viewer", async ({ phone }) => {
  await phone.signInAs('pilgrim');
  await phone.press('Documents');
  await phone.captureScreen('documents/party', /Whole group · saved/);
  await phone.setOnline(false);
  await phone.captureScreen('documents/party-offline', /No internet/);
  await phone.press(/^Flight tickets/);
  await phone.page.frameLocator('iframe').locator('canvas', { hasText: 'Return flight' }).waitFor();
  await phone.captureScreen('documents/viewer', /2 pages/);
});

test('a rejected passport', async ({ phone }) => {
  await openDocuments(phone, 'applicant');
  await phone.captureScreen('documents/party-rejected', /bottom line/);
  await phone.press('Send again');
  await phone.captureScreen('documents/form-resubmission', 'Photo attached');
  await phone.press('Back');
  await phone.press('Back');
  await phone.press(/^My requests/);
  await phone.captureScreen('documents/request-progress', '1 of 2 passports sent');
});

test('the scanner and the review form', async ({ phone, server }) => {
  await openDocuments(phone, (await createClosedTourWithParty(server)).pilgrim);
  await phone.captureScreen('documents/party-empty', 'No files yet');
  await phone.press('Add name');
  await phone.captureScreen('documents/companion-name', 'Who travels with you?');
  await phone.press('Close');
  await phone.press('Scan passport/ID');
  await phone.captureScreen('documents/traveller-choice', 'Whose document is it?');
  await phone.press(/^Companion 1/);
  await phone.captureScreen('documents/camera-permission', 'Open the camera');
  await phone.press('Open the camera');
  await phone.captureScreen('documents/scanner', /inside the frame/);
  await phone.press('Cropped passport');
  await phone.press('Take photo');
  await phone.captureScreen('documents/scanner-unreadable', /We could not read/);
  await phone.press('Try another photo');
  await phone.press('Wrong check digit');
  await phone.press('Take photo');
  await phone.captureScreen('documents/form-misread', '1 field needs your check');
  await phone.press('Retake');
  await phone.press('Expiring passport');
  await phone.press('Take photo');
  await phone.captureScreen('documents/form-expiring', /Please renew it/);
});

test('manual entry without the camera', async ({ phone, server }) => {
  await phone.denyPermission('camera');
  await openDocuments(phone, (await createClosedTourWithParty(server)).pilgrim);
  await phone.press(/^Aisha Demir/);
  await phone.press('Open the camera');
  await phone.captureScreen('documents/camera-denied', 'Camera access is off');
  await phone.press('Type the details');
  await phone.captureScreen('documents/form-manual', 'No photo yet');
  await phone.press(/^Date of birth/);
  await phone.captureScreen('documents/birth-year', '1950');
  await phone.press('Close');
  await phone.press(/^Nationality/);
  await phone.fillField('Search', 'tur');
  await phone.captureScreen('documents/nationality', 'Türkiye');
});

test("a reviewer's screens", async ({ phone }) => {
  await phone.signInAs('admin');
  await phone.press('Manage');
  await phone.press(/Classic Umrah/);
  await phone.captureScreen('documents/hub', '3 to review');
  await phone.press(/^Documents/);
  await phone.captureScreen('documents/overview', 'Passenger list');
  await phone.press(/^Document review/);
  await phone.captureScreen('documents/queue', 'In review 3');
  await phone.press(/Passport ·/);
  await phone.page.frameLocator('iframe').locator('img').waitFor();
  await phone.captureScreen('documents/review');
  await phone.press('Show the photo full screen');
  await phone.page.locator('iframe').nth(1).contentFrame().locator('img').waitFor();
  await phone.captureScreen('documents/photo');
  await phone.press('Back');
  await phone.press('Reject');
  await phone.press('Blurred');
  await phone.captureScreen('documents/rejection');
  await phone.press('Close');
  await phone.press('Leave');
  await phone.press('Back');
  await phone.press('Back');
  await phone.press(/^Who is ready/);
  await phone.captureScreen('documents/readiness', /^Not ready/);
  await phone.press('Back');
  await phone.press(/^Shared files/);
  await phone.captureScreen('documents/shared-files', 'Packing list');
  await phone.press('Share a file');
  await phone.press(/^Who is it for/);
  await phone.press('Whole group');
  await phone.captureScreen('documents/share-form', /Everyone on this tour/);
});

test("a reviewer's empty lists", async ({ phone, server }) => {
  await openDocuments(phone, (await createClosedTourWithParty(server)).admin);
  await phone.press(/^Document review/);
  await phone.captureScreen('documents/queue-empty', 'Nothing to review');
  await phone.press('Back');
  await phone.press(/^Shared files/);
  await phone.captureScreen('documents/shared-files-empty', 'No files yet');
});

test('a guide without the review right', async ({ phone }) => {
  await openDocuments(phone, 'guide');
  await phone.captureScreen('documents/guide', /saved on this phone/);
});

test('a pilgrim without a tour', async ({ phone }) => {
  await openDocuments(phone, 'newPilgrim');
  await phone.captureScreen('documents/no-tour', 'No documents yet');
});

test('a password-protected file', async ({ phone, server }) => {
  await openSharedFile(phone, server, await createPasswordProtectedPdf());
  await phone.captureScreen('documents/viewer-password', 'This file has a password');
});

test('a passport that a later end date has made too short', async ({ phone, server }) => {
  const { admin, tour, pilgrim } = await createTourWithParty(server);
  await admin.post(`/tours/${tour.id}/close`);
  await createDocument(pilgrim, tour, { expiryDate: addCalendarDays(tour.endDate, 180) });
  await admin.patch(`/tours/${tour.id}`, { endDate: addCalendarDays(tour.endDate, 1) });
  await phone.signInAs(pilgrim);
  await phone.press('Account');
  await phone.press(/^Documents/);
  await phone.captureScreen('documents/party-expiring', 'Send the renewed document');
});

defineLoadStateScreenshots([
  { name: 'documents/party', login: 'pilgrim', urlPattern: /readiness$/, controlNames: ['Documents'] },
  {
    name: 'documents/queue',
    login: 'admin',
    urlPattern: /\d\/documents$/,
    controlNames: ['Documents', /^Document review/],
  },
  {
    name: 'documents/viewer',
    login: 'pilgrim',
    urlPattern: /\/files\/.*pdf$/,
    controlNames: ['Documents', /^Packing list/],
  },
]);
