import { FILE_SIZE_LIMIT_BYTES, type ErrorBody, type UploadedFile } from '@qafila/domain';

import type { DeviceServices } from '../device/DeviceServices';
import type { ProgressListener, TransferRequest } from '../device/files/FileTransfer';

import { ApiError } from './ApiError';
import type { AccessTokenProvider, NetworkServices } from './httpClient';

export type FileClientServices = NetworkServices & Pick<DeviceServices, 'fileSystem' | 'fileTransfer'>;

/** Rejects with ApiError. After a 401 it refreshes the access token and repeats the transfer once. */
export interface FileClient {
  uploadFile: (uri: string, onProgress: ProgressListener) => Promise<UploadedFile>;
  downloadFile: (key: string, path: string, onProgress: ProgressListener) => Promise<void>;
  /** Fails the transfers in progress, and every later one. */
  abortTransfers: () => void;
}

/** Throws the error that the server would return, so that no roaming data is spent on a refused file. */
export function assertUploadSize(byteCount: number): void {
  if (!byteCount) throw new ApiError({ code: 'FILE_EMPTY', message: 'file has 0 bytes' });
  if (byteCount >= FILE_SIZE_LIMIT_BYTES) {
    const message = `byteCount=${byteCount} is not below limit=${FILE_SIZE_LIMIT_BYTES}`;
    throw new ApiError({ code: 'FILE_TOO_LARGE', message });
  }
}

/** A body that is not the API's JSON, such as a proxy's 502 page, counts as an unreachable server. */
function parseUploadResponse({ status, body }: { status: number; body: string }): UploadedFile {
  const fallbackMessage = `The upload returned status=${status} without an API response`;
  let result: Partial<UploadedFile & ErrorBody> | null;
  try {
    result = JSON.parse(body);
  } catch {
    throw new ApiError({ code: 'SERVER_UNREACHABLE', message: fallbackMessage });
  }
  if (result?.key && result.mimeType) return { key: result.key, mimeType: result.mimeType };
  throw new ApiError({ code: result?.code ?? 'SERVER_UNREACHABLE', message: result?.message ?? fallbackMessage });
}

export function createFileClient(
  { serverUrl, isOnline, fileSystem, fileTransfer }: FileClientServices,
  tokenProvider: AccessTokenProvider,
): FileClient {
  const abortController = new AbortController();
  const filesUrl = `${serverUrl.replace(/\/$/, '')}/files`;

  async function runTransfer<Response extends { status: number }>(
    transfer: (request: Pick<TransferRequest, 'headers' | 'signal'>) => Promise<Response>,
  ): Promise<Response> {
    function sendRequest(accessToken: string): Promise<Response> {
      const headers = { Authorization: `Bearer ${accessToken}` };
      return transfer({ headers, signal: abortController.signal }).catch((error: unknown) => {
        throw new ApiError({ code: 'SERVER_UNREACHABLE', message: `The file transfer failed: ${String(error)}` });
      });
    }

    if (!isOnline.getValue()) throw new ApiError({ code: 'OFFLINE', message: `No network for url=${filesUrl}` });
    const accessToken = await tokenProvider.getAccessToken();
    const response = await sendRequest(accessToken);
    return response.status === 401 ? sendRequest(await tokenProvider.refreshAccessToken(accessToken)) : response;
  }

  return {
    async uploadFile(uri, onProgress) {
      assertUploadSize(fileSystem.getFileSize(uri));
      return parseUploadResponse(
        await runTransfer((request) => fileTransfer.uploadFile(uri, { ...request, url: filesUrl, onProgress })),
      );
    },
    async downloadFile(key, path, onProgress) {
      const url = `${filesUrl}/${key}`;
      const { status } = await runTransfer((request) =>
        fileTransfer.downloadFile(path, { ...request, url, onProgress }),
      );
      if (status === 200) return;
      const code = status === 404 ? 'NOT_FOUND' : 'SERVER_UNREACHABLE';
      throw new ApiError({ code, message: `The download returned status=${status}` });
    },
    abortTransfers: () => abortController.abort(),
  };
}
