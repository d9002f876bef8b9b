import type { ReactNode } from 'react';
import Svg, { Line } from 'react-native-svg';
import { colors } from '../../theme';
import { Inline, Text } from '../Common';
import { DASH_PATTERN, type ReferenceLine } from './ChartPlot';

const SAMPLE_WIDTH = 20;

export type LegendEntry = Omit<ReferenceLine, 'points'> & { label: string };

export function ChartLegend({ entries }: { entries: readonly LegendEntry[] }): ReactNode {
  return (
    <Inline wrap gap={4} style={{ columnGap: 16 }}>
      {entries.map(({ label, color, isDashed }) => (
        <Inline key={label} gap={4}>
          <Svg width={SAMPLE_WIDTH} height={2}>
            <Line
              x1={0}
              x2={SAMPLE_WIDTH}
              y1={1}
              y2={1}
              stroke={colors[color]}
              strokeWidth={2}
              strokeDasharray={isDashed ? DASH_PATTERN : undefined}
            />
          </Svg>
          <Text size={12} color="textMuted">
            {label}
          </Text>
        </Inline>
      ))}
    </Inline>
  );
}
