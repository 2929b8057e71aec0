import { CHAT_TAB, pressControls, submitForm, type Scenario } from './scenario';

export async function askGuide({ guide, pilgrim, advanceClock, captureStep }: Scenario) {
  await advanceClock(0, '18:00');
  await captureStep(pilgrim, 'pilgrim-day-0', 'Day 0');
  await pressControls(pilgrim, 'Staff', 'Message Yusuf Kaya');
  await pilgrim.fillField('Message', 'Can my sister get a wheelchair at the airport?');
  await pilgrim.press('Send');

  await guide.press(CHAT_TAB);
  await captureStep(guide, 'guide-chats', /wheelchair/);
  await guide.press(/Zehra Şahin/);
  await guide.fillField('Message', 'Yes, it will be at door 4.');
  await guide.press('Send');
  await captureStep(pilgrim, 'pilgrim-chat', 'Yes, it will be at door 4.');
}

export async function showVisaOffline({ pilgrim, advanceClock, captureStep }: Scenario) {
  await pilgrim.setOnline(false);
  await advanceClock(1, '13:45');
  await captureStep(pilgrim, 'pilgrim-day-1-offline', 'Istanbul to Jeddah');
  await pilgrim.press('Transport/Flights');
  await captureStep(pilgrim, 'pilgrim-flight-offline', '3 h 35 min');
  await pressControls(pilgrim, 'Today', 'Documents', /^Umrah visa/);
  await pilgrim.page.frameLocator('iframe').locator('canvas').waitFor();
  await captureStep(pilgrim, 'pilgrim-visa-offline');
  await pilgrim.setOnline(true);
}

export async function assignRoom({ guide, pilgrim, advanceClock, captureStep }: Scenario) {
  await advanceClock(1, '22:00');
  await pressControls(guide, 'Roster', /^Set room/);
  await guide.fillField('Room number', '412');
  await submitForm(guide);
  await captureStep(guide, 'guide-roster', 'Room 412');
  await pilgrim.press('Hotel');
  await captureStep(pilgrim, 'pilgrim-hotel', 'Your room');
}
