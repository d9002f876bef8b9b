import { systemClock } from '@throughline/domain/dates';
import closeWithGrace from 'close-with-grace';
import { createSmtpMailer } from './adapters/mailer';
import { createExpoPushSender } from './adapters/pushSender';
import { loadConfig } from './config';
import { createServer } from './createServer';
import { migrateDatabase } from './database/migrate';
import { exitWithError } from './exitWithError';

const SHUTDOWN_TIMEOUT_MS = 20_000;

async function main(): Promise<void> {
  const config = loadConfig(process.env);
  await migrateDatabase(config.DATABASE_URL);
  const app = await createServer({
    config,
    clock: systemClock,
    mailer: createSmtpMailer(config),
    pushSender: createExpoPushSender(config),
  });
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: app.log }, async ({ err }) => {
    if (err) app.log.fatal({ err }, 'uncaught error');
    await app.close();
  });
  await app.listen({ host: config.HOST, port: config.PORT });
}

await main().catch(exitWithError);
