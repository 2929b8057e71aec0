import { createTranslator } from '../support/createTranslator';
import { findAccessibilityViolations } from '../support/findAccessibilityViolations';
import { findClippedText } from '../support/findClippedText';
import { getApplicantSteps, getPilgrimSteps, getStaffSteps } from '../support/mainScreens';
import { expect, test } from '../support/test';
import { visitScreens } from '../support/visitScreens';

const t = createTranslator('en');
const steps = [...getApplicantSteps(t), ...getPilgrimSteps(t), ...getStaffSteps(t)];

test('the main screens have labelled controls and a contrast of 4.5:1, in light and dark', async ({ phone }) => {
  await visitScreens(phone, steps, async (name) => {
    for (const colorScheme of ['light', 'dark'] as const) {
      await phone.setColorScheme(colorScheme);
      await expect.poll(() => findAccessibilityViolations(phone.page), `${name}, ${colorScheme}`).toEqual([]);
    }
  });
});

test.describe('at 150% text on a narrow phone', () => {
  test.use({ fontScale: 1.5, viewport: { width: 360, height: 740 } });

  test('the main screens clip no text', async ({ phone }) => {
    await visitScreens(phone, steps, (name) => expect.poll(() => findClippedText(phone.page), name).toEqual([]));
  });
});
