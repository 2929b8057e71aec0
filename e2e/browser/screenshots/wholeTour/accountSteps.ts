import { TEST_PASSWORD } from '@qafila/dev/testing';

import type { BrowserPhone } from '../../support/openBrowserPhone';
import { ADMIN_EMAIL } from '../../support/runCreateAgencyCommand';

import { pressControls, type Scenario } from './scenario';

const INVITATION_CODE_PATTERN = /^\W?[A-Z\d]{4}[- ][A-Z\d]{4}[- ][A-Z\d]{4}\W?$/;

export async function createAccount(phone: BrowserPhone, fullName: string, phoneNumber: string) {
  await phone.press('Create an account');
  await phone.fillField('Full name', fullName);
  await phone.fillField('E-mail or phone number', phoneNumber);
  await phone.fillField('Password', TEST_PASSWORD);
  await phone.press('Sign up');
}

export async function createAgency({ admin, captureStep, runCreateAgencyCommand }: Scenario) {
  await runCreateAgencyCommand();
  await admin.fillField('E-mail or phone number', ADMIN_EMAIL);
  await admin.fillField('Password', TEST_PASSWORD);
  await admin.press('Sign in');
  await captureStep(admin, 'admin-new-agency', 'Who will guide your tours?');
}

export async function inviteGuide({ admin, guide, captureStep }: Scenario) {
  await pressControls(admin, /Send a code to each guide/, 'Invite a colleague', 'Create code');
  await captureStep(admin, 'admin-invitation-code', 'Share code');
  const invitationCode = await admin.getText(INVITATION_CODE_PATTERN).innerText();
  await pressControls(admin, 'Close', 'Back');

  await createAccount(guide, 'Yusuf Kaya', '0532 111 22 33');
  await captureStep(guide, 'guide-signed-up', 'No tours published yet.');
  await guide.press('Enter your code');
  await guide.fillField('Invitation code', invitationCode);
  await captureStep(guide, 'guide-code-entered');
  await guide.press('Join the team');
  await captureStep(guide, 'guide-joined', 'No tours yet');
}
