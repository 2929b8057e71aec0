import { createAdmin, createDraftTour } from '@qafila/dev/testing';

import { test } from '../support/test';

test('tour hub and requests review', async ({ phone }) => {
  await phone.signInAs('admin');
  await phone.press('Manage');
  await phone.captureScreen('manage/list', 'Classic Umrah');
  await phone.press(/Classic Umrah/);
  await phone.captureScreen('manage/hub', '1 on the waitlist');
  await phone.getControl('Close to new requests').scrollIntoViewIfNeeded();
  await phone.captureScreen('manage/hub-settings');
  await phone.press(/Join requests/);
  await phone.captureScreen('requests/review', 'Needs 4 seats, and only 2 are left.');
  await phone.press('Reject');
  await phone.captureScreen('requests/reason-sheet', 'The pilgrim will see this.');
  await phone.press('Close');
  await phone.press(/^Approved/);
  await phone.setOnline(false);
  await phone.captureScreen('requests/review-approved-offline', /No internet/);
  await phone.press('Back');
  await phone.captureScreen('manage/hub-offline');
});

test('content editors', async ({ phone }) => {
  await phone.signInAs('admin');
  await phone.press('Manage');
  await phone.press(/Classic Umrah/);
  const editors = [
    { name: 'programme', listRow: /^Programme/, itemRow: 'Edit First umrah' },
    { name: 'hotel', listRow: /^Hotels/, itemRow: /Ajyad Court/ },
    { name: 'leg', listRow: /^Transport/, itemRow: /Istanbul to Jeddah/ },
  ];
  for (const { name, listRow, itemRow } of editors) {
    await phone.press(listRow);
    await phone.getControl(itemRow).waitFor();
    await phone.captureScreen(`manage/${name}-list`);
    await phone.press(itemRow);
    await phone.captureScreen(`manage/${name}-form`, 'Save');
    await phone.press('Back');
    await phone.press('Back');
  }
  await phone.press('Post an announcement');
  await phone.captureScreen('manage/announcement-form', 'Send to the group');
  await phone.press('Back');
  await phone.press(/^Edit tour/);
  await phone.captureScreen('manage/tour-form', 'Tour name');
  await phone.press(/^Last day/);
  await phone.captureScreen('manage/date-picker', 'Mon');
});

test('new agency', async ({ phone, server }) => {
  const admin = await createAdmin(server);
  await phone.signInAs(admin);
  await phone.captureScreen('manage/list-empty', 'No tours yet');
  await phone.press('New tour');
  await phone.press('Save as draft');
  await phone.captureScreen('manage/tour-form-invalid', 'Please check the marked fields.');
  await phone.press('Back');
  const tour = await createDraftTour(admin);
  await phone.press(new RegExp(tour.title));
  await phone.captureScreen('manage/hub-draft', 'Publish tour');
  for (const name of ['Programme', 'Hotels', 'Transport', 'Announcements']) {
    await phone.press(new RegExp(`^${name}`));
    await phone.captureScreen(`manage/${name.toLowerCase()}-empty`);
    await phone.press('Back');
  }
});

test('requests review without requests', async ({ phone }) => {
  await phone.signInAs('guide');
  await phone.press('Manage');
  await phone.press(/Winter Umrah.*Active/);
  await phone.press(/Join requests/);
  await phone.captureScreen('requests/review-empty', 'No requests here');
});
