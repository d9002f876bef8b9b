import { type CalendarDate, getWeekStart, listWeekDates } from '@throughline/domain/dates';
import { formatHours } from '@throughline/domain/durations';
import type { TimeEntry } from '@throughline/domain/entities';
import { createValidationError } from '@throughline/domain/errors';
import { formatCount, formatDate } from '@throughline/domain/format';
import { assertWithinDailyLimit, sumEntryHours } from '@throughline/domain/timesheets';
import { pick, without } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useWrites } from '../../hooks/useSession';
import { showToast } from '../../utils/toast';
import { MultiSelectSheet } from '../Common';
import { useWeekEntries } from './workQueries';

/** Copies one of the member's own entries to other days of its week. */
export function CopyEntrySheet({ entry, onClose }: { entry: TimeEntry; onClose(): void }): ReactNode {
  const writes = useWrites();
  const { records: weekEntries } = useWeekEntries(entry.member_id, entry.work_date);
  const options = without(listWeekDates(getWeekStart(entry.work_date)), entry.work_date).map((date) => ({
    value: date,
    label: formatDate(date, 'long'),
    description: `${formatHours(sumEntryHours(weekEntries, date))} logged`,
  }));

  async function copyEntry(dates: CalendarDate[]): Promise<void> {
    if (dates.length === 0) throw createValidationError({ work_date: 'Choose at least one day' });
    // Every date is checked first, so that a retry after a refusal cannot copy to a date twice.
    for (const date of dates) assertWithinDailyLimit({ ...entry, work_date: date }, weekEntries);
    for (const date of dates)
      await writes.createRecord('time_entry', {
        ...pick(entry, ['task_id', 'hours', 'note']),
        work_date: date,
      });
    showToast(`Copied to ${formatCount(dates.length, 'day')}`, { tone: 'success' });
  }

  return (
    <MultiSelectSheet
      title={`Copy ${formatHours(entry.hours)} to`}
      subtitle={entry.task_title}
      options={options}
      values={[]}
      submitLabel="Copy"
      onSubmit={copyEntry}
      onClose={onClose}
    />
  );
}
