import { formatDate } from '@throughline/domain/format';
import { getTimelinePercent, type TimelineWindow } from '@throughline/domain/timeline';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCurrentDate } from '../../hooks/useSession';
import { colors, lineHeights } from '../../theme';
import { Text } from '../Common';

const LABEL_WIDTH = 44;
/** Each divides a year, so January always has a label. */
const LABEL_MONTH_STEPS = [1, 2, 3, 6];

interface TimelineProps {
  timelineWindow: TimelineWindow;
}

/** Null where the current date is outside the window. */
function useTodayPercent(timelineWindow: TimelineWindow): number | null {
  const percent = getTimelinePercent(timelineWindow, useCurrentDate(), 0.5);
  return percent > 0 && percent < 100 ? percent : null;
}

/** Month labels, thinned out to fit. January is labelled with its year. */
export function TimelineAxis({ timelineWindow }: TimelineProps): ReactNode {
  const [width, setWidth] = useState(0);
  const todayPercent = useTodayPercent(timelineWindow);
  const { monthStarts } = timelineWindow;
  const monthStep =
    LABEL_MONTH_STEPS.find((step) => (step * width) / monthStarts.length >= LABEL_WIDTH) ?? 12;
  return (
    <View aria-hidden style={styles.axis} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {monthStarts.map((date) => {
        const monthIndex = Number(date.slice(5, 7)) - 1;
        const percent = getTimelinePercent(timelineWindow, date);
        const isClipped = ((100 - percent) * width) / 100 < LABEL_WIDTH / 2;
        if (monthIndex % monthStep !== 0 || isClipped) return null;
        return (
          <Text
            key={date}
            size={12}
            color={monthIndex === 0 ? 'text' : 'textMuted'}
            allowFontScaling={false}
            style={[styles.label, { left: `${percent}%` }]}
          >
            {monthIndex === 0 ? date.slice(0, 4) : formatDate(date, 'month')}
          </Text>
        );
      })}
      {todayPercent !== null && (
        <Text
          size={12}
          weight="semibold"
          color="light"
          align="center"
          allowFontScaling={false}
          style={[styles.label, styles.todayLabel, { left: `${todayPercent}%` }]}
        >
          Today
        </Text>
      )}
    </View>
  );
}

export function TodayLine({ timelineWindow }: TimelineProps): ReactNode {
  const percent = useTodayPercent(timelineWindow);
  return percent !== null && <View style={[styles.line, styles.todayLine, { left: `${percent}%` }]} />;
}

/** The month lines and the line for today, behind the content of a row. */
export function TimelineGrid({ timelineWindow }: TimelineProps): ReactNode {
  return (
    <View style={StyleSheet.absoluteFill}>
      {timelineWindow.monthStarts.map((date) => (
        <View key={date} style={[styles.line, { left: `${getTimelinePercent(timelineWindow, date)}%` }]} />
      ))}
      <TodayLine timelineWindow={timelineWindow} />
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { height: 2 * lineHeights[12] + 2 },
  label: { position: 'absolute', width: LABEL_WIDTH },
  todayLabel: { bottom: 2, marginLeft: -LABEL_WIDTH / 2 },
  line: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.border },
  todayLine: { backgroundColor: colors.light },
});
