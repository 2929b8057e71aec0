import type { TestLoginName } from '@qafila/dev/testLogins';

import { test } from './test';

interface LoadStateCase {
  name: string;
  login: TestLoginName;
  /** The request that the screen waits for. */
  urlPattern: RegExp;
  /** The controls to press after sign-in. */
  controlNames: (string | RegExp)[];
}

/** Defines the tests that save `<name>-loading` and `<name>-error` for each case. */
export function defineLoadStateScreenshots(cases: LoadStateCase[]): void {
  for (const { name, login, urlPattern, controlNames } of cases) {
    test(`${name} while loading and after a failure`, async ({ phone }) => {
      let failRequests = (): void => undefined;
      const failure = new Promise<void>((resolve) => (failRequests = resolve));
      await phone.page.route(urlPattern, (route) => failure.then(() => route.abort()));

      await phone.signInAs(login);
      for (const controlName of controlNames) await phone.press(controlName);
      await phone.page.getByRole('progressbar', { name: 'Loading' }).last().waitFor();
      await phone.page.getByRole('button').first().waitFor();
      await phone.captureScreen(`${name}-loading`);

      failRequests();
      await phone.captureScreen(`${name}-error`, 'This did not load');
    });
  }
}
