import { type Kysely, sql } from 'kysely';
import { createEntityTable } from './tenantTables';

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
    create index notifications_unread on notifications (org_id, member_id, created_at, id) where not read;`.execute(
    db,
  );
}
