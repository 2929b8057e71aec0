import { createAssignedStaff } from '@qafila/dev/testing';
import { fireEvent } from '@testing-library/react-native';

import { createTourStartingIn } from './support/createTourStartingIn';
import { server } from './support/sharedServer';
import { startPhone } from './support/startPhone';

it('opens on Day 0, with the hotel and the flight, the day before the tour', async () => {
  const { pilgrim } = await createTourStartingIn(server, 1);

  const phone = await startPhone(server, pilgrim);

  expect(await phone.findByText('Day 0')).toBeOnTheScreen();
  await phone.press('Hotel');
  expect(await phone.findByText('Ajyad Court')).toBeOnTheScreen();
  await phone.press('Transport/Flights');
  expect(await phone.findByText('Turkish Airlines TK 94')).toBeOnTheScreen();
});

it('opens from the cache after a restart in airplane mode', async () => {
  const { pilgrim } = await createTourStartingIn(server, 1);
  const phone = await startPhone(server, pilgrim);
  await phone.waitForCachedText('Ajyad Court');

  phone.setOnline(false);
  phone.restartApp();

  await phone.press('Hotel');
  expect(await phone.findByText('Ajyad Court')).toBeOnTheScreen();
});

it('shows a pilgrim the programme item that a guide adds', async () => {
  const { admin, tour, pilgrim } = await createTourStartingIn(server, 1);
  const pilgrimPhone = await startPhone(server, pilgrim);
  const guidePhone = await startPhone(server, await createAssignedStaff(admin, tour));

  await guidePhone.press('All days');
  const [firstDayAddButton] = await guidePhone.findAllByRole('button', { name: 'Add' });
  fireEvent.press(firstDayAddButton);
  await guidePhone.fillField('What happens', 'Visit to Uhud');
  await guidePhone.press(/^Local time/);
  await guidePhone.press('Done');
  await guidePhone.press('Save');

  expect(await pilgrimPhone.findByText('Visit to Uhud')).toBeOnTheScreen();
});

it('calls a guide from the Staff section', async () => {
  const { admin, tour, pilgrim } = await createTourStartingIn(server, 1);
  const guide = await createAssignedStaff(admin, tour);
  const phone = await startPhone(server, pilgrim);

  await phone.press('Staff');
  await phone.press(`Call ${guide.fullName}`);

  expect(phone.device.lastOpenedUrl.getValue()).toBe(`tel:${guide.phone}`);
});

it('shows no active tour four days before the start', async () => {
  const { pilgrim } = await createTourStartingIn(server, 4);
  const phone = await startPhone(server, pilgrim);

  await phone.press('My trip');

  expect(await phone.findByText('You have no active tour')).toBeOnTheScreen();
});

it('removes the tour from an open app when the booking is cancelled', async () => {
  const { admin, pilgrim } = await createTourStartingIn(server, 1);
  const phone = await startPhone(server, pilgrim);
  await phone.findByText('Day 0');

  await admin.post(`/requests/${pilgrim.request.id}/cancel`);

  expect(await phone.findByText('You have no active tour')).toBeOnTheScreen();
});
