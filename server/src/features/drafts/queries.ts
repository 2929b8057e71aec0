import { executeStatement, type DatabaseClient } from '../../db/query';

interface TourCopy {
  sourceTourId: string;
  targetTourId: string;
  dayOffset: number;
}

/** Copies the programme, hotels, legs and prayers. Programme days are relative, so they need no shift. */
export async function copyTourContent(
  client: DatabaseClient,
  { sourceTourId, targetTourId, dayOffset }: TourCopy,
): Promise<void> {
  await executeStatement(
    client,
    `INSERT INTO programme_items (tour_id, day, time, title, place, lat, lng)
     SELECT $2, day, time, title, place, lat, lng FROM programme_items WHERE tour_id = $1`,
    [sourceTourId, targetTourId],
  );
  await executeStatement(
    client,
    `INSERT INTO hotels (tour_id, city, name, address, arabic_name, arabic_address, lat, lng, check_in, check_out)
     SELECT $2, city, name, address, arabic_name, arabic_address, lat, lng, check_in + $3::integer, check_out + $3::integer
     FROM hotels WHERE tour_id = $1`,
    [sourceTourId, targetTourId, dayOffset],
  );
  // An interval in days would follow the daylight saving time of the database's time zone.
  await executeStatement(
    client,
    `INSERT INTO transport_legs (tour_id, kind, carrier, number, origin, destination,
       depart_at, depart_offset_minutes, arrive_at, arrive_offset_minutes)
     SELECT $2, kind, carrier, number, origin, destination,
       depart_at + make_interval(hours => 24 * $3), depart_offset_minutes,
       arrive_at + make_interval(hours => 24 * $3), arrive_offset_minutes
     FROM transport_legs WHERE tour_id = $1`,
    [sourceTourId, targetTourId, dayOffset],
  );
  await executeStatement(
    client,
    `INSERT INTO rituals (tour_id, author_id, title, arabic, transliteration, translation, reference, audio_key, sort_order)
     SELECT $2, author_id, title, arabic, transliteration, translation, reference, audio_key, sort_order
     FROM rituals WHERE tour_id = $1`,
    [sourceTourId, targetTourId],
  );
}

export async function deleteTour(client: DatabaseClient, tourId: string): Promise<void> {
  await executeStatement(client, 'DELETE FROM tours WHERE id = $1', [tourId]);
}
