import type { Task, TaskPlacement, TaskStatus } from '@throughline/domain/entities';
import { useWrites } from './useSession';

/** Returns the one action that changes a task's status or position. */
export function useMoveTask(): (task: Task, status: TaskStatus, placement?: TaskPlacement) => Promise<void> {
  const writes = useWrites();
  return (task, status, placement) => writes.updateRecord('task', task.id, { status, ...placement });
}
