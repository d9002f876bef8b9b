import type { Task, TaskPlacement } from '@throughline/domain/entities';
import { assertWithinLimit } from '@throughline/domain/limits';
import {
  calculatePosition,
  compareTaskPositions,
  getCompletedAt,
  isTaskOverdue,
  needsNewPosition,
} from '@throughline/domain/tasks';
import type { TableDraft } from '../TableDraft';
import { updateHealth } from './initiatives';
import type { WriteRules } from './writeRules';

function findPosition(
  { tables }: TableDraft,
  task: Task,
  { after_task_id: afterTaskId }: TaskPlacement,
): number {
  const column = Object.values(tables.task)
    .filter(
      (other) =>
        other.initiative_id === task.initiative_id && other.status === task.status && other.id !== task.id,
    )
    .sort(compareTaskPositions);
  const index =
    afterTaskId === null ? 0 : column.findIndex(({ id }) => id === afterTaskId) + 1 || column.length;
  return calculatePosition(column[index - 1]?.position ?? null, column[index]?.position ?? null);
}

export const taskRules: WriteRules = {
  task: {
    validateWrite({ tables }, { previous, record }) {
      assertWithinLimit('checklist_items_per_task', record.checklist.length);
      if (!previous)
        assertWithinLimit(
          'tasks_per_initiative',
          (tables.initiative[record.initiative_id]?.task_count ?? 0) + 1,
        );
    },
    deriveFields: (draft, { command, previous, record }) => ({
      completed_at: getCompletedAt(record, command.updatedAt),
      position: needsNewPosition(previous, record, command.values)
        ? findPosition(draft, record, command.values)
        : record.position,
    }),
    applyEffects(draft, { previous, current, record }) {
      const countOverdue = (task: Task | null): number =>
        task && isTaskOverdue(task, draft.currentDate) ? 1 : 0;
      const overdueDelta = countOverdue(current) - countOverdue(previous);
      if (overdueDelta === 0 && previous && current) return;
      updateHealth(draft, record.initiative_id, (input) => ({
        overdue_task_count: Math.max(0, input.overdue_task_count + overdueDelta),
      }));
    },
  },
};
