import { queryRows } from '../../db/query';
import type { FileHolder } from '../files/FileHolder';

import { canReadAnyRecord, type RecordOwner } from './access';

export const documentImageHolder: FileHolder = {
  table: 'identity_documents',
  keyColumn: 'image_key',
  async canReadFile(client, actor, key) {
    const owners = await queryRows<RecordOwner>(
      client,
      `SELECT tour_id AS "tourId", user_id AS "userId"
       FROM identity_documents JOIN tour_travellers ON tour_travellers.id = traveller_id
       WHERE image_key = $1`,
      [key],
    );
    return canReadAnyRecord(client, actor, owners);
  },
};
