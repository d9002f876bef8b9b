import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, colors } from '../../theme';
import { Inline } from './Stack';
import { Text } from './Text';

interface ProgressBarProps {
  percent: number;
  /** Read by screen readers. */
  label?: string;
  color?: ColorName;
  showsPercent?: boolean;
}

export function ProgressBar({
  percent,
  label = 'Progress',
  color = 'primary',
  showsPercent = true,
}: ProgressBarProps): ReactNode {
  const filledPercent = clamp(Math.round(percent), 0, 100);
  return (
    <Inline>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={filledPercent}
        style={[styles.track, { flex: 1 }]}
      >
        <View style={{ width: `${filledPercent}%`, backgroundColor: colors[color] }} />
      </View>
      {showsPercent && (
        <Text
          size={14}
          weight="semibold"
          align="right"
          style={styles.percent}
        >{`${Math.round(percent)}%`}</Text>
      )}
    </Inline>
  );
}

/** Decorative: state the figures in text beside it. */
export function StackedBar({
  segments,
}: {
  segments: readonly { value: number; color: ColorName }[];
}): ReactNode {
  return (
    <View aria-hidden style={styles.track}>
      {segments.map(
        ({ value, color }, index) =>
          value > 0 && <View key={index} style={{ flex: value * 100, backgroundColor: colors[color] }} />,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    gap: 2,
    height: 6,
    borderRadius: 3,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
  percent: { minWidth: 36, flexShrink: 0 },
});
