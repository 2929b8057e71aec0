import { createFakeRadio } from '@qafila/dev/fakes/createFakeRadio';
import { createTravellingGroup, getGroupConversation, listMessages, readBody } from '@qafila/dev/testing';
import { openAccountDatabase } from '@qafila/mobile/src/db/accountDatabase';
import { act, waitFor } from '@testing-library/react-native';

import { openGroupThread, sendText } from './support/chatSteps';
import { server } from './support/sharedServer';
import { startPhone } from './support/startPhone';

/** Starts one phone per user on a shared radio, and waits until each has cached every device's public key. */
async function startNearbyPhones(tour, users) {
  const radio = createFakeRadio({ mtu: 23 });
  const phones = [];
  for (const user of users) {
    const phone = await startPhone(server, user, { radio });
    await waitFor(() => expect(phone.device.services.relayTransport.status.getValue()).toBe('active'));
    phones.push(phone);
  }
  const { devices } = await readBody(users[0].get(`/tours/${tour.id}/relay-keys`));
  for (const phone of phones) {
    for (const { publicKey } of devices) await phone.waitForCachedText(publicKey);
  }
  return phones;
}

function movePhone(phone, x) {
  act(() => phone.device.services.relayTransport.position.setValue({ x, y: 0 }));
}

it("delivers an offline phone's message and ping through an online phone, without duplicates", async () => {
  const { tour, leader, pilgrim, otherPilgrim } = await createTravellingGroup(server);
  const conversation = await getGroupConversation(leader, tour);
  const [offlinePhone] = await startNearbyPhones(tour, [pilgrim, otherPilgrim]);
  const database = openAccountDatabase(offlinePhone.device.services.sqlite, pilgrim.id);
  const countQueuedRecords = () => database.queryRows('SELECT id FROM outbox').length;
  const fetchServerRecords = async () => ({
    messages: await listMessages(leader, conversation),
    pings: (await readBody(leader.get(`/tours/${tour.id}/locations`))).items,
  });
  const expectedRecords = {
    messages: [{ senderId: pilgrim.id, text: 'I am at gate 79.', via: 'bluetooth' }],
    pings: [{ userId: pilgrim.id, via: 'bluetooth' }],
  };

  await offlinePhone.press(/^Map/);
  await offlinePhone.findByText('Share my location');
  await openGroupThread(offlinePhone);

  offlinePhone.setOnline(false);
  await offlinePhone.findByText('No internet. 1 group phone is nearby.');
  await sendText(offlinePhone, 'I am at gate 79.');
  await offlinePhone.press('Back');
  await offlinePhone.press(/^Map/);
  await offlinePhone.press('Share my location');

  await waitFor(async () => expect(await fetchServerRecords()).toMatchObject(expectedRecords));
  expect(countQueuedRecords()).toBe(2);

  offlinePhone.setOnline(true);

  await waitFor(() => expect(countQueuedRecords()).toBe(0));
  expect(await fetchServerRecords()).toMatchObject(expectedRecords);
});

it("shows an online leader's message to an offline pilgrim who comes into range later", async () => {
  const { tour, leader, pilgrim } = await createTravellingGroup(server);
  const [pilgrimPhone, leaderPhone] = await startNearbyPhones(tour, [pilgrim, leader]);
  await openGroupThread(pilgrimPhone);
  pilgrimPhone.setOnline(false);
  movePhone(pilgrimPhone, 100);
  await openGroupThread(leaderPhone);
  await sendText(leaderPhone, 'We leave at 14:30.');
  await leaderPhone.findByText('Sent');

  movePhone(pilgrimPhone, 0);

  expect(await pilgrimPhone.findByText(/^By Bluetooth/)).toBeOnTheScreen();
  expect(pilgrimPhone.getByText('We leave at 14:30.')).toBeOnTheScreen();
});

it('carries a help alert and its answer between two offline phones', async () => {
  const { tour, leader, pilgrim } = await createTravellingGroup(server);
  const [pilgrimPhone, leaderPhone] = await startNearbyPhones(tour, [pilgrim, leader]);
  await leaderPhone.findByText('All days');
  await pilgrimPhone.press('I need help');
  pilgrimPhone.setOnline(false);
  leaderPhone.setOnline(false);

  await pilgrimPhone.press('Alert the staff');
  await leaderPhone.findByText('Aisha Demir needs help');
  await leaderPhone.press('I am coming');

  expect(await pilgrimPhone.findByText('Yusuf is coming. Stay where you are.')).toBeOnTheScreen();
});
