import { FlashList } from '@shopify/flash-list';
import type { Task, TaskStatus } from '@throughline/domain/entities';
import { TASK_STATUS_LABELS } from '@throughline/domain/labels';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';
import { TASK_STATUS_APPEARANCES } from '../../theme/appearances';
import { Button, Icon, IconButton, Inline, Text } from '../Common';
import { useRefreshControl } from '../Layout';
import { CARD_GAP, COLUMN_FOOTER_HEIGHT, COLUMN_HEADER_HEIGHT } from './boardLayout';
import type { BoardViewport } from './BoardViewport';
import { TaskCard } from './TaskCard';

const INDICATOR_HEIGHT = 4;

/** The props that every column of a Board shares. */
export interface ColumnOptions {
  emptyText: string;
  /** Null outside selection mode. */
  selectedIds: readonly string[] | null;
  canEditTask(task: Task): boolean;
  onPressTask(task: Task): void;
  onOpenMenu(taskId: string): void;
  onToggleTasks(taskIds: readonly string[]): void;
  /** Absent for a member who may not create tasks. */
  onAddTask?(status: TaskStatus): void;
}

interface BoardColumnProps extends ColumnOptions {
  status: TaskStatus;
  tasks: readonly Task[];
  width: number;
  viewport: BoardViewport;
  draggedTaskId: string | undefined;
  /** The card above the drop indicator, or null for the top. Undefined shows no indicator. */
  dropAfterTaskId: string | null | undefined;
}

function DropIndicator({ edge }: { edge: 'top' | 'bottom' }): ReactNode {
  const inset = edge === 'top' ? 0 : (CARD_GAP - INDICATOR_HEIGHT) / 2;
  return <View testID="drop-indicator" style={[styles.indicator, { [edge]: inset }]} />;
}

export function BoardColumn({
  status,
  tasks,
  width,
  viewport,
  draggedTaskId,
  dropAfterTaskId,
  emptyText,
  selectedIds,
  canEditTask,
  onPressTask,
  onOpenMenu,
  onToggleTasks,
  onAddTask,
}: BoardColumnProps): ReactNode {
  const refreshControl = useRefreshControl();
  const label = TASK_STATUS_LABELS[status];
  const { icon, color } = TASK_STATUS_APPEARANCES[status];
  const addTask = onAddTask && !selectedIds ? () => onAddTask(status) : null;
  return (
    <View testID={`board-column-${status}`} style={{ width }}>
      <Inline style={styles.header}>
        <Icon name={icon} color={color} size={18} />
        <Text role="heading" size={14} weight="semibold" color={color} numberOfLines={1} grow>
          {label}
        </Text>
        {addTask && (
          <IconButton
            icon="plus"
            label={`Add a card to ${label}`}
            color="secondary"
            size={22}
            onPress={addTask}
          />
        )}
        {selectedIds && tasks.some(canEditTask) && (
          <IconButton
            icon="checkbox-multiple-marked-outline"
            label={`Select all in ${label}`}
            color="secondary"
            size={22}
            onPress={() => onToggleTasks(tasks.filter(canEditTask).map(({ id }) => id))}
          />
        )}
      </Inline>
      <FlashList
        ref={(list) => viewport.setList(status, list)}
        data={tasks}
        keyExtractor={({ id }) => id}
        renderItem={({ item: task, index }) => (
          <View style={styles.cell}>
            <TaskCard
              task={task}
              isEditable={canEditTask(task)}
              isDragged={task.id === draggedTaskId}
              isSelected={selectedIds?.includes(task.id)}
              onPress={onPressTask}
              onOpenMenu={onOpenMenu}
            />
            {dropAfterTaskId === null && index === 0 && <DropIndicator edge="top" />}
            {dropAfterTaskId === task.id && <DropIndicator edge="bottom" />}
          </View>
        )}
        ListEmptyComponent={
          <View style={[styles.emptyColumn, dropAfterTaskId === null && { borderColor: colors.primary }]}>
            <Text size={14} color="textMuted" align="center">
              {draggedTaskId ? 'Drop here' : emptyText}
            </Text>
          </View>
        }
        ListFooterComponent={
          <View style={styles.footer}>
            {addTask && <Button variant="text" icon="plus" label="Add a card" onPress={addTask} />}
          </View>
        }
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { height: COLUMN_HEADER_HEIGHT, paddingRight: 3 },
  cell: { paddingBottom: CARD_GAP },
  footer: { height: COLUMN_FOOTER_HEIGHT },
  emptyColumn: {
    marginBottom: CARD_GAP,
    paddingHorizontal: 12,
    paddingVertical: 28,
    borderRadius: radii.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  indicator: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: INDICATOR_HEIGHT,
    borderRadius: INDICATOR_HEIGHT / 2,
    backgroundColor: colors.primary,
  },
});
