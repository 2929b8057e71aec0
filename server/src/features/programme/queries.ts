import type { ProgrammeItem, ProgrammeItemInput } from '@qafila/domain';

import { queryOptionalRow, queryRow, type DatabaseClient } from '../../db/query';
import { NotFoundError } from '../../errors';
import type { TourItemIds } from '../../plugins/validation';

export const PROGRAMME_ITEM_COLUMNS = `id, tour_id AS "tourId", day, to_char(time, 'HH24:MI') AS time, title, place, lat, lng`;

function getInputValues(item: ProgrammeItemInput): unknown[] {
  return [item.day, item.time, item.title, item.place, item.lat, item.lng];
}

export function insertProgrammeItem(
  client: DatabaseClient,
  tourId: string,
  item: ProgrammeItemInput,
): Promise<ProgrammeItem> {
  return queryRow(
    client,
    `INSERT INTO programme_items (tour_id, day, time, title, place, lat, lng) VALUES ($1, $2, $3, $4, $5, $6, $7)
     RETURNING ${PROGRAMME_ITEM_COLUMNS}`,
    [tourId, ...getInputValues(item)],
  );
}

export async function updateProgrammeItem(
  client: DatabaseClient,
  { tourId, itemId }: TourItemIds,
  item: ProgrammeItemInput,
): Promise<ProgrammeItem> {
  const updatedItem = await queryOptionalRow<ProgrammeItem>(
    client,
    `UPDATE programme_items SET (day, time, title, place, lat, lng) = ($3, $4, $5, $6, $7, $8)
     WHERE tour_id = $1 AND id = $2
     RETURNING ${PROGRAMME_ITEM_COLUMNS}`,
    [tourId, itemId, ...getInputValues(item)],
  );
  if (!updatedItem) throw new NotFoundError('ProgrammeItem', itemId);
  return updatedItem;
}

/** Returns 0 for an empty programme. */
export async function getLastProgrammeDay(client: DatabaseClient, tourId: string): Promise<number> {
  const { lastDay } = await queryRow<{ lastDay: number }>(
    client,
    'SELECT coalesce(max(day), 0) AS "lastDay" FROM programme_items WHERE tour_id = $1',
    [tourId],
  );
  return lastDay;
}
