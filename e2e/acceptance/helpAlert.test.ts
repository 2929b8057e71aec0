import { createContentItem, createTravellingGroup } from '@qafila/dev/testing';
import { formatPhone } from '@qafila/domain';

import { tapLatestPush, waitForPushRegistration } from './support/pushes';
import { server } from './support/sharedServer';
import { startPhone } from './support/startPhone';

async function raiseAlert(phone) {
  await phone.press('I need help');
  await phone.press('Alert the staff');
}

it('shows the leader’s phone and the hotel in Arabic after a restart in airplane mode', async () => {
  const { leader, pilgrim, tour } = await createTravellingGroup(server);
  await createContentItem(leader, tour, 'hotels', { arabicName: 'فندق أجياد' });
  const phone = await startPhone(server, pilgrim);
  await phone.waitForCachedText('Ajyad Court');
  phone.setOnline(false);
  phone.restartApp();

  await phone.press('I need help');

  expect(await phone.findByText(formatPhone(leader.phone))).toBeOnTheScreen();
  expect(phone.getByText('فندق أجياد')).toBeOnTheScreen();
});

it('delivers an alert that was raised offline exactly once, across a restart', async () => {
  const { leader, pilgrim, tour } = await createTravellingGroup(server);
  const leaderPhone = await startPhone(server, leader);
  await waitForPushRegistration(leader);
  const pilgrimPhone = await startPhone(server, pilgrim, {
    prepareDevice: ({ permissions }) => permissions.bluetooth.setValue(false),
  });
  await pilgrimPhone.waitForCachedText('staffRole');
  pilgrimPhone.setOnline(false);
  await raiseAlert(pilgrimPhone);
  await pilgrimPhone.findByText(/waiting for a connection/);

  pilgrimPhone.restartApp();
  pilgrimPhone.setOnline(true);

  expect(await pilgrimPhone.findByText(/was sent with your position/)).toBeOnTheScreen();
  await tapLatestPush(leaderPhone);
  expect(await leaderPhone.findAllByTestId('pin-alert')).toHaveLength(1);
  expect(await leaderPhone.device.services.pushGateway.fetchDeliveredPushes()).toHaveLength(1);
  expect((await leader.get(`/tours/${tour.id}/help-events`)).json().items).toHaveLength(1);
});

it('carries an alert without a position through its answer to its close', async () => {
  const { leader, pilgrim } = await createTravellingGroup(server);
  const leaderPhone = await startPhone(server, leader);
  const pilgrimPhone = await startPhone(server, pilgrim, {
    prepareDevice: ({ permissions }) => permissions.location.setValue(false),
  });

  await raiseAlert(pilgrimPhone);
  expect(await pilgrimPhone.findByText(/was sent without your position/)).toBeOnTheScreen();
  expect(await leaderPhone.findByText('Aisha Demir needs help')).toBeOnTheScreen();

  await leaderPhone.press('I am coming');
  expect(await pilgrimPhone.findByText('Yusuf is coming. Stay where you are.')).toBeOnTheScreen();

  await pilgrimPhone.press('I am safe now');
  await pilgrimPhone.press('Yes, close it');
  await leaderPhone.waitForTextRemoval('Aisha Demir needs help');
});

it('lets a guide who opens the app later close the alert', async () => {
  const { leader, pilgrim } = await createTravellingGroup(server);
  const pilgrimPhone = await startPhone(server, pilgrim);
  await raiseAlert(pilgrimPhone);
  await pilgrimPhone.findByText(/was sent with your position/);
  const leaderPhone = await startPhone(server, leader);

  await leaderPhone.press('Close alert');
  await leaderPhone.press('Yes, close it');

  expect(await pilgrimPhone.findByRole('button', { name: 'Alert the staff' })).toBeOnTheScreen();
});
