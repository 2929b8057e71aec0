import { shareAsync } from 'expo-sharing';

import type { FileDeviceServices } from './FileDeviceServices';
import { nativeFilePicker } from './nativeFilePicker';
import { nativeFileSystem } from './nativeFileSystem';
import { nativeFileTransfer } from './nativeFileTransfer';
import { nativeImageEncoder } from './nativeImageEncoder';

export const nativeFileServices: FileDeviceServices = {
  fileSystem: nativeFileSystem,
  fileTransfer: nativeFileTransfer,
  filePicker: nativeFilePicker,
  imageEncoder: nativeImageEncoder,
  shareSheet: { shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }) },
};
