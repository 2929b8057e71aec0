import type { DatabaseClient } from '../../db/query';
import type { Actor } from '../auth/Actor';

import { FILE_HOLDERS } from './fileHolders';
import type { FileRecord } from './queries';

/** A file is its uploader's until it is first attached. From then on, only the records that hold it give access. */
export async function canReadFile(
  client: DatabaseClient,
  actor: Pick<Actor, 'userId'>,
  file: FileRecord,
): Promise<boolean> {
  if (!file.wasAttached) return file.uploaderId === actor.userId;
  for (const holder of FILE_HOLDERS) {
    if (await holder.canReadFile(client, actor, file.key)) return true;
  }
  return false;
}
