import { executeStatement } from '../../db/query';
import type { FileHolder } from '../files/FileHolder';

/** Every member of a tour may play its prayers. */
export const ritualAudioHolder: FileHolder = {
  table: 'rituals',
  keyColumn: 'audio_key',
  async canReadFile(client, actor, key) {
    const rowCount = await executeStatement(
      client,
      'SELECT FROM rituals JOIN tour_members USING (tour_id) WHERE audio_key = $1 AND user_id = $2 LIMIT 1',
      [key, actor.userId],
    );
    return rowCount > 0;
  },
};
