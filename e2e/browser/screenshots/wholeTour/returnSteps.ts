import { CHAT_TAB, expectAboveTabBar, MAP_TAB, pressControls, TOUR_DAY_COUNT, type Scenario } from './scenario';

export async function openLastDay({ pilgrim, advanceClock, captureStep }: Scenario) {
  await advanceClock(TOUR_DAY_COUNT, '09:00');
  await captureStep(pilgrim, 'pilgrim-last-day', 'Jeddah to Istanbul');
}

export async function openDayAfterReturn({ guide, pilgrim, advanceClock, captureStep }: Scenario) {
  await advanceClock(TOUR_DAY_COUNT + 1, '10:00');
  await captureStep(pilgrim, 'pilgrim-tour-ended', 'Welcome home');
  await expectAboveTabBar(pilgrim, 'Welcome home');
  await captureStep(guide, 'guide-tour-ended', 'Tour ended');
}

export async function openAfterActiveWindow({ admin, pilgrim, advanceClock, captureStep }: Scenario) {
  await advanceClock(TOUR_DAY_COUNT + 2, '10:00');
  await pilgrim.press('My trip');
  await captureStep(pilgrim, 'pilgrim-no-active-tour', 'You have no active tour');
  await pilgrim.press(MAP_TAB);
  await captureStep(pilgrim, 'pilgrim-map-closed', /no longer shared/);
  await pilgrim.press(CHAT_TAB);
  await captureStep(pilgrim, 'pilgrim-chats-kept', 'Spring Umrah group');
  await pressControls(pilgrim, 'Account', /^Documents/);
  await captureStep(pilgrim, 'pilgrim-documents-kept', 'Umrah visa');

  await pressControls(admin, 'Manage', /Spring Umrah/);
  await captureStep(admin, 'admin-finished-tour', 'Seats taken');
}
