import { createObservable, type WritableObservable } from '../../utils/createObservable';
import { createFileClient, type FileClientServices } from '../api/createFileClient';
import type { AccessTokenProvider } from '../api/httpClient';

import type { FileCollection, FileService, SavedFileState } from './FileService';

export function createFileService(
  services: FileClientServices,
  userId: string,
  tokenProvider: AccessTokenProvider,
): FileService {
  const { fileSystem } = services;
  const client = createFileClient(services, tokenProvider);
  const accountPath = `accounts/${userId}`;
  const statesByPath = new Map<string, WritableObservable<SavedFileState>>();
  const downloadsByPath = new Map<string, Promise<string>>();

  function getPath(collection: FileCollection, name: string): string {
    return `${accountPath}/${collection}/${name.replace(/[/\\%?#]/g, '-')}`;
  }

  function findFile(collection: FileCollection, name: string): string | null {
    return fileSystem.findFile(getPath(collection, name));
  }

  function observeFile(collection: FileCollection, name: string): WritableObservable<SavedFileState> {
    const path = getPath(collection, name);
    let state = statesByPath.get(path);
    if (!state) {
      const uri = fileSystem.findFile(path);
      state = createObservable<SavedFileState>(uri ? { status: 'saved', uri } : { status: 'missing', error: null });
      statesByPath.set(path, state);
    }
    return state;
  }

  function deletePath(path: string): void {
    const uri = fileSystem.findFile(path);
    if (uri) fileSystem.deleteFile(uri);
    statesByPath.get(path)?.setValue({ status: 'missing', error: null });
  }

  /** A file gets its name only when it is complete, so that an interrupted write is never taken for a saved file. */
  async function saveFile(
    collection: FileCollection,
    name: string,
    writeContent: (partialPath: string) => Promise<unknown>,
  ): Promise<string> {
    const partialPath = getPath('temporary', `partial-${collection}-${name}`);
    try {
      await writeContent(partialPath);
      const uri = fileSystem.moveFile(partialPath, getPath(collection, name));
      observeFile(collection, name).setValue({ status: 'saved', uri });
      return uri;
    } finally {
      deletePath(partialPath);
    }
  }

  async function runDownload(collection: FileCollection, key: string): Promise<string> {
    const state = observeFile(collection, key);
    function reportProgress(progress: number): void {
      if (state.getValue().status === 'downloading') state.setValue({ status: 'downloading', progress });
    }

    state.setValue({ status: 'downloading', progress: 0 });
    try {
      return await saveFile(collection, key, (partialPath) => client.downloadFile(key, partialPath, reportProgress));
    } catch (error) {
      if (state.getValue().status === 'downloading') state.setValue({ status: 'missing', error });
      throw error;
    } finally {
      downloadsByPath.delete(getPath(collection, key));
    }
  }

  return {
    uploadFile: async (uri, onProgress) => (await client.uploadFile(uri, (progress) => onProgress?.(progress))).key,
    async downloadFile(collection, key) {
      const path = getPath(collection, key);
      const savedUri = fileSystem.findFile(path);
      if (savedUri) return savedUri;
      const download = downloadsByPath.get(path) ?? runDownload(collection, key);
      downloadsByPath.set(path, download);
      return download;
    },
    observeFile,
    findFile,
    importFile: (collection, name, sourceUri) =>
      saveFile(collection, name, (partialPath) => fileSystem.copyFile(sourceUri, partialPath)),
    writeTemporaryFile: (name, text) => fileSystem.writeTextFile(getPath('temporary', name), text),
    deleteFile: (collection, name) => deletePath(getPath(collection, name)),
    deleteFilesExcept(collection, keptNames) {
      for (const name of fileSystem.listFileNames(`${accountPath}/${collection}`)) {
        if (!keptNames.includes(name)) deletePath(getPath(collection, name));
      }
    },
    abortTransfers: client.abortTransfers,
    deleteAllFiles: () => fileSystem.deleteDirectory(accountPath),
  };
}
