import type { FileTransfer } from '@qafila/mobile/src/services/device/files/FileTransfer';
import { createObservable, type WritableObservable } from '@qafila/mobile/src/utils/createObservable';
import axios from 'axios';

import { getFakeFilePath, type FakeFileSystem } from './createFakeFileSystem';
import { encodeMultipartFile, MULTIPART_CONTENT_TYPE } from './encodeMultipartFile';

export interface FakeFileTransfer extends FileTransfer {
  /** While true, every transfer fails halfway, and a download leaves half of the file behind, as on Android. */
  isInterrupted: WritableObservable<boolean>;
}

export function createFakeFileTransfer(fileSystem: FakeFileSystem): FakeFileTransfer {
  const isInterrupted = createObservable(false);
  return {
    isInterrupted,
    async uploadFile(uri, { url, headers, signal, onProgress }) {
      const body = encodeMultipartFile(fileSystem.readBytes(uri), getFakeFilePath(uri) || 'file');
      onProgress(0.5);
      if (isInterrupted.getValue()) throw new Error(`The upload to url=${url} was interrupted`);
      const response = await axios.post<string>(url, body.buffer, {
        headers: { ...headers, 'Content-Type': MULTIPART_CONTENT_TYPE },
        signal,
        responseType: 'text',
        validateStatus: null,
      });
      return { status: response.status, body: response.data };
    },
    async downloadFile(path, { url, headers, signal, onProgress }) {
      const { status, data } = await axios.get<ArrayBuffer>(url, {
        headers,
        signal,
        responseType: 'arraybuffer',
        validateStatus: null,
      });
      if (status !== 200) return { status };
      const content = new Uint8Array(data);
      onProgress(0.5);
      if (isInterrupted.getValue()) {
        fileSystem.writeFile(path, content.subarray(0, content.length / 2));
        throw new Error(`The download from url=${url} was interrupted`);
      }
      fileSystem.writeFile(path, content);
      return { status };
    },
  };
}
