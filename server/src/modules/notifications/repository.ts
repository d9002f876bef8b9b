import { addDays, type CalendarDate } from '@throughline/domain/dates';
import type { Comment, Notification } from '@throughline/domain/entities';
import { type NotNull, sql } from 'kysely';
import { updateRows } from '../../resources/repository';
import type { Condition } from '../../resources/resource';
import type { Services, TenantContext } from '../../services';

/** Lists every organisation with the local date of its last daily run. */
export function listDailyRuns({
  ownerDb,
}: Services): Promise<{ id: string; time_zone: string; run_date: CalendarDate | null }[]> {
  return ownerDb
    .selectFrom('organisations')
    .leftJoin('due_soon_runs', 'org_id', 'id')
    .select(['id', 'time_zone', 'run_date'])
    .execute();
}

/** Records the run of `currentDate`. A concurrent transaction waits for the row, then gets false. */
export async function claimDailyRun({ db, organisation, currentDate }: TenantContext): Promise<boolean> {
  const row = await db
    .insertInto('due_soon_runs')
    .values({ org_id: organisation.id, run_date: currentDate })
    .onConflict((conflict) =>
      conflict
        .column('org_id')
        .doUpdateSet({ run_date: currentDate })
        .where('due_soon_runs.run_date', '<>', currentDate),
    )
    .returning('org_id')
    .executeTakeFirst();
  return row !== undefined;
}

/** Finds the unfinished tasks due today or tomorrow whose assignee has had no reminder of that due date. */
export function findTasksToRemind({
  db,
  currentDate,
}: TenantContext): Promise<{ id: string; title: string; assignee_id: string; due: CalendarDate }[]> {
  const sentReminder = db
    .selectFrom('notifications')
    .select('notifications.id')
    .where('kind', '=', sql.lit('due_soon'))
    .where(sql<boolean>`(target_id, member_id) = (tasks.id, tasks.assignee_id)`)
    .where(sql<boolean>`details -> 'due' = to_jsonb(tasks.due)`);
  return db
    .selectFrom('tasks')
    .innerJoin('initiatives', 'initiatives.id', 'tasks.initiative_id')
    .select(['tasks.id', 'title', 'assignee_id', 'due'])
    .where('tasks.status', '<>', sql.lit('done'))
    .where('due', 'in', [currentDate, addDays(currentDate, 1)])
    .where('assignee_id', 'is not', null)
    .where('initiatives.status', 'not in', ['closed', 'on_hold'])
    .where(({ not, exists }) => not(exists(sentReminder)))
    .$narrowType<{ assignee_id: NotNull; due: NotNull }>()
    .execute();
}

/** Locks the rows in the order of their ids, because concurrent updates by member and by target overlap. */
export async function updateNotifications(
  context: TenantContext,
  condition: Condition,
  values: Partial<Notification>,
): Promise<void> {
  const lockedRows = sql<boolean>`id in (select id from notifications where ${condition} order by id for update)`;
  await updateRows(context, 'notification', lockedRows, values);
}

/** Removes the text of a deleted post, and of its comments, from the notifications that quote it. */
export async function redactPost(context: TenantContext, postId: string): Promise<void> {
  await updateNotifications(context, sql<boolean>`target_type = 'post' and target_id = ${postId}`, {
    target_title: 'Deleted post',
    details: {},
  });
}

export async function redactComment(context: TenantContext, comment: Comment): Promise<void> {
  const condition = sql<boolean>`target_id = ${comment.target_id} and details ->> 'message_id' = ${comment.id}`;
  await updateNotifications(context, condition, { details: {} });
}
