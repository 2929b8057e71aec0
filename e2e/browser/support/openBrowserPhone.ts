import type { Page } from '@playwright/test';
import { TEST_LOGINS, type TestLoginName } from '@qafila/dev/testLogins';

import { captureScreen } from './captureScreen';

/** Messages about the browser itself or about a request that a test fails on purpose. */
const EXPECTED_CONSOLE_PATTERN =
  /Failed to load resource|WebSocket connection|Reduced motion setting is enabled|props\.pointerEvents is deprecated/;

export async function openBrowserPhone(page: Page, server: { url: string; clockOffsetMs: number }, deviceId = '1') {
  const consoleProblems: string[] = [];
  page.on('pageerror', (error) => consoleProblems.push(error.stack ?? error.message));
  page.on('console', (message) => {
    const isProblem = ['error', 'warning'].includes(message.type()) && !EXPECTED_CONSOLE_PATTERN.test(message.text());
    if (isProblem) consoleProblems.push(message.text());
  });

  await page.clock.setSystemTime(Date.now() + server.clockOffsetMs);
  await page.goto(`${server.url}/?${new URLSearchParams({ screenshot: '', server: server.url, device: deviceId })}`);
  // The app persists its initial state before its first screen, which would overwrite an earlier signInAs.
  await page.getByRole('button').first().waitFor({ timeout: 60_000 });

  const getText = (text: string | RegExp) => page.getByText(text, { exact: true }).filter({ visible: true }).last();
  const getControl = (name: string | RegExp) =>
    (['button', 'tab', 'radio', 'switch', 'checkbox'] as const)
      .map((role) => page.getByRole(role, { name, exact: true }))
      .reduce((union, locator) => union.or(locator))
      .last();

  return {
    page,
    consoleProblems,
    getText,
    getControl,
    /** Presses the last control with this accessible name, which is the topmost one. */
    press: (name: string | RegExp) => getControl(name).click(),
    fillField: (label: string, text: string) =>
      page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text),
    waitForText: (text: string | RegExp) => getText(text).waitFor(),
    signInAs(login: TestLoginName | { email: string }) {
      const { email } = typeof login === 'string' ? TEST_LOGINS[login] : login;
      return page.evaluate((identifier) => previewPhone.signInAs(identifier), email);
    },
    setOnline: (isOnline: boolean) => page.evaluate((value) => previewPhone.device.isOnline.setValue(value), isOnline),
    denyPermission: (name: string) =>
      page.evaluate((key) => previewPhone.device.permissions[key].setValue(false), name),
    /** Leaves the matching requests unanswered. */
    stallRequests: (urlPattern: RegExp) => page.route(urlPattern, () => undefined),
    failRequests: (urlPattern: RegExp) => page.route(urlPattern, (route) => route.abort()),
    /** Waits for `expectedText`, checks accessibility, and saves output/screenshots/<name>.png. */
    async captureScreen(name: string, expectedText?: string | RegExp) {
      if (expectedText) await getText(expectedText).waitFor();
      await captureScreen(page, name);
    },
  };
}

export type BrowserPhone = Awaited<ReturnType<typeof openBrowserPhone>>;
