import { useNavigation } from '@react-navigation/native';
import type { Task, TaskPlacement, TaskStatus } from '@throughline/domain/entities';
import { formatCount } from '@throughline/domain/format';
import { TASK_STATUS_LABELS } from '@throughline/domain/labels';
import { truncateText } from '@throughline/domain/text';
import { useConfirm } from '../../hooks/useConfirm';
import { useWrites } from '../../hooks/useSession';
import { showToast } from '../../utils/toast';

const MAX_TITLE_LENGTH = 40;

/** Several tasks keep their order. Without `placement`, a task goes last, or stays if it already has `status`. */
type MoveTask = (
  tasks: Task | readonly Task[],
  status: TaskStatus,
  placement?: TaskPlacement,
) => Promise<void>;

/** Returns the one action that changes a task's status or position. It offers Undo, and an issue for a blocked task. */
export function useMoveTask(): MoveTask {
  const writes = useWrites();
  const navigation = useNavigation();
  const confirmAction = useConfirm();

  /** A reorder sends no status, which would overwrite another member's concurrent status change. */
  function writeMove(
    taskId: string,
    oldStatus: TaskStatus,
    status: TaskStatus,
    placement?: TaskPlacement,
  ): Promise<void> {
    return writes.updateRecord('task', taskId, { ...(status !== oldStatus && { status }), ...placement });
  }

  async function restoreTasks(tasks: readonly Task[], currentStatus: TaskStatus): Promise<void> {
    for (const { id, status, position } of tasks)
      await writeMove(id, currentStatus, status, { preferred_position: position });
  }

  function confirmIssue(subject: string): Promise<boolean> {
    return confirmAction({
      title: 'Raise an issue?',
      message: `Say what is blocking ${subject}, so that someone can resolve it.`,
      confirmLabel: 'Raise issue',
      cancelLabel: 'Not now',
    });
  }

  return async (tasks, status, placement) => {
    const movedTasks = [tasks].flat().filter((task) => placement || task.status !== status);
    const [firstTask] = movedTasks;
    if (!firstTask) return;
    for (const task of movedTasks) await writeMove(task.id, task.status, status, placement);

    const isSingleTask = movedTasks.length === 1;
    const subject = isSingleTask
      ? `“${truncateText(firstTask.title, MAX_TITLE_LENGTH)}”`
      : formatCount(movedTasks.length, 'task');
    const isReordered = firstTask.status === status;
    const offerUndo = (): void =>
      showToast(isReordered ? `Reordered ${subject}` : `Moved ${subject} to ${TASK_STATUS_LABELS[status]}`, {
        tone: status === 'done' && !isReordered ? 'success' : 'info',
        action: { label: 'Undo', onPress: () => restoreTasks(movedTasks, status) },
      });
    if (status !== 'blocked' || isReordered) return offerUndo();

    // The move is complete, so the caller does not wait for the answer.
    const issueParams = {
      initiativeId: firstTask.initiative_id,
      ...(isSingleTask && { taskId: firstTask.id }),
    };
    void confirmIssue(subject).then((isConfirmed) =>
      isConfirmed ? navigation.navigate('IssueEditor', issueParams) : offerUndo(),
    );
  };
}
