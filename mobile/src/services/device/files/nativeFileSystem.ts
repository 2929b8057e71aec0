import { Directory, File, Paths } from 'expo-file-system';

import type { FileSystem } from './FileSystem';

/** Creates the directories of `path`, and returns the file to write. */
export function prepareDestination(path: string): File {
  const file = new File(Paths.document, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const nativeFileSystem: FileSystem = {
  findFile(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },
  listFileNames(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
  async copyFile(sourceUri, path) {
    const destination = prepareDestination(path);
    await new File(sourceUri).copy(destination, { overwrite: true });
    return destination.uri;
  },
  moveFile(sourcePath, path) {
    const destination = prepareDestination(path);
    new File(Paths.document, sourcePath).moveSync(destination, { overwrite: true });
    return destination.uri;
  },
  writeTextFile(path, text) {
    const destination = prepareDestination(path);
    destination.create({ overwrite: true });
    destination.write(text);
    return destination.uri;
  },
  deleteDirectory(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    if (directory.exists) directory.delete();
  },
  getFileSize: (uri) => new File(uri).size,
  readBase64: (uri) => new File(uri).base64(),
  deleteFile(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
