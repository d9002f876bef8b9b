import { addDays, type CalendarDate, getWeekRange } from '@throughline/domain/dates';
import { type Filter, OPEN_TASK_STATUSES } from '@throughline/domain/entities';

// The screens and WorkPrefetcher share these filters, because a cached result is found by its filter.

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
