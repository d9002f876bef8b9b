import { type Kysely, sql } from 'kysely';
import { createEntityTable, enableTenantPolicy } from './tenantTables';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createEntityTable(
    db,
    'issues',
    `
    initiative_id uuid not null,
    task_id uuid,
    title text not null check (char_length(title) between 1 and 120),
    description text not null default '',
    severity text not null check (severity in ('low', 'medium', 'high', 'critical')),
    status text not null check (status in ('open', 'in_progress', 'resolved', 'closed')),
    owner_id uuid,
    resolution text check (status in ('open', 'in_progress') or coalesce(resolution, '') <> ''),
    created_by uuid not null,
    comment_count integer not null default 0 check (comment_count >= 0),
    foreign key (org_id, initiative_id) references initiatives on delete cascade,
    -- Deferred, because deleting an initiative cascades to its tasks before its issues.
    foreign key (org_id, task_id) references tasks deferrable initially deferred,
    foreign key (org_id, owner_id) references members,
    foreign key (org_id, created_by) references members`,
  );
  await createEntityTable(
    db,
    'posts',
    `
    initiative_id uuid,
    author_id uuid not null,
    kind text not null check (kind in ('message', 'status_update')),
    body text not null check (char_length(body) between 1 and 4000),
    image_path text,
    mentioned_member_ids uuid[] not null default '{}',
    edited_at timestamptz(3),
    progress integer,
    previous_progress integer,
    health text check (health in ('green', 'amber', 'red')),
    liked_by_member_ids uuid[] not null default '{}',
    like_count integer not null default 0 check (like_count = cardinality(liked_by_member_ids)),
    comment_count integer not null default 0 check (comment_count >= 0),
    check (kind = 'message' or initiative_id is not null),
    foreign key (org_id, initiative_id) references initiatives on delete cascade,
    foreign key (org_id, author_id) references members`,
  );
  await createEntityTable(
    db,
    'comments',
    `
    target_type text not null check (target_type in ('post', 'task', 'issue', 'decision')),
    target_id uuid not null,
    initiative_id uuid,
    author_id uuid not null,
    body text not null check (char_length(body) between 1 and 4000),
    mentioned_member_ids uuid[] not null default '{}',
    edited_at timestamptz(3),
    foreign key (org_id, initiative_id) references initiatives on delete cascade,
    foreign key (org_id, author_id) references members`,
  );

  await sql`
    create table images (
      org_id uuid not null references organisations,
      id uuid not null default gen_random_uuid(),
      uploaded_by uuid not null,
      -- Null between the upload and the write of the post.
      post_id uuid,
      content bytea not null,
      created_at timestamptz(3) not null,
      primary key (org_id, id),
      unique (org_id, post_id),
      foreign key (org_id, uploaded_by) references members,
      foreign key (org_id, post_id) references posts on delete cascade
    );
    -- JPEG data does not compress further.
    alter table images alter content set storage external;

    create index on images (created_at) where post_id is null;
    create index on issues (org_id, created_at, id);
    create index on issues (org_id, initiative_id, created_at, id);
    create index on issues (org_id, task_id) where task_id is not null;
    create index on issues (org_id, owner_id, created_at, id);
    create index on issues (org_id, severity, created_at, id);
    create index on posts (org_id, created_at, id);
    create index on posts (org_id, initiative_id, created_at, id);
    create index on posts (org_id, initiative_id, created_at, id) where kind = 'status_update';
    create index on comments (org_id, created_at, id);
    create index on comments (org_id, target_id, created_at, id);
    create index on comments (org_id, initiative_id);`.execute(db);
  await enableTenantPolicy(db, 'images');
}
