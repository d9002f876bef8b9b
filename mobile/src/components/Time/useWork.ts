import type { CalendarDate } from '@throughline/domain/dates';
import type { Task, TimeEntry, TimesheetSubmission } from '@throughline/domain/entities';
import { findSubmission } from '@throughline/domain/timesheets';
import { useTable } from '../../hooks/useEntities';
import { type QueryStatus, type Scope, useScope } from '../../hooks/useQueries';
import { useCurrentDate, useCurrentMember } from '../../hooks/useSession';
import {
  createOpenTaskFilter,
  createRecentlyDoneFilter,
  createSubmissionFilter,
  createWeekEntryFilter,
} from './workFilters';

/** The signed-in member's open and recently done tasks, without those of closed initiatives. */
export function useOwnTasks(): { openTasks: Task[]; doneTasks: Task[]; status: QueryStatus } {
  const { id: memberId } = useCurrentMember();
  const initiatives = useTable('initiative');
  const openScope = useScope('task', createOpenTaskFilter(memberId));
  const doneScope = useScope('task', createRecentlyDoneFilter(memberId, useCurrentDate()));
  const isListed = (task: Task): boolean => initiatives[task.initiative_id]?.status !== 'closed';
  return {
    openTasks: openScope.records.filter(isListed),
    doneTasks: doneScope.records.filter(isListed),
    status: openScope,
  };
}

/** The member's entries in the week that contains `date`. */
export function useWeekEntries(memberId: string, date: CalendarDate): Scope<TimeEntry> {
  return useScope('time_entry', createWeekEntryFilter(memberId, date));
}

/** The submission that locks `date` for the member. */
export function useSubmission(
  memberId: string,
  date: CalendarDate,
): { submission: TimesheetSubmission | undefined; isLoaded: boolean } {
  const { records, isLoading, errorMessage } = useScope(
    'timesheet_submission',
    createSubmissionFilter(memberId),
  );
  return { submission: findSubmission(records, memberId, date), isLoaded: !isLoading && !errorMessage };
}
