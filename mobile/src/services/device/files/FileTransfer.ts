/** `progress` runs from 0 to 1. */
export type ProgressListener = (progress: number) => void;

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: ProgressListener;
}

/** Both functions resolve for any HTTP status, and reject when the connection fails. */
export interface FileTransfer {
  /** Posts the file as the multipart field `file`. */
  uploadFile: (uri: string, request: TransferRequest) => Promise<{ status: number; body: string }>;
  /** Writes to a FileSystem path. After a rejection, part of the file may remain there. */
  downloadFile: (path: string, request: TransferRequest) => Promise<{ status: number }>;
}
