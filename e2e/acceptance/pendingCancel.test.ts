import { createAdmin, createJoinRequest, createPilgrim, createPublishedTour } from '@qafila/dev/testing';

import { tapLatestPush, waitForPushRegistration } from './support/pushes';
import { setUpServer } from './support/setUpServer';
import { startPhone } from './support/startPhone';

const server = setUpServer();

async function startWithPendingRequest(title) {
  const admin = await createAdmin(server);
  const pilgrim = await createPilgrim(server);
  const request = await createJoinRequest(pilgrim, await createPublishedTour(admin, { title }));
  return { admin, pilgrim, request, phone: await startPhone(server, pilgrim) };
}

it('enables the Request button again after a pending request is cancelled', async () => {
  const { phone } = await startWithPendingRequest('Spring Umrah');
  await phone.press('Spring Umrah');
  await phone.findByRole('button', { name: 'Request to join', disabled: true });

  await phone.press('My requests');
  await phone.press('Cancel request');
  await phone.press('Yes, cancel it');

  expect(await phone.findByText('Cancelled')).toBeOnTheScreen();
  await phone.press('Back');
  expect(await phone.findByRole('button', { name: 'Request to join' })).toBeEnabled();
});

it('shows a rejection and its reason without a refresh', async () => {
  const { admin, request, phone } = await startWithPendingRequest('Summer Umrah');
  await phone.press('My requests');
  await phone.findByText('Pending');

  await admin.post(`/requests/${request.id}/reject`, { reason: 'The flight is full.' });

  expect(await phone.findByText('“The flight is full.”')).toBeOnTheScreen();
});

it('opens My requests from the push for a decision', async () => {
  const { admin, pilgrim, request, phone } = await startWithPendingRequest('Autumn Umrah');
  await waitForPushRegistration(pilgrim);
  await admin.post(`/requests/${request.id}/waitlist`);

  await tapLatestPush(phone);

  expect(await phone.findByText('Waitlisted')).toBeOnTheScreen();
});

it('blocks a request while offline and keeps what was typed', async () => {
  await createPublishedTour(await createAdmin(server), { title: 'Winter Umrah' });
  const phone = await startPhone(server, await createPilgrim(server));
  await phone.press('Winter Umrah');
  await phone.press('Request to join');
  await phone.fillField('Note for the agency (optional)', 'Ground floor, please.');
  phone.setOnline(false);

  await phone.press('Send request');

  expect(await phone.findByText(/Nothing was sent/)).toBeOnTheScreen();
  expect(phone.getByDisplayValue('Ground floor, please.')).toBeOnTheScreen();
});
