import { StackActions, useNavigation } from '@react-navigation/native';
import { formatHours } from '@throughline/domain/durations';
import type { Task } from '@throughline/domain/entities';
import { createTaskCopy } from '@throughline/domain/tasks';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { useCanWrite, useEntity } from '../../hooks/useEntities';
import { useWrites } from '../../hooks/useSession';
import { showToast } from '../../utils/toast';
import { ActionMenu } from '../Common';

export function TaskMenu({ task }: { task: Task }): ReactNode {
  const navigation = useNavigation();
  const writes = useWrites();
  const deleteRecord = useDeleteRecord('task');
  const assignee = useEntity('member', task.assignee_id);
  const canCreate = useCanWrite('task', 'create', task);
  const canDelete = useCanWrite('task', 'delete', task);

  async function duplicateTask(): Promise<void> {
    const taskId = await writes.createRecord('task', createTaskCopy(task, assignee, randomUUID));
    navigation.dispatch(StackActions.push('TaskDetail', { taskId }));
    showToast('Task duplicated. This is the copy.', { tone: 'success' });
  }

  async function deleteTask(): Promise<void> {
    const timeText =
      task.logged_hours > 0
        ? ` The ${formatHours(task.logged_hours)} logged on it stays in timesheets and totals.`
        : '';
    const message = `“${task.title}” will be deleted with its checklist and comments.${timeText}`;
    if (await deleteRecord(task.id, message)) showToast('Task deleted');
  }

  return (
    <ActionMenu
      title="Task"
      subtitle={task.title}
      actions={[
        {
          label: 'Open board',
          icon: 'view-column-outline',
          onPress: () =>
            navigation.navigate('Board', { initiativeId: task.initiative_id, status: task.status }),
        },
        canCreate && { label: 'Duplicate', icon: 'content-copy', onPress: duplicateTask },
        canDelete && {
          label: 'Delete task',
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: deleteTask,
        },
      ]}
    />
  );
}
