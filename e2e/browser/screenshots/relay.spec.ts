import { createTravellingGroup, moveTourToDay } from '@qafila/dev/testing';

import { createTranslator } from '../support/createTranslator';
import { openBrowserPhone, type BrowserPhone } from '../support/openBrowserPhone';
import { test } from '../support/test';

const t = createTranslator('en');

const QUESTION = 'I have no signal. Which gate do we meet at?';
const REPLY = 'Gate 79, after the prayer.';

async function signInWithRelay(phone: BrowserPhone, login) {
  await phone.signInAs(login);
  await phone.page.waitForFunction(() => previewPhone.services.relayTransport.status.getValue() === 'active');
}

function setAdapterFlag({ page }: BrowserPhone, name: 'isPoweredOn' | 'isSupported', value: boolean) {
  return page.evaluate((flag) => previewPhone.device.services.relayTransport[flag.name].setValue(flag.value), {
    name,
    value,
  });
}

function setTransportStatus({ page }: BrowserPhone, status: string) {
  return page.evaluate((value) => previewPhone.device.services.relayTransport.status.setValue(value), status);
}

async function openSettings(phone: BrowserPhone) {
  await phone.press('Account');
  await phone.press(/^Settings/);
}

async function sendMessage(phone: BrowserPhone, text: string) {
  await phone.fillField('Message', text);
  await phone.press('Send');
}

test('relay between two tabs', async ({ phone, context, server }) => {
  const { admin, tour, leader, pilgrim } = await createTravellingGroup(server);
  await moveTourToDay(admin, tour, 3);
  const leaderPhone = await openBrowserPhone(await context.newPage(), server, '2');
  await signInWithRelay(phone, pilgrim);
  await signInWithRelay(leaderPhone, leader);
  for (const { press } of [phone, leaderPhone]) {
    await press(/^Chat/);
    await press(/Umrah group/);
  }
  await phone.setOnline(false);

  await sendMessage(phone, QUESTION);
  await leaderPhone.waitForText(QUESTION);
  await sendMessage(leaderPhone, REPLY);
  await leaderPhone.captureScreen('relay/thread-online', REPLY);
  await phone.captureScreen('relay/thread-offline', REPLY);

  await setAdapterFlag(phone, 'isPoweredOn', false);
  await phone.captureScreen('relay/thread-powered-off', /Turn on Bluetooth/);

  await setAdapterFlag(phone, 'isPoweredOn', true);
  await sendMessage(phone, 'We will wait by the pharmacy until everyone is here. '.repeat(10));
  await phone.captureScreen('relay/thread-long-text', /^Too long for Bluetooth\. It/);
});

test('relay states in Settings', async ({ phone }) => {
  const captureStatus = (status: string) =>
    phone.captureScreen(`relay/settings-${status.replace(/[A-Z]/g, '-$&').toLowerCase()}`, t(`relay.status.${status}`));
  await signInWithRelay(phone, 'pilgrim');
  await openSettings(phone);
  await phone.captureScreen('relay/settings-active', 'Ready. No group phone is nearby right now.');

  await phone.press('Send by Bluetooth');
  await captureStatus('disabled');
  await phone.press('Send by Bluetooth');
  await phone.denyPermission('bluetooth');
  await captureStatus('permissionDenied');
  await setAdapterFlag(phone, 'isPoweredOn', false);
  await captureStatus('poweredOff');
  await setAdapterFlag(phone, 'isSupported', false);
  await captureStatus('unsupported');
  for (const status of ['starting', 'locationOff', 'failed']) {
    await setTransportStatus(phone, status);
    await captureStatus(status);
  }

  await phone.signInAs('newPilgrim');
  await openSettings(phone);
  await captureStatus('noActiveTour');

  await phone.failRequests(/relay-keys/);
  await phone.signInAs('guide');
  await openSettings(phone);
  await captureStatus('missingKeys');
});
