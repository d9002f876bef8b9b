import {
  type Initiative,
  type Issue,
  OPEN_ISSUE_STATUSES,
  OPEN_TASK_STATUSES,
  type Task,
} from '@throughline/domain/entities';
import { useEntities } from '../../hooks/useEntities';
import { type QueryStatus, useScope } from '../../hooks/useQueries';

export interface OpenWork extends QueryStatus {
  records: { task: Task[]; initiative: Initiative[]; issue: Issue[] };
  isEmpty: boolean;
}

/** Loads the records that `POST /members/:id/reassign` would move. */
export function useOpenWork(memberId: string): OpenWork {
  const tasks = useScope('task', { assignee_id: memberId, status: OPEN_TASK_STATUSES });
  const issues = useScope('issue', { owner_id: memberId, status: OPEN_ISSUE_STATUSES });
  const openInitiatives = useEntities('initiative').filter(({ status }) => status !== 'closed');
  const openInitiativeIds = new Set(openInitiatives.map(({ id }) => id));
  const records = {
    task: tasks.records.filter((task) => openInitiativeIds.has(task.initiative_id)),
    initiative: openInitiatives.filter((initiative) => initiative.owner_id === memberId),
    issue: issues.records.filter((issue) => openInitiativeIds.has(issue.initiative_id)),
  };
  return {
    records,
    isEmpty: Object.values(records).every(({ length }) => length === 0),
    isLoading: tasks.isLoading || issues.isLoading,
    errorMessage: tasks.errorMessage ?? issues.errorMessage,
  };
}
