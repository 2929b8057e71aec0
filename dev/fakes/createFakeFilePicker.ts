import type { FilePicker, PickedFile } from '@qafila/mobile/src/services/device/files/FilePicker';

import { getMimeTypeByName, type FakeFileSystem } from './createFakeFileSystem';

export interface FakeFilePicker extends FilePicker {
  /** Sets the file that the user chooses in the next picker. Without one, the user cancels. */
  setNextFile: (name: string, content: Uint8Array) => void;
}

export function createFakeFilePicker(fileSystem: FakeFileSystem): FakeFilePicker {
  let nextFile: { name: string; content: Uint8Array } | null = null;

  async function pickFile(): Promise<PickedFile | null> {
    if (!nextFile) return null;
    const { name, content } = nextFile;
    nextFile = null;
    return { uri: fileSystem.createCacheFile(name, content), name, mimeType: getMimeTypeByName(name) };
  }

  return {
    setNextFile: (name, content) => void (nextFile = { name, content }),
    pickImage: async () => (await pickFile())?.uri ?? null,
    pickDocument: pickFile,
  };
}
