import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';

import { FILE_EXTENSIONS, IMAGE_MIME_TYPES, isFileKey, type FileMimeType, type UploadedFile } from '@qafila/domain';

import type { ServerContext } from '../../context';
import { NotFoundError } from '../../errors';
import type { FileContent } from '../../storage/FileStorage';
import type { Actor } from '../auth/Actor';

import { canReadFile } from './canReadFile';
import { detectMimeType } from './detectMimeType';
import { deleteUnreferencedFiles } from './fileDeletion';
import { findFile, insertFile } from './queries';
import type { Upload } from './readUpload';
import { reencodeImage } from './reencodeImage';

export async function storeUpload(context: ServerContext, actor: Actor, upload: Upload): Promise<UploadedFile> {
  const mimeType = await detectMimeType(upload);
  const isImage = IMAGE_MIME_TYPES.includes(mimeType);
  const content = isImage ? await reencodeImage(await buffer(upload.chunks)) : upload.chunks;
  const key = `${randomUUID()}.${FILE_EXTENSIONS[mimeType]}`;

  // The row comes first, so that the purge job finds the bytes of a write that a crash interrupted.
  await insertFile(context.pool, { key, mimeType, uploaderId: actor.userId, uploadedAt: context.getCurrentTime() });
  try {
    await context.fileStorage.writeFile(key, content);
  } catch (error) {
    await deleteUnreferencedFiles(context, [key]);
    throw error;
  }
  return { key, mimeType };
}

export async function openReadableFile(
  { pool, fileStorage }: ServerContext,
  actor: Actor,
  key: string,
): Promise<FileContent & { mimeType: FileMimeType }> {
  const file = isFileKey(key) ? await findFile(pool, key) : undefined;
  if (!file || !(await canReadFile(pool, actor, file))) throw new NotFoundError('File', key);
  const content = await fileStorage.openFile(key);
  if (!content) throw new NotFoundError('File', key);
  return { ...content, mimeType: file.mimeType };
}
