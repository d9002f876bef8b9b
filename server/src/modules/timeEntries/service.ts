import { getWeekRange } from '@throughline/domain/dates';
import type { TimeEntry } from '@throughline/domain/entities';
import {
  assertNotSubmitted,
  assertWeeksUnlocked,
  assertWithinDailyLimit,
} from '@throughline/domain/timesheets';
import { sql } from 'kysely';
import { emitRecordEvents } from '../../resources/audience';
import { lockAggregate } from '../../resources/locks';
import { findRecords } from '../../resources/repository';
import type { Resource } from '../../resources/resource';
import type { MemberContext } from '../../services';
import { findDayEntries, findSubmittedWeeks } from './repository';

/** Excludes the author's other entry writes and submissions until commit, then checks the week lock. */
async function lockUnsubmittedWeeks(
  context: MemberContext,
  entry: TimeEntry,
  previous: TimeEntry | null = null,
): Promise<void> {
  lockAggregate(context, entry.member_id);
  const versions = previous ? [previous, entry] : [entry];
  const workDates = versions.map((version) => version.work_date);
  assertWeeksUnlocked(versions, await findSubmittedWeeks(context, entry.member_id, workDates));
}

export const timeEntryResource: Resource<'time_entry'> = {
  virtualFields: ['locked'],
  selectColumns: () => ({
    // For EXISTS, PostgreSQL would hash every submission of the organisation.
    locked: sql`(
      select count(*) > 0 from timesheet_submissions submission
      where submission.member_id = time_entries.member_id
        and submission.week_start = date_trunc('week', time_entries.work_date::timestamp)::date)`,
  }),

  resolveFilter: ({ actor }, filter) =>
    filter.id || filter.task_id || filter.member_id || filter.initiative_id
      ? filter
      : { ...filter, member_id: actor.id },

  async prepareWrite(context, { previous, record: entry }) {
    await lockUnsubmittedWeeks(context, entry, previous);
    assertWithinDailyLimit(entry, await findDayEntries(context, entry.member_id, entry.work_date));
  },

  beforeDelete: lockUnsubmittedWeeks,
};

/** The member is a submission's aggregate root, so its hooks run under the lock that entry writes take. */
export const timesheetSubmissionResource: Resource<'timesheet_submission'> = {
  async prepareWrite(context, { record }) {
    assertNotSubmitted(record, await findSubmittedWeeks(context, record.member_id, [record.week_start]));
    return { submitted_at: context.services.clock.now().toISOString() };
  },

  // `locked` is computed at read, so the entries change without a row update.
  async afterWrite(context, { record }) {
    const filter = { member_id: record.member_id, ...getWeekRange(record.week_start) };
    await emitRecordEvents(
      context,
      'time_entry',
      'changed',
      await findRecords(context, 'time_entry', filter),
    );
  },
};
