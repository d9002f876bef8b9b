import { writeFile } from 'node:fs/promises';
import { createDatabase, createPool } from '@throughline/server/database/connection';
import { migrateDatabase } from '@throughline/server/database/migrate';
import { createTemporaryDatabase } from '@throughline/server/test/databases';
import { generate, PostgresDialect } from 'kysely-codegen';
import { format, resolveConfig } from 'prettier';

const OUTPUT_PATH = 'server/src/database/tables.d.ts';

const database = await createTemporaryDatabase();
const db = createDatabase(createPool(database.url, { maxSize: 1, onError: () => {} }));
try {
  await migrateDatabase(database.url);
  const source = await generate({
    db,
    dialect: new PostgresDialect(),
    includePattern: 'public.*',
    outFile: null,
    // Matches the type parsers in server/src/database/connection.ts.
    typeMapping: { date: 'string', timestamptz: 'string', numeric: 'number', int8: 'number' },
  });
  await writeFile(
    OUTPUT_PATH,
    await format(source, { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH }),
  );
} finally {
  await db.destroy();
  await database.drop();
}
