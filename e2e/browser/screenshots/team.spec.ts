import { createAdmin, createDraftTour } from '@qafila/dev/testing';

import { defineLoadStateScreenshots } from '../support/defineLoadStateScreenshots';
import { describeVariants, matchRow } from '../support/describeVariants';
import { test } from '../support/test';

describeVariants('team', ['default', 'arabicDark', 'turkishNarrow'], ({ t, outputDirectory }) => {
  test('team', async ({ phone }) => {
    await phone.signInAs('admin');
    await phone.press(t('manage.title'));
    await phone.press(t('team.title'));
    await phone.captureScreen(`${outputDirectory}/members`, 'Nur Aini');
    await phone.press(t('team.agency.edit'));
    await phone.captureScreen(`${outputDirectory}/agency-form`, t('team.agency.phoneHint'));
    await phone.press(t('common.close'));
    await phone.press(t('team.invitation.title'));
    await phone.captureScreen(`${outputDirectory}/invitation`, t('team.code.create'));
    await phone.press(t('team.code.create'));
    await phone.captureScreen(`${outputDirectory}/invitation-code`, t('team.code.share'));
    await phone.press(t('common.close'));
    await phone.press(/^Meryem Aksoy/);
    await phone.captureScreen(`${outputDirectory}/member`, t('team.removal.action'));
    await phone.press(t('team.reset.title'));
    await phone.captureScreen(`${outputDirectory}/reset-code`, t('team.reset.warning'));
  });

  test('tour staff and duplication', async ({ phone }) => {
    await phone.signInAs('admin');
    await phone.press(t('manage.title'));
    await phone.press(/Classic Umrah/);
    await phone.press(matchRow(t('trip.section.staff')));
    await phone.captureScreen(`${outputDirectory}/tour-staff`, 'Nur Aini');
    await phone.press(/^Yusuf Kaya/);
    await phone.captureScreen(`${outputDirectory}/assignment`, t('team.staff.role'));
    await phone.press(t('common.close'));
    await phone.press(t('common.back'));
    await phone.press(matchRow(t('requests.review.title')));
    await phone.press(matchRow(t('requests.status.approved')));
    await phone.captureScreen(`${outputDirectory}/approved-requests`);
    await phone.press(t('common.back'));
    await phone.press(matchRow(t('drafts.duplicate.title')));
    await phone.captureScreen(`${outputDirectory}/duplicate-tour`, t('drafts.duplicate.omitted'));
  });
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
