import type { CalendarDate } from '@throughline/domain/dates';
import { formatDate, formatNumber } from '@throughline/domain/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCurrentDate } from '../../hooks/useSession';
import { colors, radii } from '../../theme';
import { ColumnText, DayColumns, useGridPadding, useHasNarrowColumns } from './DayColumns';

export function DayHeader({ weekStart }: { weekStart: CalendarDate }): ReactNode {
  const currentDate = useCurrentDate();
  const hasNarrowColumns = useHasNarrowColumns();
  const gridPadding = useGridPadding();
  function renderDay(date: CalendarDate): ReactNode {
    const isToday = date === currentDate;
    return (
      <View testID="day-heading" style={[styles.day, isToday && { backgroundColor: colors.surface }]}>
        <ColumnText color={isToday ? 'success' : 'text'} weight={isToday ? 'semibold' : 'regular'}>
          {formatDate(date, 'weekday')}
        </ColumnText>
        <ColumnText size={12} color={isToday ? 'success' : 'secondary'}>
          {hasNarrowColumns ? formatNumber(Number(date.slice(8))) : formatDate(date, 'day')}
        </ColumnText>
      </View>
    );
  }
  return (
    <View style={{ paddingHorizontal: gridPadding, paddingBottom: 8 }}>
      <DayColumns weekStart={weekStart} renderDay={renderDay} />
    </View>
  );
}

const styles = StyleSheet.create({ day: { paddingVertical: 4, borderRadius: radii.card } });
