import type { JoinRequest, JoinRequestInput, ReceivedJoinRequest, TourSummary } from '@qafila/domain';

import { queryOptionalRow, queryRow, queryRows, type DatabaseClient } from '../../db/query';
import { TOUR_SUMMARY_COLUMNS, type Stored } from '../tours/storedTour';

const REQUEST_COLUMNS = `join_requests.id, tour_id AS "tourId", user_id AS "userId", companions, note,
  join_requests.status, reason, join_requests.created_at AS "createdAt", decided_at AS "decidedAt"`;

export function findRequest(client: DatabaseClient, requestId: string): Promise<JoinRequest | undefined> {
  return queryOptionalRow(client, `SELECT ${REQUEST_COLUMNS} FROM join_requests WHERE id = $1`, [requestId]);
}

export function lockRequest(client: DatabaseClient, requestId: string): Promise<JoinRequest | undefined> {
  return queryOptionalRow(client, `SELECT ${REQUEST_COLUMNS} FROM join_requests WHERE id = $1 FOR NO KEY UPDATE`, [
    requestId,
  ]);
}

export function listUserRequests(
  client: DatabaseClient,
  userId: string,
): Promise<(JoinRequest & { tour: Stored<TourSummary> })[]> {
  return queryRows(
    client,
    `SELECT ${REQUEST_COLUMNS},
       (SELECT to_json(tour) FROM (SELECT ${TOUR_SUMMARY_COLUMNS} FROM tours WHERE tours.id = tour_id) tour) AS tour
     FROM join_requests WHERE user_id = $1
     ORDER BY created_at DESC`,
    [userId],
  );
}

/** Oldest first, which is the order of the queue. */
export function listTourRequests(client: DatabaseClient, tourId: string): Promise<ReceivedJoinRequest[]> {
  return queryRows(
    client,
    `SELECT ${REQUEST_COLUMNS}, json_build_object('fullName', full_name, 'email', email, 'phone', phone) AS applicant
     FROM join_requests JOIN users ON users.id = user_id
     WHERE tour_id = $1
     ORDER BY join_requests.created_at`,
    [tourId],
  );
}

/** Returns undefined when the user already has a blocking request for the tour. */
export function insertRequest(
  client: DatabaseClient,
  request: JoinRequestInput & Pick<JoinRequest, 'tourId' | 'userId'>,
  now: Date,
): Promise<JoinRequest | undefined> {
  return queryOptionalRow(
    client,
    `INSERT INTO join_requests (tour_id, user_id, companions, note, created_at) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT DO NOTHING
     RETURNING ${REQUEST_COLUMNS}`,
    [request.tourId, request.userId, request.companions, request.note, now],
  );
}

export function updateRequestStatus(
  client: DatabaseClient,
  { id, status, reason }: Pick<JoinRequest, 'id' | 'status' | 'reason'>,
  now: Date,
): Promise<JoinRequest> {
  return queryRow(
    client,
    `UPDATE join_requests SET status = $2, reason = $3, decided_at = $4 WHERE id = $1 RETURNING ${REQUEST_COLUMNS}`,
    [id, status, reason, now],
  );
}
