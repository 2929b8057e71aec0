import { parseOffsetDateTime, type TransportLeg, type TransportLegInput } from '@qafila/domain';

import { queryOptionalRow, queryRow, type DatabaseClient } from '../../db/query';
import { NotFoundError } from '../../errors';
import type { TourItemIds } from '../../plugins/validation';

const LEG_TIME_COLUMNS = `format_offset_date_time(depart_at, depart_offset_minutes) AS "departAt",
  format_offset_date_time(arrive_at, arrive_offset_minutes) AS "arriveAt"`;

export const LEG_COLUMNS = `id, tour_id AS "tourId", kind, carrier, number, origin AS "from", destination AS "to",
  ${LEG_TIME_COLUMNS}`;

/** A JSON array of the LegTimes of the outer query's `tours` row. */
export const LEG_TIMES_SUBQUERY = `(SELECT coalesce(json_agg(leg), '[]') FROM (
  SELECT ${LEG_TIME_COLUMNS} FROM transport_legs WHERE tour_id = tours.id ORDER BY depart_at
) leg)`;

const INPUT_COLUMNS = `kind, carrier, number, origin, destination,
  depart_at, depart_offset_minutes, arrive_at, arrive_offset_minutes`;

function getInputValues(leg: TransportLegInput): unknown[] {
  const departOffset = parseOffsetDateTime(leg.departAt).utcOffsetMinutes;
  const arriveOffset = parseOffsetDateTime(leg.arriveAt).utcOffsetMinutes;
  return [leg.kind, leg.carrier, leg.number, leg.from, leg.to, leg.departAt, departOffset, leg.arriveAt, arriveOffset];
}

export function insertLeg(client: DatabaseClient, tourId: string, leg: TransportLegInput): Promise<TransportLeg> {
  return queryRow(
    client,
    `INSERT INTO transport_legs (tour_id, ${INPUT_COLUMNS}) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
     RETURNING ${LEG_COLUMNS}`,
    [tourId, ...getInputValues(leg)],
  );
}

export async function updateLeg(
  client: DatabaseClient,
  { tourId, itemId }: TourItemIds,
  leg: TransportLegInput,
): Promise<TransportLeg> {
  const updatedLeg = await queryOptionalRow<TransportLeg>(
    client,
    `UPDATE transport_legs SET (${INPUT_COLUMNS}) = ($3, $4, $5, $6, $7, $8, $9, $10, $11)
     WHERE tour_id = $1 AND id = $2
     RETURNING ${LEG_COLUMNS}`,
    [tourId, itemId, ...getInputValues(leg)],
  );
  if (!updatedLeg) throw new NotFoundError('TransportLeg', itemId);
  return updatedLeg;
}
