import { addDays, type CalendarDate, getWeekStart } from '@throughline/domain/dates';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAdapters, useCurrentDate } from '../../hooks/useSession';
import { colors, radii, sizes } from '../../theme';
import { IconButton, Inline, Text, Touchable } from '../Common';
import { formatWeekDates, formatWeekNumber } from './weekLabels';

interface WeekSelectorProps {
  weekStart: CalendarDate;
  onChange(weekStart: CalendarDate): void;
}

export function WeekSelector({ weekStart, onChange }: WeekSelectorProps): ReactNode {
  const { DatePicker } = useAdapters();
  const currentWeekStart = getWeekStart(useCurrentDate());
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isCurrentWeek = weekStart === currentWeekStart;
  return (
    <Inline gap={0} style={styles.selector}>
      <IconButton
        icon="chevron-left"
        label="Previous week"
        size={28}
        onPress={() => onChange(addDays(weekStart, -7))}
      />
      {!isCurrentWeek && <View style={styles.spacer} />}
      <Touchable
        accessibilityHint="Opens a calendar"
        style={styles.title}
        onPress={() => setIsPickerOpen(true)}
      >
        <Text size={20} align="center">
          {formatWeekNumber(weekStart)}
        </Text>
        <Text size={12} color="textMuted" align="center">
          {formatWeekDates(weekStart)}
        </Text>
      </Touchable>
      {!isCurrentWeek && (
        <IconButton
          icon="calendar-today"
          label="Go to the current week"
          color="primary"
          onPress={() => onChange(currentWeekStart)}
        />
      )}
      <IconButton
        icon="chevron-right"
        label="Next week"
        size={28}
        onPress={() => onChange(addDays(weekStart, 7))}
      />
      {isPickerOpen && (
        <DatePicker
          title="Go to week"
          value={weekStart}
          onSelect={(date) => onChange(getWeekStart(date))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  selector: { paddingHorizontal: 4, borderRadius: radii.weekSelector, backgroundColor: colors.surface },
  title: { flex: 1, minWidth: 160, paddingVertical: 8 },
  // Mirrors the current-week button, which keeps the title centred where there is room.
  spacer: { width: sizes.touchTarget, flexShrink: 1 },
});
