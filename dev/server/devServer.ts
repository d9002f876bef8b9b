import { systemClock } from '@throughline/domain/dates';
import { loadConfig } from '@throughline/server/config';
import { createServer } from '@throughline/server/createServer';
import { migrateDatabase } from '@throughline/server/database/migrate';
import { DEVELOPMENT_DATABASE_URL, runAdminQuery } from '@throughline/server/test/databases';
import type { FastifyInstance } from 'fastify';
import pg from 'pg';
import { seedSampleData } from './sampleData/seed';
import { terminalMailer, terminalPushSender } from './terminalAdapters';

export const API_PORT = process.env.PORT || '3000';
export const APP_PORT = process.env.APP_PORT || '8081';

async function createDatabaseIfMissing(): Promise<void> {
  const databaseName = decodeURIComponent(new URL(DEVELOPMENT_DATABASE_URL).pathname.slice(1));
  const { rowCount } = await runAdminQuery('select from pg_database where datname = $1', [databaseName]);
  if (rowCount === 0)
    await runAdminQuery(
      `create database ${pg.escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`,
    );
}

/** Starts the server on the development database, with sample data and with mail and push printed to the terminal. */
export async function startDevServer(): Promise<FastifyInstance> {
  const config = loadConfig({
    JWT_SECRET: 'development-secret-with-at-least-32-characters',
    SMTP_URL: 'smtp://smtp.invalid',
    MAIL_FROM: 'Throughline <throughline@meridian.example>',
    PUBLIC_URL: `http://localhost:${API_PORT}`,
    CORS_ORIGINS: `http://localhost:${APP_PORT},http://127.0.0.1:${APP_PORT}`,
    LOG_LEVEL: 'warn',
    ...process.env,
    PORT: API_PORT,
    DATABASE_URL: DEVELOPMENT_DATABASE_URL,
  });
  await createDatabaseIfMissing();
  await migrateDatabase(config.DATABASE_URL);
  const app = await createServer({
    config,
    clock: systemClock,
    mailer: terminalMailer,
    pushSender: terminalPushSender,
  });
  await seedSampleData(app.services);
  await app.listen({ host: config.HOST, port: config.PORT });
  return app;
}
