import Constants from 'expo-constants';

import { DEV_SERVER_PORT } from '../testLogins';

// A phone's development client has no address bar, so it gets the defaults.
const searchParams = new URLSearchParams(globalThis.location?.search ?? '');
const devHostName = Constants.expoConfig?.hostUri?.split(':')[0] ?? '127.0.0.1';

export const previewOptions = {
  /** `?device=2` is a second phone with its own storage. */
  deviceId: searchParams.get('device') ?? '1',
  serverUrl: searchParams.get('server') ?? `http://${devHostName}:${DEV_SERVER_PORT}`,
  /** `?fontScale=1.5` emulates a phone set to 150% text. */
  fontScale: Number(searchParams.get('fontScale') ?? 1),
  /** `?screenshot` fills the viewport with the phone's screen and hides the dev panel. */
  isScreenshotMode: searchParams.has('screenshot'),
};
