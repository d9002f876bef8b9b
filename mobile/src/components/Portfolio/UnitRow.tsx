import { calculateRollup } from '@throughline/domain/decisions';
import type { Initiative } from '@throughline/domain/entities';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, IconButton, Inline, ProgressBar, Text, Touchable } from '../Common';
import { HealthCounts } from './HealthSummary';
import { RollupLine } from './Rollup';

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
    <View>
      <Touchable
        testID="unit-row"
        onPress={onPress}
        style={[styles.content, { paddingLeft: (Math.min(depth, MAX_INDENT_DEPTH) + 1) * INDENT_WIDTH }]}
      >
        <Inline style={onToggle && styles.titleBesideToggle}>
          {depth > 0 && <Icon name="subdirectory-arrow-right" size={16} />}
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
      {onToggle && (
        <View style={styles.toggle}>
          <IconButton
            icon={isCollapsed ? 'chevron-down' : 'chevron-up'}
            label={`${isCollapsed ? 'Show' : 'Hide'} the units under ${name}`}
            color="textMuted"
            onPress={onToggle}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 4, paddingRight: 16, paddingVertical: 12 },
  titleBesideToggle: { paddingRight: 32 },
  toggle: { position: 'absolute', top: 0, right: 4 },
});
