import { useNavigation } from '@react-navigation/native';
import type { Initiative, Milestone } from '@throughline/domain/entities';
import { formatCount, formatDate, joinDetails } from '@throughline/domain/format';
import { HEALTH_LABELS, INITIATIVE_STATUS_LABELS } from '@throughline/domain/labels';
import { getReportedHealth, isMilestoneLate } from '@throughline/domain/portfolio';
import {
  getTimelinePercent,
  getTimelineSpan,
  type TimelineSpan,
  type TimelineWindow,
} from '@throughline/domain/timeline';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useCurrentDate } from '../../hooks/useSession';
import { type ColorName, colors, radii } from '../../theme';
import { HEALTH_APPEARANCES } from '../../theme/appearances';
import { Icon, Inline, Text, Touchable } from '../Common';
import { TimelineGrid, TodayLine } from './TimelineAxis';

const BAR_HEIGHT = 16;
const MARKER_SIZE = 10;
const MILESTONE_STATES = {
  planned: { label: 'Milestone', fillColor: 'background' },
  done: { label: 'Done', fillColor: 'text' },
  late: { label: 'Late', fillColor: 'error' },
} as const;
type MilestoneState = keyof typeof MILESTONE_STATES;

function MilestoneMarker({
  state,
  style,
}: {
  state: MilestoneState;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  return (
    <View style={[styles.marker, { backgroundColor: colors[MILESTONE_STATES[state].fillColor] }, style]} />
  );
}

export function TimelineLegend(): ReactNode {
  return (
    <Inline aria-hidden wrap gap={8} justify="space-evenly" style={styles.legend}>
      <Inline>
        <View style={styles.legendBar} />
        <Text size={12} color="textMuted">
          Progress
        </Text>
      </Inline>
      {(Object.keys(MILESTONE_STATES) as MilestoneState[]).map((state) => (
        <Inline key={state}>
          <MilestoneMarker state={state} />
          <Text size={12} color="textMuted">
            {MILESTONE_STATES[state].label}
          </Text>
        </Inline>
      ))}
    </Inline>
  );
}

/** An end that continues beyond the window is square. */
function Bar({ span, color }: { span: TimelineSpan | null; color: ColorName }): ReactNode {
  if (!span) return null;
  const startRadius = span.isStartClipped ? 0 : radii.badge;
  const endRadius = span.isEndClipped ? 0 : radii.badge;
  const spanStyle: ViewStyle = {
    left: `${span.offsetPercent}%`,
    width: `${span.widthPercent}%`,
    backgroundColor: colors[color],
    borderTopLeftRadius: startRadius,
    borderBottomLeftRadius: startRadius,
    borderTopRightRadius: endRadius,
    borderBottomRightRadius: endRadius,
  };
  return <View style={[styles.bar, spanStyle]} />;
}

interface TimelineRowProps {
  initiative: Initiative;
  milestones?: readonly Milestone[];
  timelineWindow: TimelineWindow;
}

export function TimelineRow({ initiative, milestones = [], timelineWindow }: TimelineRowProps): ReactNode {
  const navigation = useNavigation();
  const currentDate = useCurrentDate();
  const health = getReportedHealth(initiative);
  const span = getTimelineSpan(timelineWindow, initiative);
  const dateRange = `${formatDate(initiative.start_date)} to ${formatDate(initiative.end_date)}`;
  const lateCount = milestones.filter((milestone) => isMilestoneLate(milestone, currentDate)).length;
  const progress = joinDetails([
    initiative.status !== 'active' && INITIATIVE_STATUS_LABELS[initiative.status],
    `${initiative.progress}%`,
  ]);
  return (
    <Touchable
      aria-label={joinDetails([
        initiative.name,
        health && HEALTH_LABELS[health],
        progress,
        dateRange,
        lateCount > 0 && formatCount(lateCount, 'late milestone'),
      ])}
      onPress={() => navigation.navigate('InitiativeDetail', { initiativeId: initiative.id })}
      style={styles.row}
    >
      <TimelineGrid timelineWindow={timelineWindow} />
      <Inline justify="space-between">
        <Inline gap={4} style={[styles.label, { flexShrink: 1 }]}>
          {health && (
            <Icon name={HEALTH_APPEARANCES[health].icon} color={HEALTH_APPEARANCES[health].color} size={16} />
          )}
          <Text size={14} weight="semibold" numberOfLines={1}>
            {initiative.name}
          </Text>
        </Inline>
        <Text size={12} color="textMuted" style={styles.label}>
          {progress}
        </Text>
      </Inline>
      <View style={styles.track}>
        <Bar span={span} color="outline" />
        <Bar span={getTimelineSpan(timelineWindow, initiative, initiative.progress)} color="primary" />
        {span && <TodayLine timelineWindow={timelineWindow} />}
        {!span && (
          <Text size={12} color="textMuted" style={[styles.label, { alignSelf: 'flex-start' }]}>
            {dateRange}
          </Text>
        )}
        {milestones
          .filter(({ due }) => due >= timelineWindow.startDate && due <= timelineWindow.endDate)
          .map((milestone) => (
            <MilestoneMarker
              key={milestone.id}
              state={milestone.done ? 'done' : isMilestoneLate(milestone, currentDate) ? 'late' : 'planned'}
              style={[
                styles.trackMarker,
                { left: `${getTimelinePercent(timelineWindow, milestone.due, 0.5)}%` },
              ]}
            />
          ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 4, marginHorizontal: 16, paddingTop: 8, paddingBottom: 12 },
  label: { flexShrink: 0, backgroundColor: colors.surface },
  track: { minHeight: BAR_HEIGHT },
  bar: { position: 'absolute', minWidth: 2, height: BAR_HEIGHT },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderWidth: 1.5,
    borderColor: colors.text,
    transform: [{ rotate: '45deg' }],
  },
  trackMarker: { position: 'absolute', top: (BAR_HEIGHT - MARKER_SIZE) / 2, marginLeft: -MARKER_SIZE / 2 },
  legend: { paddingTop: 12 },
  legendBar: { width: 16, height: 8, borderRadius: 2, backgroundColor: colors.primary },
});
