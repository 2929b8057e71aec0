/** A file must be smaller than this. */
export const FILE_SIZE_LIMIT_BYTES = 8 * 1024 * 1024;

export const FILE_EXTENSIONS = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/webp': 'webp',
  'application/pdf': 'pdf',
  'audio/mpeg': 'mp3',
  'audio/mp4': 'm4a',
} as const;

export type FileMimeType = keyof typeof FILE_EXTENSIONS;

export const IMAGE_MIME_TYPES: readonly FileMimeType[] = ['image/jpeg', 'image/png', 'image/webp'];
export const AUDIO_MIME_TYPES: readonly FileMimeType[] = ['audio/mpeg', 'audio/mp4'];

export function isFileMimeType(mimeType: string): mimeType is FileMimeType {
  return Object.keys(FILE_EXTENSIONS).includes(mimeType);
}

/** The response of POST /files. */
export interface UploadedFile {
  key: string;
  mimeType: FileMimeType;
}
