import { TASK_STATUSES, type TaskStatus } from '@throughline/domain/entities';
import { formatCount, formatNumber } from '@throughline/domain/format';
import { TASK_STATUS_LABELS } from '@throughline/domain/labels';
import type { TaskColumns } from '@throughline/domain/tasks';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../../theme';
import { Inline, Text, Touchable } from '../Common';
import { COLUMN_GAP, STRIP_HEIGHT } from './boardLayout';

/** The largest scale at which both lines fit `STRIP_HEIGHT`. */
const MAX_STRIP_FONT_SCALE = 1.3;

interface StatusStripProps {
  columns: TaskColumns;
  /** Null where every column is visible. */
  visibleStatus: TaskStatus | null;
  isDragging: boolean;
  /** The cell under the dragged card. */
  dropStatus: TaskStatus | undefined;
  onPress(status: TaskStatus): void;
}

export function StatusStrip({
  columns,
  visibleStatus,
  isDragging,
  dropStatus,
  onPress,
}: StatusStripProps): ReactNode {
  return (
    <Inline align="stretch" gap={visibleStatus ? 4 : COLUMN_GAP} style={styles.strip}>
      {TASK_STATUSES.map((status) => {
        const textColor = status === dropStatus ? 'background' : 'text';
        return (
          <Touchable
            key={status}
            testID={`status-strip-${status}`}
            aria-label={`${TASK_STATUS_LABELS[status]}, ${formatCount(columns[status].length, 'task')}`}
            onPress={() => onPress(status)}
            style={[
              styles.cell,
              status === visibleStatus && styles.visibleCell,
              isDragging && styles.droppableCell,
              status === dropStatus && styles.targetCell,
            ]}
          >
            <Text
              size={18}
              weight="bold"
              color={textColor}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_STRIP_FONT_SCALE}
            >
              {formatNumber(columns[status].length)}
            </Text>
            <Text
              size={12}
              color={textColor}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_STRIP_FONT_SCALE}
              adjustsFontSizeToFit
            >
              {TASK_STATUS_LABELS[status]}
            </Text>
          </Touchable>
        );
      })}
    </Inline>
  );
}

const styles = StyleSheet.create({
  strip: { height: STRIP_HEIGHT, paddingHorizontal: sizes.pagePadding, paddingTop: 12 },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.transparent,
    backgroundColor: colors.surface,
  },
  visibleCell: { backgroundColor: colors.outline },
  droppableCell: { borderStyle: 'dashed', borderColor: colors.secondary },
  targetCell: { borderColor: colors.primary, backgroundColor: colors.primary },
});
