import { canReadAnyRecord } from '../documents/access';
import type { FileHolder } from '../files/FileHolder';

import { listSharedFileOwners } from './queries';

export const sharedFileHolder: FileHolder = {
  table: 'shared_files',
  keyColumn: 'file_key',
  canReadFile: async (client, actor, key) => canReadAnyRecord(client, actor, await listSharedFileOwners(client, key)),
};
