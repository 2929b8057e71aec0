import type { FileDeviceServices } from '@qafila/mobile/src/services/device/files/FileDeviceServices';
import { createObservable, type Observable } from '@qafila/mobile/src/utils/createObservable';

import { createFakeFilePicker, type FakeFilePicker } from './createFakeFilePicker';
import { createFakeFileSystem, getFakeFilePath, type FakeFileSystem } from './createFakeFileSystem';
import { createFakeFileTransfer, type FakeFileTransfer } from './createFakeFileTransfer';
import type { DeviceStorage } from './fakeStorage';

interface SharedFileRecord {
  path: string;
  mimeType: string;
  content: Uint8Array;
}

export interface FakeFileServices extends FileDeviceServices {
  fileSystem: FakeFileSystem;
  fileTransfer: FakeFileTransfer;
  filePicker: FakeFilePicker;
  shareSheet: FileDeviceServices['shareSheet'] & { lastSharedFile: Observable<SharedFileRecord | null> };
}

export function createFakeFileServices(storage: DeviceStorage): FakeFileServices {
  const fileSystem = createFakeFileSystem(storage);
  const lastSharedFile = createObservable<SharedFileRecord | null>(null);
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
  };
}
