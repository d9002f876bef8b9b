import { randomUUID } from 'node:crypto';
import {
  type CreateInput,
  type CustomField,
  type Member,
  type Milestone,
  type Task,
  taskDefinition,
  type TaskStatus,
} from '@throughline/domain/entities';
import { applyFieldPaths } from '@throughline/domain/fieldPaths';
import { nameSchema, parseInput } from '@throughline/domain/fields';
import { TASK_STATUS_LABELS } from '@throughline/domain/labels';
import { assertWithinLimit } from '@throughline/domain/limits';
import { calculatePosition, compareTaskPositions, getCompletedAt } from '@throughline/domain/tasks';
import { compact, countBy } from 'es-toolkit';
import { z } from 'zod';
import { lockAggregate } from '../../resources/locks';
import { findRecords, getRecord } from '../../resources/repository';
import { assertWritePermitted } from '../../resources/service';
import type { MemberContext } from '../../services';
import { refreshInitiativeSummaries } from '../initiatives/repository';
import { createNotifications } from '../notifications/service';
import { createChecklistItem } from '../tasks/checklist';
import {
  checklistReader,
  completionReader,
  createDurationReader,
  dateReader,
  textReader,
} from './cellReaders';
import type { Importer, ImportField } from './importer';
import { createMatcher } from './matching';
import { quoteCell } from './ProblemLog';
import { createMemberReader, createStatusReader, toImportField } from './referenceReaders';
import { findVisibleCustomFields, insertRecords } from './repository';
import { COLUMN_ALIASES, TASK_STATUS_ALIASES } from './vocabulary';

type TaskInput = CreateInput<'task'>;

function listTaskFields(members: readonly Member[], customFields: readonly CustomField[]): ImportField[] {
  const aliases = COLUMN_ALIASES;
  const statusReader = createStatusReader(TASK_STATUS_LABELS, TASK_STATUS_ALIASES, 'todo');
  const assigneeReader = createMemberReader(members, {
    minimumRole: 'member',
    fallback: 'The task is imported unassigned.',
  });
  return [
    { field: 'title', label: 'Title', aliases: aliases.taskTitle, reader: textReader, isRequired: true },
    { field: 'description', label: 'Description', aliases: aliases.description, reader: textReader },
    { field: 'status', label: 'Status', aliases: aliases.status, reader: statusReader },
    { field: 'assignee_id', label: 'Assignee', aliases: aliases.assignee, reader: assigneeReader },
    { field: 'due', label: 'Due date', aliases: aliases.due, reader: dateReader },
    {
      field: 'estimate_hours',
      label: 'Estimate (hours)',
      aliases: aliases.estimate,
      reader: createDurationReader(60),
    },
    { field: 'milestone', label: 'Milestone', aliases: aliases.milestone, reader: textReader },
    { field: 'milestone_due', label: 'Milestone due', reader: dateReader },
    { field: 'checklist', label: 'Checklist', aliases: aliases.checklist, reader: checklistReader },
    ...customFields.map(toImportField),
    // An export has none of the following, so a custom field with the same label takes precedence.
    { field: 'completed', label: 'Completed', aliases: aliases.completed, reader: completionReader },
    {
      field: 'estimate_seconds',
      label: 'Estimate (seconds)',
      // Jira exports seconds under a name that other tools use for hours.
      aliases: ['original estimate'],
      aliasCondition: 'issue key',
      reader: createDurationReader(1 / 60),
    },
    { field: 'estimate_minutes', label: 'Estimate (minutes)', reader: createDurationReader(1) },
  ];
}

/** Finds milestones by title. An unknown title that comes with a due date is added to `newMilestones`. */
function createMilestoneResolver(milestones: readonly Milestone[]): {
  newMilestones: Map<string, Pick<Milestone, 'id' | 'title' | 'due'>>;
  resolveMilestoneId(title: string, due: string | undefined): string | undefined;
} {
  const matchTitle = createMatcher(milestones, ({ title }) => [title]);
  const newMilestones = new Map<string, Pick<Milestone, 'id' | 'title' | 'due'>>();
  return {
    newMilestones,
    resolveMilestoneId(title, due) {
      const matches = matchTitle(title);
      const milestone = matches.find((match) => match.due === due) ?? matches[0];
      if (milestone || !due) return milestone?.id;
      const key = `${due} ${title.toLowerCase()}`;
      if (!newMilestones.has(key)) newMilestones.set(key, { id: randomUUID(), title, due });
      return newMilestones.get(key)?.id;
    },
  };
}

const milestoneCellsSchema = z.object({ milestone: nameSchema, milestone_due: z.string() }).partial();

/** Adds the values that the server sets. Each task goes to the end of its column, in the order of the file. */
function completeTasks(
  inputs: readonly TaskInput[],
  existingTasks: readonly Task[],
  now: string,
): Partial<Task>[] {
  const lastPositions = new Map<TaskStatus, number>(
    existingTasks.toSorted(compareTaskPositions).map(({ status, position }) => [status, position]),
  );
  return inputs.map(({ status = 'todo', checklist = [], ...input }) => {
    const position = calculatePosition(lastPositions.get(status) ?? null, null);
    lastPositions.set(status, position);
    return {
      ...input,
      status,
      position,
      checklist: checklist.map(createChecklistItem),
      completed_at: getCompletedAt({ status, completed_at: null }, now),
    };
  });
}

export async function createTaskImporter(context: MemberContext, initiativeId: string): Promise<Importer> {
  const scope = { initiative_id: initiativeId };
  lockAggregate(context, initiativeId);
  const initiative = await getRecord(context, 'initiative', initiativeId);
  await assertWritePermitted(context, 'task', 'create', scope);

  const existingTasks = await findRecords(context, 'task', scope);
  const customFields = await findVisibleCustomFields(context, 'task');
  const { newMilestones, resolveMilestoneId } = createMilestoneResolver(
    await findRecords(context, 'milestone', scope),
  );

  return {
    entityName: 'task',
    fields: listTaskFields(await findRecords(context, 'member', {}), customFields),
    existingRecords: existingTasks,
    distinguishingFields: ['description', 'assignee_id', 'due'],
    assertCapacity: (newCount) => assertWithinLimit('tasks_per_initiative', initiative.task_count + newCount),

    createInput(
      { completed, estimate_seconds, estimate_minutes, milestone, milestone_due, ...values },
      getReporter,
    ) {
      const { milestone: title, milestone_due: due } = parseInput(milestoneCellsSchema, {
        milestone,
        milestone_due,
      });
      const milestoneId = title && resolveMilestoneId(title, due);
      if (title && !milestoneId) {
        const message = `${quoteCell(title)} matches no milestone. The task is imported without one.`;
        getReporter('milestone').addWarning('unknown_value', message);
      }
      // Every estimate reader returns hours.
      const baseValues = {
        ...scope,
        milestone_id: milestoneId,
        estimate_hours: estimate_minutes ?? estimate_seconds,
      };
      return parseInput(
        taskDefinition.createSchema,
        applyFieldPaths(baseValues, completed ? { ...values, status: 'done' } : values),
      );
    },

    async writeRecords(inputs) {
      const tasks = completeTasks(
        inputs as TaskInput[],
        existingTasks,
        context.services.clock.now().toISOString(),
      );
      const milestoneIds = new Set(tasks.map((task) => task.milestone_id));
      const milestones = [...newMilestones.values()].filter(({ id }) => milestoneIds.has(id));
      await insertRecords(
        context,
        'milestone',
        milestones.map((milestone) => ({ ...milestone, ...scope })),
      );
      await insertRecords(context, 'task', tasks);
      await refreshInitiativeSummaries(context, [initiativeId]);

      const taskCounts = countBy(compact(tasks.map((task) => task.assignee_id)), String);
      await createNotifications(
        context,
        Object.entries(taskCounts).map(([assigneeId, taskCount]) => ({
          kind: 'assigned',
          recipientIds: [assigneeId],
          target_type: 'initiative',
          target_id: initiativeId,
          target_title: initiative.name,
          details: { task_count: taskCount },
        })),
      );
    },
  };
}
