import { createAdmin, createDraftTour, createStaff } from '@qafila/dev/testing';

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
  await phone.press(/^Waitlisted/);
  await phone.captureScreen('requests/review-waitlisted');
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
  await phone.press('Publish tour');
  await phone.captureScreen('manage/publish-confirmation', 'Publish this tour?');
  await phone.press('Not now');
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

test('invalid content forms', async ({ phone, server }) => {
  const admin = await createAdmin(server);
  const tour = await createDraftTour(admin);
  const editors = [
    { name: 'programme', listRow: /^Programme/, addButton: 'Add' },
    { name: 'hotel', listRow: /^Hotels/, addButton: 'Add a hotel' },
    { name: 'leg', listRow: /^Transport/, addButton: 'Add transport' },
  ];
  for (const { name, listRow, addButton } of editors) {
    await phone.signInAs(admin);
    for (const controlName of [new RegExp(tour.title), listRow, addButton, 'Save']) await phone.press(controlName);
    await phone.captureScreen(`manage/${name}-form-invalid`, 'Please check the marked fields.');
  }
});

test('saving and deleting a programme item', async ({ phone }) => {
  await phone.signInAs('admin');
  for (const name of ['Manage', /Classic Umrah/, /^Programme/, 'Edit First umrah']) await phone.press(name);
  await phone.press(/^Local time/);
  await phone.captureScreen('manage/time-picker', 'Done');
  await phone.press('Close');
  await phone.press('Delete');
  await phone.captureScreen('manage/delete-confirmation', 'Delete this?');
  await phone.press('Not now');
  await phone.fillField('What happens', 'First umrah together');
  await phone.setOnline(false);
  await phone.press('Save');
  await phone.captureScreen('manage/programme-form-offline', /Nothing was sent/);
  await phone.setOnline(true);
  await phone.stallRequests(/\/programme\//);
  await phone.press('Save');
  await phone.captureScreen('manage/programme-form-saving');
});

test('staff without a tour', async ({ phone, server }) => {
  await phone.signInAs(await createStaff(await createAdmin(server)));
  await phone.captureScreen('manage/list-empty-staff', 'No tours yet');
  await phone.press('My trip');
  await phone.captureScreen('trip/no-active-tour-staff', 'You have no active tour');
});
