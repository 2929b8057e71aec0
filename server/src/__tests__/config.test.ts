import { expect, it } from 'vitest';

import { readServerConfig } from '../config';

it('names every missing variable', () => {
  expect(() => readServerConfig({ DATABASE_URL: 'postgres://' })).toThrow('JWT_SECRET, FILE_STORAGE_DIRECTORY');
});

it('rejects a short JWT_SECRET', () => {
  const environment = { DATABASE_URL: 'postgres://', JWT_SECRET: 'short', FILE_STORAGE_DIRECTORY: 'files' };

  expect(() => readServerConfig(environment)).toThrow('at least 32 characters');
});
