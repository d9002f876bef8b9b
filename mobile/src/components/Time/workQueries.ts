import { addDays, type CalendarDate, getWeekRange } from '@throughline/domain/dates';
import {
  type Filter,
  OPEN_TASK_STATUSES,
  type Task,
  type TimeEntry,
  type TimesheetSubmission,
} from '@throughline/domain/entities';
import { findSubmission } from '@throughline/domain/timesheets';
import { useTable } from '../../hooks/useEntities';
import { type QueryStatus, type Scope, useScope } from '../../hooks/useQueries';
import { useCurrentDate, useCurrentMember } from '../../hooks/useSession';

// The hooks and WorkPrefetcher share these filters, because a cached result is found by its filter.

const RECENT_DAY_COUNT = 7;

export function createOpenTaskFilter(memberId: string): Filter<'task'> {
  return { assignee_id: memberId, status: OPEN_TASK_STATUSES };
}

export function createRecentlyDoneFilter(memberId: string, currentDate: CalendarDate): Filter<'task'> {
  return {
    assignee_id: memberId,
    completed_since: `${addDays(currentDate, -RECENT_DAY_COUNT)}T00:00:00.000Z`,
  };
}

export function createWeekEntryFilter(memberId: string, date: CalendarDate): Filter<'time_entry'> {
  return { member_id: memberId, ...getWeekRange(date) };
}

/** Covers every week, at one small record each, so that the lock is known offline for any date. */
export function createSubmissionFilter(memberId: string): Filter<'timesheet_submission'> {
  return { member_id: memberId };
}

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
