import type { Hotel, HotelInput } from '@qafila/domain';

import { queryOptionalRow, queryRow, type DatabaseClient } from '../../db/query';
import { NotFoundError } from '../../errors';
import type { TourItemIds } from '../../plugins/validation';

export const HOTEL_COLUMNS = `id, tour_id AS "tourId", city, name, address, arabic_name AS "arabicName",
  arabic_address AS "arabicAddress", check_in AS "checkIn", check_out AS "checkOut", lat, lng`;

const INPUT_COLUMNS = 'city, name, address, arabic_name, arabic_address, check_in, check_out, lat, lng';

function getInputValues(hotel: HotelInput): unknown[] {
  const { city, name, address, arabicName, arabicAddress, checkIn, checkOut, lat, lng } = hotel;
  return [city, name, address, arabicName, arabicAddress, checkIn, checkOut, lat, lng];
}

export function insertHotel(client: DatabaseClient, tourId: string, hotel: HotelInput): Promise<Hotel> {
  return queryRow(
    client,
    `INSERT INTO hotels (tour_id, ${INPUT_COLUMNS}) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
     RETURNING ${HOTEL_COLUMNS}`,
    [tourId, ...getInputValues(hotel)],
  );
}

export async function updateHotel(
  client: DatabaseClient,
  { tourId, itemId }: TourItemIds,
  hotel: HotelInput,
): Promise<Hotel> {
  const updatedHotel = await queryOptionalRow<Hotel>(
    client,
    `UPDATE hotels SET (${INPUT_COLUMNS}) = ($3, $4, $5, $6, $7, $8, $9, $10, $11)
     WHERE tour_id = $1 AND id = $2
     RETURNING ${HOTEL_COLUMNS}`,
    [tourId, itemId, ...getInputValues(hotel)],
  );
  if (!updatedHotel) throw new NotFoundError('Hotel', itemId);
  return updatedHotel;
}
