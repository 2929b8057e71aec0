import type { DatabaseClient } from '../../db/query';
import type { Actor } from '../auth/Actor';

/** A kind of record that holds file keys. */
export interface FileHolder {
  table: string;
  /** An indexed column declared as `text REFERENCES files`. */
  keyColumn: string;
  /** Returns true when `actor` may see a record of this kind that holds `key`. */
  canReadFile: (client: DatabaseClient, actor: Pick<Actor, 'userId'>, key: string) => Promise<boolean>;
}
