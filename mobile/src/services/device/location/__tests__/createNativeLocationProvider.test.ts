import { MAX_ACCURACY_M } from '@qafila/domain';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { createNativeLocationProvider } from '../createNativeLocationProvider';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  hasServicesEnabledAsync: jest.fn(async () => true),
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(async () => null),
  hasStartedLocationUpdatesAsync: jest.fn(async () => false),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const buildLocation = (timestamp, accuracy = 8) => ({
  timestamp,
  coords: { latitude: 21.42, longitude: 39.82, accuracy },
});
const runTask = (body) => defineTask.mock.lastCall[1](body);

beforeEach(() => jest.clearAllMocks());

it.each([
  [true, 'granted', 'granted'],
  [true, 'denied', 'denied'],
  [true, 'undetermined', 'undetermined'],
  [false, 'granted', 'servicesOff'],
])('with areServicesEnabled=%s and status=%s reports %s', async (areServicesEnabled, status, expectedAccess) => {
  Location.hasServicesEnabledAsync.mockResolvedValueOnce(areServicesEnabled);
  Location.getForegroundPermissionsAsync.mockResolvedValueOnce({ status, granted: status === 'granted' });

  expect(await createNativeLocationProvider().getAccess()).toBe(expectedAccess);
});

it('falls back to the last known position, with its own time, after the timeout', async () => {
  Location.getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => undefined));
  Location.getLastKnownPositionAsync.mockResolvedValueOnce(buildLocation(0));

  expect(await createNativeLocationProvider().getPosition(0)).toEqual({
    lat: 21.42,
    lng: 39.82,
    accuracyM: 8,
    at: '1970-01-01T00:00:00.000Z',
  });
});

it('returns null when the library finds no position', async () => {
  Location.getCurrentPositionAsync.mockRejectedValueOnce(new Error('Current location is unavailable'));

  expect(await createNativeLocationProvider().getPosition(1000)).toBeNull();
});

it.each([null, -1, 5_000_000])('reports accuracy=%s as the largest that the server accepts', async (accuracy) => {
  Location.getCurrentPositionAsync.mockResolvedValueOnce(buildLocation(0, accuracy));

  expect((await createNativeLocationProvider().getPosition(1000)).accuracyM).toBe(MAX_ACCURACY_M);
});

it('starts the task with updates that continue for a stationary phone', async () => {
  await createNativeLocationProvider().startBackgroundUpdates({ title: 'Title', body: 'Body' });

  expect(Location.startLocationUpdatesAsync.mock.lastCall).toMatchObject([
    defineTask.mock.lastCall[0],
    { distanceInterval: 0, pausesUpdatesAutomatically: false, foregroundService: { notificationTitle: 'Title' } },
  ]);
});

it('does not stop a task that has not started, which the library rejects', async () => {
  await createNativeLocationProvider().stopBackgroundUpdates();

  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

it('gives the newest position of an update to the last listener only', async () => {
  const provider = createNativeLocationProvider();
  const listeners = [jest.fn(), jest.fn()];
  listeners.forEach(provider.onBackgroundUpdate);

  await runTask({ data: { locations: [buildLocation(1000), buildLocation(2000)] } });

  expect(listeners.map(({ mock }) => mock.calls)).toMatchObject([[], [[{ at: '1970-01-01T00:00:02.000Z' }]]]);
});

it('ignores an update that has an error instead of locations', async () => {
  const listener = jest.fn();
  createNativeLocationProvider().onBackgroundUpdate(listener);

  await runTask({ data: null, error: { code: 0, message: 'Location unknown' } });

  expect(listener).not.toHaveBeenCalled();
});
