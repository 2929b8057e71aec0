import type { RitualContent, RitualInput } from '@qafila/domain';

import { executeStatement, queryOptionalRow, queryRow, queryRows, type DatabaseClient } from '../../db/query';
import { NotFoundError } from '../../errors';
import type { TourItemIds } from '../../plugins/validation';

export const RITUAL_COLUMNS = `id, tour_id AS "tourId", author_id AS "authorId", title, arabic, transliteration,
  translation, reference, audio_key AS "audioKey", sort_order AS "order"`;

function getInputValues(ritual: RitualInput): unknown[] {
  return [ritual.title, ritual.arabic, ritual.transliteration, ritual.translation, ritual.reference, ritual.audioKey];
}

export function listRituals(client: DatabaseClient, tourId: string): Promise<RitualContent[]> {
  return queryRows(client, `SELECT ${RITUAL_COLUMNS} FROM rituals WHERE tour_id = $1 ORDER BY sort_order, id`, [
    tourId,
  ]);
}

export async function updateRitualOrder(client: DatabaseClient, orderedIds: string[]): Promise<void> {
  await executeStatement(client, 'UPDATE rituals SET sort_order = array_position($1::uuid[], id) WHERE id = ANY($1)', [
    orderedIds,
  ]);
}

export async function isAudioKeyInTour(client: DatabaseClient, tourId: string, audioKey: string): Promise<boolean> {
  const sql = 'SELECT FROM rituals WHERE tour_id = $1 AND audio_key = $2';
  return (await queryOptionalRow(client, sql, [tourId, audioKey])) !== undefined;
}

/** Appends the prayer to the tour's list. */
export function insertRitual(
  client: DatabaseClient,
  ritual: RitualInput & { tourId: string; authorId: string },
): Promise<RitualContent> {
  return queryRow(
    client,
    `INSERT INTO rituals (tour_id, author_id, title, arabic, transliteration, translation, reference, audio_key, sort_order)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, (SELECT coalesce(max(sort_order), 0) + 1 FROM rituals WHERE tour_id = $1))
     RETURNING ${RITUAL_COLUMNS}`,
    [ritual.tourId, ritual.authorId, ...getInputValues(ritual)],
  );
}

export async function updateRitual(
  client: DatabaseClient,
  { tourId, itemId }: TourItemIds,
  ritual: RitualInput,
): Promise<RitualContent> {
  const updatedRitual = await queryOptionalRow<RitualContent>(
    client,
    `UPDATE rituals SET (title, arabic, transliteration, translation, reference, audio_key) = ($3, $4, $5, $6, $7, $8)
     WHERE tour_id = $1 AND id = $2
     RETURNING ${RITUAL_COLUMNS}`,
    [tourId, itemId, ...getInputValues(ritual)],
  );
  if (!updatedRitual) throw new NotFoundError('RitualContent', itemId);
  return updatedRitual;
}
