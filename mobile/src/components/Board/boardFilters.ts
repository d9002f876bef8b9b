import { matchesCustomFilters } from '@throughline/domain/customValues';
import type { CalendarDate } from '@throughline/domain/dates';
import type { CustomField, Task } from '@throughline/domain/entities';
import type { CustomValues } from '@throughline/domain/fields';
import { isTaskOverdue } from '@throughline/domain/tasks';
import { matchesSearchQuery } from '@throughline/domain/text';

export const UNASSIGNED = 'unassigned';

export interface BoardFilters {
  query: string;
  /** A member id or `UNASSIGNED`. */
  assigneeId: string | null;
  milestoneId: string | null;
  isOverdue: boolean;
  custom: CustomValues;
}

export const EMPTY_FILTERS: BoardFilters = {
  query: '',
  assigneeId: null,
  milestoneId: null,
  isOverdue: false,
  custom: {},
};

/** Ignores `query`. */
export function hasFieldFilter({ assigneeId, milestoneId, isOverdue, custom }: BoardFilters): boolean {
  return [assigneeId, milestoneId, isOverdue, ...Object.values(custom)].some(Boolean);
}

export function filterTasks(
  tasks: readonly Task[],
  filters: BoardFilters,
  customFields: readonly CustomField[],
  currentDate: CalendarDate,
): readonly Task[] {
  const { query, assigneeId, milestoneId, isOverdue, custom } = filters;
  if (!query && !hasFieldFilter(filters)) return tasks;
  return tasks.filter(
    (task) =>
      (!assigneeId || (task.assignee_id ?? UNASSIGNED) === assigneeId) &&
      (!milestoneId || task.milestone_id === milestoneId) &&
      (!isOverdue || isTaskOverdue(task, currentDate)) &&
      matchesCustomFilters(customFields, task.custom, custom) &&
      (!query || matchesSearchQuery(`${task.title} ${task.description}`, query)),
  );
}
