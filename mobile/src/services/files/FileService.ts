import type { Observable } from '../../utils/createObservable';
import type { ProgressListener } from '../device/files/FileTransfer';

/** A directory of the account's files. `temporary` is emptied at each start of the app and on sign-out. */
export type FileCollection = 'audio' | 'chat' | 'outbox' | 'sharedFiles' | 'temporary';

export type SavedFileState =
  | { status: 'saved'; uri: string }
  | { status: 'downloading'; progress: number }
  /** `error` is that of the last download, or null before the first. */
  | { status: 'missing'; error: unknown };

/** Transfers files, and keeps one account's copies. A downloaded file's name is its key. */
export interface FileService {
  /** Returns the key to attach to a record. Rejects with ApiError. */
  uploadFile: (uri: string, onProgress?: ProgressListener) => Promise<string>;
  /** Returns the saved file's URI, and downloads it first if it is missing. Concurrent calls share one download. */
  downloadFile: (collection: FileCollection, key: string) => Promise<string>;
  observeFile: (collection: FileCollection, name: string) => Observable<SavedFileState>;
  /** Returns the saved file's URI, or null. */
  findFile: (collection: FileCollection, name: string) => string | null;
  /** Saves a copy that survives a restart, and returns its URI. */
  importFile: (collection: FileCollection, name: string, sourceUri: string) => Promise<string>;
  /** Returns the URI of a new file in `temporary`, for the share sheet. */
  writeTemporaryFile: (name: string, text: string) => string;
  deleteFile: (collection: FileCollection, name: string) => void;
  deleteFilesExcept: (collection: FileCollection, keptNames: readonly string[]) => void;
  /** Ends all transfers for good. */
  abortTransfers: () => void;
  deleteAllFiles: () => void;
}
