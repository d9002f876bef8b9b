import { parseArgs } from 'node:util';
import { systemClock } from '@throughline/domain/dates';
import { organisationSettingsSchema, PLANS } from '@throughline/domain/entities';
import { emailSchema, idSchema } from '@throughline/domain/fields';
import { MAX_NAME_LENGTH } from '@throughline/domain/limits';
import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import { loadConfig } from './config';
import { createDatabase, createPool } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { exitWithError } from './exitWithError';
import {
  createOrganisation,
  listOrganisations,
  type OperatorServices,
  setPlan,
} from './modules/organisation/operator';

const USAGE = `usage: npm run admin -- COMMAND
  create-organisation --name NAME --admin-email EMAIL [--time-zone ZONE] [--currency CODE]
  set-plan --org-id ID --plan full|limited
  list-organisations`;

const EXPECTED_VALUES: Record<string, string> = {
  name: `1 to ${MAX_NAME_LENGTH} characters`,
  'admin-email': 'an e-mail address',
  'time-zone': 'an IANA time zone, such as Europe/Berlin',
  currency: 'an ISO 4217 code, such as EUR',
  'org-id': 'a UUID from list-organisations',
  plan: PLANS.join(' or '),
};

function parseOptions<Shape extends z.ZodRawShape>(shape: Shape): z.output<z.ZodObject<Shape>> {
  const { values } = parseArgs({
    args: process.argv.slice(3),
    options: mapValues(shape as z.ZodRawShape, () => ({ type: 'string' as const })),
  });
  const result = z.object(shape).safeParse(values);
  if (result.success) return result.data;
  const messages = result.error.issues.map(({ path }) => {
    const option = String(path[0]);
    const cause = option in values ? `has the invalid value "${values[option]}"` : 'is missing';
    return `--${option} ${cause}: expected ${EXPECTED_VALUES[option]}`;
  });
  throw new Error(messages.join('\n'));
}

const commands: Record<string, (services: OperatorServices) => Promise<unknown[]>> = {
  'create-organisation': async (services) => {
    const { name, time_zone: timeZone, currency } = organisationSettingsSchema.shape;
    const options = parseOptions({
      name,
      'admin-email': emailSchema,
      'time-zone': timeZone.default('UTC'),
      currency: currency.default('EUR'),
    });
    const settings = { name: options.name, time_zone: options['time-zone'], currency: options.currency };
    return [await createOrganisation(services, settings, options['admin-email'])];
  },
  'set-plan': async (services) => {
    const options = parseOptions({ 'org-id': idSchema, plan: z.enum(PLANS) });
    return [await setPlan(services, options['org-id'], options.plan)];
  },
  'list-organisations': listOrganisations,
};

async function main(): Promise<void> {
  const commandName = process.argv[2] ?? '';
  const runCommand = Object.hasOwn(commands, commandName) && commands[commandName];
  if (!runCommand) throw new Error(USAGE);
  const config = loadConfig(process.env);
  await migrateDatabase(config.DATABASE_URL);
  const pool = createPool(config.DATABASE_URL, { maxSize: 1, onError: exitWithError });
  const results = await runCommand({ config, clock: systemClock, ownerDb: createDatabase(pool) });
  for (const result of results) console.log(JSON.stringify(result));
  await pool.end();
}

await main().catch(exitWithError);
