import { createContentItem, createTravellingGroup, uploadPing } from '@qafila/dev/testing';
import { MINUTE_MS } from '@qafila/domain';
import { fireEvent } from '@testing-library/react-native';

import { server } from './support/sharedServer';
import { startPhone } from './support/startPhone';

async function createSharingGroup() {
  const group = await createTravellingGroup(server);
  await uploadPing(group.leader, group.tour, { lat: 21.4211, lng: 39.8244 });
  await uploadPing(group.pilgrim, group.tour);
  await uploadPing(group.otherPilgrim, group.tour, { at: new Date(Date.now() - 20 * MINUTE_MS).toISOString() });
  return group;
}

async function openMap(user, options) {
  const phone = await startPhone(server, user, options);
  await phone.press('Map');
  return phone;
}

async function findPinNames(phone, testId = /^pin-/) {
  return (await phone.findAllByTestId(testId)).map(({ props }) => props.accessibilityLabel.split(' · ')[0]);
}

it('shows a pilgrim only staff pins', async () => {
  const phone = await openMap((await createSharingGroup()).pilgrim);

  expect(await findPinNames(phone)).toEqual(['Yusuf Kaya']);
});

it('shows staff every member', async () => {
  const phone = await openMap((await createSharingGroup()).leader);

  expect(await findPinNames(phone)).toEqual(['Aisha Demir', 'Omar Şahin']);
});

it('shows a pin in grey after 15 minutes', async () => {
  const phone = await openMap((await createSharingGroup()).leader);

  expect(await findPinNames(phone, 'pin-stalePilgrim')).toEqual(['Omar Şahin']);
});

it('opens walking directions to a pin, also after a restart in airplane mode', async () => {
  const phone = await openMap((await createSharingGroup()).pilgrim);
  await phone.waitForCachedText('visibleMembers');
  phone.setOnline(false);
  phone.restartApp();

  await phone.press('Map');
  fireEvent.press(await phone.findByTestId('pin-staff'));
  await phone.press('Directions');

  expect(phone.device.lastOpenedUrl.getValue()).toMatch(/=21\.4211,39\.8244&(dirflg=w|travelmode=walking)$/);
});

it('shows a guide the pin of a pilgrim who turns sharing on', async () => {
  const { leader, pilgrim } = await createTravellingGroup(server);
  const leaderPhone = await openMap(leader);
  await leaderPhone.findByText('0 of 2 on the map');
  const pilgrimPhone = await openMap(pilgrim);

  await pilgrimPhone.press('Share my location');

  expect(await findPinNames(leaderPhone)).toEqual(['Aisha Demir']);
});

it('lists who is not sharing, with search, in a build without a map', async () => {
  const { leader } = await createTravellingGroup(server);
  const phone = await openMap(leader, { prepareDevice: ({ services }) => (services.MapView = null) });
  await phone.findByText('Aisha Demir');

  await phone.fillField('Search by name', 'sahin');

  await phone.waitForTextRemoval('Aisha Demir');
  expect(phone.getByRole('button', { name: /Omar Şahin/ })).toHaveTextContent(/not sharing/);
});

it('saves a guide’s own position as the hotel’s coordinates', async () => {
  const { leader, tour } = await createTravellingGroup(server);
  await createContentItem(leader, tour, 'hotels');
  const phone = await startPhone(server, leader);
  for (const name of ['Manage', /Ramadan Umrah/, /^Hotels/, /Ajyad Court/]) await phone.press(name);

  await phone.press('My position');
  await phone.findByDisplayValue('21.42030');
  await phone.press('Save');

  await phone.findByText('Saved');
  expect((await leader.get(`/tours/${tour.id}/content`)).json().hotels).toMatchObject([{ lat: 21.4203, lng: 39.8272 }]);
});
