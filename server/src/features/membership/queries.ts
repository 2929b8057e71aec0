import type { Membership, StoredTourStatus } from '@qafila/domain';

import { queryRowPerKey, queryRows, type DatabaseClient } from '../../db/query';

export interface TourAccess {
  storedStatus: StoredTourStatus;
  revision: number;
  /** Null when the user is not a member. */
  membership: Membership | null;
}

export interface TourAccessKey {
  tourId: string;
  userId: string;
}

export function findTourAccesses(
  client: DatabaseClient,
  keys: readonly TourAccessKey[],
): Promise<(TourAccess | undefined)[]> {
  return queryRowPerKey(
    client,
    `SELECT status AS "storedStatus", revision,
       (SELECT json_build_object('role', role, 'canReviewDocs', can_review_docs)
        FROM tour_members WHERE tour_id = key."tourId" AND user_id = key."userId" LIMIT 1) AS membership
     FROM tours WHERE id = key."tourId"`,
    '"tourId" uuid, "userId" uuid',
    keys,
  );
}

export async function findTourAccess(
  client: DatabaseClient,
  tourId: string,
  userId: string,
): Promise<TourAccess | undefined> {
  const [access] = await findTourAccesses(client, [{ tourId, userId }]);
  return access;
}

export function listMemberships(client: DatabaseClient, userId: string): Promise<(Membership & { tourId: string })[]> {
  return queryRows(
    client,
    'SELECT tour_id AS "tourId", role, can_review_docs AS "canReviewDocs" FROM tour_members WHERE user_id = $1',
    [userId],
  );
}

export async function listMemberIds(client: DatabaseClient, tourId: string): Promise<string[]> {
  const rows = await queryRows<{ userId: string }>(
    client,
    'SELECT user_id AS "userId" FROM tour_members WHERE tour_id = $1',
    [tourId],
  );
  return rows.map(({ userId }) => userId);
}
