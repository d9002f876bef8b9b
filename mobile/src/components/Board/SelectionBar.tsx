import type { Changes, Task, TaskStatus } from '@throughline/domain/entities';
import { formatCount } from '@throughline/domain/format';
import { type ReactNode, useState } from 'react';
import { useWrites } from '../../hooks/useSession';
import { showToast } from '../../utils/toast';
import { ActionSheet, Button, Inline } from '../Common';
import { AssigneeSheet } from '../Task/AssigneeSheet';
import { DueDateSheet } from '../Task/DueDateSheet';
import { useMoveTask } from '../Task/useMoveTask';
import { listStatusActions } from './MoveSheet';

const ACTIONS = [
  { label: 'Assign', icon: 'account-outline' },
  { label: 'Reschedule', icon: 'calendar-outline' },
  { label: 'Move', icon: 'arrow-right' },
] as const;

/** The actions for the selected cards. */
export function SelectionBar({ tasks, onFinish }: { tasks: readonly Task[]; onFinish(): void }): ReactNode {
  const writes = useWrites();
  const moveTask = useMoveTask();
  const [openAction, setOpenAction] = useState<(typeof ACTIONS)[number]['label'] | null>(null);
  const subtitle = formatCount(tasks.length, 'task');
  const sheetProps = { subtitle, onClose: () => setOpenAction(null) };

  async function updateTasks(changes: Changes<'task'>, verb: string): Promise<void> {
    for (const task of tasks) await writes.updateRecord('task', task.id, changes);
    showToast(`${verb} ${subtitle}`, { tone: 'success' });
    onFinish();
  }

  async function moveTasks(status: TaskStatus): Promise<void> {
    await moveTask(tasks, status);
    onFinish();
  }

  return (
    <Inline gap={0} justify="space-evenly" wrap style={{ paddingVertical: 8 }}>
      {ACTIONS.map((action) => (
        <Button
          key={action.label}
          {...action}
          variant="text"
          isCompact
          isDisabled={tasks.length === 0}
          onPress={() => setOpenAction(action.label)}
        />
      ))}
      {openAction === 'Assign' && (
        <AssigneeSheet
          {...sheetProps}
          onSelect={(memberId) =>
            updateTasks({ assignee_id: memberId }, memberId ? 'Assigned' : 'Unassigned')
          }
        />
      )}
      {openAction === 'Reschedule' && (
        <DueDateSheet {...sheetProps} value={null} onSelect={(due) => updateTasks({ due }, 'Rescheduled')} />
      )}
      {openAction === 'Move' && (
        <ActionSheet {...sheetProps} title="Move to" actions={listStatusActions(tasks, moveTasks)} />
      )}
    </Inline>
  );
}
