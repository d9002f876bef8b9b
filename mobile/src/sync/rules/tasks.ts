import type { Task, TaskPlacement } from '@throughline/domain/entities';
import { assertWithinLimit } from '@throughline/domain/limits';
import { assertMemberEligibility } from '@throughline/domain/permissions';
import {
  calculatePosition,
  getCompletedAt,
  isTaskOverdue,
  needsNewPosition,
} from '@throughline/domain/tasks';
import { identity, maxBy, minBy } from 'es-toolkit';
import type { TableDraft } from '../TableDraft';
import { updateHealth } from './initiatives';
import type { WriteRules } from './writeRules';

/** Mirrors the server. It runs for each queued move after every store change, so it does not sort the column. */
function findPosition(
  { tables }: TableDraft,
  task: Task,
  { after_task_id: afterTaskId, preferred_position: preferredPosition }: TaskPlacement,
): number {
  const isInColumn = (other: Task): boolean =>
    other.status === task.status && other.initiative_id === task.initiative_id && other.id !== task.id;
  const positions = Object.values(tables.task)
    .filter(isInColumn)
    .map(({ position }) => position);

  function findPositionAfter(previousPosition: number | null): number {
    const laterPositions = positions.filter((position) => position > (previousPosition ?? -Infinity));
    return calculatePosition(previousPosition, minBy(laterPositions, identity) ?? null);
  }

  if (afterTaskId === null) return findPositionAfter(null);
  if (afterTaskId === undefined && preferredPosition !== undefined)
    return positions.includes(preferredPosition) ? findPositionAfter(preferredPosition) : preferredPosition;
  const previousTask = tables.task[afterTaskId ?? ''];
  return previousTask && isInColumn(previousTask)
    ? findPositionAfter(previousTask.position)
    : calculatePosition(maxBy(positions, identity) ?? null, null);
}

function markEntriesOfDeletedTask(draft: TableDraft, task: Task): void {
  for (const entry of Object.values(draft.tables.time_entry)) {
    if (entry.task_id === task.id)
      draft.setRecord('time_entry', { ...entry, task_title: task.title, is_task_deleted: true });
  }
}

export const taskRules: WriteRules = {
  task: {
    validateWrite({ tables }, { previous, record }) {
      assertWithinLimit('checklist_items_per_task', record.checklist.length);
      const assignee = tables.member[record.assignee_id ?? ''];
      if (assignee && assignee.id !== previous?.assignee_id)
        assertMemberEligibility('assignee_id', assignee, 'member');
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
      if (!current) markEntriesOfDeletedTask(draft, record);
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
