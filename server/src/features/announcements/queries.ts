import type { Announcement, AnnouncementInput } from '@qafila/domain';

import { queryOptionalRow, queryRow, type DatabaseClient } from '../../db/query';
import { NotFoundError } from '../../errors';
import type { TourItemIds } from '../../plugins/validation';

export const ANNOUNCEMENT_COLUMNS = `id, tour_id AS "tourId", author_id AS "authorId",
  (SELECT full_name FROM users WHERE users.id = author_id) AS "authorName",
  title, body, format_instant(created_at) AS "createdAt"`;

export async function isAnnouncementStored(client: DatabaseClient, announcementId: string): Promise<boolean> {
  return (await queryOptionalRow(client, 'SELECT id FROM announcements WHERE id = $1', [announcementId])) !== undefined;
}

export function insertAnnouncement(
  client: DatabaseClient,
  announcement: AnnouncementInput & { tourId: string; authorId: string },
  now: Date,
): Promise<Announcement> {
  return queryRow(
    client,
    `INSERT INTO announcements (id, tour_id, author_id, title, body, created_at)
     VALUES (coalesce($1, gen_random_uuid()), $2, $3, $4, $5, $6)
     RETURNING ${ANNOUNCEMENT_COLUMNS}`,
    [announcement.id, announcement.tourId, announcement.authorId, announcement.title, announcement.body, now],
  );
}

export async function updateAnnouncement(
  client: DatabaseClient,
  { tourId, itemId }: TourItemIds,
  { title, body }: AnnouncementInput,
): Promise<Announcement> {
  const announcement = await queryOptionalRow<Announcement>(
    client,
    `UPDATE announcements SET title = $3, body = $4 WHERE tour_id = $1 AND id = $2 RETURNING ${ANNOUNCEMENT_COLUMNS}`,
    [tourId, itemId, title, body],
  );
  if (!announcement) throw new NotFoundError('Announcement', itemId);
  return announcement;
}
