import { calculateChartGeometry, type ChartPoint, listValueTicks } from '@throughline/domain/charts';
import { formatDate } from '@throughline/domain/format';
import { minBy } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { G } from 'react-native-svg';
import { Stack, Text } from '../Common';
import {
  DateAxis,
  LABEL_CHARACTER_WIDTH,
  type ReferenceLine,
  Series,
  TargetLine,
  ValueAxis,
} from './ChartPlot';

const COMPACT_PLOT_HEIGHT = 64;
const INTERACTIVE_PLOT_HEIGHT = 168;
/** Room for the target label, the date labels and the radius of a marker. */
const MARGINS = { top: 18, bottom: 22, side: 5 };
const PAN_ACTIVATION_DISTANCE = 10;

interface LineChartProps {
  /** Read by screen readers. */
  label: string;
  points: readonly ChartPoint[];
  target?: { value: number; label: string };
  referenceLines?: readonly ReferenceLine[];
  /** An interactive chart is taller, has a value axis and shows the value under a tap or a drag. */
  isInteractive?: boolean;
  /** Returns one label per value. An empty label hides its tick. */
  formatTicks(values: number[]): string[];
  describePoint(point: ChartPoint): string;
}

export function LineChart({
  label,
  points,
  target,
  referenceLines = [],
  isInteractive,
  formatTicks,
  describePoint,
}: LineChartProps): ReactNode {
  const [frameWidth, setFrameWidth] = useState(0);
  const [selectedDate, setSelectedDate] = useState<string>();
  const height = isInteractive ? INTERACTIVE_PLOT_HEIGHT : COMPACT_PLOT_HEIGHT;
  const input = {
    points,
    height,
    target: target?.value,
    extraPoints: referenceLines.flatMap((line) => line.points),
  };
  const tickLabels = isInteractive ? formatTicks(listValueTicks(input)) : [];
  const axisWidth = Math.max(0, ...tickLabels.map((text) => text.length * LABEL_CHARACTER_WIDTH + 8));
  const left = MARGINS.side + axisWidth;
  const width = Math.max(1, frameWidth - left - MARGINS.side);
  const geometry = calculateChartGeometry({ ...input, width });
  const plot = { geometry, width, height };
  const selectedPoint = geometry.points.findLast(({ date }) => date === selectedDate);
  const frameHeight = MARGINS.top + height + MARGINS.bottom;

  const chart = (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width)}
      style={{ height: frameHeight }}
    >
      {frameWidth > 0 && (
        <Svg width={frameWidth} height={frameHeight} style={{ position: 'absolute', pointerEvents: 'none' }}>
          <G transform={`translate(${left} ${MARGINS.top})`}>
            <ValueAxis {...plot} labels={tickLabels} />
            <DateAxis {...plot} />
            {target && <TargetLine {...plot} label={target.label} />}
            <Series {...plot} referenceLines={referenceLines} selectedPoint={selectedPoint} />
          </G>
        </Svg>
      )}
    </View>
  );
  if (!isInteractive || points.length === 0) return chart;

  const selectPoint = ({ x }: { x: number }): void =>
    setSelectedDate(minBy(geometry.points, (point) => Math.abs(point.x + left - x))?.date);
  const gesture = Gesture.Race(
    Gesture.Tap().runOnJS(true).onEnd(selectPoint),
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-PAN_ACTIVATION_DISTANCE, PAN_ACTIVATION_DISTANCE])
      .failOffsetY([-PAN_ACTIVATION_DISTANCE, PAN_ACTIVATION_DISTANCE])
      .onUpdate(selectPoint),
  );
  return (
    <Stack gap={4}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        {chart}
      </GestureDetector>
      <Text aria-live="polite" size={14} align="center" color={selectedPoint ? 'text' : 'textMuted'}>
        {selectedPoint
          ? `${formatDate(selectedPoint.date)} · ${describePoint(selectedPoint)}`
          : 'Tap the chart to see a value'}
      </Text>
    </Stack>
  );
}
