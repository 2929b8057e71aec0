import type { Page } from '@playwright/test';
import { TEST_LOGINS, type TestLoginName } from '@qafila/dev/testLogins';

import { captureScreen } from './captureScreen';

/** Each matches a console message, followed by its URL, that the app's own code cannot cause. */
const EXPECTED_CONSOLE_PATTERNS = [
  // The exported bundle has no icon, and no Metro server to connect to.
  /status of 404 .*\/favicon\.ico$/,
  /^WebSocket connection to '[^']+\/(hot|message)' failed/,
  // playwright.config.ts turns this setting on.
  /^\[Reanimated\] Reduced motion setting is enabled/,
  // React Navigation and Paper pass this prop. ESLint forbids it in the app.
  /^props\.pointerEvents is deprecated/,
  // A request that a test aborts.
  /^Failed to load resource: net::ERR_FAILED/,
];

export async function openBrowserPhone(
  page: Page,
  server: { url: string; clockOffsetMs: number },
  deviceId = '1',
  fontScale = 1,
) {
  const consoleProblems: string[] = [];
  const expectedConsolePatterns = [...EXPECTED_CONSOLE_PATTERNS];
  page.on('pageerror', (error) => consoleProblems.push(error.stack ?? error.message));
  page.on('console', (message) => {
    const text = `${message.text()} ${message.location().url}`;
    const isExpected = expectedConsolePatterns.some((pattern) => pattern.test(text));
    if (['error', 'warning'].includes(message.type()) && !isExpected) consoleProblems.push(text);
  });

  await page.clock.setSystemTime(Date.now() + server.clockOffsetMs);
  const query = new URLSearchParams({
    screenshot: '',
    server: server.url,
    device: deviceId,
    fontScale: `${fontScale}`,
  });
  await page.goto(`${server.url}/?${query}`);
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
    async setColorScheme(colorScheme: 'light' | 'dark') {
      await page.emulateMedia({ colorScheme });
      // Media query listeners run before the next frame's callbacks, and React commits before the one after it.
      await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));
    },
    denyPermission: (name: string) =>
      page.evaluate((key) => previewPhone.device.permissions[key].setValue(false), name),
    /** Leaves the matching requests unanswered. */
    stallRequests: (urlPattern: RegExp) => page.route(urlPattern, () => undefined),
    failRequests: (urlPattern: RegExp) => page.route(urlPattern, (route) => route.abort()),
    /** Chromium logs every error response, so a test declares the status that it provokes. */
    allowErrorStatus: (statusCode: number) =>
      expectedConsolePatterns.push(new RegExp(`^Failed to load resource: .* status of ${statusCode} `)),
    /** Waits for `expectedText`, checks accessibility and clipping, and saves output/screenshots/<name>.png. */
    async captureScreen(name: string, expectedText?: string | RegExp) {
      if (expectedText) await getText(expectedText).waitFor();
      await captureScreen(page, name);
    },
  };
}

export type BrowserPhone = Awaited<ReturnType<typeof openBrowserPhone>>;
