import type { Task, TaskStatus } from '@throughline/domain/entities';
import { createStatusFilter, sortByUrgency } from '@throughline/domain/taskGroups';
import { useEntities } from '../../hooks/useEntities';
import { type Scope, useScope } from '../../hooks/useQueries';
import { useCurrentDate } from '../../hooks/useSession';
import { MAX_FILTER_VALUE_COUNT } from '../../sync/loadScope';

/** Pages arrive in creation order, so the order by due date is complete only once the last has loaded. */
const PAGE_SIZE = 500;

export type TaskListFilter = {
  initiativeId?: string;
  assigneeId?: string;
  status?: TaskStatus | 'open';
  due?: 'overdue';
};

/** Loads the matching tasks page by page. Without `initiativeId`, those of closed initiatives are left out. */
export function useTaskList({ initiativeId, assigneeId, status, due }: TaskListFilter): Scope<Task> {
  const currentDate = useCurrentDate();
  const openInitiatives = useEntities('initiative').filter((initiative) => initiative.status !== 'closed');
  const initiativeIds = new Set(initiativeId ? [initiativeId] : openInitiatives.map(({ id }) => id));
  const filter = {
    // A longer list would be split over several requests, which one cursor cannot page through.
    initiative_id: initiativeIds.size <= MAX_FILTER_VALUE_COUNT ? [...initiativeIds] : undefined,
    assignee_id: assigneeId,
    ...createStatusFilter(status, due && currentDate),
  };
  const scope = useScope('task', filter, { pageSize: PAGE_SIZE });
  const tasks = scope.records.filter((task) => initiativeIds.has(task.initiative_id));
  return { ...scope, records: sortByUrgency(tasks) };
}
