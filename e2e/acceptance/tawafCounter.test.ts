import { createPilgrim } from '@qafila/dev/testing';
import { act, fireEvent, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { server } from './support/sharedServer';
import { startPhone } from './support/startPhone';

/** The pilgrim has no tour, and the phone is in airplane mode. */
async function openCounter() {
  const phone = await startPhone(server, await createPilgrim(server), {
    prepareDevice: (device) => device.isOnline.setValue(false),
  });
  await phone.press('Rituals');
  return phone;
}

/** All taps arrive before the next render. */
async function tapCounter(phone, tapCount) {
  const counter = await phone.findByLabelText(/^Count a/);
  act(() => {
    for (let index = 0; index < tapCount; index++) fireEvent.press(counter);
  });
}

it('shows 7/7 and finished after eight taps, also after a restart', async () => {
  const phone = await openCounter();

  await tapCounter(phone, 8);
  expect(await phone.findByText('7/7')).toBeOnTheScreen();
  expect(phone.getByText('Tawaf finished')).toBeOnTheScreen();

  phone.restartApp();
  await phone.press('Rituals');
  expect(await phone.findByText('7/7')).toBeOnTheScreen();
});

it('signals each circuit by touch, and the seventh differently', async () => {
  const phone = await openCounter();

  await tapCounter(phone, 7);

  expect(phone.device.services.haptics.playedPatterns).toEqual([...Array(6).fill('count'), 'finish']);
});

it('announces each circuit to the screen reader, and the seventh as finished', async () => {
  const phone = await openCounter();

  await tapCounter(phone, 7);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls.slice(-2)).toEqual([
    ['6 of 7 circuits done'],
    ['7 of 7 circuits done. Tawaf finished'],
  ]);
});

it('keeps the screen awake until the count is finished', async () => {
  const phone = await openCounter();
  const { wakeLock } = phone.device.services;

  await tapCounter(phone, 6);
  await waitFor(() => expect(wakeLock.isHeld()).toBe(true));

  await tapCounter(phone, 1);
  await waitFor(() => expect(wakeLock.isHeld()).toBe(false));
});

it('resets only after a confirmation', async () => {
  const phone = await openCounter();
  await tapCounter(phone, 3);

  await phone.press('Reset');
  expect(phone.getByText('3/7', { includeHiddenElements: true })).toBeOnTheScreen();

  await phone.press('Start again');
  expect(await phone.findByText('0/7')).toBeOnTheScreen();
});

it("leads from a finished tawaf to sa'i, which alternates its direction", async () => {
  const phone = await openCounter();
  await tapCounter(phone, 7);

  await phone.press('Continue to sa’i');
  expect(await phone.findByText('Safa to Marwah')).toBeOnTheScreen();

  await tapCounter(phone, 1);
  expect(await phone.findByText('Marwah to Safa')).toBeOnTheScreen();
});
