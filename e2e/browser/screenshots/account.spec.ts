import { defineLoadStateScreenshots } from '../support/defineLoadStateScreenshots';
import { describeVariants, matchRow } from '../support/describeVariants';
import { test } from '../support/test';

describeVariants('account', ['default', 'arabicDark', 'turkishNarrow'], ({ t, outputDirectory }) => {
  test('before sign-in', async ({ phone }) => {
    await phone.fillField(t('auth.identifier'), '+90 532 000 00 00');
    await phone.captureScreen(`${outputDirectory}/sign-in`);
    await phone.press(matchRow(t('account.settings.language')));
    await phone.captureScreen(`${outputDirectory}/language`, 'Bahasa Indonesia');
    await phone.press(t('common.close'));
    await phone.press(t('auth.reset.title'));
    await phone.fillField(t('auth.reset.code'), '7K2M-9QXA-4TBE');
    await phone.fillField(t('auth.newPassword'), 'a new password');
    await phone.press(t('auth.reset.submit'));
    await phone.captureScreen(`${outputDirectory}/reset-password`, t('errors.INVALID_CODE'));
  });

  test('account', async ({ phone }) => {
    await phone.signInAs('newPilgrim');
    await phone.press(t('account.title'));
    await phone.captureScreen(`${outputDirectory}/account`, t('account.profile.title'));
    for (const name of ['password', 'join']) {
      await phone.press(matchRow(t(`account.${name}.title`)));
      await phone.captureScreen(`${outputDirectory}/${name}`);
      await phone.press(t('common.back'));
    }
    await phone.press(matchRow(t('account.profile.title')));
    await phone.fillField(t('account.profile.phone'), '+62 812 3456 7890');
    await phone.captureScreen(`${outputDirectory}/profile`, t('account.profile.passwordHint'));
  });

  test('settings', async ({ phone }) => {
    await phone.denyPermission('notifications');
    await phone.signInAs('pilgrim');
    await phone.press(t('account.title'));
    await phone.press(matchRow(t('account.settings.title')));
    await phone.captureScreen(`${outputDirectory}/settings`, t('account.notifications.blockedHint'));
    await phone.press(matchRow(t('account.notifications.title')));
    await phone.captureScreen(`${outputDirectory}/notifications-denied`, t('account.notifications.blocked'));
    await phone.press(t('common.back'));
    await phone.press(matchRow(t('account.appearance.title')));
    await phone.captureScreen(`${outputDirectory}/appearance`, t('account.appearance.dark'));
    await phone.press(t('common.close'));
    await phone.press(t('account.signOut'));
    await phone.captureScreen(`${outputDirectory}/sign-out`, t('account.signOutTitle'));
    await phone.press(t('common.notNow'));
    await phone.press(matchRow(t('privacy.title')));
    await phone.captureScreen(`${outputDirectory}/privacy`, t('privacy.contact.title'));
    await phone.press(t('account.deletion.title'));
    await phone.captureScreen(`${outputDirectory}/delete-account`, t('account.deletion.submit'));
  });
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
