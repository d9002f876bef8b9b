import { type Task, TASK_STATUSES, type TaskStatus } from '@throughline/domain/entities';
import { TASK_STATUS_LABELS } from '@throughline/domain/labels';
import type { TaskColumns } from '@throughline/domain/tasks';
import type { ReactNode } from 'react';
import { useEntity } from '../../hooks/useEntities';
import { TASK_STATUS_APPEARANCES } from '../../theme/appearances';
import { ActionSheet, type MenuAction } from '../Common';
import { useMoveTask } from '../Task/useMoveTask';

/** Lists one action for each status that would change at least one of `tasks`. */
export function listStatusActions(
  tasks: readonly Task[],
  onSelect: (status: TaskStatus) => unknown,
): MenuAction[] {
  return TASK_STATUSES.filter((status) => tasks.some((task) => task.status !== status)).map((status) => ({
    label: TASK_STATUS_LABELS[status],
    icon: TASK_STATUS_APPEARANCES[status].icon,
    iconColor: TASK_STATUS_APPEARANCES[status].color,
    onPress: () => onSelect(status),
  }));
}

interface MoveSheetProps {
  taskId: string;
  columns: TaskColumns;
  onClose(): void;
}

/** The menu alternative to a drag, between and within columns. */
export function MoveSheet({ taskId, columns, onClose }: MoveSheetProps): ReactNode {
  const moveTask = useMoveTask();
  const task = useEntity('task', taskId);
  if (!task) return null;
  const column = columns[task.status];
  const index = column.findIndex(({ id }) => id === taskId);
  const lastIndex = column.length - 1;
  const moveAfterIndex = (previousIndex: number): Promise<void> =>
    moveTask(task, task.status, { after_task_id: column[previousIndex]?.id ?? null });
  return (
    <ActionSheet
      title="Move to"
      subtitle={task.title}
      onClose={onClose}
      actions={[
        ...listStatusActions([task], (status) => moveTask(task, status)),
        index > 1 && { label: 'Top of column', icon: 'arrow-collapse-up', onPress: () => moveAfterIndex(-1) },
        index > 0 && { label: 'One up', icon: 'arrow-up', onPress: () => moveAfterIndex(index - 2) },
        index < lastIndex && {
          label: 'One down',
          icon: 'arrow-down',
          onPress: () => moveAfterIndex(index + 1),
        },
        index < lastIndex - 1 && {
          label: 'Bottom of column',
          icon: 'arrow-collapse-down',
          onPress: () => moveAfterIndex(lastIndex),
        },
      ]}
    />
  );
}
