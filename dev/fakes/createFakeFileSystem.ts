import { FILE_EXTENSIONS } from '@qafila/domain';
import type { FileSystem } from '@qafila/mobile/src/services/device/files/FileSystem';

import { decodeBase64, encodeBase64, type DeviceStorage } from './fakeStorage';

const STORAGE_PREFIX = 'file/';
/** A browser's localStorage holds about 5 MB, so a larger file lasts only until the page reloads. */
const MAX_STORED_URI_LENGTH = 400_000;
const URI_PATTERN = /^data:[^;]+;path=([^;]+);base64,/;

export interface FakeFileSystem extends FileSystem {
  writeFile: (path: string, content: Uint8Array) => string;
  /** Creates a file as a camera or picker would, and returns its URI. */
  createCacheFile: (name: string, content: Uint8Array) => string;
  readBytes: (uri: string) => Uint8Array;
  /** Returns the path of every file on the phone, cache files included. */
  listAllPaths: () => string[];
}

export function getFakeFilePath(uri: string): string {
  return decodeURIComponent(URI_PATTERN.exec(uri)?.[1] ?? '');
}

export function getMimeTypeByName(name: string): string {
  const entry = Object.entries(FILE_EXTENSIONS).find(([, extension]) => name.endsWith(`.${extension}`));
  return entry?.[0] ?? 'application/octet-stream';
}

/** A file's URI is a data URI that also names its path, so that a browser can show or play it. */
export function createFakeFileSystem(storage: DeviceStorage): FakeFileSystem {
  const storageKeys = [...storage.keys()].filter((key) => key.startsWith(STORAGE_PREFIX));
  const urisByPath = new Map(storageKeys.map((key) => [key.slice(STORAGE_PREFIX.length), storage.get(key)]));
  let cacheFileCount = 0;

  function writeFile(path: string, content: Uint8Array): string {
    const uri = `data:${getMimeTypeByName(path)};path=${encodeURIComponent(path)};base64,${encodeBase64(content)}`;
    urisByPath.set(path, uri);
    if (uri.length <= MAX_STORED_URI_LENGTH) storage.set(STORAGE_PREFIX + path, uri);
    return uri;
  }

  function readBytes(uri: string): Uint8Array {
    const path = getFakeFilePath(uri);
    if (path && !urisByPath.has(path)) throw new Error(`No file exists at path=${path}`);
    return decodeBase64(uri.slice(uri.indexOf(',') + 1));
  }

  function deletePath(path: string): void {
    urisByPath.delete(path);
    storage.delete(STORAGE_PREFIX + path);
  }

  function listPaths(directoryPath: string): string[] {
    return [...urisByPath.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
  }

  return {
    writeFile,
    readBytes,
    createCacheFile: (name, content) => writeFile(`cache/${++cacheFileCount}-${name}`, content),
    listAllPaths: () => [...urisByPath.keys()],
    findFile: (path) => urisByPath.get(path) ?? null,
    listFileNames: (directoryPath) => listPaths(directoryPath).map((path) => path.slice(directoryPath.length + 1)),
    copyFile: async (sourceUri, path) => writeFile(path, readBytes(sourceUri)),
    moveFile(sourcePath, path) {
      const sourceUri = urisByPath.get(sourcePath);
      if (!sourceUri) throw new Error(`No file exists at sourcePath=${sourcePath}`);
      const uri = writeFile(path, readBytes(sourceUri));
      deletePath(sourcePath);
      return uri;
    },
    writeTextFile: (path, text) => writeFile(path, new TextEncoder().encode(text)),
    deleteDirectory: (directoryPath) => listPaths(directoryPath).forEach(deletePath),
    getFileSize: (uri) => readBytes(uri).length,
    readBase64: async (uri) => encodeBase64(readBytes(uri)),
    deleteFile: (uri) => deletePath(getFakeFilePath(uri)),
  };
}
