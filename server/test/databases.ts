import { randomBytes } from 'node:crypto';
import { config as loadEnvironmentFile } from 'dotenv';
import pg from 'pg';

loadEnvironmentFile({ quiet: true });

/** The PostgreSQL server of development and tests. Tests use temporary databases beside the one that it names. */
export const DEVELOPMENT_DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/throughline_dev';

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DEVELOPMENT_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

/** Runs one statement in the server's maintenance database. */
export async function runAdminQuery(text: string, values: unknown[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: 20_000,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}): ` +
        'start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/DATABASE in .env',
    );
  });
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

interface TemporaryDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

export async function createTemporaryDatabase(templateName = 'template0'): Promise<TemporaryDatabase> {
  const name = `throughline_test_${randomBytes(6).toString('hex')}`;
  await runAdminQuery(`create database ${name} template ${templateName} encoding 'UTF8'`);
  return {
    name,
    url: getDatabaseUrl(name),
    async drop() {
      await runAdminQuery(`drop database ${name} with (force)`);
    },
  };
}
