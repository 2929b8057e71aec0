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
}

/** Opens each step's screen in order, and calls `inspectScreen` on it. */
export async function visitScreens(
  phone: BrowserPhone,
  steps: ScreenStep[],
  inspectScreen: (name: string) => Promise<void>,
): Promise<void> {
  for (const { name, login, controlNames, expectedText } of steps) {
    if (login) await phone.signInAs(login);
    for (const controlName of controlNames) await phone.press(controlName);
    await phone.waitForText(expectedText);
    await inspectScreen(name);
  }
}
