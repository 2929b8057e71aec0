import {
  createAdmin,
  createApprovedPilgrim,
  createAssignedStaff,
  createDraftTour,
  createPilgrim,
  createPublishedTour,
  createStaff,
} from '@qafila/dev/testing';
import { waitFor } from '@testing-library/react-native';

import { CODE_PATTERN } from './support/accountSteps';
import { server } from './support/sharedServer';
import { startPhone } from './support/startPhone';

async function createCode(adminPhone) {
  await adminPhone.press('Create code');
  return (await adminPhone.findByText(CODE_PATTERN)).props.children;
}

it('adds a colleague to the team with a shared invitation code', async () => {
  const adminPhone = await startPhone(server, await createAdmin(server));
  await adminPhone.press('Team');
  await adminPhone.press('Invite a colleague');
  const code = await createCode(adminPhone);
  await adminPhone.press('Share code');
  await waitFor(() => expect(adminPhone.device.lastSharedText.getValue()).toContain(code));
  await adminPhone.press('Close');

  const colleaguePhone = await startPhone(server, await createPilgrim(server, { fullName: 'Meryem Aksoy' }));
  await colleaguePhone.press('Account');
  await colleaguePhone.press("Join an agency's team");
  await colleaguePhone.fillField('Invitation code', code);
  await colleaguePhone.press('Join the team');

  expect(await colleaguePhone.findByRole('tab', { name: 'Manage' })).toBeOnTheScreen();
  expect(await adminPhone.findByText('Meryem Aksoy')).toBeOnTheScreen();
});

it("takes the agency's tours off a removed member's open app", async () => {
  const admin = await createAdmin(server);
  const guidePhone = await startPhone(
    server,
    await createAssignedStaff(admin, await createDraftTour(admin, { title: 'Draft Umrah' })),
  );
  await guidePhone.findByText('Draft Umrah');
  const adminPhone = await startPhone(server, admin);

  await adminPhone.press('Team');
  await adminPhone.press('Yusuf Kaya');
  await adminPhone.press('Remove from team');
  await adminPhone.findByText('Remove Yusuf Kaya?');
  await adminPhone.press('Remove from team');

  expect(await guidePhone.findByText('Find your umrah')).toBeOnTheScreen();
});

it('assigns a leader who reviews documents', async () => {
  const admin = await createAdmin(server);
  await createDraftTour(admin);
  await createStaff(admin);
  const phone = await startPhone(server, admin);
  await phone.press('Ramadan Umrah');
  await phone.press('Staff');

  await phone.press('Yusuf Kaya');
  await phone.press('Reviews documents');
  await phone.press('Add to tour');

  expect(await phone.findByText(/Leader.*Reviews documents/)).toBeOnTheScreen();
});

it('resets a forgotten password with a code from Requests review', async () => {
  const admin = await createAdmin(server);
  const pilgrim = await createApprovedPilgrim(admin, await createPublishedTour(admin));
  const adminPhone = await startPhone(server, admin);
  await adminPhone.press('Ramadan Umrah');
  await adminPhone.press('Join requests');
  await adminPhone.press(/^Approved/);
  await adminPhone.press('Reset password');
  const code = await createCode(adminPhone);

  const pilgrimPhone = await startPhone(server);
  await pilgrimPhone.fillField('E-mail or phone number', pilgrim.phone);
  await pilgrimPhone.press('Forgot your password?');
  await pilgrimPhone.fillField('Code from the agency', code);
  await pilgrimPhone.fillField('New password', 'a new password');
  await pilgrimPhone.press('Save and sign in');

  expect(await pilgrimPhone.findByText('Find your umrah')).toBeOnTheScreen();
});

it('opens the draft that duplicates a tour', async () => {
  const admin = await createAdmin(server);
  await createPublishedTour(admin);
  const phone = await startPhone(server, admin);
  await phone.press('Ramadan Umrah');

  await phone.press('Duplicate tour');
  await phone.fillField('Tour name', 'Summer Umrah');
  await phone.press(/^First day/);
  await phone.press('Next month');
  await phone.press(/^15 \w+ \d{4}$/);
  await phone.press('Save as draft');

  await phone.findByText('Publish tour');
  expect(phone.getByRole('heading', { name: 'Summer Umrah' })).toBeOnTheScreen();
});

it('returns to Manage after deleting a draft', async () => {
  const admin = await createAdmin(server);
  await createDraftTour(admin);
  const phone = await startPhone(server, admin);
  await phone.press('Ramadan Umrah');

  await phone.press('Delete draft');
  await phone.findByText('Delete this draft?');
  await phone.press('Delete draft');

  expect(await phone.findByText('No tours yet')).toBeOnTheScreen();
});
