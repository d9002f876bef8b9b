import { migrateDatabase } from '../src/database/migrate';
import { createTemporaryDatabase } from './databases';

/** Global set-up: creates the migrated database that each test server clones. Returns the teardown. */
export default async function createTemplateDatabase() {
  const template = await createTemporaryDatabase();
  await migrateDatabase(template.url);
  process.env.TEST_TEMPLATE_DATABASE = template.name;
  return template.drop;
}
