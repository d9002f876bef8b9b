import { groupBy, sortBy, without } from 'es-toolkit';
import { addDays, type CalendarDate, getWeekEnd } from './dates';
import { sumHours } from './durations';
import { type Filter, OPEN_TASK_STATUSES, type Task, type TaskStatus } from './entities';
import { isTaskOverdue } from './tasks';

export const DUE_GROUPS = ['overdue', 'today', 'this_week', 'later'] as const;
export type DueGroup = (typeof DUE_GROUPS)[number];

/** Sorts after every valid date. */
const MISSING_DUE_SORT_KEY = '9999';

export interface Workload {
  /** Null for the unassigned tasks. */
  assigneeId: string | null;
  tasks: Task[];
  overdueCount: number;
  /** The estimates less the logged time. A task that is over its estimate adds 0. */
  remainingHours: number;
}

/** This week is tomorrow through Sunday. */
export function getDueGroup(due: CalendarDate | null, currentDate: CalendarDate): DueGroup {
  if (due === null || due > getWeekEnd(currentDate)) return 'later';
  if (due === currentDate) return 'today';
  return due < currentDate ? 'overdue' : 'this_week';
}

/** With `overdueOn`, it matches only the tasks for which `isTaskOverdue` holds on that date. */
export function createStatusFilter(status?: TaskStatus | 'open', overdueOn?: CalendarDate): Filter<'task'> {
  const statuses = status === 'open' ? OPEN_TASK_STATUSES : status && [status];
  if (!overdueOn) return { status: statuses };
  return {
    status: without<TaskStatus>(statuses ?? OPEN_TASK_STATUSES, 'done'),
    due_until: addDays(overdueOn, -1),
  };
}

/** Sorts open tasks before done ones, then by due date with undated tasks last. Ties keep their order. */
export function sortByUrgency(tasks: readonly Task[]): Task[] {
  return sortBy(tasks, [({ status }) => status === 'done', ({ due }) => due ?? MISSING_DUE_SORT_KEY]);
}

export function listWorkloads(openTasks: readonly Task[], currentDate: CalendarDate): Workload[] {
  const tasksByAssignee = groupBy(sortByUrgency(openTasks), (task) => task.assignee_id ?? '');
  return Object.entries(tasksByAssignee).map(([assigneeId, tasks]) => ({
    assigneeId: assigneeId || null,
    tasks,
    overdueCount: tasks.filter((task) => isTaskOverdue(task, currentDate)).length,
    remainingHours: sumHours(
      tasks.map((task) => Math.max(0, (task.estimate_hours ?? 0) - task.logged_hours)),
    ),
  }));
}
