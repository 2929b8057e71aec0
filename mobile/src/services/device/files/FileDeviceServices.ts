import type { FilePicker } from './FilePicker';
import type { FileSystem } from './FileSystem';
import type { FileTransfer } from './FileTransfer';
import type { ImageEncoder } from './ImageEncoder';

interface ShareSheet {
  shareFile: (uri: string, mimeType: string) => Promise<void>;
}

export interface FileDeviceServices {
  fileSystem: FileSystem;
  fileTransfer: FileTransfer;
  filePicker: FilePicker;
  imageEncoder: ImageEncoder;
  shareSheet: ShareSheet;
}
