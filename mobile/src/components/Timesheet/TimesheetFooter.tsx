import { type CalendarDate, toLocalCalendarDate } from '@throughline/domain/dates';
import { formatHours } from '@throughline/domain/durations';
import type { TimesheetSubmission } from '@throughline/domain/entities';
import { formatShortDate } from '@throughline/domain/format';
import { sumEntryHours } from '@throughline/domain/timesheets';
import type { ReactNode } from 'react';
import { useConfirm } from '../../hooks/useConfirm';
import { useCanWrite, useEntity } from '../../hooks/useEntities';
import { useCurrentDate, useWrites } from '../../hooks/useSession';
import { Button, IconLabel, Inline, PendingBadge, Stack, Text } from '../Common';
import { ColumnText, DayColumns, useGridPadding } from './DayColumns';
import type { Timesheet } from './useTimesheet';
import { formatWeekDates } from './weekLabels';

function SubmitButton({ weekStart, total }: { weekStart: CalendarDate; total: string }): ReactNode {
  const writes = useWrites();
  const confirmAction = useConfirm();
  async function submitWeek(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Submit ${total} hours?`,
      message: `${formatWeekDates(weekStart)} becomes read-only. Only an admin can unlock it.`,
      confirmLabel: 'Submit',
    });
    if (isConfirmed) await writes.createRecord('timesheet_submission', { week_start: weekStart });
  }
  return <Button icon="lock-outline" label="Submit week" onPress={submitWeek} />;
}

function SubmissionState({ submission }: { submission: TimesheetSubmission }): ReactNode {
  const writes = useWrites();
  const confirmAction = useConfirm();
  const currentDate = useCurrentDate();
  const member = useEntity('member', submission.member_id);
  const canUnlock = useCanWrite('timesheet_submission', 'delete', submission);
  const submissionDate = toLocalCalendarDate(new Date(submission.submitted_at));

  async function unlockWeek(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Unlock this week?',
      message: `${member?.display_name} can then change ${formatWeekDates(submission.week_start)} and submit it again.`,
      confirmLabel: 'Unlock',
    });
    if (isConfirmed) await writes.deleteRecord('timesheet_submission', submission.id);
  }

  return (
    <Stack gap={4} align="flex-end">
      <IconLabel
        icon="lock-check"
        color="success"
        label={`Submitted ${formatShortDate(submissionDate, currentDate)}`}
      />
      <PendingBadge id={submission.id} />
      {canUnlock ? (
        <Button
          variant="outline"
          icon="lock-open-variant-outline"
          label="Unlock week"
          isCompact
          onPress={unlockWeek}
        />
      ) : (
        <Text size={12} color="textMuted" align="right">
          Only an admin can unlock it
        </Text>
      )}
    </Stack>
  );
}

export function TimesheetFooter({ timesheet }: { timesheet: Timesheet }): ReactNode {
  const { entries, weekStart, submission, canLogTime, status } = timesheet;
  const total = formatHours(sumEntryHours(entries));
  function renderDayTotal(date: CalendarDate): ReactNode {
    const hours = sumEntryHours(entries, date);
    return (
      <ColumnText testID="day-total" weight="semibold" color="secondary">
        {hours > 0 ? formatHours(hours) : '–'}
      </ColumnText>
    );
  }
  return (
    <Stack style={{ paddingHorizontal: useGridPadding(), paddingTop: 8, paddingBottom: 12 }}>
      <DayColumns weekStart={weekStart} renderDay={renderDayTotal} />
      <Inline justify="space-between" wrap style={{ paddingHorizontal: 12 }}>
        <Stack gap={0}>
          <Text size={12} color="textMuted">
            Week total
          </Text>
          <Text testID="week-total" size={28} weight="bold">
            {status.isLoading ? '–' : total}
          </Text>
        </Stack>
        {submission && <SubmissionState submission={submission} />}
        {canLogTime && !status.isLoading && (
          <SubmitButton weekStart={weekStart} total={status.errorMessage ? `at least ${total}` : total} />
        )}
        {!submission && !canLogTime && <IconLabel icon="lock-open-variant-outline" label="Not submitted" />}
      </Inline>
    </Stack>
  );
}
