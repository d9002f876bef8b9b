import { type Task, TASK_STATUSES, type TaskStatus } from '@throughline/domain/entities';
import { hasRole } from '@throughline/domain/permissions';
import { isSamePlacement, type TaskColumns } from '@throughline/domain/tasks';
import { type ReactNode, useDeferredValue, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCurrentMember } from '../../hooks/useSession';
import { sizes } from '../../theme';
import { useMoveTask } from '../Task/useMoveTask';
import { BoardColumn, type ColumnOptions } from './BoardColumn';
import { calculateBoardLayout, COLUMN_GAP } from './boardLayout';
import { BoardViewport, type DropTarget } from './BoardViewport';
import { DragOverlay } from './DragOverlay';
import { StatusStrip } from './StatusStrip';
import { useCardDrag } from './useCardDrag';

interface BoardProps extends ColumnOptions {
  columns: TaskColumns;
  /** Defaults to the first column that has cards. */
  initialStatus: TaskStatus | undefined;
  /** The column that receives quick-added cards. Its last card is kept visible. */
  quickAddStatus: TaskStatus | null;
}

export function Board({
  columns,
  initialStatus,
  quickAddStatus,
  onPressTask,
  onOpenMenu,
  ...columnOptions
}: BoardProps): ReactNode {
  const moveTask = useMoveTask();
  const insets = useSafeAreaInsets();
  const width = useWindowDimensions().width - insets.left - insets.right;
  const [viewport] = useState(() => new BoardViewport(calculateBoardLayout(width)));
  const [visibleStatus, setVisibleStatus] = useState(
    () => initialStatus ?? TASK_STATUSES.find((status) => columns[status].length > 0) ?? 'todo',
  );

  async function dropTask(task: Task, { status, afterTaskId }: DropTarget): Promise<void> {
    if (afterTaskId === undefined) return moveTask(task, status);
    if (isSamePlacement(columns[status], task.id, afterTaskId)) return;
    viewport.scrollToColumn(status);
    await moveTask(task, status, { after_task_id: afterTaskId });
  }

  const { gesture, pointer, dragState, isGestureActive } = useCardDrag(viewport, {
    isEnabled: hasRole(useCurrentMember(), 'member') && !columnOptions.selectedIds,
    canDragTask: columnOptions.canEditTask,
    onDrop: dropTask,
  });
  const pressTask = (task: Task): unknown => isGestureActive() || onPressTask(task);
  const openMenu = (taskId: string): unknown => isGestureActive() || onOpenMenu(taskId);

  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const lastTaskId = quickAddStatus && columns[quickAddStatus].at(-1)?.id;
  useEffect(() => {
    if (!quickAddStatus) return;
    viewport.scrollToColumn(quickAddStatus);
    viewport.scrollToLastCard(quickAddStatus);
  }, [viewport, quickAddStatus, lastTaskId, isKeyboardVisible]);
  useEffect(() => viewport.setLayout(calculateBoardLayout(width)), [viewport, width]);

  const { columnWidth, columnStride, isPaged } = calculateBoardLayout(width);
  // The columns that are off screen mount after the first frame.
  const isFirstFrame = useDeferredValue(false, isPaged);
  const isColumnDeferred = (index: number): boolean =>
    isFirstFrame && Math.abs(index - TASK_STATUSES.indexOf(visibleStatus)) > 1;
  const target = dragState?.target;
  const isTargetUnchanged =
    dragState &&
    target?.afterTaskId !== undefined &&
    isSamePlacement(columns[target.status], dragState.task.id, target.afterTaskId);
  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View style={styles.board}>
        <StatusStrip
          columns={columns}
          visibleStatus={isPaged ? visibleStatus : null}
          isDragging={dragState !== null}
          dropStatus={target?.afterTaskId === undefined ? target?.status : undefined}
          onPress={(status) => viewport.jumpToColumn(status)}
        />
        <ScrollView
          ref={(pager) => viewport.setPager(pager)}
          horizontal
          scrollEnabled={isPaged}
          snapToInterval={columnStride}
          decelerationRate="fast"
          disableIntervalMomentum
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={16}
          contentContainerStyle={styles.columns}
          onContentSizeChange={() => viewport.scrollToColumn(quickAddStatus ?? visibleStatus, false)}
          onScroll={({ nativeEvent }) => {
            viewport.setPagerOffset(nativeEvent.contentOffset.x);
            setVisibleStatus(viewport.getVisibleStatus());
          }}
        >
          {TASK_STATUSES.map((status, index) =>
            isColumnDeferred(index) ? (
              <View key={status} style={{ width: columnWidth }} />
            ) : (
              <BoardColumn
                key={status}
                {...columnOptions}
                onPressTask={pressTask}
                onOpenMenu={openMenu}
                status={status}
                tasks={columns[status]}
                width={columnWidth}
                viewport={viewport}
                draggedTaskId={dragState?.task.id}
                dropAfterTaskId={
                  target?.status === status && !isTargetUnchanged ? target.afterTaskId : undefined
                }
              />
            ),
          )}
        </ScrollView>
        {dragState && (
          <DragOverlay
            task={dragState.task}
            pointerOffset={dragState.pointerOffset}
            pointer={pointer}
            width={columnWidth}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, overflow: 'hidden' },
  columns: { gap: COLUMN_GAP, paddingHorizontal: sizes.pagePadding },
});
