/**
 * A path is relative to the app's private directory. A URI is absolute, and may also name a file from the camera or
 * a picker. Never store a URI: iOS moves the app's directories when the app is updated.
 *
 * A function that writes to a path creates its directories, replaces an existing file and returns the file's URI.
 */
export interface FileSystem {
  /** Returns the file's URI, or null when it does not exist. */
  findFile: (path: string) => string | null;
  listFileNames: (directoryPath: string) => string[];
  copyFile: (sourceUri: string, path: string) => Promise<string>;
  moveFile: (sourcePath: string, path: string) => string;
  /** Encodes `text` as UTF-8. */
  writeTextFile: (path: string, text: string) => string;
  /** Does nothing for a missing directory. */
  deleteDirectory: (directoryPath: string) => void;
  /** Returns the size in bytes. */
  getFileSize: (uri: string) => number;
  readBase64: (uri: string) => Promise<string>;
  /** Does nothing for a missing file. */
  deleteFile: (uri: string) => void;
}
