import type { FileDeviceServices } from '@qafila/mobile/src/services/device/files/FileDeviceServices';
import { createObservable } from '@qafila/mobile/src/utils/createObservable';

import { createFakeFilePicker } from './createFakeFilePicker';
import { createFakeFileSystem, getFakeFilePath } from './createFakeFileSystem';
import { createFakeFileTransfer } from './createFakeFileTransfer';
import type { DeviceStorage } from './fakeStorage';

export function createFakeFileServices(storage: DeviceStorage) {
  const fileSystem = createFakeFileSystem(storage);
  const lastSharedFile = createObservable<{ path: string; mimeType: string; content: Uint8Array } | null>(null);
  const shareSheet = {
    lastSharedFile,
    shareFile: async (uri: string, mimeType: string) =>
      lastSharedFile.setValue({ path: getFakeFilePath(uri), mimeType, content: fileSystem.readBytes(uri) }),
  };

  return {
    fileSystem,
    fileTransfer: createFakeFileTransfer(fileSystem),
    filePicker: createFakeFilePicker(fileSystem),
    // Jest has no image codec, so this copies the bytes and reports a 4:3 picture.
    imageEncoder: {
      encodeJpeg: async (uri, maxDimension) => ({
        uri: fileSystem.createCacheFile('image.jpg', fileSystem.readBytes(uri)),
        width: maxDimension,
        height: Math.round(maxDimension * 0.75),
      }),
    },
    shareSheet,
  } satisfies FileDeviceServices;
}
