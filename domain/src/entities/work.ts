import { z } from 'zod';
import { getWeekStart } from '../dates';
import { defineEntity } from '../entityDefinition';
import {
  createHoursSchema,
  customValuesSchema,
  dateSchema,
  idSchema,
  longTextSchema,
  nameSchema,
  timestampSchema,
} from '../fields';
import { createFieldFilter, createOneOfFilter } from '../filters';
import { MAX_ESTIMATE_HOURS } from '../limits';
import { INITIATIVE_REFERENCE } from './strategy';

export const TASK_STATUSES = ['todo', 'in_progress', 'blocked', 'done'] as const;
export type TaskStatus = (typeof TASK_STATUSES)[number];
export const OPEN_TASK_STATUSES = ['todo', 'in_progress', 'blocked'] as const;

export const checklistItemSchema = z.strictObject({ id: idSchema, text: nameSchema, done: z.boolean() });
export type ChecklistItem = z.infer<typeof checklistItemSchema>;
export const newChecklistItemSchema = checklistItemSchema.partial({ id: true, done: true });

/** Accepted beside a task's fields on create and update. */
export const taskPlacementSchema = z.object({
  /** `null` is first in the column. */
  after_task_id: idSchema.nullable().optional(),
  /** Restores an earlier `position` where `after_task_id` is absent. If another task has it, the task follows that one. */
  preferred_position: z.number().min(-1e12).max(1e12).optional(),
});
export type TaskPlacement = z.infer<typeof taskPlacementSchema>;

const taskFieldsDefinition = defineEntity({
  path: '/tasks',
  writable: {
    title: nameSchema,
    description: longTextSchema,
    assignee_id: idSchema.nullable(),
    status: z.enum(TASK_STATUSES),
    due: dateSchema.nullable(),
    estimate_hours: createHoursSchema()
      .min(0, 'An estimate cannot be negative')
      .max(MAX_ESTIMATE_HOURS, `An estimate can be at most ${MAX_ESTIMATE_HOURS} hours`)
      .nullable(),
    milestone_id: idSchema.nullable(),
    custom: customValuesSchema,
  },
  immutable: { initiative_id: idSchema, checklist: z.array(checklistItemSchema) },
  derived: {
    position: z.number(),
    completed_at: timestampSchema.nullable(),
    created_by: idSchema,
    logged_hours: z.number(),
    comment_count: z.int(),
    open_issue_count: z.int(),
  },
  required: ['initiative_id', 'title'],
  filters: {
    initiative_id: createOneOfFilter(idSchema),
    assignee_id: createOneOfFilter(idSchema),
    milestone_id: createOneOfFilter(idSchema),
    status: createOneOfFilter(z.enum(TASK_STATUSES)),
    due_until: createFieldFilter('due', '<=', dateSchema),
    completed_since: createFieldFilter('completed_at', '>=', timestampSchema),
  },
  references: [
    INITIATIVE_REFERENCE,
    { field: 'assignee_id', entityName: 'member' },
    { field: 'milestone_id', entityName: 'milestone', onDelete: 'set_null' },
  ],
  historyTitleField: 'title',
  getDefaults: (memberId) => ({
    description: '',
    assignee_id: null,
    status: 'todo' as const,
    due: null,
    estimate_hours: null,
    milestone_id: null,
    custom: {},
    checklist: [],
    position: 0,
    completed_at: null,
    created_by: memberId,
    logged_hours: 0,
    comment_count: 0,
    open_issue_count: 0,
  }),
  listCounterContributions: (task) => {
    const counts = { task_count: 1, done_task_count: task.status === 'done' ? 1 : 0 };
    return [
      {
        entityName: 'initiative',
        id: task.initiative_id,
        amounts: { ...counts, estimate_hours: task.estimate_hours ?? 0 },
      },
      { entityName: 'milestone', id: task.milestone_id, amounts: counts },
    ];
  },
});

export const taskDefinition: typeof taskFieldsDefinition = {
  ...taskFieldsDefinition,
  createSchema: taskFieldsDefinition.createSchema.extend({
    ...taskPlacementSchema.shape,
    checklist: z.array(newChecklistItemSchema).optional(),
  }) as never,
  updateSchema: taskFieldsDefinition.updateSchema.extend(taskPlacementSchema.shape) as never,
};

export const timeEntryDefinition = defineEntity({
  path: '/time-entries',
  audience: 'own_member_and_managers',
  writable: {
    work_date: dateSchema,
    hours: createHoursSchema()
      .positive('Enter at least one minute')
      .max(24, 'One entry cannot be over 24 hours'),
    note: longTextSchema,
  },
  // task_id keeps its value after the task is deleted, so the entries of that task still form one row.
  immutable: { task_id: idSchema },
  derived: {
    member_id: idSchema,
    initiative_id: idSchema,
    task_title: nameSchema,
    is_task_deleted: z.boolean(),
    locked: z.boolean(),
  },
  required: ['task_id', 'work_date', 'hours'],
  filters: {
    task_id: createOneOfFilter(idSchema),
    member_id: createOneOfFilter(idSchema),
    initiative_id: createOneOfFilter(idSchema),
    start_date: createFieldFilter('work_date', '>=', dateSchema),
    end_date: createFieldFilter('work_date', '<=', dateSchema),
  },
  references: [
    {
      field: 'task_id',
      entityName: 'task',
      inherit: { initiative_id: 'initiative_id', task_title: 'title' },
    },
    INITIATIVE_REFERENCE,
  ],
  historyTitleField: 'task_title',
  getDefaults: (memberId) => ({ note: '', member_id: memberId, is_task_deleted: false, locked: false }),
  listCounterContributions: (entry) => [
    { entityName: 'task', id: entry.task_id, amounts: { logged_hours: entry.hours } },
    { entityName: 'initiative', id: entry.initiative_id, amounts: { logged_hours: entry.hours } },
  ],
});

export const weekStartSchema = dateSchema.pipe(
  z.string().refine((date) => getWeekStart(date) === date, 'A week starts on a Monday'),
);

export const timesheetSubmissionDefinition = defineEntity({
  path: '/timesheet-submissions',
  actions: ['create', 'delete'],
  writable: {},
  immutable: { week_start: weekStartSchema },
  derived: { member_id: idSchema, submitted_at: timestampSchema },
  required: ['week_start'],
  filters: { week_start: createOneOfFilter(dateSchema), member_id: createOneOfFilter(idSchema) },
  historyTitleField: 'week_start',
  getDefaults: (memberId) => ({ member_id: memberId }),
});
