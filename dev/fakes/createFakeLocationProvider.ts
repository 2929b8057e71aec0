import type { Coordinates, Position } from '@qafila/domain';
import type {
  LocationAccess,
  LocationProvider,
  PositionListener,
} from '@qafila/mobile/src/services/device/location/LocationProvider';
import { createObservable, type Observable, type WritableObservable } from '@qafila/mobile/src/utils/createObservable';

/** The southern courtyard of the Haram. */
const DEFAULT_COORDINATES = { lat: 21.4203, lng: 39.8272 };
const ACCURACY_M = 12;

export interface FakeLocationProvider extends LocationProvider {
  /** Null while the phone has no fix. */
  coordinates: WritableObservable<Coordinates | null>;
  areServicesEnabled: WritableObservable<boolean>;
  hasBackgroundUpdates: Observable<boolean>;
  /** Does what the system does about once a minute while background updates are on. */
  emitBackgroundUpdate: () => Promise<void>;
}

export function createFakeLocationProvider(isPermitted: Observable<boolean>): FakeLocationProvider {
  const coordinates = createObservable<Coordinates | null>(DEFAULT_COORDINATES);
  const areServicesEnabled = createObservable(true);
  const hasBackgroundUpdates = createObservable(false);
  const listeners = new Set<PositionListener>();

  async function getAccess(): Promise<LocationAccess> {
    if (!areServicesEnabled.getValue()) return 'servicesOff';
    return isPermitted.getValue() ? 'granted' : 'denied';
  }

  async function getPosition(): Promise<Position | null> {
    const fix = (await getAccess()) === 'granted' ? coordinates.getValue() : null;
    return fix && { ...fix, accuracyM: ACCURACY_M, at: new Date().toISOString() };
  }

  return {
    coordinates,
    areServicesEnabled,
    hasBackgroundUpdates,
    getAccess,
    requestAccess: getAccess,
    getPosition,
    startBackgroundUpdates: async () => hasBackgroundUpdates.setValue(true),
    stopBackgroundUpdates: async () => hasBackgroundUpdates.setValue(false),
    onBackgroundUpdate(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    async emitBackgroundUpdate() {
      const position = await getPosition();
      if (position && hasBackgroundUpdates.getValue()) await [...listeners].at(-1)?.(position);
    },
  };
}
