import { useNavigation } from '@react-navigation/native';
import type { CalendarDate } from '@throughline/domain/dates';
import { formatHours } from '@throughline/domain/durations';
import { formatDate, joinDetails } from '@throughline/domain/format';
import { sumEntryHours } from '@throughline/domain/timesheets';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEntity } from '../../hooks/useEntities';
import { useAppSelector, useCurrentDate } from '../../hooks/useSession';
import { selectPendingIds } from '../../store/selectors';
import { colors, radii, sizes } from '../../theme';
import { IconButton, Inline, PendingBadge, Text, Touchable } from '../Common';
import { ColumnText, DayColumns } from './DayColumns';
import type { TimesheetRow } from './timesheetRows';

interface TimesheetRowCardProps {
  row: TimesheetRow;
  weekStart: CalendarDate;
  canLogTime: boolean;
  onPressCell(date: CalendarDate): void;
  /** Offered while the row has no entries. */
  onRemove?(): void;
}

export function TimesheetRowCard({
  row,
  weekStart,
  canLogTime,
  onPressCell,
  onRemove,
}: TimesheetRowCardProps): ReactNode {
  const { task, entries, isTaskDeleted } = row;
  const navigation = useNavigation();
  const currentDate = useCurrentDate();
  const initiative = useEntity('initiative', task.initiative_id);
  const pendingEntryId = useAppSelector(
    (state) => entries.find(({ id }) => selectPendingIds(state).has(id))?.id,
  );
  const isEditable = canLogTime && !isTaskDeleted;

  function renderCell(date: CalendarDate): ReactNode {
    const hours = sumEntryHours(entries, date);
    return (
      <Touchable
        aria-label={`${task.title}, ${formatDate(date, 'weekdayLong')}: ${formatHours(hours)}`}
        disabled={hours === 0 && !isEditable}
        style={styles.cellTarget}
        onPress={() => onPressCell(date)}
      >
        <View
          style={[
            styles.cell,
            isEditable && styles.editableCell,
            isEditable && date === currentDate && styles.currentCell,
          ]}
        >
          {hours > 0 ? (
            <ColumnText weight="semibold">{formatHours(hours)}</ColumnText>
          ) : (
            <ColumnText color="textMuted">·</ColumnText>
          )}
        </View>
      </Touchable>
    );
  }

  return (
    <View testID="timesheet-row" style={styles.card}>
      <Inline>
        <Touchable
          disabled={isTaskDeleted}
          style={styles.title}
          onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
        >
          <Text numberOfLines={2}>{task.title}</Text>
          <Inline>
            <Text size={12} color="textMuted" numberOfLines={1}>
              {joinDetails([isTaskDeleted && 'Deleted task', initiative?.name])}
            </Text>
            {pendingEntryId ? (
              <View style={styles.badge}>
                <PendingBadge id={pendingEntryId} />
              </View>
            ) : null}
          </Inline>
        </Touchable>
        {onRemove && entries.length === 0 ? (
          <IconButton
            icon="close"
            label={`Remove the row ${task.title}`}
            color="textMuted"
            size={20}
            onPress={onRemove}
          />
        ) : (
          <Text weight="bold" color={entries.length > 0 ? 'text' : 'textMuted'} style={styles.total}>
            {formatHours(sumEntryHours(entries))}
          </Text>
        )}
      </Inline>
      <DayColumns weekStart={weekStart} renderDay={renderCell} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 8, borderRadius: radii.card, backgroundColor: colors.surface },
  title: { flex: 1, gap: 2, paddingLeft: 12, paddingVertical: 8 },
  // The badge adds no height, so the cells stay under the finger when it appears.
  badge: { marginTop: -2, marginBottom: -6 },
  total: { flexShrink: 0, paddingRight: 12 },
  cellTarget: { paddingHorizontal: 1 },
  cell: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
  },
  editableCell: { backgroundColor: colors.background, borderWidth: 0 },
  currentCell: { borderColor: colors.success, borderWidth: 1 },
});
