import { accessSync, constants, mkdirSync } from 'node:fs';
import { open, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { isFileKey } from '@qafila/domain';

import type { FileStorage } from './FileStorage';

/** Creates `directory` if it is missing, and throws if it is not writable. Only the server's user can read the files. */
export function createDiskFileStorage(directory: string): FileStorage {
  mkdirSync(directory, { recursive: true, mode: 0o700 });
  accessSync(directory, constants.W_OK);

  function getFilePath(key: string): string {
    if (!isFileKey(key)) throw new Error(`key=${key} is not a file key`);
    return path.join(directory, key);
  }

  return {
    writeFile: (key, content) => writeFile(getFilePath(key), content, { flag: 'wx', mode: 0o600, flush: true }),
    async openFile(key) {
      try {
        const handle = await open(getFilePath(key));
        return { byteCount: (await handle.stat()).size, stream: handle.createReadStream() };
      } catch (error) {
        if (error instanceof Error && 'code' in error && error.code === 'ENOENT') return undefined;
        throw error;
      }
    },
    deleteFile: (key) => rm(getFilePath(key), { force: true }),
  };
}
