import { expect, type Page } from '@playwright/test';

import { findAccessibilityViolations } from './findAccessibilityViolations';
import { findClippedText } from './findClippedText';

/** Saves a screenshot once two consecutive ones are equal, which means that images and animations have settled. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  let previousImage: Buffer | undefined;
  await expect(async () => {
    const expectedImage = previousImage;
    previousImage = await page.screenshot({ path: `output/screenshots/${name}.png`, animations: 'disabled' });
    expect(expectedImage?.equals(previousImage)).toBe(true);
  }).toPass({ intervals: [150], timeout: 20_000 });

  expect.soft(await findAccessibilityViolations(page), `accessibility of ${name}`).toEqual([]);
  expect.soft(await findClippedText(page), `clipped text in ${name}`).toEqual([]);
}
