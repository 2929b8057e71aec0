import { createTravellingGroup } from '@qafila/dev/testing';
import { MINUTE_MS } from '@qafila/domain';
import { registerHeadlessPings } from '@qafila/mobile/src/services/location/backgroundPings';

import { server } from './support/sharedServer';
import { startPhone } from './support/startPhone';

afterEach(() => jest.restoreAllMocks());

async function startSharingPhone(pilgrim) {
  const phone = await startPhone(server, pilgrim, { prepareDevice: ({ services }) => registerHeadlessPings(services) });
  await phone.press('Map');
  await phone.press('Share my location');
  await phone.findByRole('switch', { checked: true });
  return phone;
}

function emitUpdateAfterMinutes({ device }, minuteCount) {
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + minuteCount * MINUTE_MS);
  return device.services.location.emitBackgroundUpdate();
}

describe('after the UI and its socket are gone', () => {
  it('uploads a ping', async () => {
    const { leader, pilgrim, tour } = await createTravellingGroup(server);
    const phone = await startSharingPhone(pilgrim);
    phone.stopApp();

    phone.device.services.location.coordinates.setValue({ lat: 21.43, lng: 39.83 });
    await emitUpdateAfterMinutes(phone, 5);

    expect((await leader.get(`/tours/${tour.id}/locations`)).json().items).toMatchObject([{ lat: 21.43 }]);
  });

  it('sends a queued help alert with the next update', async () => {
    const { leader, pilgrim, tour } = await createTravellingGroup(server);
    const phone = await startSharingPhone(pilgrim);
    await phone.waitForCachedText('staffRole');
    phone.setOnline(false);
    for (const name of ['My trip', 'I need help', 'Alert the staff']) await phone.press(name);
    await phone.findByText(/waiting for a connection/);
    phone.stopApp();

    phone.setOnline(true);
    await emitUpdateAfterMinutes(phone, 1);

    expect((await leader.get(`/tours/${tour.id}/help-events`)).json().items).toMatchObject([{ type: 'raise' }]);
  });

  it('stops the updates of a removed member', async () => {
    const { admin, pilgrim } = await createTravellingGroup(server);
    const phone = await startSharingPhone(pilgrim);
    phone.stopApp();

    await admin.post(`/requests/${pilgrim.request.id}/cancel`);
    await emitUpdateAfterMinutes(phone, 5);

    expect(phone.device.services.location.hasBackgroundUpdates.getValue()).toBe(false);
  });
});
