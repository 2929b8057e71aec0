import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

import { renderWithProviders } from '../../../test-utils/renderWithProviders';
import { Button } from '../../Button';
import { Sheet } from '../Sheet';

function RoomScreen() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Edit room" onPress={() => setIsOpen(true)} />
      {isOpen && <Sheet title="Room number" onClose={() => setIsOpen(false)} />}
    </>
  );
}

async function openSheet() {
  await renderWithProviders(<RoomScreen />);
  fireEvent.press(screen.getByText('Edit room'));
  await screen.findByText('Room number');
}

it('hides the screen behind it from screen readers', async () => {
  await openSheet();

  expect(screen.queryByText('Edit room')).toBeNull();
});

it('exposes the screen again after it closes', async () => {
  await openSheet();

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.getByText('Edit room')).toBeOnTheScreen();
});

it('announces its title', async () => {
  AccessibilityInfo.announceForAccessibility.mockClear();

  await openSheet();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Room number');
});

it("closes on VoiceOver's escape gesture", async () => {
  await openSheet();

  fireEvent(screen.getByText('Room number'), 'accessibilityEscape');

  expect(screen.queryByText('Room number')).toBeNull();
});

it("closes on Android's back button", async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await openSheet();
  platform.restore();

  act(() => void addEventListener.mock.lastCall[1]());

  expect(screen.queryByText('Room number')).toBeNull();
});
