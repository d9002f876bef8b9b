import type { TaskStatus } from '@throughline/domain/entities';
import { LISTED_OVERDUE_TASK_COUNT, type WorkSummary } from '@throughline/domain/widgets';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { createCondition } from '../../resources/repository';
import type { Condition } from '../../resources/resource';
import type { TenantContext } from '../../services';

// The status conditions repeat the predicates of partial indexes.

function createTaskCondition(initiativeCondition: Condition): Condition {
  return sql`initiative_id in (select id from initiatives where ${initiativeCondition})`;
}

/** Counts only the started tasks. The initiatives' counters give the two large groups, to do and done. */
function countTasks(db: Database, initiativeCondition: Condition): Promise<WorkSummary['task_counts']> {
  const counters = db
    .selectFrom('initiatives')
    .select([
      sql<number>`coalesce(sum(task_count), 0)`.as('total'),
      sql<number>`coalesce(sum(done_task_count), 0)`.as('done'),
    ])
    .where(initiativeCondition);
  const startedCounts = db
    .selectFrom('tasks')
    .select([
      sql<number>`count(*) filter (where status = 'in_progress')`.as('in_progress'),
      sql<number>`count(*) filter (where status = 'blocked')`.as('blocked'),
    ])
    .where(sql<boolean>`status in ('in_progress', 'blocked')`)
    .where(createTaskCondition(initiativeCondition));
  return db
    .selectFrom([counters.as('counters'), startedCounts.as('started_counts')])
    .select([sql<number>`total - done - in_progress - blocked`.as('todo'), 'in_progress', 'blocked', 'done'])
    .executeTakeFirstOrThrow();
}

async function summarizeOverdueTasks(
  db: Database,
  initiativeCondition: Condition,
  currentDate: string,
): Promise<Pick<WorkSummary, 'overdue_task_count' | 'overdue_tasks'>> {
  const overdueTasks = db
    .selectFrom('tasks')
    .where(sql<boolean>`status <> 'done' and due < ${currentDate}`)
    .where(createTaskCondition(initiativeCondition));
  const { count } = await overdueTasks.select(db.fn.countAll<number>().as('count')).executeTakeFirstOrThrow();
  return {
    overdue_task_count: count,
    overdue_tasks: await overdueTasks
      .select(['id', 'title', 'status', 'due'])
      .orderBy('due')
      .orderBy('id')
      .limit(LISTED_OVERDUE_TASK_COUNT)
      .$narrowType<{ status: TaskStatus }>()
      .execute(),
  };
}

async function countOpenIssues(
  db: Database,
  initiativeId: string | undefined,
): Promise<WorkSummary['open_issue_counts']> {
  const rows = await db
    .selectFrom('issues')
    .select(['severity', db.fn.countAll<number>().as('count')])
    .where(sql<boolean>`status in ('open', 'in_progress')`)
    .where(createCondition('issue', { initiative_id: initiativeId }))
    .groupBy('severity')
    .execute();
  return Object.fromEntries(rows.map(({ severity, count }) => [severity, count]));
}

/** Without `initiativeId` it covers the organisation, leaving out the tasks of closed initiatives. */
export async function getWorkSummary(
  { db, currentDate }: TenantContext,
  initiativeId: string | undefined,
): Promise<WorkSummary> {
  const initiativeCondition: Condition = initiativeId ? sql`id = ${initiativeId}` : sql`status <> 'closed'`;
  return {
    task_counts: await countTasks(db, initiativeCondition),
    ...(await summarizeOverdueTasks(db, initiativeCondition, currentDate)),
    open_issue_counts: await countOpenIssues(db, initiativeId),
  };
}
