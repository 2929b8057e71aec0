import { expect } from '../../support/test';

import { CHAT_TAB, expectAboveTabBar, MAP_TAB, pressControls, submitForm, type Scenario } from './scenario';

const CIRCUIT_COUNT = 7;

export async function postAnnouncement({ guide, pilgrim, advanceClock, captureStep }: Scenario) {
  await advanceClock(2, '08:50');
  await guide.press('Announce');
  await guide.fillField('Title', 'We leave at 09:30');
  await guide.fillField('Message', 'Come to the lobby in ihram. Bring water, your room card and a bag for your shoes.');
  await submitForm(guide, 'Send to the group');
  await captureStep(pilgrim, 'pilgrim-today', 'We leave at 09:30');
  await captureStep(guide, 'guide-today', 'Seen by 1 of 1');
  for (const phone of [pilgrim, guide]) await expectAboveTabBar(phone, 'Hotel lobby');
}

export async function takeRollCall({ guide, captureStep }: Scenario) {
  await guide.setOnline(false);
  await pressControls(guide, 'Roll call', 'Hotel lobby', 'Start counting', 'Zehra Şahin');
  await captureStep(guide, 'guide-roll-call-offline', '1 of 2');
  await guide.press(/^Emine/i);
  await guide.waitForText('Everyone is here');
  await pressControls(guide, 'Back', 'Back');
  await guide.setOnline(true);
}

export async function shareLocations({ guide, pilgrim, captureStep }: Scenario) {
  for (const phone of [guide, pilgrim]) await pressControls(phone, MAP_TAB, 'Share my location');
  await captureStep(pilgrim, 'pilgrim-map', '1 of 1 on the map');
  await captureStep(guide, 'guide-map', /^1 of \d on the map/);
  await guide.press('My trip');
}

export async function countTawafOffline({ pilgrim, captureStep }: Scenario) {
  await pilgrim.setOnline(false);
  await pilgrim.press('Rituals');
  for (let index = 0; index < CIRCUIT_COUNT; index++) await pilgrim.press(/^Count a circuit/);
  await captureStep(pilgrim, 'pilgrim-tawaf-offline', 'Tawaf finished');
  await pressControls(pilgrim, 'Continue to sa’i', /^Count a lap/);
  await captureStep(pilgrim, 'pilgrim-sai-offline', 'Marwah to Safa');
}

export async function raiseHelpAlertOffline({ pilgrim, captureStep }: Scenario) {
  await pressControls(pilgrim, CHAT_TAB, /Spring Umrah group/);
  await pilgrim.fillField('Message', 'We cannot see the group.');
  await pilgrim.press('Send');
  await captureStep(pilgrim, 'pilgrim-message-queued', 'Queued');
  await pressControls(pilgrim, 'Back', 'My trip', 'I need help', 'Alert the staff');
  await captureStep(pilgrim, 'pilgrim-alert-queued', /waiting for a connection/);
}

export async function answerHelpAlert({ guide, pilgrim, captureStep }: Scenario) {
  await pilgrim.setOnline(true);
  await captureStep(guide, 'guide-alert', 'Zehra Şahin needs help');
  await pressControls(guide, /Show on the map/, 'I am coming');
  await captureStep(guide, 'guide-alert-answered', 'You answered that you are coming.');
  await captureStep(pilgrim, 'pilgrim-alert-answered', /Yusuf is coming/);
  await pressControls(pilgrim, 'I am safe now', 'Yes, close it');
  await expect(guide.getText('You answered that you are coming.')).toBeHidden();

  await guide.press(CHAT_TAB);
  await guide.waitForText(/We cannot see the group/);
}
