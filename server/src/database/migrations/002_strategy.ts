import { type Kysely, sql } from 'kysely';
import { createEntityTable, enableTenantPolicy } from './tenantTables';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createEntityTable(
    db,
    'decisions',
    `
    title text not null check (char_length(title) between 1 and 120),
    rationale text not null default '',
    expected_outcome text not null default '',
    status text not null check (status in ('proposed', 'approved', 'completed', 'withdrawn')),
    decided_on date,
    committee text,
    sponsor_id uuid,
    review_date date,
    created_by uuid not null,
    approved_by uuid,
    -- A summary of decision_links
    initiative_ids uuid[] not null default '{}',
    comment_count integer not null default 0 check (comment_count >= 0),
    foreign key (org_id, sponsor_id) references members,
    foreign key (org_id, created_by) references members,
    foreign key (org_id, approved_by) references members`,
  );
  await createEntityTable(
    db,
    'initiatives',
    `
    name text not null check (char_length(name) between 1 and 120),
    description text not null default '',
    org_unit_id uuid,
    owner_id uuid not null,
    status text not null check (status in ('draft', 'active', 'on_hold', 'closed')),
    start_date date not null,
    end_date date not null check (end_date >= start_date),
    budget numeric check (budget >= 0),
    custom jsonb not null default '{}',
    spend_indicator_id uuid,
    -- Counters
    task_count integer not null default 0,
    done_task_count integer not null default 0 check (done_task_count between 0 and task_count),
    logged_minutes bigint not null default 0 check (logged_minutes >= 0),
    logged_hours float8 not null generated always as (logged_minutes::float8 / 60) stored,
    estimate_minutes bigint not null default 0 check (estimate_minutes >= 0),
    estimate_hours float8 not null generated always as (estimate_minutes::float8 / 60) stored,
    -- Summaries of other tables
    decision_ids uuid[] not null default '{}',
    critical_issue_ids uuid[] not null default '{}',
    missed_kpi_ids uuid[] not null default '{}',
    next_milestone_due date,
    actual_spend numeric,
    last_status_update_at timestamptz(3),
    foreign key (org_id, org_unit_id) references org_units,
    foreign key (org_id, owner_id) references members`,
  );
  await createEntityTable(
    db,
    'milestones',
    `
    initiative_id uuid not null,
    title text not null check (char_length(title) between 1 and 120),
    due date not null,
    done boolean not null default false,
    task_count integer not null default 0,
    done_task_count integer not null default 0 check (done_task_count between 0 and task_count),
    foreign key (org_id, initiative_id) references initiatives on delete cascade`,
  );
  await createEntityTable(
    db,
    'indicators',
    `
    initiative_id uuid not null,
    name text not null check (char_length(name) between 1 and 120),
    kind text not null check (kind in ('KPI', 'KFI')),
    unit text not null default '',
    target numeric not null,
    higher_is_better boolean not null,
    latest_value numeric,
    latest_measured_on date,
    attainment integer check (attainment between 0 and 200),
    is_target_met boolean,
    foreign key (org_id, initiative_id) references initiatives on delete cascade`,
  );
  await createEntityTable(
    db,
    'measurements',
    `
    indicator_id uuid not null,
    initiative_id uuid not null,
    value numeric not null,
    measured_on date not null,
    entered_by uuid not null,
    sequence_number bigint generated always as identity,
    foreign key (org_id, indicator_id) references indicators on delete cascade,
    foreign key (org_id, initiative_id) references initiatives on delete cascade,
    foreign key (org_id, entered_by) references members`,
  );

  await sql`
    create table decision_links (
      org_id uuid not null,
      decision_id uuid not null,
      initiative_id uuid not null,
      primary key (org_id, decision_id, initiative_id),
      foreign key (org_id, decision_id) references decisions on delete cascade,
      foreign key (org_id, initiative_id) references initiatives on delete cascade
    );
    alter table initiatives add foreign key (org_id, spend_indicator_id) references indicators;
    create index on decision_links (org_id, initiative_id);
    create index on decisions (org_id, created_at, id);
    create index on initiatives (org_id, created_at, id);
    create index on initiatives (org_id, owner_id);
    create index on initiatives (org_id, spend_indicator_id) where spend_indicator_id is not null;
    create index on milestones (org_id, created_at, id);
    create index on milestones (org_id, initiative_id);
    create index on indicators (org_id, created_at, id);
    create index on indicators (org_id, initiative_id);
    create index on measurements (org_id, created_at, id);
    create index on measurements (org_id, indicator_id, measured_on, sequence_number);
    create index on measurements (org_id, initiative_id);`.execute(db);
  await enableTenantPolicy(db, 'decision_links');
}
