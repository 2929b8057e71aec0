import { inspect } from 'node:util';

import { recordError, setUserId } from '@react-native-firebase/crashlytics';
import { AxiosError } from 'axios';

import { createNativeCrashReporter } from '../createNativeCrashReporter';

const mockGetCrashlytics = jest.fn(() => 'crashlytics');

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => mockGetCrashlytics(),
  recordError: jest.fn(),
  setUserId: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

const getReportText = () => inspect(recordError.mock.lastCall, { depth: null, showHidden: true });

it("reports an axios error's message without its request body and headers", () => {
  const config = { data: '{"number":"U12345678"}', headers: { Authorization: 'Bearer secret-token' } };

  createNativeCrashReporter(true).reportError(new AxiosError('Network Error', 'ERR_NETWORK', config));

  expect(getReportText()).toContain('Network Error');
  expect(getReportText()).not.toMatch(/U12345678|secret-token/);
});

it('reports only the type of a thrown value that is not an Error', () => {
  createNativeCrashReporter(true).reportError({ number: 'U12345678' });

  expect(getReportText()).toContain('type=object');
  expect(getReportText()).not.toContain('U12345678');
});

it.each([
  ['user-1', 'user-1'],
  [null, ''],
])('attaches userId=%s', (userId, expectedId) => {
  createNativeCrashReporter(true).setUserId(userId);

  expect(setUserId).toHaveBeenCalledWith('crashlytics', expectedId);
});

it('does not start Firebase in a build without it', () => {
  createNativeCrashReporter(false).setUserId('user-1');

  expect(mockGetCrashlytics).not.toHaveBeenCalled();
});
