import type { RoomAssignment, RosterParty } from '@qafila/domain';

import { executeStatement, queryOptionalRow, queryRows, type DatabaseClient } from '../../db/query';
import { NotFoundError } from '../../errors';
import { TRAVELLER_COLUMNS } from '../travellers/queries';

const ROOM_COLUMNS = 'hotel_id AS "hotelId", room_number AS "roomNumber"';

export function listParties(client: DatabaseClient, tourId: string): Promise<RosterParty[]> {
  return queryRows(
    client,
    `SELECT users.id AS "userId", users.full_name AS "fullName", phone, note,
       (SELECT json_agg(traveller ORDER BY "seatIndex")
        FROM (SELECT ${TRAVELLER_COLUMNS} FROM tour_travellers WHERE request_id = join_requests.id) traveller
       ) AS travellers,
       (SELECT coalesce(json_agg(room), '[]')
        FROM (SELECT ${ROOM_COLUMNS} FROM room_assignments WHERE request_id = join_requests.id) room
       ) AS rooms
     FROM join_requests JOIN users ON users.id = user_id
     WHERE tour_id = $1 AND status = 'approved'
     ORDER BY users.id`,
    [tourId],
  );
}

export function listUserRooms(client: DatabaseClient, tourId: string, userId: string): Promise<RoomAssignment[]> {
  return queryRows(
    client,
    `SELECT ${ROOM_COLUMNS} FROM room_assignments JOIN join_requests ON join_requests.id = request_id
     WHERE tour_id = $1 AND user_id = $2 AND status = 'approved'`,
    [tourId, userId],
  );
}

/** The lock prevents the hotel's deletion until the transaction ends. */
export async function lockHotel(client: DatabaseClient, tourId: string, hotelId: string): Promise<void> {
  const rowCount = await executeStatement(client, 'SELECT FROM hotels WHERE tour_id = $1 AND id = $2 FOR KEY SHARE', [
    tourId,
    hotelId,
  ]);
  if (rowCount === 0) throw new NotFoundError('Hotel', hotelId);
}

/** Returns the request's id. The lock prevents its deletion until the transaction ends. */
export async function lockApprovedRequest(client: DatabaseClient, tourId: string, userId: string): Promise<string> {
  const request = await queryOptionalRow<{ id: string }>(
    client,
    `SELECT id FROM join_requests WHERE tour_id = $1 AND user_id = $2 AND status = 'approved' FOR KEY SHARE`,
    [tourId, userId],
  );
  if (!request) throw new NotFoundError('Party', userId);
  return request.id;
}

export async function upsertRoom(client: DatabaseClient, requestId: string, room: RoomAssignment): Promise<void> {
  await executeStatement(
    client,
    `INSERT INTO room_assignments (request_id, hotel_id, room_number) VALUES ($1, $2, $3)
     ON CONFLICT (request_id, hotel_id) DO UPDATE SET room_number = excluded.room_number`,
    [requestId, room.hotelId, room.roomNumber],
  );
}

export async function deleteRoom(client: DatabaseClient, requestId: string, hotelId: string): Promise<void> {
  await executeStatement(client, 'DELETE FROM room_assignments WHERE request_id = $1 AND hotel_id = $2', [
    requestId,
    hotelId,
  ]);
}
