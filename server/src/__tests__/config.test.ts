import { expect, it } from 'vitest';

import { readServerConfig } from '../config';

it('names every missing variable', () => {
  expect(() => readServerConfig({ DATABASE_URL: 'postgres://' })).toThrow('JWT_SECRET, FILE_STORAGE_DIRECTORY');
});

it('rejects a short JWT_SECRET', () => {
  const environment = { DATABASE_URL: 'postgres://', JWT_SECRET: 'short', FILE_STORAGE_DIRECTORY: 'files' };

  expect(() => readServerConfig(environment)).toThrow('at least 32 characters');
});

it.each([
  ['DATABASE_URL', 'localhost:5432/qafila'],
  ['PUSH_GATEWAY_URL', 'gorush:8088'],
  ['PORT', '70000'],
  ['LOG_LEVEL', 'verbose'],
])('names the invalid variable %s=%s', (name, value) => {
  const environment = { DATABASE_URL: 'postgres://', JWT_SECRET: 'x'.repeat(32), FILE_STORAGE_DIRECTORY: 'files' };

  expect(() => readServerConfig({ ...environment, [name]: value })).toThrow(name);
});
