import { createTravellingGroup, uploadPing } from '@qafila/dev/testing';
import { act } from '@testing-library/react-native';

import { server } from './support/sharedServer';
import { startPhone } from './support/startPhone';

const denyPermission = (device) => device.permissions.location.setValue(false);

it.each([
  ['the permission is denied', denyPermission, /Location is not allowed/],
  [
    'location services are off',
    (device) => device.services.location.areServicesEnabled.setValue(false),
    /Location is switched off/,
  ],
])('shows a banner, the toggle off and the pins when %s', async (_title, prepareDevice, expectedBanner) => {
  const { leader, pilgrim, tour } = await createTravellingGroup(server);
  await uploadPing(leader, tour);
  const phone = await startPhone(server, pilgrim, { prepareDevice });

  await phone.press('Map');
  await phone.press('Share my location');

  expect(await phone.findByText(expectedBanner)).toBeOnTheScreen();
  expect(await phone.findByTestId('pin-staff')).toBeOnTheScreen();
  expect(phone.getByRole('switch', { name: 'Share my location' })).not.toBeChecked();
});

it('turns the toggle off when the permission is revoked in the system settings', async () => {
  const { pilgrim } = await createTravellingGroup(server);
  const phone = await startPhone(server, pilgrim);
  await phone.press('Map');
  await phone.press('Share my location');
  await phone.findByRole('switch', { checked: true });

  act(() => phone.device.isInForeground.setValue(false));
  denyPermission(phone.device);
  act(() => phone.device.isInForeground.setValue(true));

  expect(await phone.findByText(/Location is not allowed/)).toBeOnTheScreen();
  expect(await phone.findByRole('switch', { checked: false })).toBeOnTheScreen();
});
