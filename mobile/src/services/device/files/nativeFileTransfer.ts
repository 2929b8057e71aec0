import { File, UploadType } from 'expo-file-system';

import type { FileTransfer } from './FileTransfer';
import { prepareDestination } from './nativeFileSystem';

/** expo-file-system reports a download's HTTP status only in its error message; Android adds the colon. */
const ERROR_STATUS_PATTERN = /response has status:? (\d{3})/;

export const nativeFileTransfer: FileTransfer = {
  uploadFile: (uri, { url, headers, signal, onProgress }) =>
    new File(uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      // An iOS background session waits for a connection instead of failing, which would leave a form busy.
      sessionType: 'foreground',
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => totalBytes > 0 && onProgress(bytesSent / totalBytes),
    }),

  async downloadFile(path, { url, headers, signal, onProgress }) {
    try {
      await File.downloadFileAsync(url, prepareDestination(path), {
        idempotent: true,
        headers,
        signal,
        onProgress: ({ bytesWritten, totalBytes }) => totalBytes > 0 && onProgress(bytesWritten / totalBytes),
      });
      return { status: 200 };
    } catch (error) {
      const status = ERROR_STATUS_PATTERN.exec(String(error))?.[1];
      if (!status) throw error;
      return { status: Number(status) };
    }
  },
};
