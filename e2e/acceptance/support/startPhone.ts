import type { FakeDevice, FakeDeviceOptions } from '@qafila/dev/fakes/createFakeDevice';
import { storeLogin } from '@qafila/dev/fakes/storeLogin';
import type { TestUser } from '@qafila/dev/testing';
import { openAccountDatabase } from '@qafila/mobile/src/db/accountDatabase';
import { readStoredValue } from '@qafila/mobile/src/services/local/keyValueStore';
import { createTestDevice } from '@qafila/mobile/src/test-utils/createTestDevice';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { mountApp, unmountApp } from './renderedApps';

const CONTROL_ROLE = /^(button|tab|radio|switch|checkbox)$/;

interface PhoneOptions extends Partial<FakeDeviceOptions> {
  /** Runs before the app starts, for example to deny a permission. */
  prepareDevice?: (device: FakeDevice) => void;
}

/** Starts the whole app on a new fake phone, signed in as `user` when one is given. */
export async function startPhone(
  server: { url: string },
  user?: TestUser,
  { prepareDevice, ...options }: PhoneOptions = {},
) {
  const deviceInfo = { platform: Platform.OS, ...options.deviceInfo };
  const device = await createTestDevice({ serverUrl: server.url, ...options, deviceInfo });
  if (user) await storeLogin(device.services, { ...user, user: (await user.get('/me')).json() });
  prepareDevice?.(device);
  mountApp(device);
  const queries = within(screen.getByTestId(device.deviceId));

  return {
    ...queries,
    device,
    /** Waits for an enabled control with this accessible name, and presses the last one, which is the topmost. */
    async press(name: string | RegExp) {
      fireEvent.press((await queries.findAllByRole(CONTROL_ROLE, { name, disabled: false })).at(-1));
    },
    async fillField(label: string, text: string) {
      fireEvent.changeText((await queries.findAllByLabelText(label)).at(-1), text);
    },
    waitForTextRemoval: (text: string | RegExp) => waitFor(() => expect(queries.queryAllByText(text).length).toBe(0)),
    /** Waits until the persisted query cache holds `text`. */
    waitForCachedText(text: string) {
      const database = openAccountDatabase(device.services.sqlite, user.id);
      return waitFor(() => expect(readStoredValue(database, 'queryCache')).toContain(text));
    },
    setOnline: (isOnline: boolean) => void act(() => device.isOnline.setValue(isOnline)),
    stopApp: () => unmountApp(device),
    startApp: () => mountApp(device),
    restartApp() {
      unmountApp(device);
      mountApp(device);
    },
  };
}

export type Phone = Awaited<ReturnType<typeof startPhone>>;
