import { createTravellingGroup, moveTourToDay } from '@qafila/dev/testing';

import { describeVariants, matchRow } from '../support/describeVariants';
import { openBrowserPhone, type BrowserPhone } from '../support/openBrowserPhone';
import { test } from '../support/test';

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

describeVariants('relay', ['default', 'arabicDark', 'turkishNarrow'], ({ t, outputDirectory }) => {
  async function openSettings(phone: BrowserPhone) {
    await phone.press(t('account.title'));
    await phone.press(matchRow(t('account.settings.title')));
  }

  async function sendMessage(phone: BrowserPhone, text: string) {
    await phone.fillField(t('chat.message'), text);
    await phone.press(t('chat.send'));
  }

  test('relay between two tabs', async ({ phone, context, server }) => {
    const { admin, tour, leader, pilgrim } = await createTravellingGroup(server);
    await moveTourToDay(admin, tour, 3);
    const leaderPhone = await openBrowserPhone(await context.newPage(), server, '2');
    await signInWithRelay(phone, pilgrim);
    await signInWithRelay(leaderPhone, leader);
    for (const { press } of [phone, leaderPhone]) {
      await press(matchRow(t('chat.title')));
      await press(matchRow(t('chat.groupTitle', { title: tour.title })));
    }
    await phone.setOnline(false);

    await sendMessage(phone, QUESTION);
    await leaderPhone.waitForText(QUESTION);
    await sendMessage(leaderPhone, REPLY);
    await leaderPhone.captureScreen(`${outputDirectory}/thread-online`, REPLY);
    await phone.captureScreen(`${outputDirectory}/thread-offline`, REPLY);

    await setAdapterFlag(phone, 'isPoweredOn', false);
    const bannerText = t('relay.banner.offline', { status: t('relay.status.poweredOff') });
    await phone.captureScreen(`${outputDirectory}/thread-poweredOff`, bannerText);

    await setAdapterFlag(phone, 'isPoweredOn', true);
    await sendMessage(phone, 'We will wait by the pharmacy until everyone is here. '.repeat(10));
    await phone.captureScreen(`${outputDirectory}/thread-longText`, t('relay.internetOnly.longText'));
  });

  test('relay states in Settings', async ({ phone }) => {
    const captureStatus = (status: string) =>
      phone.captureScreen(`${outputDirectory}/settings-${status}`, t(`relay.status.${status}`));
    await signInWithRelay(phone, 'pilgrim');
    await openSettings(phone);
    await phone.captureScreen(`${outputDirectory}/settings-active`, t('relay.noPeers'));

    await phone.press(t('relay.title'));
    await captureStatus('disabled');
    await phone.press(t('relay.title'));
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
});
