import {
  type ChartGeometry,
  type ChartPoint,
  createLinePath,
  type PlottedPoint,
} from '@throughline/domain/charts';
import { formatDate } from '@throughline/domain/format';
import type { ReactNode } from 'react';
import { Circle, G, Line, Path, Text as SvgText } from 'react-native-svg';
import { type ColorName, colors, fonts } from '../../theme';

const LABEL_PROPS = { fill: colors.textMuted, fontFamily: fonts.regular, fontSize: 12 };
/** The mean glyph width at the label size. SVG text cannot be measured before it is drawn. */
export const LABEL_CHARACTER_WIDTH = 7.5;
export const DASH_PATTERN = '4 4';

export interface ReferenceLine {
  points: readonly ChartPoint[];
  color: ColorName;
  isDashed?: boolean;
}

interface PlotProps {
  geometry: ChartGeometry;
  width: number;
  height: number;
}

export function ValueAxis({ geometry, width, labels }: PlotProps & { labels: readonly string[] }): ReactNode {
  return geometry.valueTicks.map(
    ({ value, y }, index) =>
      Boolean(labels[index]) && (
        <G key={value}>
          <Line x1={0} x2={width} y1={y} y2={y} stroke={value === 0 ? colors.outline : colors.border} />
          <SvgText {...LABEL_PROPS} x={-8} y={y + 4} textAnchor="end">
            {labels[index]}
          </SvgText>
        </G>
      ),
  );
}

export function DateAxis({ geometry, width, height }: PlotProps): ReactNode {
  return geometry.dateTicks.map(({ date, x, format }) => {
    const label = formatDate(date, format);
    const overhang = (label.length * LABEL_CHARACTER_WIDTH) / 2 - 4;
    const centreX = Math.min(Math.max(x, overhang), width - overhang);
    return (
      <SvgText key={date} {...LABEL_PROPS} x={centreX} y={height + 18} textAnchor="middle">
        {label}
      </SvgText>
    );
  });
}

/** The label goes to the end at which the series is further from the line. */
export function TargetLine({ geometry, width, label }: PlotProps & { label: string }): ReactNode {
  const { targetY, points } = geometry;
  if (targetY === null) return null;
  const getDistance = (point: PlottedPoint | undefined): number => Math.abs((point?.y ?? 0) - (targetY - 10));
  const isAtStart = getDistance(points[0]) >= getDistance(points.at(-1));
  return (
    <>
      <Line
        x1={0}
        x2={width}
        y1={targetY}
        y2={targetY}
        stroke={colors.textMuted}
        strokeDasharray={DASH_PATTERN}
      />
      <SvgText
        {...LABEL_PROPS}
        x={isAtStart ? 0 : width}
        y={targetY - 5}
        textAnchor={isAtStart ? 'start' : 'end'}
      >
        {label}
      </SvgText>
    </>
  );
}

export function Series({
  geometry,
  height,
  referenceLines,
  selectedPoint,
}: PlotProps & { referenceLines: readonly ReferenceLine[]; selectedPoint?: PlottedPoint }): ReactNode {
  const markedPoint = selectedPoint ?? geometry.points.at(-1);
  return (
    <G fill="none" strokeLinejoin="round">
      {geometry.areaPath !== '' && <Path d={geometry.areaPath} fill={colors.primary} fillOpacity={0.14} />}
      {referenceLines.map(({ points, color, isDashed }, index) => (
        <Path
          key={index}
          d={createLinePath(points.map(geometry.plotPoint))}
          stroke={colors[color]}
          strokeWidth={1.5}
          strokeDasharray={isDashed ? DASH_PATTERN : undefined}
        />
      ))}
      {geometry.linePath !== '' && <Path d={geometry.linePath} stroke={colors.primary} strokeWidth={2.5} />}
      {selectedPoint && (
        <Line x1={selectedPoint.x} x2={selectedPoint.x} y1={0} y2={height} stroke={colors.secondary} />
      )}
      {markedPoint && (
        <Circle
          cx={markedPoint.x}
          cy={markedPoint.y}
          r={4.5}
          fill={selectedPoint ? colors.text : colors.primary}
        />
      )}
    </G>
  );
}
