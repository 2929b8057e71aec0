import { listSharedFileOwners } from './queries';
import { canReadAnyRecord } from '../documents/access';
import type { FileHolder } from '../files/FileHolder';

export const sharedFileHolder: FileHolder = {
  table: 'shared_files',
  keyColumn: 'file_key',
  canReadFile: async (client, actor, key) => canReadAnyRecord(client, actor, await listSharedFileOwners(client, key)),
};
