import type { CalendarDate } from '@throughline/domain/dates';
import { formatHours } from '@throughline/domain/durations';
import type { ReactNode } from 'react';
import { useCurrentDate, useCurrentMember, useWrites } from '../../hooks/useSession';
import { showToast } from '../../utils/toast';
import { TimeEntryForm } from './TimeEntryForm';
import type { TaskReference } from './timer';

interface LogTimeSheetProps {
  task: TaskReference;
  /** Defaults to the device's date. */
  workDate?: CalendarDate;
  hours?: number;
  durationHint?: string;
  onSaved?(hours: number): void;
  onClose(): void;
  children?: ReactNode;
}

/** The confirmation for a screen that does not show the new entry itself. */
export function showLoggedToast(hours: number): void {
  showToast(`Logged ${formatHours(hours)}`, { tone: 'success' });
}

export function LogTimeSheet({ task, workDate, hours, onSaved, ...formProps }: LogTimeSheetProps): ReactNode {
  const writes = useWrites();
  const member = useCurrentMember();
  const currentDate = useCurrentDate();
  return (
    <TimeEntryForm
      {...formProps}
      title="Log time"
      entry={{ member_id: member.id, task_title: task.title, work_date: workDate ?? currentDate, hours }}
      onSubmit={async (values) => {
        await writes.createRecord('time_entry', { ...values, task_id: task.id });
        onSaved?.(values.hours);
      }}
    />
  );
}
