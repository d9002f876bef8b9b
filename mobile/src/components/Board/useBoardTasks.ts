import type { Initiative, Task } from '@throughline/domain/entities';
import { canWrite } from '@throughline/domain/permissions';
import { groupTasksByStatus, type TaskColumns } from '@throughline/domain/tasks';
import { useCustomFields } from '../../hooks/useCustomFields';
import { type QueryStatus, useScope } from '../../hooks/useQueries';
import { useCurrentDate, useCurrentMember } from '../../hooks/useSession';
import { type BoardFilters, filterTasks } from './boardFilters';

interface BoardTasks {
  /** Unfiltered. */
  tasks: readonly Task[];
  columns: TaskColumns;
  /** Null once every task is stored, which for a new initiative needs no load. */
  queryStatus: QueryStatus | null;
  canEditTask(task: Task): boolean;
}

export function useBoardTasks(
  { id, owner_id: initiativeOwnerId, task_count: taskCount }: Initiative,
  filters: BoardFilters,
): BoardTasks {
  const { records: tasks, isLoading, errorMessage } = useScope('task', { initiative_id: id });
  const customFields = useCustomFields('task');
  const currentDate = useCurrentDate();
  const actor = useCurrentMember();
  return {
    tasks,
    columns: groupTasksByStatus(filterTasks(tasks, filters, customFields, currentDate)),
    queryStatus: (isLoading || errorMessage) && tasks.length < taskCount ? { isLoading, errorMessage } : null,
    canEditTask: (record) => canWrite('task', { actor, action: 'update', record, initiativeOwnerId }),
  };
}
