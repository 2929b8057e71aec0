import {
  normalizeSearchText,
  type MemberTour,
  type StoredTourStatus,
  type Tour,
  type TourDetail,
  type TourInput,
} from '@qafila/domain';

import { executeStatement, queryOptionalRow, queryRow, queryRows, type DatabaseClient } from '../../db/query';
import { NotFoundError } from '../../errors';
import { LEG_TIMES_SUBQUERY } from '../legs/queries';

import { TOUR_COLUMNS, type Stored } from './storedTour';

const SELECT_TOUR = `SELECT ${TOUR_COLUMNS} FROM tours JOIN agencies ON agencies.id = tours.agency_id WHERE tours.id = $1`;

function getInputValues(tour: TourInput): unknown[] {
  return [
    tour.title,
    tour.description,
    tour.startDate,
    tour.endDate,
    tour.departureCity,
    normalizeSearchText(tour.departureCity),
    tour.quota,
    tour.priceText,
  ];
}

export async function getTour(client: DatabaseClient, tourId: string): Promise<Stored<Tour>> {
  const tour = await queryOptionalRow<Stored<Tour>>(client, SELECT_TOUR, [tourId]);
  if (!tour) throw new NotFoundError('Tour', tourId);
  return tour;
}

/** Serialises changes to a tour's seats and content. Take this lock before any other row lock of the tour. */
export async function lockTour(client: DatabaseClient, tourId: string): Promise<Stored<Tour>> {
  const tour = await queryOptionalRow<Stored<Tour>>(client, `${SELECT_TOUR} FOR NO KEY UPDATE OF tours`, [tourId]);
  if (!tour) throw new NotFoundError('Tour', tourId);
  return tour;
}

export function getHotelsAndItinerary(
  client: DatabaseClient,
  tourId: string,
): Promise<Pick<TourDetail, 'hotels' | 'itinerary'>> {
  return queryRow(
    client,
    `SELECT
       (SELECT coalesce(json_agg(hotel ORDER BY "checkIn", id), '[]') FROM (
          SELECT id, city, name, check_in AS "checkIn", check_out AS "checkOut" FROM hotels WHERE tour_id = $1
        ) hotel) AS hotels,
       (SELECT coalesce(json_agg(itinerary_day ORDER BY day), '[]') FROM (
          SELECT day, array_agg(title ORDER BY time, id) AS titles FROM programme_items WHERE tour_id = $1 GROUP BY day
        ) itinerary_day) AS itinerary`,
    [tourId],
  );
}

export function listMemberTours(client: DatabaseClient, userId: string): Promise<Stored<MemberTour>[]> {
  return queryRows(
    client,
    `SELECT ${TOUR_COLUMNS},
       json_build_object('role', members.role, 'canReviewDocs', members.can_review_docs) AS membership,
       ${LEG_TIMES_SUBQUERY} AS "legTimes",
       (SELECT count(*) FROM join_requests
        WHERE tour_id = tours.id AND status = 'pending' AND members.role <> 'pilgrim') AS "pendingRequestCount"
     FROM tour_members members
     JOIN tours ON tours.id = members.tour_id
     JOIN agencies ON agencies.id = tours.agency_id
     WHERE members.user_id = $1
     ORDER BY tours.start_date, tours.id`,
    [userId],
  );
}

/** Inserts a draft and returns its id. */
export async function insertTour(client: DatabaseClient, agencyId: string, tour: TourInput): Promise<string> {
  const { id } = await queryRow<{ id: string }>(
    client,
    `INSERT INTO tours
       (agency_id, title, description, start_date, end_date, departure_city, departure_city_key, quota, price_text)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     RETURNING id`,
    [agencyId, ...getInputValues(tour)],
  );
  return id;
}

export async function updateTourFields(client: DatabaseClient, tourId: string, tour: TourInput): Promise<void> {
  await executeStatement(
    client,
    `UPDATE tours
     SET (title, description, start_date, end_date, departure_city, departure_city_key, quota, price_text)
       = ($2, $3, $4, $5, $6, $7, $8, $9)
     WHERE id = $1`,
    [tourId, ...getInputValues(tour)],
  );
}

export async function updateTourStatus(
  client: DatabaseClient,
  tourId: string,
  status: StoredTourStatus,
): Promise<void> {
  await executeStatement(client, 'UPDATE tours SET status = $2 WHERE id = $1', [tourId, status]);
}

/** A negative `seatCount` frees seats. */
export async function incrementApprovedCount(client: DatabaseClient, tourId: string, seatCount: number): Promise<void> {
  await executeStatement(client, 'UPDATE tours SET approved_count = approved_count + $2 WHERE id = $1', [
    tourId,
    seatCount,
  ]);
}

export async function incrementRevision(client: DatabaseClient, tourId: string): Promise<void> {
  await executeStatement(client, 'UPDATE tours SET revision = revision + 1 WHERE id = $1', [tourId]);
}
