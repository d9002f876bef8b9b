import { formatDate } from '@throughline/domain/format';
import type { TimelineWindow } from '@throughline/domain/timeline';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createOptions } from '../../utils/options';
import { Chip, GroupItem, IconButton, Inline, SelectSheet, Text, Touchable } from '../Common';
import { TimelineAxis } from './TimelineAxis';

/** Labels by month count. */
const SPAN_LABELS: Record<string, string> = { 6: '6 months', 12: '1 year', 24: '2 years', 48: '4 years' };
const NO_BREAK_SPACE = '\u00a0';

interface TimelineHeaderProps {
  timelineWindow: TimelineWindow;
  /** The distance in months between the current month and the middle of the window. */
  monthOffset: number;
  onChangeMonthOffset(monthOffset: number): void;
  onChangeMonthCount(monthCount: number): void;
}

/** The period controls and the month axis, which stay above the scrolling rows. */
export function TimelineHeader({
  timelineWindow,
  monthOffset,
  onChangeMonthOffset,
  onChangeMonthCount,
}: TimelineHeaderProps): ReactNode {
  const [isSpanSheetOpen, setIsSpanSheetOpen] = useState(false);
  const monthCount = timelineWindow.monthStarts.length;
  const periodLabel = [timelineWindow.startDate, timelineWindow.endDate]
    .map((date) => formatDate(date, 'monthYear').replaceAll(' ', NO_BREAK_SPACE))
    .join(' – ');
  return (
    <GroupItem isFirst isLast={false}>
      <Inline gap={0} style={styles.controls}>
        <IconButton
          icon="chevron-left"
          label="Earlier months"
          onPress={() => onChangeMonthOffset(monthOffset - monthCount / 2)}
        />
        <Touchable
          aria-label={`${periodLabel}. Back to today`}
          disabled={monthOffset === 0}
          onPress={() => onChangeMonthOffset(0)}
          style={styles.period}
        >
          <Text size={14} weight="semibold" align="center">
            {periodLabel}
          </Text>
          {monthOffset !== 0 && (
            <Text size={12} color="secondary" align="center">
              Back to today
            </Text>
          )}
        </Touchable>
        <IconButton
          icon="chevron-right"
          label="Later months"
          onPress={() => onChangeMonthOffset(monthOffset + monthCount / 2)}
        />
        <Chip
          label={SPAN_LABELS[monthCount] ?? ''}
          accessibilityLabel={`Time span: ${SPAN_LABELS[monthCount]}`}
          trailingIcon="menu-down"
          onPress={() => setIsSpanSheetOpen(true)}
        />
      </Inline>
      <View style={styles.axis}>
        <TimelineAxis timelineWindow={timelineWindow} />
      </View>
      {isSpanSheetOpen && (
        <SelectSheet
          title="Time span"
          options={createOptions(SPAN_LABELS)}
          value={String(monthCount)}
          onSelect={(value) => onChangeMonthCount(Number(value))}
          onClose={() => setIsSpanSheetOpen(false)}
        />
      )}
    </GroupItem>
  );
}

const styles = StyleSheet.create({
  controls: { paddingTop: 4, paddingRight: 8 },
  period: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  axis: { paddingHorizontal: 16, paddingTop: 4, overflow: 'hidden' },
});
