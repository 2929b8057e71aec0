import { executeStatement, queryRows, type DatabaseClient } from '../../db/query';

/** The tours whose content holds the name, phone or id of user $1. */
const REFERENCING_TOUR_IDS = `SELECT tour_id FROM tour_staff WHERE user_id = $1
  UNION SELECT tour_id FROM announcements WHERE author_id = $1
  UNION SELECT tour_id FROM rituals WHERE author_id = $1`;

/**
 * Locks the tours that reference the user or have their join request, and returns the ids. Locking in id order
 * keeps two such transactions from deadlocking.
 */
export async function lockUserTours(client: DatabaseClient, userId: string): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    client,
    `SELECT id FROM tours
     WHERE id IN (${REFERENCING_TOUR_IDS} UNION SELECT tour_id FROM join_requests WHERE user_id = $1)
     ORDER BY id FOR NO KEY UPDATE`,
    [userId],
  );
  return rows.map(({ id }) => id);
}

/** Increments the revision of each tour whose content references the user. Call after lockUserTours. */
export async function incrementUserTourRevisions(client: DatabaseClient, userId: string): Promise<void> {
  await executeStatement(client, `UPDATE tours SET revision = revision + 1 WHERE id IN (${REFERENCING_TOUR_IDS})`, [
    userId,
  ]);
}
