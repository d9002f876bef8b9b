import type { CalendarDate } from '@throughline/domain/dates';
import { formatHours } from '@throughline/domain/durations';
import { formatDate } from '@throughline/domain/format';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { sizes } from '../../theme';
import { Button, Notice, PendingBadge, Row, RowGroup, Sheet } from '../Common';
import { LogTimeSheet } from '../Time/LogTimeSheet';
import { TimeEntrySheet } from '../Time/TimeEntrySheet';
import type { TimesheetRow } from './timesheetRows';

interface CellSheetProps {
  row: TimesheetRow;
  date: CalendarDate;
  canLogTime: boolean;
  onClose(): void;
}

/** Logs time in an empty cell, and lists the entries of any other. */
export function CellSheet({ row, date, canLogTime, onClose }: CellSheetProps): ReactNode {
  const entries = row.entries.filter((entry) => entry.work_date === date);
  const [isLogging, setIsLogging] = useState(entries.length === 0);
  const [openEntryId, setOpenEntryId] = useState<string | null>(null);
  const openEntry = row.entries.find(({ id }) => id === openEntryId);

  if (isLogging) return <LogTimeSheet task={row.task} workDate={date} onClose={onClose} />;
  if (openEntry) return <TimeEntrySheet entry={openEntry} onClose={onClose} />;
  const logButton = (
    <Button icon="clock-plus-outline" label="Log more time" onPress={() => setIsLogging(true)} />
  );
  return (
    <Sheet
      title={formatDate(date, 'long')}
      subtitle={row.task.title}
      footer={canLogTime && !row.isTaskDeleted && logButton}
      onClose={onClose}
    >
      {entries.length === 0 && <Notice text="This time was removed or moved on another device." />}
      <View style={{ marginHorizontal: -sizes.pagePadding }}>
        <RowGroup>
          {entries.map((entry) => (
            <Row
              key={entry.id}
              testID="time-entry"
              icon={entry.locked ? 'lock-outline' : 'clock-outline'}
              title={formatHours(entry.hours)}
              subtitle={entry.note || 'No note'}
              badge={<PendingBadge id={entry.id} />}
              onPress={() => setOpenEntryId(entry.id)}
            />
          ))}
        </RowGroup>
      </View>
    </Sheet>
  );
}
