import type { TestLoginName } from '@qafila/dev/testLogins';

import type { BrowserPhone } from './openBrowserPhone';

export interface ScreenStep {
  name: string;
  /** Restarts the app as this user before pressing the controls. */
  login?: TestLoginName | { email: string };
  /** The controls that lead from the previous step's screen to this one. */
  controlNames: (string | RegExp)[];
  /** Is visible once the screen has loaded. */
  expectedText: string | RegExp;
  /** The document viewer has a skeleton of its own, which outlasts `expectedText`. */
  hasViewer?: boolean;
}

/** Opens each step's screen in order, and calls `inspectScreen` on it. */
export async function visitScreens(
  phone: BrowserPhone,
  steps: ScreenStep[],
  inspectScreen: (name: string) => Promise<void>,
): Promise<void> {
  for (const { name, login, controlNames, expectedText, hasViewer } of steps) {
    if (login) await phone.signInAs(login);
    for (const controlName of controlNames) await phone.press(controlName);
    await phone.waitForText(expectedText);
    if (hasViewer) await phone.page.getByRole('progressbar').waitFor({ state: 'hidden' });
    await inspectScreen(name);
  }
}
