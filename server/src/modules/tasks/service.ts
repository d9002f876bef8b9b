import type { Task, TaskPlacement } from '@throughline/domain/entities';
import { assertWithinLimit } from '@throughline/domain/limits';
import { getCompletedAt, isTaskOverdue, needsNewPosition } from '@throughline/domain/tasks';
import { uniqBy } from 'es-toolkit';
import { assertSameInitiative } from '../../resources/references';
import { getRecord, updateRows } from '../../resources/repository';
import type { PendingWrite, Resource } from '../../resources/resource';
import type { MemberContext } from '../../services';
import { validateCustomValues } from '../customFields/values';
import { assertEligibleMember } from '../members/service';
import { createNotifications } from '../notifications/service';
import { createChecklistItem } from './checklist';
import { findPosition } from './positions';

async function validateTask(context: MemberContext, write: PendingWrite<Task>): Promise<void> {
  const { previous, record: task, hasChanged } = write;
  assertWithinLimit('checklist_items_per_task', task.checklist.length);
  if (!previous) {
    const initiative = await getRecord(context, 'initiative', task.initiative_id);
    assertWithinLimit('tasks_per_initiative', initiative.task_count + 1);
  }
  if (hasChanged('assignee_id'))
    await assertEligibleMember(context, 'assignee_id', task.assignee_id, 'member');
  if (hasChanged('milestone_id'))
    await assertSameInitiative(context, 'milestone', task.milestone_id, task.initiative_id);
  await validateCustomValues(context, 'task', write);
}

export const taskResource: Resource<'task'> = {
  async prepareWrite(context, write) {
    await validateTask(context, write);
    const { previous, record: task, input, conflictingFields, writtenAt } = write;
    const placement: TaskPlacement = conflictingFields.includes('status') ? {} : input;
    return {
      checklist: previous ? task.checklist : uniqBy(task.checklist.map(createChecklistItem), ({ id }) => id),
      completed_at: getCompletedAt(task, writtenAt),
      position: needsNewPosition(previous, task, placement)
        ? await findPosition(context, task, placement)
        : task.position,
    };
  },

  async afterWrite(context, { previous, current, record: task, hasChanged }) {
    if (previous && hasChanged('title')) {
      await updateRows(
        context,
        'time_entry',
        { task_id: task.id },
        { task_title: task.title, is_task_deleted: !current },
      );
    }
    // The initiative's health depends on its overdue count, which is not a stored counter.
    const isOverdueChanged =
      previous &&
      current &&
      isTaskOverdue(previous, context.currentDate) !== isTaskOverdue(current, context.currentDate);
    if (isOverdueChanged && !context.events.findPayload('initiative.changed', task.initiative_id)) {
      await updateRows(context, 'initiative', { id: task.initiative_id }, {});
    }
    if (current && hasChanged('assignee_id')) {
      await createNotifications(context, [
        {
          kind: 'assigned',
          recipientIds: [task.assignee_id],
          target_type: 'task',
          target_id: task.id,
          target_title: task.title,
        },
      ]);
    }
  },
};
