import { LIMITS, type TourContent } from '@qafila/domain';

import { executeStatement, queryOptionalRow, queryRow, type DatabaseClient } from '../../db/query';
import { ConflictError, NotFoundError } from '../../errors';
import type { TourItemIds } from '../../plugins/validation';
import { ANNOUNCEMENT_COLUMNS } from '../announcements/queries';
import { HOTEL_COLUMNS } from '../hotels/queries';
import { LEG_COLUMNS } from '../legs/queries';
import { PROGRAMME_ITEM_COLUMNS } from '../programme/queries';
import { RITUAL_COLUMNS } from '../rituals/queries';
import { STAFF_COLUMNS } from '../staff/queries';

export type ContentTable = 'programme_items' | 'hotels' | 'transport_legs' | 'announcements' | 'rituals';

function buildListSubquery(columns: string, source: string, sortKey: string): string {
  return `to_json(ARRAY(
    SELECT to_json(item) FROM (SELECT ${columns} FROM ${source} WHERE tour_id = $1 ORDER BY ${sortKey}) item
  ))`;
}

// One statement reads one snapshot, so the lists always match the revision.
const SELECT_CONTENT = `SELECT revision,
  ${buildListSubquery(PROGRAMME_ITEM_COLUMNS, 'programme_items', 'day, time, id')} AS programme,
  ${buildListSubquery(HOTEL_COLUMNS, 'hotels', 'check_in, id')} AS hotels,
  ${buildListSubquery(LEG_COLUMNS, 'transport_legs', 'depart_at, id')} AS legs,
  ${buildListSubquery(ANNOUNCEMENT_COLUMNS, 'announcements', 'created_at DESC, id')} AS announcements,
  ${buildListSubquery(RITUAL_COLUMNS, 'rituals', 'sort_order, id')} AS rituals,
  ${buildListSubquery(STAFF_COLUMNS, 'tour_staff JOIN users ON users.id = user_id', `staff_role <> 'leader', full_name`)} AS staff
  FROM tours WHERE id = $1`;

export async function getTourContent(client: DatabaseClient, tourId: string): Promise<TourContent> {
  const content = await queryOptionalRow<TourContent>(client, SELECT_CONTENT, [tourId]);
  if (!content) throw new NotFoundError('Tour', tourId);
  return content;
}

/** Call before an insert, under the tour's row lock. */
export async function assertItemCapacity(client: DatabaseClient, table: ContentTable, tourId: string): Promise<void> {
  const { rowCount } = await queryRow<{ rowCount: number }>(
    client,
    `SELECT count(*) AS "rowCount" FROM ${table} WHERE tour_id = $1`,
    [tourId],
  );
  if (rowCount >= LIMITS.contentItemCount) {
    throw new ConflictError(
      'ITEM_LIMIT_EXCEEDED',
      `${table} of tourId=${tourId} are at limit=${LIMITS.contentItemCount}`,
    );
  }
}

export async function deleteContentRow(
  client: DatabaseClient,
  table: ContentTable,
  { tourId, itemId }: TourItemIds,
): Promise<void> {
  const rowCount = await executeStatement(client, `DELETE FROM ${table} WHERE tour_id = $1 AND id = $2`, [
    tourId,
    itemId,
  ]);
  if (rowCount === 0) throw new NotFoundError(table, itemId);
}
