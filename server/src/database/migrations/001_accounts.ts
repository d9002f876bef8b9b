import { type Kysely, sql } from 'kysely';
import { createEntityTable, enableTenantPolicy } from './tenantTables';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table organisations (
      id uuid primary key default gen_random_uuid(),
      version integer not null default 1,
      created_at timestamptz(3) not null default now(),
      updated_at timestamptz(3) not null default now(),
      name text not null check (char_length(name) between 1 and 120),
      plan text not null default 'full' check (plan in ('full', 'limited')),
      time_zone text not null,
      currency text not null
    );
    create table users (
      id uuid primary key default gen_random_uuid(),
      created_at timestamptz(3) not null default now(),
      email text not null unique,
      password_hash text not null
    );
    create table refresh_tokens (
      token_hash text primary key,
      user_id uuid not null references users,
      chain_id uuid not null,
      parent_hash text,
      is_superseded boolean not null default false,
      expires_at timestamptz(3) not null
    );
    -- No foreign key: a request for an address without an account stores a row too.
    create table password_resets (
      code_hash text primary key,
      email text not null,
      expires_at timestamptz(3) not null
    );
    create table attempt_counts (
      key_hash text primary key,
      attempt_count integer not null,
      expires_at timestamptz(3) not null
    );
    create index on password_resets (email);
    create index on refresh_tokens (user_id);
    create index on refresh_tokens (chain_id);`.execute(db);
  await enableTenantPolicy(db, 'organisations', 'id');

  await createEntityTable(
    db,
    'org_units',
    `
    name text not null check (char_length(name) between 1 and 120),
    parent_id uuid check (parent_id <> id),
    foreign key (org_id, parent_id) references org_units`,
  );
  await createEntityTable(
    db,
    'members',
    `
    user_id uuid not null references users,
    email text not null,
    display_name text not null check (char_length(display_name) between 1 and 120),
    role text not null check (role in ('viewer', 'member', 'leader', 'admin')),
    org_unit_id uuid,
    active boolean not null default true,
    push_token text,
    unique (org_id, user_id),
    unique (org_id, email),
    foreign key (org_id, org_unit_id) references org_units`,
  );
  await createEntityTable(
    db,
    'invitations',
    `
    email text not null,
    role text not null check (role in ('viewer', 'member', 'leader', 'admin')),
    org_unit_id uuid,
    invited_by uuid,
    code_hash text not null unique,
    expires_at timestamptz(3) not null,
    unique (org_id, email),
    foreign key (org_id, org_unit_id) references org_units,
    foreign key (org_id, invited_by) references members`,
  );
  await createEntityTable(
    db,
    'custom_fields',
    `
    entity text not null check (entity in ('initiative', 'task')),
    label text not null check (char_length(label) between 1 and 120),
    type text not null check (type in ('text', 'number', 'date', 'choice')),
    options text[] not null default '{}',
    archived boolean not null default false`,
  );

  await sql`
    create unique index members_one_active_membership on members (user_id) where active;
    create unique index members_one_push_token_owner on members (push_token) where push_token is not null;
    create index on members (org_id, created_at, id);
    create index on members (org_id) where role = 'admin';

    -- The previous holder of a push token can belong to another organisation.
    create function set_push_token(member_id uuid, token text)
    returns void language plpgsql security definer set search_path = pg_catalog, pg_temp as $$
    begin
      update public.members set push_token = null where push_token = token;
      update public.members set push_token = token where org_id = current_setting('app.org_id')::uuid and id = member_id;
    end $$;`.execute(db);
}
