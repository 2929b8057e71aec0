import { MAX_ACCURACY_M, MINUTE_MS, sortNewestFirst, type Position } from '@qafila/domain';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { LIGHT_COLORS } from '../../../theme/tokens';
import { enqueuePermissionRequest } from '../system/enqueuePermissionRequest';

import type { LocationAccess, LocationProvider, PositionListener } from './LocationProvider';

const TASK_NAME = 'location-sharing';
const MAX_FALLBACK_AGE_MS = 5 * MINUTE_MS;

function convertLocation({ coords, timestamp }: Location.LocationObject): Position {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    // iOS reports an unknown accuracy as a negative number.
    accuracyM:
      coords.accuracy === null || coords.accuracy < 0 ? MAX_ACCURACY_M : Math.min(coords.accuracy, MAX_ACCURACY_M),
    at: new Date(timestamp).toISOString(),
  };
}

async function convertPermission({ granted, status }: Location.PermissionResponse): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
  if (granted) return 'granted';
  return status === Location.PermissionStatus.UNDETERMINED ? 'undetermined' : 'denied';
}

async function getAccess(): Promise<LocationAccess> {
  return convertPermission(await Location.getForegroundPermissionsAsync());
}

/** Resolves to null without a fix. In that case the library either rejects or waits without limit. */
function measureLocation(timeoutMs: number): Promise<Location.LocationObject | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), timeoutMs);
    void Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

/** Call from the entry point's module scope: for a background update the system mounts no component. */
export function createNativeLocationProvider(): LocationProvider {
  const listeners = new Set<PositionListener>();

  defineTask<{ locations?: Location.LocationObject[] } | null>(TASK_NAME, async ({ data }) => {
    // An update without a fix or without permission has an error and no locations.
    const [position] = sortNewestFirst((data?.locations ?? []).map(convertLocation));
    if (position) await [...listeners].at(-1)?.(position);
  });

  return {
    getAccess,
    requestAccess: async () =>
      convertPermission(await enqueuePermissionRequest(Location.requestForegroundPermissionsAsync)),
    async getPosition(timeoutMs) {
      if ((await getAccess()) !== 'granted') return null;
      const location =
        (await measureLocation(timeoutMs)) ??
        (await Location.getLastKnownPositionAsync({ maxAge: MAX_FALLBACK_AGE_MS }));
      return location && convertLocation(location);
    },
    // With a visible indicator and a start in the foreground, neither platform needs the "always" permission.
    startBackgroundUpdates: ({ title, body }) =>
      Location.startLocationUpdatesAsync(TASK_NAME, {
        accuracy: Location.Accuracy.High,
        timeInterval: MINUTE_MS,
        deferredUpdatesInterval: MINUTE_MS,
        // The defaults of these two stop the updates of a person who stands still.
        distanceInterval: 0,
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: {
          notificationTitle: title,
          notificationBody: body,
          notificationColor: LIGHT_COLORS.primary,
        },
      }),
    async stopBackgroundUpdates() {
      if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) await Location.stopLocationUpdatesAsync(TASK_NAME);
    },
    onBackgroundUpdate(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
