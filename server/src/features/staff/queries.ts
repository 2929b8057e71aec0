import type { StaffAssignmentInput } from '@qafila/domain';

import { executeStatement, type DatabaseClient } from '../../db/query';
import { NotFoundError } from '../../errors';

/** Requires a join with `users`. */
export const STAFF_COLUMNS = `user_id AS "userId", full_name AS "fullName", phone, staff_role AS "staffRole",
  can_review_docs AS "canReviewDocs"`;

export interface TourUserIds {
  tourId: string;
  userId: string;
}

export async function upsertStaffAssignment(
  client: DatabaseClient,
  { tourId, userId }: TourUserIds,
  { staffRole, canReviewDocs }: StaffAssignmentInput,
): Promise<void> {
  await executeStatement(
    client,
    `INSERT INTO tour_staff (tour_id, user_id, staff_role, can_review_docs) VALUES ($1, $2, $3, $4)
     ON CONFLICT (tour_id, user_id) DO UPDATE SET staff_role = $3, can_review_docs = $4`,
    [tourId, userId, staffRole, canReviewDocs],
  );
}

export async function deleteStaffAssignment(client: DatabaseClient, { tourId, userId }: TourUserIds): Promise<void> {
  const rowCount = await executeStatement(client, 'DELETE FROM tour_staff WHERE tour_id = $1 AND user_id = $2', [
    tourId,
    userId,
  ]);
  if (rowCount === 0) throw new NotFoundError('TourStaff', userId);
}

export async function deleteUserAssignments(client: DatabaseClient, userId: string): Promise<void> {
  await executeStatement(client, 'DELETE FROM tour_staff WHERE user_id = $1', [userId]);
}
