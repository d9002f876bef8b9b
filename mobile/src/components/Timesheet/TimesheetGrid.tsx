import { useNavigation } from '@react-navigation/native';
import type { CalendarDate } from '@throughline/domain/dates';
import { formatCount } from '@throughline/domain/format';
import { type ReactNode, useState } from 'react';
import { Button, Card, EmptyState, Inline, Notice } from '../Common';
import { List } from '../Layout';
import { TaskPickerSheet } from '../Time/TaskPickerSheet';
import { CellSheet } from './CellSheet';
import { useGridPadding } from './DayColumns';
import { TimesheetRowCard } from './TimesheetRowCard';
import type { TimesheetRow } from './timesheetRows';
import { UnlockHistory } from './UnlockHistory';
import type { Timesheet } from './useTimesheet';

export function TimesheetGrid({ timesheet }: { timesheet: Timesheet }): ReactNode {
  const { rows, memberId, weekStart, status, canLogTime, addedTaskIds, refusedWriteCount } = timesheet;
  const navigation = useNavigation();
  const gridPadding = useGridPadding();
  const [openCell, setOpenCell] = useState<{ row: TimesheetRow; date: CalendarDate } | null>(null);
  const [isPickingTask, setIsPickingTask] = useState(false);

  const notices = (
    <>
      {refusedWriteCount > 0 && (
        <Card onPress={() => navigation.navigate('NotSaved')}>
          <Notice
            icon="cloud-alert-outline"
            color="warning"
            text={`${formatCount(refusedWriteCount, 'change')} to this week could not be saved. Tap to review.`}
          />
        </Card>
      )}
      {status.errorMessage ? (
        <Card>
          <Notice icon="cloud-off-outline" text="Could not load this week, so some hours may be missing." />
        </Card>
      ) : null}
    </>
  );
  const rowActions = (
    <Inline justify="space-evenly" gap={0} wrap style={{ paddingTop: 8 }}>
      <Button
        variant="text"
        icon="plus"
        label="Add a task"
        isCompact
        onPress={() => setIsPickingTask(true)}
      />
      <Button
        variant="text"
        icon="content-copy"
        label="Copy last week"
        isCompact
        onPress={timesheet.copyPreviousRows}
      />
    </Inline>
  );
  return (
    <>
      <List
        data={status.isLoading && timesheet.entries.length === 0 ? [] : rows}
        gap={8}
        contentContainerStyle={{ paddingHorizontal: gridPadding, paddingBottom: 16 }}
        keyExtractor={({ task }) => task.id}
        renderItem={({ item: row }) => (
          <TimesheetRowCard
            row={row}
            weekStart={weekStart}
            canLogTime={canLogTime}
            onPressCell={(date) => setOpenCell({ row, date })}
            onRemove={addedTaskIds.includes(row.task.id) ? () => timesheet.removeRow(row.task.id) : undefined}
          />
        )}
        // The member's own week stays usable after a failed load.
        status={canLogTime ? { isLoading: status.isLoading, errorMessage: undefined } : status}
        header={
          (refusedWriteCount > 0 || (status.errorMessage && (canLogTime || rows.length > 0))) && notices
        }
        emptyState={
          <EmptyState
            icon="calendar-clock"
            title="No time logged"
            message={canLogTime ? 'Add a task or copy last week’s rows, then tap a day.' : undefined}
          />
        }
        ListFooterComponent={
          <>
            {canLogTime && !status.isLoading && rowActions}
            <UnlockHistory memberId={memberId} weekStart={weekStart} />
          </>
        }
      />
      {openCell && (
        <CellSheet
          row={rows.find(({ task }) => task.id === openCell.row.task.id) ?? { ...openCell.row, entries: [] }}
          date={openCell.date}
          canLogTime={canLogTime}
          onClose={() => setOpenCell(null)}
        />
      )}
      {isPickingTask && (
        <TaskPickerSheet
          title="Add a task"
          excludedTaskIds={rows.map(({ task }) => task.id)}
          onSelect={({ id }) => timesheet.addRow(id)}
          onClose={() => setIsPickingTask(false)}
        />
      )}
    </>
  );
}
