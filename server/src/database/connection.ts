import { Kysely, PostgresDialect, type PostgresPool, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import type { DB } from './tables';

export type Database = Kysely<DB>;

const CONNECTION_TIMEOUT_MS = 10_000;
const MAX_PREPARED_STATEMENTS = 400;
const MAX_PREPARED_PARAMETERS = 40;

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.DATE, (text) => text);
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());
types.setTypeParser(pg.types.builtins.NUMERIC, Number);
types.setTypeParser(pg.types.builtins.INT8, Number);

export function createPool(
  connectionString: string,
  options: { maxSize: number; onError(error: Error): void },
): pg.Pool {
  const pool = new pg.Pool({
    connectionString,
    types,
    max: options.maxSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // An error event without a listener ends the process. The pool repeats the errors of idle clients.
  pool.on('connect', (client) => client.on('error', options.onError));
  pool.on('error', () => {});
  return pool;
}

export function createDatabase(pool: PostgresPool): Database {
  return new Kysely<DB>({ dialect: new PostgresDialect({ pool }) });
}

const statementNames = new Map<string, string>();

/** Names the first short statements that a process runs, which bounds what each connection prepares. */
function getStatementName(text: string, parameterCount: number): string | undefined {
  if (
    !statementNames.has(text) &&
    statementNames.size < MAX_PREPARED_STATEMENTS &&
    parameterCount <= MAX_PREPARED_PARAMETERS
  ) {
    statementNames.set(text, `statement_${statementNames.size}`);
  }
  return statementNames.get(text);
}

/**
 * Returns a query builder for the open transaction of `client`. It refuses statements once `isOpen` is false,
 * because they would run outside row-level security.
 */
export function createTransactionDatabase(
  client: pg.PoolClient,
  options: { isOpen(): boolean; preparesStatements: boolean },
): Database {
  function runQuery(text: string, values: unknown[]): Promise<pg.QueryResult> {
    if (!options.isOpen()) throw new Error('the transaction has ended');
    return client.query({
      text,
      values,
      name: options.preparesStatements ? getStatementName(text, values.length) : undefined,
    });
  }
  const connection = { query: runQuery, release: () => {} } as unknown as PostgresPoolClient;
  return createDatabase({ connect: async () => connection, end: async () => {} });
}
