import type { CalendarDate } from './dates';
import type { ChecklistItem, CreateInput, Member, Task, TaskPlacement, TaskStatus } from './entities';
import { MAX_NAME_LENGTH } from './limits';
import { isEligibleMember } from './permissions';
import { truncateText } from './text';

export const POSITION_STEP = 1024;
/** Below this gap between neighbours the server renumbers the column, well before doubles lose precision. */
const MIN_POSITION_GAP = 1e-6;
const COPY_SUFFIX = ' (copy)';

export type TaskColumns = Record<TaskStatus, readonly Task[]>;

export function isTaskOverdue(task: Pick<Task, 'status' | 'due'>, currentDate: CalendarDate): boolean {
  return task.status !== 'done' && task.due !== null && task.due < currentDate;
}

/** The order of a Board column. */
export function compareTaskPositions(
  first: Pick<Task, 'position' | 'id'>,
  second: Pick<Task, 'position' | 'id'>,
): number {
  return first.position - second.position || (first.id < second.id ? -1 : 1);
}

export function groupTasksByStatus(tasks: readonly Task[]): TaskColumns {
  const columns: Record<TaskStatus, Task[]> = { todo: [], in_progress: [], blocked: [], done: [] };
  for (const task of tasks) columns[task.status].push(task);
  for (const column of Object.values(columns)) column.sort(compareTaskPositions);
  return columns;
}

/** Whether placing the task `taskId` after `afterTaskId` would leave `column` in its current order. */
export function isSamePlacement(
  column: readonly Pick<Task, 'id'>[],
  taskId: string,
  afterTaskId: string | null,
): boolean {
  const index = column.findIndex(({ id }) => id === taskId);
  return index >= 0 && [taskId, column[index - 1]?.id ?? null].includes(afterTaskId);
}

/** Returns a position between two neighbours. Null means that there is no neighbour on that side. */
export function calculatePosition(previousPosition: number | null, nextPosition: number | null): number {
  if (nextPosition === null) return (previousPosition ?? 0) + POSITION_STEP;
  return previousPosition === null ? nextPosition - POSITION_STEP : (previousPosition + nextPosition) / 2;
}

/** Whether the neighbours are too close for a distinct position between them. */
export function needsRenumbering(previousPosition: number | null, nextPosition: number | null): boolean {
  if (previousPosition === null || nextPosition === null) return false;
  const position = calculatePosition(previousPosition, nextPosition);
  return Math.min(position - previousPosition, nextPosition - position) < MIN_POSITION_GAP;
}

/** A task gets a new position when it is created, changes column or is placed explicitly. */
export function needsNewPosition(previous: Task | null, task: Task, placement: TaskPlacement): boolean {
  return (
    previous?.status !== task.status ||
    placement.after_task_id !== undefined ||
    placement.preferred_position !== undefined
  );
}

/** Moving to `done` stamps completion with `timestamp`; leaving `done` clears it. */
export function getCompletedAt(
  task: Pick<Task, 'status' | 'completed_at'>,
  timestamp: string,
): string | null {
  return task.status === 'done' ? (task.completed_at ?? timestamp) : null;
}

export function countDoneItems(checklist: readonly ChecklistItem[]): number {
  return checklist.filter((item) => item.done).length;
}

/** A copy starts in `todo` with an unticked checklist, and keeps `assignee` only while that member is eligible. */
export function createTaskCopy(
  task: Task,
  assignee: Pick<Member, 'id' | 'role' | 'active'> | undefined,
  generateId: () => string,
): CreateInput<'task'> {
  return {
    initiative_id: task.initiative_id,
    title: truncateText(task.title, MAX_NAME_LENGTH - COPY_SUFFIX.length) + COPY_SUFFIX,
    description: task.description,
    assignee_id: assignee && isEligibleMember(assignee, 'member') ? assignee.id : null,
    due: task.due,
    estimate_hours: task.estimate_hours,
    milestone_id: task.milestone_id,
    custom: task.custom,
    checklist: task.checklist.map(({ text }) => ({ id: generateId(), text, done: false })),
    after_task_id: task.id,
  };
}
