import { queryRows } from '../../db/query';
import { findConversationAccess } from '../conversations/queries';
import type { FileHolder } from '../files/FileHolder';

/** Whoever may read a message may read its image. */
export const messageImageHolder: FileHolder = {
  table: 'messages',
  keyColumn: 'image_key',
  async canReadFile(client, actor, key) {
    const rows = await queryRows<{ conversationId: string }>(
      client,
      'SELECT DISTINCT conversation_id AS "conversationId" FROM messages WHERE image_key = $1',
      [key],
    );
    for (const { conversationId } of rows) {
      if (await findConversationAccess(client, conversationId, actor.userId)) return true;
    }
    return false;
  },
};
