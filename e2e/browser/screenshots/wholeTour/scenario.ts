import type { Browser } from '@playwright/test';
import { getRelativeDate } from '@qafila/dev/testing';
import { readBody } from '@qafila/dev/testing/TestApi';
import { addCalendarDays } from '@qafila/domain';

import { openBrowserPhone, type BrowserPhone } from '../../support/openBrowserPhone';
import { runCreateAgencyCommand } from '../../support/runCreateAgencyCommand';
import { expect, type PreviewServer } from '../../support/test';

export const TOUR_DAY_COUNT = 10;
export const CHAT_TAB = /^Chat(,|$)/;
export const MAP_TAB = /^Map(,|$)/;

const START_DATE = getRelativeDate(20);

export function getTourDate(dayNumber: number): string {
  return addCalendarDays(START_DATE, dayNumber - 1);
}

export async function pressControls(phone: BrowserPhone, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await phone.press(name);
}

/** Presses a form's submit button and waits for the form to close. */
export async function submitForm(phone: BrowserPhone, buttonName = 'Save'): Promise<void> {
  await phone.press(buttonName);
  await phone.getControl(buttonName).waitFor({ state: 'detached' });
}

/** Asserts that `text` is readable without scrolling. The tab bar floats over the bottom of the viewport. */
export async function expectAboveTabBar(phone: BrowserPhone, text: string): Promise<void> {
  const textBottom = await phone.getText(text).evaluate((element) => element.getBoundingClientRect().bottom);
  const tabBarTop = await phone.getControl('My trip').evaluate((element) => element.getBoundingClientRect().top);
  expect(textBottom).toBeLessThan(tabBarTop);
}

/** Opens one phone per role. The phones and `server` share one clock. */
export async function createScenario(browser: Browser, server: PreviewServer) {
  const openPhone = async (deviceId: string) => openBrowserPhone(await browser.newPage(), server, deviceId);
  const phones = await Promise.all([openPhone('1'), openPhone('2'), openPhone('3')]);
  const [admin, guide, pilgrim] = phones;
  let screenshotCount = 0;

  return {
    admin,
    guide,
    pilgrim,
    getConsoleProblems: () => phones.flatMap(({ consoleProblems }) => consoleProblems),
    /** Saves wholeTour/<sequence number>-<name>.png. */
    captureStep(phone: BrowserPhone, name: string, expectedText?: string | RegExp) {
      screenshotCount += 1;
      return phone.captureScreen(`wholeTour/${String(screenshotCount).padStart(2, '0')}-${name}`, expectedText);
    },
    /** `time` is `HH:mm` in Saudi Arabia. Each app restarts, as it does when it is opened on a later day. */
    async advanceClock(dayNumber: number, time: string) {
      const timestamp = Date.parse(`${getTourDate(dayNumber)}T${time}:00+03:00`);
      const body = { offsetMs: timestamp - Date.now() };
      await readBody(server.sendRequest({ method: 'PUT', url: '/fixtures/clock', body }));
      for (const { page } of phones) {
        await page.clock.setSystemTime(timestamp);
        await page.evaluate(() => previewPhone.restartApp());
      }
    },
    runCreateAgencyCommand: () => runCreateAgencyCommand(server),
  };
}

export type Scenario = Awaited<ReturnType<typeof createScenario>>;
