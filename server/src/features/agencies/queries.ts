import type { Agency } from '@qafila/domain';

import { queryRow, type DatabaseClient } from '../../db/query';

export function insertAgency(client: DatabaseClient, agency: Omit<Agency, 'id'>): Promise<Agency> {
  return queryRow(
    client,
    'INSERT INTO agencies (name, contact_phone) VALUES ($1, $2) RETURNING id, name, contact_phone AS "contactPhone"',
    [agency.name, agency.contactPhone],
  );
}
