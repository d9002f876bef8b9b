import type { Task } from '@throughline/domain/entities';
import { isEqual } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../theme';
import { Icon, IconButton, Touchable } from '../Common';
import { CardContent } from './CardContent';

interface TaskCardProps {
  task: Task;
  isEditable: boolean;
  isDragged: boolean;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onPress(task: Task): void;
  onOpenMenu(taskId: string): void;
}

/** Props are compared by value, because a task with a queued write is a new object after every store change. */
export const TaskCard = memo(function TaskCard({
  task,
  isEditable,
  isDragged,
  isSelected,
  onPress,
  onOpenMenu,
}: TaskCardProps): ReactNode {
  const isSelecting = isSelected !== undefined;
  const isDisabled = isSelecting && !isEditable;
  return (
    <View
      testID="task-card"
      style={[styles.card, isSelected && styles.selected, isDragged && styles.placeholder]}
    >
      <Touchable
        aria-checked={isSelected}
        role={isSelecting ? 'checkbox' : 'button'}
        disabled={isDisabled}
        onPress={() => onPress(task)}
      >
        <View style={[isDisabled && styles.disabled, isDragged && styles.hidden]}>
          <CardContent task={task} hasControl={isEditable} />
          {isSelecting && isEditable && (
            <View style={styles.control}>
              <Icon
                name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
                color={isSelected ? 'primary' : 'textMuted'}
                size={22}
              />
            </View>
          )}
        </View>
      </Touchable>
      {!isSelecting && isEditable && (
        <View style={[styles.control, isDragged && styles.hidden]}>
          <IconButton
            icon="dots-horizontal"
            label={`Move to: ${task.title}`}
            color="textMuted"
            size={20}
            onPress={() => onOpenMenu(task.id)}
          />
        </View>
      )}
    </View>
  );
}, isEqual);

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary },
  placeholder: { borderStyle: 'dashed', borderColor: colors.outline, backgroundColor: colors.transparent },
  hidden: { opacity: 0 },
  disabled: { opacity: 0.4 },
  control: {
    position: 'absolute',
    top: 0,
    right: 2,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
