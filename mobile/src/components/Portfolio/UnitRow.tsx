import { calculateRollup } from '@throughline/domain/decisions';
import type { Initiative } from '@throughline/domain/entities';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes } from '../../theme';
import { IconButton, Inline, ProgressBar, Stack, Text, Touchable } from '../Common';
import { HealthCounts } from './HealthSummary';
import { RollupLine } from './RollupLine';

const INDENT_WIDTH = 16;
/** Deeper units share this indentation, so that their rows stay readable on a narrow phone. */
const MAX_INDENT_DEPTH = 4;

interface UnitRowProps {
  name: string;
  depth: number;
  initiatives: readonly Initiative[];
  isCollapsed: boolean;
  /** Omitted for a unit without child units. */
  onToggle?(): void;
  onPress(): void;
}

export function UnitRow({
  name,
  depth,
  initiatives,
  isCollapsed,
  onToggle,
  onPress,
}: UnitRowProps): ReactNode {
  const rollup = calculateRollup(initiatives);
  const hasInitiatives = initiatives.length > 0;
  return (
    <Inline
      gap={0}
      align="flex-start"
      style={{ paddingLeft: Math.min(depth, MAX_INDENT_DEPTH) * INDENT_WIDTH }}
    >
      <Stack style={styles.toggle}>
        {onToggle && (
          <IconButton
            icon={isCollapsed ? 'chevron-right' : 'chevron-down'}
            label={`${isCollapsed ? 'Show' : 'Hide'} the units under ${name}`}
            color="textMuted"
            onPress={onToggle}
          />
        )}
      </Stack>
      <Touchable testID="unit-row" onPress={onPress} style={styles.content}>
        <Inline>
          <Text weight={depth === 0 ? 'semibold' : 'regular'} numberOfLines={2} grow>
            {name}
          </Text>
          {hasInitiatives ? (
            <HealthCounts initiatives={initiatives} />
          ) : (
            <Text size={12} color="textMuted">
              No initiatives
            </Text>
          )}
        </Inline>
        {hasInitiatives && (
          <>
            <ProgressBar percent={rollup.progress} />
            <RollupLine rollup={rollup} initiativeCount={initiatives.length} />
          </>
        )}
      </Touchable>
    </Inline>
  );
}

const styles = StyleSheet.create({
  toggle: { width: sizes.touchTarget, marginHorizontal: -4 },
  content: { flex: 1, gap: 4, paddingRight: 16, paddingVertical: 12 },
});
