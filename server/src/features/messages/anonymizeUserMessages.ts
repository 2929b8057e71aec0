import { executeStatement, queryRows, type DatabaseClient } from '../../db/query';

interface AnonymizedMessages {
  /** Send `tour:updated` for each after the commit, which makes the members' phones catch up. */
  tourIds: string[];
  /** Pass them to deleteUnreferencedFiles after the commit. */
  imageKeys: string[];
}

/**
 * Removes the sender and the image from each message of `userId`; a message without text becomes deleted.
 * Each takes a new sequence number, so that phones replace their stored copies.
 */
export async function anonymizeUserMessages(client: DatabaseClient, userId: string): Promise<AnonymizedMessages> {
  const conversations = await queryRows<{ tourId: string }>(
    client,
    `SELECT tour_id AS "tourId" FROM conversations
     WHERE id IN (SELECT conversation_id FROM messages WHERE sender_id = $1)
     ORDER BY id FOR NO KEY UPDATE`,
    [userId],
  );
  const images = await queryRows<{ key: string }>(
    client,
    'SELECT image_key AS key FROM messages WHERE sender_id = $1 AND image_key IS NOT NULL',
    [userId],
  );
  await executeStatement(
    client,
    `WITH changes AS (
       SELECT messages.id, conversation_id,
         last_sequence + row_number() OVER (PARTITION BY conversation_id ORDER BY created_sequence) AS sequence
       FROM messages JOIN conversations ON conversations.id = conversation_id
       WHERE sender_id = $1
     ), renumbered_conversations AS (
       UPDATE conversations SET last_sequence = latest.sequence
       FROM (SELECT conversation_id, max(sequence) AS sequence FROM changes GROUP BY conversation_id) latest
       WHERE id = latest.conversation_id
     )
     UPDATE messages
     SET sender_id = NULL, sender_role = NULL, image_key = NULL, is_deleted = (text = ''), sequence = changes.sequence
     FROM changes WHERE messages.id = changes.id`,
    [userId],
  );
  return { tourIds: conversations.map(({ tourId }) => tourId), imageKeys: images.map(({ key }) => key) };
}
