import { createAccount } from './accountSteps';
import { pressControls, type Scenario } from './scenario';

export async function sendRequest({ pilgrim, captureStep }: Scenario) {
  await createAccount(pilgrim, 'Zehra Şahin', '0532 123 45 67');
  await captureStep(pilgrim, 'pilgrim-tours', 'Spring Umrah');
  await pressControls(pilgrim, /Spring Umrah/, 'Request to join', 'Companions: one more');
  await captureStep(pilgrim, 'pilgrim-request-form', 'You are asking for 2 seats.');
  await pilgrim.press('Send request');
  await captureStep(pilgrim, 'pilgrim-request-sent', 'Pending');
}

export async function approveRequest({ admin, pilgrim, captureStep }: Scenario) {
  await admin.press(/^Join requests/);
  await captureStep(admin, 'admin-request', 'Zehra Şahin');
  await admin.press('Approve');
  await captureStep(pilgrim, 'pilgrim-approved', '0 of 2 passports sent');
}

export async function reopenAfterApproval({ pilgrim, advanceClock, captureStep }: Scenario) {
  await advanceClock(-14, '10:00');
  await captureStep(pilgrim, 'pilgrim-app-reopened', 'Approved: Spring Umrah');
  await pilgrim.press('My trip');
  await captureStep(pilgrim, 'pilgrim-upcoming-tour', '0 of 2 passports sent');
}
