import type { Page } from '@playwright/test';
import axeCore from 'axe-core';

/** The axe rules that also apply to a native app: every control has a label, and text has a contrast of 4.5:1. */
const RULE_IDS = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
];

async function injectAxe(page: Page): Promise<void> {
  await page.evaluate(axeCore.source);
  // By default axe accepts 3:1 for large text.
  await page.evaluate(() =>
    globalThis.axe.configure({
      checks: [
        {
          id: 'color-contrast',
          options: { ignoreUnicode: true, contrastRatio: { normal: { expected: 4.5 }, large: { expected: 4.5 } } },
        },
      ],
    }),
  );
}

export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in globalThis))) await injectAxe(page);
  const { violations } = await page.evaluate(
    (runOnly) => globalThis.axe.run('[data-testid="app"]', { runOnly, resultTypes: ['violations'] }),
    RULE_IDS,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
  );
}
