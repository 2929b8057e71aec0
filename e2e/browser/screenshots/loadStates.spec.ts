import { defineLoadStateScreenshots } from '../support/defineLoadStateScreenshots';
import { test } from '../support/test';

const HUB_CONTROL_NAMES = ['Manage', /Classic Umrah/];

defineLoadStateScreenshots([
  { name: 'tours/list', login: 'newPilgrim', urlPattern: /\d\/tours$/, controlNames: [] },
  { name: 'tours/detail', login: 'newPilgrim', urlPattern: /tours\/[\d-]+$/, controlNames: [/Classic Umrah/] },
  { name: 'requests/own', login: 'applicant', urlPattern: /me\/requests/, controlNames: ['Account', /My requests/] },
  {
    name: 'requests/review',
    login: 'admin',
    urlPattern: /\d\/requests$/,
    controlNames: [...HUB_CONTROL_NAMES, /Join requests/],
  },
  { name: 'trip/today', login: 'pilgrim', urlPattern: /content$/, controlNames: [] },
  { name: 'manage/hub', login: 'admin', urlPattern: /content$/, controlNames: HUB_CONTROL_NAMES },
  {
    name: 'guide/roll-calls',
    login: 'admin',
    urlPattern: /\/roster$/,
    controlNames: [...HUB_CONTROL_NAMES, /^Roll call/],
  },
  { name: 'documents/overview', login: 'admin', urlPattern: /readiness$/, controlNames: ['Documents'] },
  {
    name: 'documents/readiness',
    login: 'admin',
    urlPattern: /readiness$/,
    controlNames: [...HUB_CONTROL_NAMES, /^Who is ready/],
  },
  {
    name: 'documents/shared-files',
    login: 'admin',
    urlPattern: /shared-files$/,
    controlNames: ['Documents', /^Shared files/],
  },
]);

test('the launch screen, and the tabs after the tour list fails', async ({ phone }) => {
  await phone.stallRequests(/me\/tours/);
  await phone.signInAs('admin');
  await phone.page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await phone.captureScreen('auth/launch');

  await phone.failRequests(/me\/tours/);
  await phone.signInAs('admin');
  const tabNames = { manage: 'Manage', trip: 'My trip', chat: 'Chat', map: 'Map' };
  for (const [outputDirectory, tabName] of Object.entries(tabNames)) {
    await phone.press(tabName);
    await phone.captureScreen(`${outputDirectory}/tab-error`, 'This did not load');
  }
});
