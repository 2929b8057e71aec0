import type { ClientBase, QueryResult, QueryResultRow } from 'pg';

/** The pool, or the client of an open transaction. */
export type DatabaseClient = Pick<ClientBase, 'query'>;

const statementNames = new Map<string, string>();

/** Runs `text` as a prepared statement, so `text` must be constant: pass all data in `values`. */
function runStatement<Row extends QueryResultRow>(
  client: DatabaseClient,
  text: string,
  values: unknown[],
): Promise<QueryResult<Row>> {
  let name = statementNames.get(text);
  if (!name) {
    name = `statement_${statementNames.size}`;
    statementNames.set(text, name);
  }
  return client.query<Row>({ name, text, values });
}

export async function queryRows<Row extends QueryResultRow>(
  client: DatabaseClient,
  text: string,
  values: unknown[] = [],
): Promise<Row[]> {
  return (await runStatement<Row>(client, text, values)).rows;
}

export async function queryOptionalRow<Row extends QueryResultRow>(
  client: DatabaseClient,
  text: string,
  values: unknown[] = [],
): Promise<Row | undefined> {
  return (await runStatement<Row>(client, text, values)).rows[0];
}

/** For statements that always return a row. */
export async function queryRow<Row extends QueryResultRow>(
  client: DatabaseClient,
  text: string,
  values: unknown[] = [],
): Promise<Row> {
  const row = await queryOptionalRow<Row>(client, text, values);
  if (!row) throw new Error(`Expected a row from statement: ${text}`);
  return row;
}

/**
 * Runs the query `text`, which returns at most one row, for each of `keys` in one statement. `keyColumns` declares
 * a key's fields in SQL, such as `"userId" uuid`, and `text` reads them as `key."userId"`.
 */
export async function queryRowPerKey<Row extends QueryResultRow>(
  client: DatabaseClient,
  text: string,
  keyColumns: string,
  keys: readonly object[],
): Promise<(Row | undefined)[]> {
  // With an array parameter, PostgreSQL would plan each execution again for the array's length.
  const results = await queryRows<{ row: Row | null }>(
    client,
    `SELECT (SELECT to_json(result) FROM (${text}) result) AS row
     FROM ROWS FROM (json_to_recordset($1) AS (${keyColumns})) WITH ORDINALITY AS key
     ORDER BY ordinality`,
    [JSON.stringify(keys)],
  );
  return results.map(({ row }) => row ?? undefined);
}

/** Returns the number of affected rows. */
export async function executeStatement(client: DatabaseClient, text: string, values: unknown[] = []): Promise<number> {
  return (await runStatement(client, text, values)).rowCount ?? 0;
}
