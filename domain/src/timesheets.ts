import { sumBy } from 'es-toolkit';
import { z } from 'zod';
import { type CalendarDate, getWeekStart } from './dates';
import { formatHours, MINUTES_PER_DAY, sumHours, toHours, toMinutes } from './durations';
import type { TimeEntry, TimesheetSubmission } from './entities';
import { DomainError } from './errors';
import { idSchema, timestampSchema } from './fields';

export type DatedEntry = Pick<TimeEntry, 'id' | 'member_id' | 'work_date' | 'hours'>;
export type SubmittedWeek = Pick<TimesheetSubmission, 'member_id' | 'week_start'>;

/** One member's week, as an admin sees it. */
export const timesheetSummarySchema = z.strictObject({
  member_id: idSchema,
  total_hours: z.number(),
  submission_id: idSchema.nullable(),
  submitted_at: timestampSchema.nullable(),
});
export type TimesheetSummary = z.infer<typeof timesheetSummarySchema>;

/** Sums the entries of `workDate`, or all of them without it. */
export function sumEntryHours(entries: readonly DatedEntry[], workDate?: CalendarDate): number {
  return sumHours(
    entries.filter((entry) => !workDate || entry.work_date === workDate).map(({ hours }) => hours),
  );
}

/** Returns the submission that locks `date` for the member. */
export function findSubmission<Submission extends SubmittedWeek>(
  submissions: readonly Submission[],
  memberId: string,
  date: CalendarDate,
): Submission | undefined {
  const weekStart = getWeekStart(date);
  return submissions.find(
    (submission) => submission.member_id === memberId && submission.week_start === weekStart,
  );
}

/** For an update, `entries` holds the entry before and after it, so that a move in or out is refused. */
export function assertWeeksUnlocked(
  entries: readonly DatedEntry[],
  submissions: readonly SubmittedWeek[],
): void {
  for (const { member_id: memberId, work_date: workDate } of entries) {
    const weekStart = findSubmission(submissions, memberId, workDate)?.week_start;
    if (!weekStart) continue;
    throw new DomainError(
      'week_locked',
      `work_date ${workDate} is in the submitted week with week_start ${weekStart}`,
      {
        week_start: weekStart,
      },
    );
  }
}

export function assertNotSubmitted(week: SubmittedWeek, submissions: readonly SubmittedWeek[]): void {
  if (!findSubmission(submissions, week.member_id, week.week_start)) return;
  throw new DomainError(
    'already_exists',
    `member ${week.member_id} has already submitted week_start ${week.week_start}`,
    { entity_type: 'timesheet_submission' },
  );
}

/** `storedEntries` may hold other members, other dates and the old value of `entry`; none of these count. */
export function assertWithinDailyLimit(entry: DatedEntry, storedEntries: readonly DatedEntry[]): void {
  const otherEntries = storedEntries.filter(
    (other) =>
      other.member_id === entry.member_id && other.work_date === entry.work_date && other.id !== entry.id,
  );
  const loggedMinutes = sumBy(otherEntries, ({ hours }) => toMinutes(hours));
  const totalMinutes = loggedMinutes + toMinutes(entry.hours);
  if (totalMinutes <= MINUTES_PER_DAY) return;
  const remainingMinutes = Math.max(0, MINUTES_PER_DAY - loggedMinutes);
  const [total, remaining] = [totalMinutes, remainingMinutes].map(toHours).map(formatHours);
  throw new DomainError(
    'daily_hours_exceeded',
    `total hours for work_date ${entry.work_date} would be ${total}, over 24 hours; ${remaining} remaining`,
    { work_date: entry.work_date, remaining_minutes: remainingMinutes },
  );
}
