import { type Kysely, sql } from 'kysely';
import { createEntityTable, enableTenantPolicy } from './tenantTables';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createEntityTable(
    db,
    'activity_events',
    `
    actor_id uuid not null,
    entity_type text not null,
    entity_id uuid not null,
    entity_title text not null,
    action text not null check (action in ('create', 'update', 'delete')),
    changes jsonb not null,
    -- No foreign keys: history outlives the records that it describes.
    initiative_id uuid,
    task_id uuid,
    member_id uuid,
    foreign key (org_id, actor_id) references members`,
  );
  await createEntityTable(
    db,
    'overwrite_notices',
    `
    member_id uuid not null,
    entity_type text not null,
    entity_id uuid not null,
    entity_title text not null,
    overwritten_fields text[] not null,
    overwritten_by uuid not null,
    foreign key (org_id, member_id) references members,
    foreign key (org_id, overwritten_by) references members`,
  );

  await sql`
    create index on activity_events (org_id, created_at, id);
    create index on activity_events (org_id, entity_id, created_at, id);
    create index on activity_events (org_id, initiative_id, created_at, id);
    create index on activity_events (org_id, task_id, created_at, id) where task_id is not null;
    create index on activity_events (org_id, member_id, created_at, id) where entity_type = 'timesheet_submission';
    create index on overwrite_notices (org_id, member_id);

    create table idempotency_keys (
      org_id uuid not null,
      member_id uuid not null,
      key text not null,
      status_code integer not null,
      response json,
      created_at timestamptz(3) not null,
      primary key (org_id, member_id, key)
    );

    create table socket_io_attachments (
      id bigserial primary key,
      created_at timestamptz default now(),
      payload bytea
    );

    -- Takes the organisation lock, then reads the member and plan, so both are current for the whole write.
    -- Returns no row when active_user_id is given and has no active membership.
    create function enter_organisation(tenant_id uuid, active_user_id uuid, lock_mode text)
    returns table (organisation json, actor json) language plpgsql as $$
    begin
      if lock_mode = 'shared' then
        perform pg_advisory_xact_lock_shared(hashtextextended('organisation:' || tenant_id, 0));
      elsif lock_mode = 'exclusive' then
        perform pg_advisory_xact_lock(hashtextextended('organisation:' || tenant_id, 0));
      end if;
      return query
        select
          json_build_object('id', o.id, 'name', o.name, 'plan', o.plan, 'time_zone', o.time_zone, 'currency', o.currency),
          case when m.id is not null then json_build_object('id', m.id, 'role', m.role, 'display_name', m.display_name) end
        from organisations o
        left join members m on m.org_id = o.id and m.user_id = active_user_id and m.active
        where o.id = tenant_id and (active_user_id is null or m.id is not null);
      perform set_config('app.org_id', tenant_id::text, true), set_config('role', 'throughline_tenant', true);
    end $$;

    create function enter_as_member(active_user_id uuid, lock_mode text)
    returns table (organisation json, actor json) language plpgsql as $$
    begin
      return query select * from enter_organisation(
        (select org_id from members where user_id = active_user_id and active), active_user_id, lock_mode);
    end $$;

    -- Waits for a concurrent request with the same key, then returns its stored response.
    create function lock_idempotency_key(actor_id uuid, idempotency_key text)
    returns setof idempotency_keys language plpgsql as $$
    begin
      perform pg_advisory_xact_lock(hashtextextended('idempotency:' || actor_id || idempotency_key, 0));
      return query select * from idempotency_keys where member_id = actor_id and key = idempotency_key;
    end $$;

    -- The tenant role has no access to the graphile_worker schema.
    create function enqueue_job(job_name text, payload json, run_at timestamptz)
    returns void language plpgsql security definer set search_path = pg_catalog, pg_temp as $$
    begin
      perform graphile_worker.add_job(job_name, payload, run_at => run_at);
    end $$;`.execute(db);
  await enableTenantPolicy(db, 'idempotency_keys');
}
