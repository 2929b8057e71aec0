import { rm } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { getDatabaseName } from './database';

const DATA_DIRECTORY = fileURLToPath(new URL('../../.data/files', import.meta.url));

/** Each database has its own directory, so the seed and every server on that database share the uploaded files. */
export function getFileDirectory(databaseUrl: string): string {
  return path.join(DATA_DIRECTORY, getDatabaseName(databaseUrl));
}

export function deleteFileDirectory(databaseUrl: string): Promise<void> {
  return rm(getFileDirectory(databaseUrl), { recursive: true, force: true });
}
