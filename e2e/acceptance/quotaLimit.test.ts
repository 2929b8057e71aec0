import { createAdmin, createJoinRequest, createPilgrim, createPublishedTour } from '@qafila/dev/testing';
import { fireEvent } from '@testing-library/react-native';

import { setUpServer } from './support/setUpServer';
import { startPhone } from './support/startPhone';

const server = setUpServer();

it('closes a tour when an approval takes its last seats', async () => {
  const admin = await createAdmin(server);
  const tour = await createPublishedTour(admin, { quota: 2 });
  const secondPhone = await startPhone(server, await createPilgrim(server));
  await secondPhone.findByText(tour.title);

  const firstPhone = await startPhone(server, await createPilgrim(server));
  await firstPhone.press(tour.title);
  await firstPhone.press('Request to join');
  await firstPhone.press('Companions: one more');
  await firstPhone.press('Send request');
  await firstPhone.findByText('Your request is sent');

  const adminPhone = await startPhone(server, admin);
  await adminPhone.press(tour.title);
  await adminPhone.press('Join requests');
  await adminPhone.press('Approve');

  expect(await adminPhone.findByText('0 seats left')).toBeOnTheScreen();
  await adminPhone.press('Back');
  expect(await adminPhone.findByText('Closed')).toBeOnTheScreen();

  await secondPhone.press(tour.title);
  await secondPhone.findByText('This tour is full.');
  expect(secondPhone.getByRole('button', { name: 'Request to join' })).toBeDisabled();
});

it('offers only waitlist and reject after an approval gets a 409', async () => {
  const admin = await createAdmin(server);
  const tour = await createPublishedTour(admin, { quota: 2 });
  const competingRequest = await createJoinRequest(await createPilgrim(server), tour);
  await createJoinRequest(await createPilgrim(server, { fullName: 'Bilal Şahin' }), tour, { companions: 1 });
  const phone = await startPhone(server, admin);
  await phone.press(tour.title);
  await phone.press('Join requests');
  await phone.findByText('Bilal Şahin');

  phone.setOnline(false);
  await admin.post(`/requests/${competingRequest.id}/approve`);
  // The press comes in the same tick as the reconnection, before the app can learn of the competing approval.
  phone.setOnline(true);
  fireEvent.press(phone.getAllByRole('button', { name: 'Approve' }).at(-1));

  await phone.findByText(/There are not enough seats left/);
  await phone.waitForTextRemoval('Approve');
  expect(phone.getByRole('button', { name: 'Waitlist' })).toBeEnabled();
  expect(phone.getByRole('button', { name: 'Reject' })).toBeEnabled();
});
