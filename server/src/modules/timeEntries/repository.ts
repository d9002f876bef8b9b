import { type CalendarDate, getWeekEnd, getWeekStart } from '@throughline/domain/dates';
import { toHours } from '@throughline/domain/durations';
import type { DatedEntry, SubmittedWeek, TimesheetSummary } from '@throughline/domain/timesheets';
import type { TenantContext } from '../../services';

export function findDayEntries(
  { db }: TenantContext,
  memberId: string,
  workDate: CalendarDate,
): Promise<DatedEntry[]> {
  return db
    .selectFrom('time_entries')
    .select(['id', 'member_id', 'work_date', 'hours'])
    .where('member_id', '=', memberId)
    .where('work_date', '=', workDate)
    .execute();
}

/** Finds the member's submissions of the weeks that contain `dates`. */
export function findSubmittedWeeks(
  { db }: TenantContext,
  memberId: string,
  dates: readonly CalendarDate[],
): Promise<SubmittedWeek[]> {
  return db
    .selectFrom('timesheet_submissions')
    .select(['member_id', 'week_start'])
    .where('member_id', '=', memberId)
    .where('week_start', 'in', dates.map(getWeekStart))
    .execute();
}

/** Covers the members who can log time, and any other member with entries or a submission in that week. */
export async function findTimesheetSummaries(
  { db }: TenantContext,
  weekStart: CalendarDate,
): Promise<TimesheetSummary[]> {
  const totals = db
    .selectFrom('time_entries')
    .select(({ fn }) => ['member_id', fn.sum<number>('minutes').as('minutes')])
    .where('work_date', '>=', weekStart)
    .where('work_date', '<=', getWeekEnd(weekStart))
    .groupBy('member_id');
  const rows = await db
    .selectFrom('members')
    .leftJoin(totals.as('totals'), 'totals.member_id', 'members.id')
    .leftJoin('timesheet_submissions as submission', (join) =>
      join.onRef('submission.member_id', '=', 'members.id').on('submission.week_start', '=', weekStart),
    )
    .select(['members.id as member_id', 'totals.minutes', 'submission.id as submission_id', 'submitted_at'])
    .where((eb) =>
      eb.or([
        eb('members.active', '=', true).and('members.role', '<>', 'viewer'),
        eb('totals.member_id', 'is not', null),
        eb('submission.id', 'is not', null),
      ]),
    )
    .orderBy('members.display_name')
    .orderBy('members.id')
    .execute();
  return rows.map(({ minutes, ...row }) => ({ ...row, total_hours: toHours(minutes ?? 0) }));
}
