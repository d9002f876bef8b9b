import { type CalendarDate, listWeekDates } from '@throughline/domain/dates';
import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { sizes } from '../../theme';
import { Inline, Text, type TextProps } from '../Common';
import { usePagePadding } from '../Layout';

const COLUMN_INSET = 6;
export const TIMESHEET_PADDING = 8;
const MIN_REGULAR_WIDTH = 360;

export function useHasNarrowColumns(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}

/** Returns a page padding that leaves each of the seven columns a full touch target, down to a width of 320. */
export function useGridPadding(): number {
  const spareWidth = useWindowDimensions().width - 7 * sizes.touchTarget - 2 * COLUMN_INSET;
  return usePagePadding(clamp(spareWidth / 2, 0, TIMESHEET_PADDING));
}

/** The seven columns that the day header, each row and the totals share. */
export function DayColumns({
  weekStart,
  renderDay,
}: {
  weekStart: CalendarDate;
  renderDay(date: CalendarDate): ReactNode;
}): ReactNode {
  return (
    <Inline gap={0} style={{ paddingHorizontal: COLUMN_INSET }}>
      {listWeekDates(weekStart).map((date, index) => (
        <View key={index} style={{ flex: 1 }}>
          {renderDay(date)}
        </View>
      ))}
    </Inline>
  );
}

/** One line that shrinks to fit its column at large text sizes. */
export function ColumnText(props: TextProps): ReactNode {
  const size = useHasNarrowColumns() ? 12 : 14;
  return <Text size={size} align="center" numberOfLines={1} adjustsFontSizeToFit {...props} />;
}
