import { addDays, type CalendarDate, getWeekStart } from '@throughline/domain/dates';
import type { TimeEntry, TimesheetSubmission } from '@throughline/domain/entities';
import { formatCount } from '@throughline/domain/format';
import { union, uniq, without } from 'es-toolkit';
import { useCanWrite, useTable } from '../../hooks/useEntities';
import { usePreference } from '../../hooks/usePreference';
import { type QueryStatus, useScope } from '../../hooks/useQueries';
import { useAppSelector, useCurrentMember } from '../../hooks/useSession';
import { showToast } from '../../utils/toast';
import { useOwnTasks, useSubmission, useWeekEntries } from '../Time/workQueries';
import { buildTimesheetRows, type TimesheetRow } from './timesheetRows';

export interface Timesheet {
  memberId: string;
  weekStart: CalendarDate;
  status: QueryStatus;
  entries: readonly TimeEntry[];
  rows: TimesheetRow[];
  submission: TimesheetSubmission | undefined;
  /** The week is the signed-in member's own and is not submitted. */
  canLogTime: boolean;
  /** The writes under "Not saved" that would have changed this week. */
  refusedWriteCount: number;
  /** The rows that the member added. Until they hold an entry they exist only on this device. */
  addedTaskIds: readonly string[];
  addRow(taskId: string): void;
  removeRow(taskId: string): void;
  copyPreviousRows(): void;
}

export function useTimesheet(memberId: string, weekStart: CalendarDate): Timesheet {
  const isOwnWeek = useCurrentMember().id === memberId;
  const canCreateEntry = useCanWrite('time_entry', 'create');
  const tasks = useTable('task');
  const { openTasks } = useOwnTasks();
  const week = useWeekEntries(memberId, weekStart);
  const previousWeek = useWeekEntries(memberId, addDays(weekStart, -7));
  const { submission } = useSubmission(memberId, weekStart);
  const failedCommands = useAppSelector((state) => state.queue.failed);
  const [addedTaskIds, setAddedTaskIds] = usePreference<string[]>(`timesheetRows/${weekStart}`, []);

  const previousTaskIds = uniq(previousWeek.records.map((entry) => entry.task_id));
  // An empty row has no entry to name it, so its task must be stored.
  useScope('task', { id: union(previousTaskIds, addedTaskIds).sort() });

  const canLogTime = isOwnWeek && canCreateEntry && !submission;
  const inProgressTaskIds = openTasks.filter(({ status }) => status === 'in_progress').map(({ id }) => id);
  const rows = buildTimesheetRows(
    week.records,
    canLogTime ? [...inProgressTaskIds, ...addedTaskIds] : [],
    tasks,
  );

  const refusedWrites = failedCommands.filter(
    ({ recordId, values: { work_date: workDate } }) =>
      week.records.some(({ id }) => id === recordId) ||
      (typeof workDate === 'string' && getWeekStart(workDate) === weekStart),
  );

  function copyPreviousRows(): void {
    const newTaskIds = previousTaskIds.filter(
      (id) => id in tasks && !rows.some(({ task }) => task.id === id),
    );
    if (newTaskIds.length === 0)
      return showToast(previousWeek.errorMessage ?? 'Last week has no further tasks.');
    setAddedTaskIds(union(addedTaskIds, newTaskIds));
    showToast(`Added ${formatCount(newTaskIds.length, 'task')} from last week`, { tone: 'success' });
  }

  return {
    memberId,
    weekStart,
    status: week,
    entries: week.records,
    rows,
    submission,
    canLogTime,
    refusedWriteCount: canLogTime ? refusedWrites.length : 0,
    addedTaskIds: without(addedTaskIds, ...inProgressTaskIds),
    addRow: (taskId) => setAddedTaskIds(union(addedTaskIds, [taskId])),
    removeRow: (taskId) => setAddedTaskIds(without(addedTaskIds, taskId)),
    copyPreviousRows,
  };
}
