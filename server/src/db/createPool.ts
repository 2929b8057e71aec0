import { Pool, TypeOverrides, types } from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;

/** With the defaults, the planner joins a large tour's members by scanning every user, or starts parallel workers. */
const PLANNER_SETTINGS = 'SET random_page_cost = 1.1; SET max_parallel_workers_per_gather = 0';

const parseTimestamp: (text: string) => Date = types.getTypeParser(types.builtins.TIMESTAMPTZ);

const typeOverrides = new TypeOverrides();
// The default DATE parser returns local midnight, which shifts the date with the process's time zone.
typeOverrides.setTypeParser(types.builtins.DATE, (text) => text);
typeOverrides.setTypeParser(types.builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
typeOverrides.setTypeParser(types.builtins.INT8, Number);

/** Rows hold dates as `YYYY-MM-DD`, timestamps as ISO 8601 strings, and counts as numbers. */
export function createPool(databaseUrl: string): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types: typeOverrides,
    onConnect: (client) => client.query(PLANNER_SETTINGS),
  });
  // A checked-out client that loses its connection rejects its query and also emits 'error',
  // which would end the process without a listener.
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}
