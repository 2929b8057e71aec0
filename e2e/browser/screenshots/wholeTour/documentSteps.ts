import { createSpecimenPdf } from '@qafila/dev/specimens/createSpecimenPdf';

import type { BrowserPhone } from '../../support/openBrowserPhone';

import { pressControls, submitForm, type Scenario } from './scenario';

async function photographPassport(phone: BrowserPhone) {
  await pressControls(phone, 'Valid passport', 'Take photo');
  await phone.waitForText('Photo attached');
}

/** The camera's specimen is the account holder's passport. */
async function typeCompanionDetails(phone: BrowserPhone) {
  await phone.fillField('Given names', 'EMINE');
  await phone.fillField('Passport number', 'U87654321');
}

export async function sendPassports({ pilgrim, captureStep }: Scenario) {
  await pressControls(pilgrim, 'Scan a passport', 'Open the camera');
  await photographPassport(pilgrim);
  await captureStep(pilgrim, 'pilgrim-own-passport');
  await submitForm(pilgrim, 'Submit');
  await captureStep(pilgrim, 'pilgrim-one-passport-sent', '1 of 2 passports sent');

  await pilgrim.press('Scan next passport');
  await captureStep(pilgrim, 'pilgrim-companion-scanner', /inside the frame/);
  await photographPassport(pilgrim);
  await typeCompanionDetails(pilgrim);
  await submitForm(pilgrim, 'Submit');
  await captureStep(pilgrim, 'pilgrim-both-passports-sent', '2 of 2 passports sent');
}

export async function reviewPassports({ admin, captureStep }: Scenario) {
  await admin.press(/Spring Umrah/);
  await captureStep(admin, 'admin-documents-waiting', '2 to review');
  await pressControls(admin, /^Documents/, /^Document review/, /^Zehra/);
  await admin.page.frameLocator('iframe').locator('img').waitFor();
  await captureStep(admin, 'admin-passport-review', 'U12345678');
  await admin.press('Approve');
  await admin.waitForText('U87654321');
  await pressControls(admin, 'Reject', 'Blurred');
  await captureStep(admin, 'admin-passport-rejection');
  await submitForm(admin, 'Reject document');
}

export async function resubmitPassport({ admin, pilgrim, captureStep }: Scenario) {
  await captureStep(pilgrim, 'pilgrim-passport-rejected', /not sharp enough/);
  await pilgrim.press('Send again');
  await captureStep(pilgrim, 'pilgrim-resubmission', 'Photo attached');
  await pilgrim.press('Retake');
  await photographPassport(pilgrim);
  await typeCompanionDetails(pilgrim);
  await submitForm(pilgrim, 'Submit');

  await pressControls(admin, /^Emine/i, 'Approve');
  await admin.waitForText('Nothing to review');
  await admin.press('Back');
}

export async function shareVisa({ admin, pilgrim, captureStep }: Scenario) {
  await pressControls(admin, /^Shared files/, 'Share a file', /^Who is it for/, /^Zehra/);
  const pendingChooser = admin.page.waitForEvent('filechooser');
  await admin.press('Choose a file');
  const buffer = await createSpecimenPdf([{ heading: 'Umrah visa', rows: { Name: 'ZEHRA SAHIN' } }]);
  await (await pendingChooser).setFiles({ name: 'visa.pdf', mimeType: 'application/pdf', buffer });
  await captureStep(admin, 'admin-visa-form', 'Ready to share');
  await submitForm(admin, 'Share');

  await pilgrim.press('Open my trip');
  await captureStep(pilgrim, 'pilgrim-trip-ahead', 'Meet at the airport');
  await pilgrim.press('Documents');
  await captureStep(pilgrim, 'pilgrim-documents', /saved on this phone/);
}
