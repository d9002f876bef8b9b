import type { CalendarDate } from './dates';
import type { Task, TaskPlacement } from './entities';

export const POSITION_STEP = 1024;
/** Below this gap between neighbours the server renumbers the column, well before doubles lose precision. */
export const MIN_POSITION_GAP = 1e-6;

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

/** Returns a position between two neighbours. Null means that there is no neighbour on that side. */
export function calculatePosition(previousPosition: number | null, nextPosition: number | null): number {
  if (nextPosition === null) return (previousPosition ?? 0) + POSITION_STEP;
  return previousPosition === null ? nextPosition - POSITION_STEP : (previousPosition + nextPosition) / 2;
}

/** A task gets a new position when it is created, changes column or is placed explicitly. */
export function needsNewPosition(previous: Task | null, task: Task, placement: TaskPlacement): boolean {
  return previous?.status !== task.status || placement.after_task_id !== undefined;
}

/** Moving to `done` stamps completion with `timestamp`; leaving `done` clears it. */
export function getCompletedAt(
  task: Pick<Task, 'status' | 'completed_at'>,
  timestamp: string,
): string | null {
  return task.status === 'done' ? (task.completed_at ?? timestamp) : null;
}
