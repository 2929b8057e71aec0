import { defineLoadStateScreenshots } from '../support/defineLoadStateScreenshots';
import { test } from '../support/test';

test('before sign-in', async ({ phone }) => {
  await phone.fillField('E-mail or phone number', '+90 532 000 00 00');
  await phone.captureScreen('account/sign-in');
  await phone.press(/^Language/);
  await phone.captureScreen('account/language', 'Bahasa Indonesia');
  await phone.press('Close');
  await phone.press('Forgot your password?');
  await phone.fillField('Code from the agency', '7K2M-9QXA-4TBE');
  await phone.fillField('New password', 'a new password');
  phone.allowErrorStatus(400);
  await phone.press('Save and sign in');
  await phone.captureScreen('account/reset-password', /^This code does not work/);
});

test('account', async ({ phone }) => {
  await phone.signInAs('newPilgrim');
  await phone.press('Account');
  await phone.captureScreen('account/account', 'Personal details');
  for (const [name, rowName] of Object.entries({ password: /^Change password/, join: /^Join an agency/ })) {
    await phone.press(rowName);
    await phone.captureScreen(`account/${name}`);
    await phone.press('Back');
  }
  await phone.press(/^Personal details/);
  await phone.fillField('Phone number', '+62 812 3456 7890');
  await phone.captureScreen('account/profile', 'Needed to change your phone number or e-mail.');
});

test('settings', async ({ phone }) => {
  await phone.denyPermission('notifications');
  await phone.signInAs('pilgrim');
  await phone.press('Account');
  await phone.press(/^Settings/);
  await phone.captureScreen('account/settings', "Off in your phone's settings");
  await phone.press(/^Notifications/);
  await phone.captureScreen('account/notifications-denied', /^Notifications are off in your/);
  await phone.press('Back');
  await phone.press(/^Appearance/);
  await phone.captureScreen('account/appearance', 'Dark');
  await phone.press('Close');
  await phone.press('Sign out');
  await phone.captureScreen('account/sign-out', 'Sign out?');
  await phone.press('Not now');
  await phone.press(/^Your data/);
  await phone.captureScreen('account/privacy', 'Name and contact details');
  await phone.press('Delete account');
  await phone.captureScreen('account/delete-account', 'Delete my account for good');
});

test('notifications offline', async ({ phone }) => {
  await phone.signInAs('pilgrim');
  for (const controlName of ['Account', /^Settings/, /^Notifications/]) await phone.press(controlName);
  await phone.captureScreen('account/notifications', 'Group messages');
  await phone.setOnline(false);
  await phone.press('Group messages');
  await phone.captureScreen('account/notifications-offline', /Nothing was sent/);
});

test('recovery after a render error', async ({ phone }) => {
  await phone.signInAs('pilgrim');
  await phone.press('Account');
  await phone.page.evaluate(() => {
    // React and the crash reporter both log the error.
    console.error = () => undefined;
    Object.defineProperty(previewPhone.services.deviceInfo, 'appVersion', {
      get() {
        throw new Error('appVersion is unreadable');
      },
    });
  });
  await phone.press(/^Settings/);
  await phone.captureScreen('account/recovery', 'Back to the app');
});

defineLoadStateScreenshots([
  {
    name: 'account/notifications',
    login: 'pilgrim',
    urlPattern: /notification-preferences/,
    controlNames: ['Account', /^Settings/, /^Notifications/],
  },
]);
