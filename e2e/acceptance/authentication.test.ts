import { createPilgrim, TEST_PASSWORD } from '@qafila/dev/testing';

import { spawnTestServer } from '../support/spawnTestServer';

import { setUpServer } from './support/setUpServer';
import { startPhone } from './support/startPhone';

const server = setUpServer();

it('signs in with a national phone number', async () => {
  await createPilgrim(server, { phone: '+905321234567' });
  const phone = await startPhone(server);

  await phone.fillField('E-mail or phone number', '0532 123 45 67');
  await phone.fillField('Password', TEST_PASSWORD);
  await phone.press('Sign in');

  expect(await phone.findByText('No tours published yet.')).toBeOnTheScreen();
});

it('returns to sign-in when the server ends the login', async () => {
  const pilgrim = await createPilgrim(server);
  const phone = await startPhone(server, pilgrim);
  await phone.findByText('Find your umrah');

  await pilgrim.post('/auth/logout');

  expect(await phone.findByText('You were signed out. Please sign in again.')).toBeOnTheScreen();
});

it('keeps the login when the server is unreachable', async () => {
  const failingServer = await spawnTestServer();
  const phone = await startPhone(failingServer, await createPilgrim(failingServer));
  await phone.waitForCachedText('memberTours');

  await failingServer.stopServer();
  phone.restartApp();

  await phone.findByText("Can't reach the server. Showing what is saved.");
  expect(phone.getByText('Find your umrah')).toBeOnTheScreen();
});
