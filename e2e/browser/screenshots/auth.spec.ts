import { test } from '../support/test';

test('sign in', async ({ phone }) => {
  await phone.captureScreen('auth/sign-in', 'Your umrah, together');
  await phone.press('Sign in');
  await phone.captureScreen('auth/sign-in-invalid', 'Please fill this in.');
  await phone.fillField('E-mail or phone number', '+90 532 000 00 00');
  await phone.fillField('Password', 'not-the-password');
  await phone.failRequests(/auth\/login/);
  await phone.press('Sign in');
  await phone.captureScreen('auth/sign-in-unreachable', "Can't reach the server");
});

test('sign up', async ({ phone }) => {
  await phone.press('Create an account');
  await phone.captureScreen('auth/sign-up', 'Full name');
  await phone.fillField('E-mail or phone number', '0532 12');
  await phone.fillField('Password', 'short');
  await phone.press('Sign up');
  await phone.captureScreen('auth/sign-up-invalid', 'Please check the marked fields.');
  await phone.press('Back');
  await phone.captureScreen('auth/discard-dialog', 'Leave without saving?');
});
