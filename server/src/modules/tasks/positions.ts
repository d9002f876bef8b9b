import type { Task, TaskPlacement } from '@throughline/domain/entities';
import { calculatePosition, needsRenumbering, POSITION_STEP } from '@throughline/domain/tasks';
import { sql } from 'kysely';
import { updateRows } from '../../resources/repository';
import type { TenantContext } from '../../services';

/** Returns the position of `task` in its column. An `after_task_id` that is absent, or not in the column, means last. */
export async function findPosition(
  context: TenantContext,
  task: Task,
  placement: TaskPlacement,
): Promise<number> {
  const isInColumn = sql<boolean>`initiative_id = ${task.initiative_id} and status = ${task.status} and id <> ${task.id}`;
  if (placement.after_task_id === undefined && placement.preferred_position !== undefined) {
    const occupyingTask = await context.db
      .selectFrom('tasks')
      .select('id')
      .where(isInColumn)
      .where('position', '=', placement.preferred_position)
      .executeTakeFirst();
    return occupyingTask
      ? findPosition(context, task, { after_task_id: occupyingTask.id })
      : placement.preferred_position;
  }

  const previousPosition =
    placement.after_task_id === null
      ? sql`null::float8`
      : sql`coalesce(
          (select position from tasks where id = ${placement.after_task_id ?? null} and ${isInColumn}),
          (select position from tasks where ${isInColumn} order by position desc limit 1))`;
  // Under row-level security, a bare COALESCE cannot be an index condition; a subquery can.
  const { rows } = await sql<{ previous: number | null; next: number | null }>`
    with anchor as materialized (select ${previousPosition} as previous)
    select previous, (
      select position from tasks
      where ${isInColumn} and position > (select coalesce(previous, '-infinity') from anchor)
      order by position limit 1
    ) as next from anchor`.execute(context.db);
  const { previous = null, next = null } = rows[0] ?? {};
  if (!needsRenumbering(previous, next)) return calculatePosition(previous, next);

  const orderedIds = sql`array(select id from tasks where ${isInColumn} order by position, id)`;
  await updateRows(context, 'task', isInColumn, {
    position: sql`array_position(${orderedIds}, id) * ${POSITION_STEP}::float8`,
  });
  return findPosition(context, task, placement);
}
