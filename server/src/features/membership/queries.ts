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

export interface TourMembership extends Membership {
  tourId: string;
}

export async function listMembershipsPerUser(
  client: DatabaseClient,
  userIds: readonly string[],
): Promise<TourMembership[][]> {
  const rows = await queryRowPerKey<{ memberships: TourMembership[] | null }>(
    client,
    `SELECT json_agg(json_build_object('tourId', tour_id, 'role', role, 'canReviewDocs', can_review_docs)) AS memberships
     FROM tour_members WHERE user_id = key."userId"`,
    '"userId" uuid',
    userIds.map((userId) => ({ userId })),
  );
  return rows.map((row) => row?.memberships ?? []);
}

export async function listMemberIds(client: DatabaseClient, tourId: string): Promise<string[]> {
  const rows = await queryRows<{ userId: string }>(
    client,
    'SELECT user_id AS "userId" FROM tour_members WHERE tour_id = $1',
    [tourId],
  );
  return rows.map(({ userId }) => userId);
}
