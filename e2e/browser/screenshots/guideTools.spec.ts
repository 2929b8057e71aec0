import { createAdmin, createPublishedTour, moveTourToDay } from '@qafila/dev/testing';

import { defineLoadStateScreenshots } from '../support/defineLoadStateScreenshots';
import { test } from '../support/test';

/** Marks the first missing traveller present until the total reads `totalText`. */
async function countUntil(phone, totalText) {
  while (!(await phone.getText(totalText).isVisible())) {
    await phone.press('Missing first');
    await phone.page.getByRole('checkbox', { checked: false }).first().dispatchEvent('click');
  }
}

test('the entry points for staff', async ({ phone }) => {
  await phone.signInAs('leader');
  await phone.captureScreen('guide/today', /Seen by/);
  await phone.press('Edit today');
  await phone.captureScreen('guide/edit-today', 'Programme');
  await phone.press('Back');
  await phone.press('Announce');
  await phone.waitForText('Send to the group');
  await phone.press('Back');
  await phone.press('Manage');
  await phone.press(/Winter Umrah/);
  await phone.captureScreen('guide/hub', 'No roll calls yet');
});

test('the roster and rooms', async ({ phone }) => {
  await phone.signInAs('leader');
  await phone.press('Roster');
  await phone.captureScreen('guide/roster', 'Room 1204');
  await phone.press('Room 1204, Aisha Demir');
  await phone.captureScreen('guide/room-sheet', 'Save');
  await phone.press('Close');
  await phone.press('Message Aisha Demir');
  await phone.captureScreen('guide/roster-chat', 'Aisha Demir');
  await phone.press('Back');

  await phone.setOnline(false);
  await phone.press('Rawdah Garden');
  await phone.fillField('Search by name or room', 'sahin');
  await phone.captureScreen('guide/roster-offline-search', 'Set room');
  await phone.fillField('Search by name or room', 'xyz');
  await phone.captureScreen('guide/roster-no-match', /No traveller matches/);
  await phone.setOnline(true);

  await phone.signInAs('pilgrim');
  await phone.press('Hotel');
  await phone.captureScreen('guide/own-room', 'Your room');
});

test('an empty roster', async ({ phone, server }) => {
  const admin = await createAdmin(server);
  await moveTourToDay(admin, await createPublishedTour(admin), 1);
  await phone.signInAs(admin);
  await phone.press('Roster');
  await phone.captureScreen('guide/roster-empty', 'No travellers yet');
});

test('a roll call', async ({ phone }) => {
  await phone.signInAs('leader');
  await phone.press('Roll call');
  await phone.press('Close');
  await phone.captureScreen('guide/roll-calls-empty', 'No roll calls yet');
  await phone.press('Start a roll call');
  await phone.press('Hotel lobby');
  await phone.captureScreen('guide/roll-call-start');
  await phone.press('Start counting');
  await countUntil(phone, '45 of 45');
  await phone.captureScreen('guide/roll-call-complete', 'Everyone is here');
  await phone.press('Back');

  await phone.press('Start a roll call');
  await phone.fillField('Title', 'Bus to Uhud');
  await phone.press('Start counting');
  await phone.press('Aisha Demir');
  await phone.captureScreen('guide/roll-call-counting', '1 of 45');
  await countUntil(phone, '43 of 45');
  await phone.press('Missing first');
  await phone.captureScreen('guide/roll-call-missing', '2 missing');
  await phone.press('Back');
  await phone.captureScreen('guide/roll-calls', '45 of 45');
});

test('who has seen an announcement', async ({ phone }) => {
  await phone.signInAs('leader');
  await phone.press(/Seen by/);
  await phone.captureScreen('guide/seen-by', /Not seen/);
  await phone.press('Back');
  await phone.press('All 6');
  await phone.captureScreen('guide/announcements', 'Meal times');
  await phone.press(/Seen by/);
  await phone.captureScreen('guide/seen-by-everyone', 'Everyone has seen it');
});

defineLoadStateScreenshots([
  { name: 'guide/roster', login: 'leader', urlPattern: /\/roster$/, controlNames: ['Roster'] },
  { name: 'guide/seen-by', login: 'leader', urlPattern: /\/announcement-receipts$/, controlNames: ['Who has seen it'] },
]);
