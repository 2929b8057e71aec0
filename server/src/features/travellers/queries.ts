import type { JoinRequest, Traveller } from '@qafila/domain';

import { executeStatement, queryOptionalRow, queryRows, type DatabaseClient } from '../../db/query';

export const TRAVELLER_COLUMNS = `tour_travellers.id, tour_travellers.tour_id AS "tourId", user_id AS "userId",
  account_holder_name AS "accountHolderName", seat_index AS "seatIndex", tour_travellers.full_name AS "fullName"`;

/** Keeps each party together, with its account holder first. */
export const TRAVELLER_ORDER = 'account_holder_name, user_id, seat_index';

export async function insertTravellers(client: DatabaseClient, request: JoinRequest): Promise<void> {
  await executeStatement(
    client,
    'INSERT INTO travellers (request_id, seat_index) SELECT $1, generate_series(0, $2::integer)',
    [request.id, request.companions],
  );
}

export function findTraveller(client: DatabaseClient, travellerId: string): Promise<Traveller | undefined> {
  return queryOptionalRow(client, `SELECT ${TRAVELLER_COLUMNS} FROM tour_travellers WHERE id = $1`, [travellerId]);
}

/** Returns the party of `accountHolderId`, or every party when it is null. */
export function listTravellers(
  client: DatabaseClient,
  tourId: string,
  accountHolderId: string | null,
): Promise<Traveller[]> {
  return queryRows(
    client,
    `SELECT ${TRAVELLER_COLUMNS} FROM tour_travellers
     WHERE tour_id = $1 AND ($2::uuid IS NULL OR user_id = $2)
     ORDER BY ${TRAVELLER_ORDER}`,
    [tourId, accountHolderId],
  );
}

export async function updateCompanionName(
  client: DatabaseClient,
  travellerId: string,
  fullName: string,
): Promise<void> {
  await executeStatement(client, 'UPDATE travellers SET companion_name = $2 WHERE id = $1', [travellerId, fullName]);
}
