import {
  createAdmin,
  createApprovedPilgrim,
  createPilgrim,
  createTourInActiveWindow,
  TEST_PASSWORD,
} from '@qafila/dev/testing';
import { openAccountDatabase } from '@qafila/mobile/src/db/accountDatabase';
import { readStoredValue, writeStoredValue } from '@qafila/mobile/src/services/local/keyValueStore';
import { waitFor } from '@testing-library/react-native';

import { openSettings, signInUser, signOutUser } from './support/accountSteps';
import { waitForPushRegistration } from './support/pushes';
import { server } from './support/sharedServer';
import { startPhone } from './support/startPhone';

async function startPilgrimOnTour() {
  const { admin, tour } = await createTourInActiveWindow(server, { title: 'Family Umrah', quota: 1 });
  const pilgrim = await createApprovedPilgrim(admin, tour);
  const phone = await startPhone(server, pilgrim);
  await phone.waitForCachedText('programme');
  return { admin, pilgrim, phone, database: openAccountDatabase(phone.device.services.sqlite, pilgrim.id) };
}

describe('sign-out', () => {
  it('leaves the next account nothing of the previous one', async () => {
    const { pilgrim, phone, database } = await startPilgrimOnTour();

    await signOutUser(phone);
    await signInUser(phone, await createPilgrim(server, { fullName: 'Siti Rahma' }));
    await phone.press('My trip');

    expect(await phone.findByText('You have no active tour')).toBeOnTheScreen();
    expect(readStoredValue(database, 'queryCache')).toBeNull();
    const storedText = JSON.stringify([...phone.device.storage]);
    expect([pilgrim.id, pilgrim.fullName, pilgrim.refreshToken].filter((text) => storedText.includes(text))).toEqual(
      [],
    );
  });

  it('deletes the push token of an offline sign-out once the phone is online', async () => {
    const { admin, pilgrim, phone } = await startPilgrimOnTour();
    await waitForPushRegistration(pilgrim);
    phone.setOnline(false);
    await signOutUser(phone);

    phone.setOnline(true);

    await waitFor(async () =>
      expect((await admin.get(`/fixtures/users/${pilgrim.id}/push-tokens`)).json()).toEqual([]),
    );
  });
});

it('erases the local data of a deleted account', async () => {
  const { phone, database } = await startPilgrimOnTour();
  await openSettings(phone);

  await phone.press('Delete account');
  await phone.fillField('Password', TEST_PASSWORD);
  await phone.press('Delete my account for good');

  await phone.findByText('Your umrah, together');
  expect(readStoredValue(database, 'queryCache')).toBeNull();
});

it('asks for the password once the phone number is edited', async () => {
  const phone = await startPhone(server, await createAdmin(server, { phone: null }));
  await phone.press('Account');
  await phone.press('Add my phone number');

  await phone.fillField('Phone number', '0533 123 45 67');
  await phone.fillField('Current password', TEST_PASSWORD);
  await phone.press('Save');

  expect(await phone.findByText('+90 533 123 45 67')).toBeOnTheScreen();
});

describe('language', () => {
  it('changes to Arabic, right-to-left, before sign-in', async () => {
    const phone = await startPhone(server);

    await phone.press('Language, English');
    await phone.press('العربية');

    await phone.findByText('عمرتك مع رفقتك');
    await waitFor(() => expect(phone.device.layoutDirection.getValue()).toBe('rtl'));
  });

  it("defaults to the device's first supported language", async () => {
    const phone = await startPhone(server, undefined, { deviceInfo: { languageCodes: ['fr', 'id', 'en'] } });

    expect(await phone.findByText('Lupa kata sandi?')).toBeOnTheScreen();
  });

  it('reaches the server after a change made offline', async () => {
    const { pilgrim, phone } = await startPilgrimOnTour();
    phone.setOnline(false);
    await openSettings(phone);
    await phone.press('Language');
    await phone.press('Türkçe');
    await phone.findByText('Görünüm');

    phone.setOnline(true);

    await waitFor(async () => expect((await pilgrim.get('/me')).json().locale).toBe('tr'));
  });
});

describe('notifications', () => {
  it('stores a preference on the server', async () => {
    const pilgrim = await createPilgrim(server);
    const phone = await startPhone(server, pilgrim);
    await openSettings(phone);

    await phone.press('Notifications');
    await phone.press('Group messages');

    await waitFor(async () =>
      expect((await pilgrim.get('/me/notification-preferences')).json().groupMessage).toBe(true),
    );
  });

  it('links to the system settings when the system has them off', async () => {
    const phone = await startPhone(server, await createPilgrim(server), {
      prepareDevice: ({ permissions }) => permissions.notifications.setValue(false),
    });
    await openSettings(phone);

    await phone.press("Off in your phone's settings");
    await phone.press('Open settings');

    expect(phone.device.lastOpenedUrl.getValue()).toBe('app-settings:');
  });
});

it('reports an error that cached data causes on every launch, and recovers from it', async () => {
  const { pilgrim, database } = await startPilgrimOnTour();
  const corruptCache = readStoredValue(database, 'queryCache').replace('"legTimes":[]', '"legTimes":null');
  const reportError = jest.fn();
  // React logs the errors that a boundary catches.
  console.error = jest.fn();
  const phone = await startPhone(server, pilgrim, {
    prepareDevice({ services, isOnline }) {
      isOnline.setValue(false);
      services.crashReporter.reportError = reportError;
      writeStoredValue(openAccountDatabase(services.sqlite, pilgrim.id), 'queryCache', corruptCache);
    },
  });

  await phone.press('Back to the app');
  await waitFor(() => expect(reportError).toHaveBeenCalledTimes(2));
  phone.setOnline(true);
  await phone.press('Download my trip again');

  expect(await phone.findByText('All days')).toBeOnTheScreen();
});
