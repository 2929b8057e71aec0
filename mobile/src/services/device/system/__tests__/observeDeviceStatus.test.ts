import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { observeForegroundStatus, observeNetworkStatus } from '../observeDeviceStatus';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

const emitNetworkState = (state) => NetInfo.addEventListener.mock.lastCall[0](state);
const emitAppState = (state) => AppState.addEventListener.mock.lastCall[1](state);

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])('maps isConnected=%s to isOnline=%s', (isConnected, expectedValue) => {
  const isOnline = observeNetworkStatus();

  emitNetworkState({ isConnected, isInternetReachable: false });

  expect(isOnline.getValue()).toBe(expectedValue);
});

it("disables the library's reachability probe", () => {
  observeNetworkStatus();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('maps appState=%s to isInForeground=%s', (appState, expectedValue) => {
  const isInForeground = observeForegroundStatus();

  emitAppState(appState);

  expect(isInForeground.getValue()).toBe(expectedValue);
});

it('starts in the background when a background task launches the app', () => {
  AppState.currentState = 'background';

  expect(observeForegroundStatus().getValue()).toBe(false);
});

it('refreshes the network state on a return to the foreground', () => {
  observeForegroundStatus();

  emitAppState('background');
  emitAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
