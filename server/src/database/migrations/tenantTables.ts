import { type Kysely, sql } from 'kysely';

// Released migrations call these functions, so their SQL must not change.

/** Restricts `table` to the organisation in `app.org_id`, which reads '' when unset on a reused connection. */
export async function enableTenantPolicy(
  db: Kysely<unknown>,
  table: string,
  column = 'org_id',
): Promise<void> {
  await sql
    .raw(
      `
      alter table ${table} enable row level security;
      create policy tenant_isolation on ${table}
        using (${column} = nullif(current_setting('app.org_id', true), '')::uuid)`,
    )
    .execute(db);
}

/** Creates an entity table: the common columns, the primary key `(org_id, id)` and the tenant policy. */
export async function createEntityTable(
  db: Kysely<unknown>,
  table: string,
  definitions: string,
): Promise<void> {
  await sql
    .raw(
      `
      create table ${table} (
        org_id uuid not null references organisations,
        id uuid not null default gen_random_uuid(),
        version integer not null default 1,
        created_at timestamptz(3) not null default now(),
        updated_at timestamptz(3) not null default now(),
        field_writes jsonb not null default '{}',
        ${definitions},
        primary key (org_id, id)
      )`,
    )
    .execute(db);
  await enableTenantPolicy(db, table);
}
