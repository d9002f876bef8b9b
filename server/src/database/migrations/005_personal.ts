import { type Kysely, sql } from 'kysely';
import { createEntityTable, enableTenantPolicy } from './tenantTables';

const SEARCHED_COLUMNS = [
  { table: 'decisions', title: 'title', description: "rationale || ' ' || expected_outcome" },
  { table: 'initiatives', title: 'name', description: 'description' },
  { table: 'tasks', title: 'title', description: 'description' },
  { table: 'issues', title: 'title', description: 'description' },
];

async function createSearchSchema(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- Trusted extensions: the database owner can create them.
    create extension if not exists pg_trgm;
    create extension if not exists unaccent;

    -- A standard SQL body binds its names at creation, so it also runs under the empty search_path of a restore.
    -- The ICU collation folds the case of every script, whatever the locale of the database.
    create function normalize_search_text(value text) returns text immutable strict parallel safe
    return trim(regexp_replace(
      translate(lower(unaccent(regexp_replace(normalize(value, nfkd), '[\\u0300-\\u036f]', '', 'g')) collate "und-x-icu"), 'ς', 'σ'),
      '\\s+', ' ', 'g'));`.execute(db);

  for (const { table, title, description } of SEARCHED_COLUMNS) {
    // The first line of search_text is the title. Every search scans the pending list, so it is kept short.
    await sql`
      alter table ${sql.table(table)} add search_text text not null generated always as (
        normalize_search_text(${sql.raw(title)}) || chr(10) || normalize_search_text(${sql.raw(description)})) stored;
      create index on ${sql.table(table)} using gin (search_text gin_trgm_ops) with (gin_pending_list_limit = 256);`.execute(
      db,
    );
  }

  await sql`
    -- Row-level security disables trigram indexes, so this runs as the owner and filters on app.org_id itself.
    -- Returns the records that contain every word of query, in the order of (rank, id), from after_rank and after_id on.
    create function search_records(query text, entity_type text, after_rank integer, after_id uuid, row_limit integer)
    returns table (id uuid, title text, status text, initiative_id uuid, rank integer)
    language plpgsql stable security definer set search_path = pg_catalog, pg_temp as $$
    declare
      phrase text := public.normalize_search_text(query);
      word_patterns text[] := array(
        select '%' || regexp_replace(word, '[%_\\\\]', '\\\\\\&', 'g') || '%' from string_to_table(phrase, ' ') word);
      -- An index serves separate LIKE conditions, but not LIKE ALL.
      word_conditions text := (
        select string_agg(format('search_text like $4[%s]', word_index), ' and ')
        from generate_subscripts(word_patterns, 1) word_index);
    begin
      if phrase = '' then return; end if;
      return query execute format($query$
        select * from (
          -- The rank orders by the kind of match, then unfinished work first, then by the length of the title.
          select id, %1$I, status, %2$s,
            10000 * case
              when starts_with(search_text, $1 || chr(10)) then 0
              when starts_with(search_text, $1) then 1
              when strpos(split_part(search_text, chr(10), 1), ' ' || $1) > 0 then 2
              when split_part(search_text, chr(10), 1) like all ($4) then 3
              else 4
            end + 1000 * (status in ('done', 'resolved', 'closed', 'completed', 'withdrawn'))::integer
            + octet_length(%1$I) as rank
          from public.%3$I
          where org_id = $2 and %4$s
        ) matches
        where $5 is null or (rank, id) > ($5, $6)
        order by rank, id
        limit $3$query$,
        case entity_type when 'initiative' then 'name' else 'title' end,
        case when entity_type in ('task', 'issue') then 'initiative_id' else 'null::uuid' end,
        entity_type || 's',
        word_conditions)
      using phrase, nullif(current_setting('app.org_id', true), '')::uuid, row_limit, word_patterns, after_rank, after_id;
    end $$;`.execute(db);
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await createEntityTable(
    db,
    'widgets',
    `
    member_id uuid not null,
    kind text not null check (kind in ('kpi_tile', 'trend', 'task_counts', 'overdue', 'open_issues')),
    scope text not null check (scope in ('member', 'initiative', 'organisation')),
    ref_id uuid,
    position integer not null,
    foreign key (org_id, member_id) references members`,
  );
  await createEntityTable(
    db,
    'notifications',
    `
    member_id uuid not null,
    actor_id uuid,
    kind text not null check (kind in ('assigned', 'mentioned', 'due_soon', 'issue_changed', 'comment')),
    target_type text not null check (target_type in ('task', 'issue', 'post', 'initiative', 'decision')),
    target_id uuid not null,
    target_title text not null,
    details jsonb not null default '{}',
    read boolean not null default false,
    foreign key (org_id, member_id) references members,
    foreign key (org_id, actor_id) references members`,
  );

  await sql`
    create index on widgets (org_id, member_id);
    create index on notifications (org_id, member_id, created_at, id);
    create index on notifications (org_id, target_id, member_id);
    create index notifications_unread on notifications (org_id, member_id, created_at, id) where not read;
    create index tasks_open_in_organisation_by_due on tasks (org_id, due, id) include (initiative_id)
      where status <> 'done' and due is not null;
    create index tasks_started on tasks (org_id, initiative_id, status) where status in ('in_progress', 'blocked');
    create index issues_open_by_severity on issues (org_id, initiative_id, severity) where status in ('open', 'in_progress');

    -- The local date on which the daily job last ran for each organisation.
    create table due_soon_runs (
      org_id uuid primary key references organisations,
      run_date date not null
    );`.execute(db);
  await enableTenantPolicy(db, 'due_soon_runs');
  await createSearchSchema(db);
}
