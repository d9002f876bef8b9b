import { type Kysely, sql } from 'kysely';
import { createEntityTable } from './tenantTables';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createEntityTable(
    db,
    'tasks',
    `
    initiative_id uuid not null,
    title text not null check (char_length(title) between 1 and 120),
    description text not null default '',
    assignee_id uuid,
    status text not null check (status in ('todo', 'in_progress', 'blocked', 'done')),
    position float8 not null,
    due date,
    estimate_minutes integer check (estimate_minutes >= 0),
    estimate_hours float8 generated always as (estimate_minutes::float8 / 60) stored,
    milestone_id uuid,
    checklist jsonb not null default '[]' check (jsonb_array_length(checklist) <= 100),
    custom jsonb not null default '{}',
    completed_at timestamptz(3) check ((completed_at is not null) = (status = 'done')),
    created_by uuid not null,
    logged_minutes integer not null default 0 check (logged_minutes >= 0),
    logged_hours float8 not null generated always as (logged_minutes::float8 / 60) stored,
    comment_count integer not null default 0 check (comment_count >= 0),
    open_issue_count integer not null default 0 check (open_issue_count >= 0),
    foreign key (org_id, initiative_id) references initiatives on delete cascade,
    foreign key (org_id, assignee_id) references members,
    -- Deferred, because deleting an initiative cascades to its milestones before its tasks.
    foreign key (org_id, milestone_id) references milestones deferrable initially deferred,
    foreign key (org_id, created_by) references members`,
  );
  await createEntityTable(
    db,
    'time_entries',
    `
    -- No foreign key: an entry outlives its task.
    task_id uuid not null,
    task_title text not null,
    is_task_deleted boolean not null default false,
    initiative_id uuid not null,
    member_id uuid not null,
    work_date date not null,
    minutes integer not null check (minutes between 1 and 1440),
    hours float8 not null generated always as (minutes::float8 / 60) stored,
    note text not null default '',
    foreign key (org_id, initiative_id) references initiatives on delete cascade,
    foreign key (org_id, member_id) references members`,
  );
  await createEntityTable(
    db,
    'timesheet_submissions',
    `
    member_id uuid not null,
    week_start date not null check (extract(isodow from week_start) = 1),
    submitted_at timestamptz(3) not null default now(),
    unique (org_id, member_id, week_start),
    foreign key (org_id, member_id) references members`,
  );

  await sql`
    create index on tasks (org_id, created_at, id);
    create index on tasks (org_id, initiative_id, created_at, id);
    create index on tasks (org_id, initiative_id, status, position);
    create index on tasks (org_id, assignee_id, created_at, id);
    create index on tasks (org_id, milestone_id) where milestone_id is not null;
    create index tasks_open_by_due on tasks (org_id, initiative_id, due) where status <> 'done' and due is not null;
    create index on time_entries (org_id, member_id, work_date);
    create index on time_entries (org_id, task_id);
    create index on time_entries (org_id, initiative_id, created_at, id) include (member_id, work_date, minutes);
    create index on time_entries (org_id, work_date) include (initiative_id, member_id, minutes);
    create index on timesheet_submissions (org_id, week_start);`.execute(db);
}
