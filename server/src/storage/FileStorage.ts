import type { Readable } from 'node:stream';

export interface FileContent {
  stream: Readable;
  byteCount: number;
}

/** Holds the bytes of uploaded files. The `files` table says which keys exist. */
export interface FileStorage {
  /** After a rejection, part of the content may remain under `key`. */
  writeFile: (key: string, content: Buffer | AsyncIterable<Buffer>) => Promise<void>;
  /** Returns undefined for a missing key. */
  openFile: (key: string) => Promise<FileContent | undefined>;
  /** Does nothing for a missing key. */
  deleteFile: (key: string) => Promise<void>;
}
