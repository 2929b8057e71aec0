import type { RitualContent, RitualInput } from '@qafila/domain';

import { queryOptionalRow, queryRow, type DatabaseClient } from '../../db/query';
import { NotFoundError } from '../../errors';
import type { TourItemIds } from '../../plugins/validation';

export const RITUAL_COLUMNS = `id, tour_id AS "tourId", author_id AS "authorId", title, arabic, transliteration,
  translation, sort_order AS "order"`;

/** Appends the prayer to the tour's list. */
export function insertRitual(
  client: DatabaseClient,
  ritual: RitualInput & { tourId: string; authorId: string },
): Promise<RitualContent> {
  return queryRow(
    client,
    `INSERT INTO rituals (tour_id, author_id, title, arabic, transliteration, translation, sort_order)
     VALUES ($1, $2, $3, $4, $5, $6, (SELECT coalesce(max(sort_order), 0) + 1 FROM rituals WHERE tour_id = $1))
     RETURNING ${RITUAL_COLUMNS}`,
    [ritual.tourId, ritual.authorId, ritual.title, ritual.arabic, ritual.transliteration, ritual.translation],
  );
}

export async function updateRitual(
  client: DatabaseClient,
  { tourId, itemId }: TourItemIds,
  ritual: RitualInput,
): Promise<RitualContent> {
  const updatedRitual = await queryOptionalRow<RitualContent>(
    client,
    `UPDATE rituals SET (title, arabic, transliteration, translation) = ($3, $4, $5, $6)
     WHERE tour_id = $1 AND id = $2
     RETURNING ${RITUAL_COLUMNS}`,
    [tourId, itemId, ritual.title, ritual.arabic, ritual.transliteration, ritual.translation],
  );
  if (!updatedRitual) throw new NotFoundError('RitualContent', itemId);
  return updatedRitual;
}
