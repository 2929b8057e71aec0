import type { FileMimeType } from '@qafila/domain';

import type { DatabaseClient } from '../../db/query';
import { ApiError, NotFoundError } from '../../errors';
import type { Actor } from '../auth/Actor';

import { canReadFile } from './canReadFile';
import { lockFile, markFileAttached } from './queries';

/**
 * Call in the transaction that stores `key` in a record, unless the record already holds that key. It throws unless
 * `actor` uploaded the file and may still read it, so that nobody gains access to a file by attaching its key.
 */
export async function attachFile(
  client: DatabaseClient,
  actor: Pick<Actor, 'userId'>,
  key: string,
  allowedMimeTypes: readonly FileMimeType[],
): Promise<{ mimeType: FileMimeType }> {
  const file = await lockFile(client, key);
  if (file?.uploaderId !== actor.userId || !(await canReadFile(client, actor, file))) {
    throw new NotFoundError('File', key);
  }
  if (!allowedMimeTypes.includes(file.mimeType)) {
    throw new ApiError(
      415,
      'UNSUPPORTED_MEDIA_TYPE',
      `key=${key} has mimeType=${file.mimeType}, expected one of ${allowedMimeTypes.join(', ')}`,
    );
  }
  await markFileAttached(client, key);
  return file;
}
