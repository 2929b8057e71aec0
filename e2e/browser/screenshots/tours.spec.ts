import { createPilgrim } from '@qafila/dev/testing';

import { test } from '../support/test';

test('tour list and filters', async ({ phone }) => {
  await phone.signInAs('applicant');
  await phone.captureScreen('tours/list', '2 seats left');
  await phone.press('Any city');
  await phone.captureScreen('tours/city-sheet', 'Departure city');
  await phone.press('Casablanca');
  await phone.page.getByRole('radio').nth(1).click();
  await phone.captureScreen('tours/list-no-match', 'No tours match');
  await phone.press('Show all tours');
  await phone.setOnline(false);
  await phone.captureScreen('tours/list-offline', /No internet/);
});

test('tour detail and request form', async ({ phone }) => {
  await phone.signInAs('newPilgrim');
  await phone.press(/Classic Umrah/);
  await phone.captureScreen('tours/detail', '43 of 45 taken');
  await phone.press('Request to join');
  await phone.press('Companions: one more');
  await phone.fillField('Note for the agency (optional)', 'My mother uses a wheelchair.');
  await phone.captureScreen('tours/request-form', 'You are asking for 2 seats.');
  await phone.press('Companions: one more');
  await phone.setOnline(false);
  await phone.press('Send request');
  await phone.captureScreen('tours/request-form-offline', /Nothing was sent/);
});

test('my requests', async ({ phone }) => {
  await phone.signInAs('applicant');
  await phone.press(/My requests/);
  await phone.captureScreen('requests/own', 'Waitlisted');
  await phone.setOnline(false);
  await phone.captureScreen('requests/own-offline', /No internet/);
  await phone.setOnline(true);
  await phone.press(/Two Harams Retreat/);
  await phone.captureScreen('tours/detail-requested', 'You already have a request for this tour.');
});

test.describe('on an empty database', () => {
  test.use({ isSeeded: false });

  test('empty pilgrim screens', async ({ phone, server }) => {
    await phone.signInAs(await createPilgrim(server));
    await phone.captureScreen('tours/list-empty', 'No tours published yet.');
    await phone.press('My trip');
    await phone.captureScreen('trip/no-active-tour', 'You have no active tour');
    await phone.press('Account');
    await phone.press(/My requests/);
    await phone.captureScreen('requests/own-empty', 'No requests yet');
  });
});
