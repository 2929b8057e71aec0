import type { Agency, AgencyMember } from '@qafila/domain';

import { queryRow, queryRows, type DatabaseClient } from '../../db/query';

const AGENCY_COLUMNS = 'id, name, contact_phone AS "contactPhone"';

export function insertAgency(client: DatabaseClient, agency: Omit<Agency, 'id'>): Promise<Agency> {
  return queryRow(client, `INSERT INTO agencies (name, contact_phone) VALUES ($1, $2) RETURNING ${AGENCY_COLUMNS}`, [
    agency.name,
    agency.contactPhone,
  ]);
}

export function getAgency(client: DatabaseClient, agencyId: string): Promise<Agency> {
  return queryRow(client, `SELECT ${AGENCY_COLUMNS} FROM agencies WHERE id = $1`, [agencyId]);
}

/** Serialises changes to the agency's fields and the removal of members. Lock order is agency, user, tours. */
export function lockAgency(client: DatabaseClient, agencyId: string): Promise<Agency> {
  return queryRow(client, `SELECT ${AGENCY_COLUMNS} FROM agencies WHERE id = $1 FOR NO KEY UPDATE`, [agencyId]);
}

export function updateAgencyFields(client: DatabaseClient, { id, name, contactPhone }: Agency): Promise<Agency> {
  return queryRow(
    client,
    `UPDATE agencies SET name = $2, contact_phone = $3 WHERE id = $1 RETURNING ${AGENCY_COLUMNS}`,
    [id, name, contactPhone],
  );
}

export function listAgencyMembers(client: DatabaseClient, agencyId: string): Promise<AgencyMember[]> {
  return queryRows(
    client,
    `SELECT id, full_name AS "fullName", email, phone, role FROM users WHERE agency_id = $1
     ORDER BY role <> 'admin', full_name, id`,
    [agencyId],
  );
}
