import { expect, it } from 'vitest';

import { readServerConfig } from '../config';

const ENVIRONMENT = { DATABASE_URL: 'postgres://', JWT_SECRET: 'x'.repeat(32), FILE_STORAGE_DIRECTORY: 'files' };

it('names every missing variable', () => {
  expect(() => readServerConfig({ DATABASE_URL: 'postgres://' })).toThrow('JWT_SECRET, FILE_STORAGE_DIRECTORY');
});

it('rejects a short JWT_SECRET', () => {
  expect(() => readServerConfig({ ...ENVIRONMENT, JWT_SECRET: 'short' })).toThrow('at least 32 characters');
});

it.each([
  ['DATABASE_URL', 'localhost:5432/qafila'],
  ['PUSH_GATEWAY_URL', 'gorush:8088'],
  ['PORT', '70000'],
  ['LOG_LEVEL', 'verbose'],
])('names the invalid variable %s=%s', (name, value) => {
  expect(() => readServerConfig({ ...ENVIRONMENT, [name]: value })).toThrow(name);
});

it('defaults RATE_LIMIT_MULTIPLIER to 1', () => {
  expect(readServerConfig(ENVIRONMENT).rateLimitMultiplier).toBe(1);
});

it.each(['0', '1.5', 'Infinity', 'off'])('refuses RATE_LIMIT_MULTIPLIER=%s', (value) => {
  expect(() => readServerConfig({ ...ENVIRONMENT, RATE_LIMIT_MULTIPLIER: value })).toThrow('not a positive integer');
});
