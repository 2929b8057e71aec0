import { FILE_EXTENSIONS, isFileMimeType, type FileMimeType } from '@qafila/domain';
import { fileTypeFromBuffer } from 'file-type';

import { ApiError } from '../../errors';

import type { Upload } from './readUpload';

/** Android's voice recorders write M4A files with these generic signatures, which videos have too. */
const GENERIC_MPEG4_MIME_TYPES = ['video/mp4', 'video/3gpp'];

function createUnsupportedTypeError(detectedType: string): ApiError {
  const allowedTypes = Object.keys(FILE_EXTENSIONS).join(', ');
  return new ApiError(415, 'UNSUPPORTED_MEDIA_TYPE', `file has type=${detectedType}, expected one of ${allowedTypes}`);
}

/** Ignores the content type that the client declared. Throws a 415 error for a type that is not allowed. */
export async function detectMimeType({ signature, fileName }: Upload): Promise<FileMimeType> {
  // file-type throws for some signatures that end in the middle of a header.
  const fileType = await fileTypeFromBuffer(signature).catch(() => {
    throw createUnsupportedTypeError('unreadable');
  });
  const mimeType = fileType?.mime ?? 'unknown';
  if (isFileMimeType(mimeType)) return mimeType;
  if (mimeType === 'audio/x-m4a') return 'audio/mp4';
  if (GENERIC_MPEG4_MIME_TYPES.includes(mimeType) && /\.m4a$/i.test(fileName)) return 'audio/mp4';
  throw createUnsupportedTypeError(mimeType);
}
