import { createTranslator } from '../support/createTranslator';
import { getApplicantSteps, getPilgrimSteps, getStaffSteps } from '../support/mainScreens';
import {
  getAccountSteps,
  getAdminSteps,
  getEditorSteps,
  getGuideToolSteps,
  getTripDetailSteps,
} from '../support/secondaryScreens';
import { test } from '../support/test';
import { visitScreens } from '../support/visitScreens';

const NARROW_VIEWPORT = { width: 360, height: 740 };

const VARIANTS = {
  dark: { locale: 'en', colorScheme: 'dark' },
  arabic: { locale: 'ar' },
  'turkish-narrow': { locale: 'tr', viewport: NARROW_VIEWPORT },
  'indonesian-narrow': { locale: 'id', viewport: NARROW_VIEWPORT },
  'large-text-narrow': { locale: 'en', viewport: NARROW_VIEWPORT, fontScale: 1.5 },
} as const;

const STEP_FACTORIES = {
  applicant: getApplicantSteps,
  pilgrim: getPilgrimSteps,
  staff: getStaffSteps,
  'trip detail': getTripDetailSteps,
  account: getAccountSteps,
  'guide tool': getGuideToolSteps,
  editor: getEditorSteps,
  admin: getAdminSteps,
};

for (const [variantName, options] of Object.entries(VARIANTS)) {
  test.describe(variantName, () => {
    test.use(options);

    for (const [groupName, getSteps] of Object.entries(STEP_FACTORIES)) {
      test(`${groupName} screens`, async ({ phone }) => {
        const steps = getSteps(createTranslator(options.locale));
        await visitScreens(phone, steps, (name) => phone.captureScreen(`variants/${variantName}/${name}`));
      });
    }
  });
}

for (const [groupName, getSteps] of Object.entries(STEP_FACTORIES)) {
  test(`${groupName} screens offline`, async ({ phone }) => {
    await visitScreens(phone, getSteps(createTranslator('en')), async (name) => {
      await phone.setOnline(false);
      await phone.captureScreen(`variants/offline/${name}`);
      await phone.setOnline(true);
    });
  });
}
