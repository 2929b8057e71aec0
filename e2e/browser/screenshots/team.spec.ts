import { createAdmin, createDraftTour } from '@qafila/dev/testing';

import { defineLoadStateScreenshots } from '../support/defineLoadStateScreenshots';
import { test } from '../support/test';

test('team', async ({ phone }) => {
  await phone.signInAs('admin');
  await phone.press('Manage');
  await phone.press('Team');
  await phone.captureScreen('team/members', 'Nur Aini');
  await phone.press('Edit agency');
  await phone.captureScreen('team/agency-form', 'Pilgrims see this number on every tour.');
  await phone.press('Close');
  await phone.press('Invite a colleague');
  await phone.captureScreen('team/invitation', 'Create code');
  await phone.press('Create code');
  await phone.captureScreen('team/invitation-code', 'Share code');
  await phone.press('Close');
  await phone.press(/^Meryem Aksoy/);
  await phone.captureScreen('team/member', 'Remove from team');
  await phone.press('Reset password');
  await phone.captureScreen('team/reset-code', /^The code opens the account/);
});

test('tour staff and duplication', async ({ phone }) => {
  await phone.signInAs('admin');
  await phone.press('Manage');
  await phone.press(/Classic Umrah/);
  await phone.press(/^Staff/);
  await phone.captureScreen('team/tour-staff', 'Nur Aini');
  await phone.press(/^Yusuf Kaya/);
  await phone.captureScreen('team/assignment', 'Role on this tour');
  await phone.press('Close');
  await phone.press('Back');
  await phone.press(/^Join requests/);
  await phone.press(/^Approved/);
  await phone.captureScreen('team/approved-requests');
  await phone.press('Back');
  await phone.press(/^Duplicate tour/);
  await phone.captureScreen('team/duplicate-tour', 'Not copied');
});

test('new agency', async ({ phone, server }) => {
  const admin = await createAdmin(server, { phone: null });
  const tour = await createDraftTour(admin);
  await phone.signInAs(admin);
  await phone.press('Team');
  await phone.captureScreen('team/only-member', '1 member');
  await phone.press('Back');
  await phone.press(new RegExp(tour.title));
  await phone.press('Delete draft');
  await phone.captureScreen('team/delete-draft', 'Delete this draft?');
  await phone.press('Not now');
  await phone.press(/^Staff/);
  await phone.setOnline(false);
  await phone.captureScreen('team/tour-staff-empty-offline', 'Add from your team');
  await phone.press(/^Zeynep Arslan/);
  await phone.captureScreen('team/assignment-without-phone', 'Add to tour');
});

defineLoadStateScreenshots([
  { name: 'team/members', login: 'admin', urlPattern: /agency\/members/, controlNames: ['Manage', 'Team'] },
]);
