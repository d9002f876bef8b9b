import { Logger, runMigrations } from 'graphile-worker';
import { Migrator, sql } from 'kysely';
import { createDatabase, createPool, type Database } from './connection';
import { migrations } from './migrations';

/**
 * Roles belong to the cluster and are absent from a pg_dump, so the tenant role and its grants are
 * established at every start instead of in a migration.
 */
async function grantTenantRole(db: Database): Promise<void> {
  await sql`
    do $$
    declare table_name text;
    begin
      begin
        if to_regrole('throughline_tenant') is null then create role throughline_tenant nologin; end if;
      exception when duplicate_object or unique_violation then null; -- created concurrently from another database
      end;
      if not pg_has_role('throughline_tenant', 'usage') then grant throughline_tenant to current_user; end if;
      for table_name in
        select oid::regclass::text from pg_class
        where relrowsecurity and relnamespace = 'public'::regnamespace
          and not has_table_privilege('throughline_tenant', oid, 'select')
      loop
        execute format('grant select, insert, update, delete on %s to throughline_tenant', table_name);
      end loop;
    end $$`.execute(db);
}

/** Applies pending migrations. A session lock serialises processes that start together. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  // A lost connection also rejects the running statement, which is reported to the caller.
  const pool = createPool(databaseUrl, { maxSize: 3, onError: () => {} });
  const db = createDatabase(pool);
  try {
    await db.connection().execute(async (lockConnection) => {
      await sql`select pg_advisory_lock(hashtextextended('throughline.migrate', 0))`.execute(lockConnection);
      await runMigrations({ pgPool: pool, logger: new Logger(() => () => {}) });
      const { error } = await new Migrator({
        db,
        provider: { getMigrations: async () => migrations },
      }).migrateToLatest();
      if (error) throw error;
      await grantTenantRole(db);
    });
  } finally {
    await pool.end();
  }
}
