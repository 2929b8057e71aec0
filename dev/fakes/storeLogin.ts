import type { AuthResponse } from '@qafila/domain';
import type { DeviceServices } from '@qafila/mobile/src/services/device/DeviceServices';
import { writeTokens } from '@qafila/mobile/src/services/local/tokenStore';
import { signInUser } from '@qafila/mobile/src/store/authSlice';
import { createAppStore } from '@qafila/mobile/src/store/createAppStore';

/** Writes a login to the phone's storage, so that the app's next start is signed in. */
export async function storeLogin(services: DeviceServices, { user, ...tokens }: AuthResponse): Promise<void> {
  await writeTokens(services.secureStorage, user.id, tokens);
  const { store, persistor } = createAppStore(services.keyValueStorage);
  await new Promise<void>((resolve) => persistor.subscribe(() => persistor.getState().bootstrapped && resolve()));
  store.dispatch(signInUser(user));
  await persistor.flush();
}
