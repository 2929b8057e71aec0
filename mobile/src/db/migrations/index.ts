import { CREATE_CORE_TABLES } from './001_core';
import { CREATE_OUTBOX_TABLE } from './002_outbox';
import { CREATE_CHAT_TABLES } from './003_chat';
import { CREATE_COUNTER_TABLE } from './004_counters';
import { CREATE_LOCATION_TABLES } from './005_locations';
import { CREATE_RELAY_TABLE } from './006_relay';
import { CREATE_ROLL_CALL_TABLE } from './007_roll_calls';

/** Append only: a script's position is the schema version that it produces. */
export const MIGRATIONS: string[] = [
  CREATE_CORE_TABLES,
  CREATE_OUTBOX_TABLE,
  CREATE_CHAT_TABLES,
  CREATE_COUNTER_TABLE,
  CREATE_LOCATION_TABLES,
  CREATE_RELAY_TABLE,
  CREATE_ROLL_CALL_TABLE,
];
