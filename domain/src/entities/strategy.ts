import { z } from 'zod';
import { defineEntity } from '../entityDefinition';
import {
  amountSchema,
  createTextSchema,
  customValuesSchema,
  dateSchema,
  idListSchema,
  idSchema,
  longTextSchema,
  nameSchema,
  timestampSchema,
} from '../fields';
import { createFieldFilter, createOneOfFilter } from '../filters';
import { MAX_NAME_LENGTH } from '../limits';

export const DECISION_STATUSES = ['proposed', 'approved', 'completed', 'withdrawn'] as const;
export type DecisionStatus = (typeof DECISION_STATUSES)[number];
export const INITIATIVE_STATUSES = ['draft', 'active', 'on_hold', 'closed'] as const;
export type InitiativeStatus = (typeof INITIATIVE_STATUSES)[number];
/** From best to worst. */
export const HEALTH_LEVELS = ['green', 'amber', 'red'] as const;
export type Health = (typeof HEALTH_LEVELS)[number];
export const INDICATOR_KINDS = ['KPI', 'KFI'] as const;

const healthReasonSchema = z.strictObject({
  code: z.enum(['critical_issue', 'end_date_passed', 'kpi_missed', 'tasks_overdue']),
  target_id: idSchema.optional(),
});
export type HealthReason = z.infer<typeof healthReasonSchema>;

export const decisionDefinition = defineEntity({
  path: '/decisions',
  writable: {
    title: nameSchema,
    rationale: longTextSchema,
    expected_outcome: longTextSchema,
    status: z.enum(DECISION_STATUSES),
    decided_on: dateSchema.nullable(),
    committee: createTextSchema(MAX_NAME_LENGTH).nullable(),
    sponsor_id: idSchema.nullable(),
    review_date: dateSchema.nullable(),
    initiative_ids: idListSchema,
  },
  immutable: {},
  derived: {
    created_by: idSchema,
    approved_by: idSchema.nullable(),
    comment_count: z.int(),
    progress: z.int(),
    health: z.enum(HEALTH_LEVELS).nullable(),
    task_count: z.int(),
    done_task_count: z.int(),
    total_budget: z.number(),
    actual_spend: z.number(),
    logged_hours: z.number(),
  },
  required: ['title'],
  filters: { status: createOneOfFilter(z.enum(DECISION_STATUSES)), sponsor_id: createOneOfFilter(idSchema) },
  references: [
    { field: 'sponsor_id', entityName: 'member' },
    { field: 'initiative_ids', entityName: 'initiative' },
  ],
  historyTitleField: 'title',
  getDefaults: (memberId) => ({
    rationale: '',
    expected_outcome: '',
    status: 'proposed' as const,
    decided_on: null,
    committee: null,
    sponsor_id: null,
    review_date: null,
    initiative_ids: [],
    created_by: memberId,
    approved_by: null,
    comment_count: 0,
    progress: 0,
    health: null,
    task_count: 0,
    done_task_count: 0,
    total_budget: 0,
    actual_spend: 0,
    logged_hours: 0,
  }),
});

export const initiativeDefinition = defineEntity({
  path: '/initiatives',
  writable: {
    name: nameSchema,
    description: longTextSchema,
    org_unit_id: idSchema.nullable(),
    owner_id: idSchema,
    status: z.enum(INITIATIVE_STATUSES),
    start_date: dateSchema,
    end_date: dateSchema,
    budget: amountSchema.min(0, 'Budget must be 0 or more').nullable(),
    custom: customValuesSchema,
    decision_ids: idListSchema,
    spend_indicator_id: idSchema.nullable(),
  },
  immutable: {},
  derived: {
    progress: z.int(),
    health: z.enum(HEALTH_LEVELS),
    health_reasons: z.array(healthReasonSchema),
    next_milestone_due: dateSchema.nullable(),
    task_count: z.int(),
    done_task_count: z.int(),
    overdue_task_count: z.int(),
    actual_spend: z.number().nullable(),
    logged_hours: z.number(),
    estimate_hours: z.number(),
    last_status_update_at: timestampSchema.nullable(),
  },
  required: ['name', 'start_date', 'end_date'],
  filters: {
    // The server extends org_unit_id to the unit's descendants; the app filters its full list locally.
    org_unit_id: createOneOfFilter(idSchema),
    status: createOneOfFilter(z.enum(INITIATIVE_STATUSES)),
    owner_id: createOneOfFilter(idSchema),
    decision_id: createFieldFilter('decision_ids', 'contains', idSchema),
  },
  references: [
    { field: 'org_unit_id', entityName: 'org_unit' },
    { field: 'owner_id', entityName: 'member' },
    { field: 'decision_ids', entityName: 'decision' },
    { field: 'spend_indicator_id', entityName: 'indicator', onDelete: 'set_null' },
  ],
  historyTitleField: 'name',
  getDefaults: (memberId) => ({
    description: '',
    org_unit_id: null,
    owner_id: memberId,
    status: 'draft' as const,
    budget: null,
    custom: {},
    decision_ids: [],
    spend_indicator_id: null,
    progress: 0,
    health: 'green' as const,
    health_reasons: [],
    next_milestone_due: null,
    task_count: 0,
    done_task_count: 0,
    overdue_task_count: 0,
    actual_spend: null,
    logged_hours: 0,
    estimate_hours: 0,
    last_status_update_at: null,
  }),
});

export const INITIATIVE_REFERENCE = {
  field: 'initiative_id',
  entityName: 'initiative',
  onDelete: 'cascade',
} as const;

export const milestoneDefinition = defineEntity({
  path: '/milestones',
  writable: { title: nameSchema, due: dateSchema, done: z.boolean() },
  immutable: { initiative_id: idSchema },
  derived: { task_count: z.int(), done_task_count: z.int() },
  required: ['initiative_id', 'title', 'due'],
  filters: { initiative_id: createOneOfFilter(idSchema), done: createOneOfFilter(z.stringbool()) },
  references: [INITIATIVE_REFERENCE],
  historyTitleField: 'title',
  getDefaults: () => ({ done: false, task_count: 0, done_task_count: 0 }),
});

export const indicatorDefinition = defineEntity({
  path: '/indicators',
  writable: {
    name: nameSchema,
    kind: z.enum(INDICATOR_KINDS),
    unit: createTextSchema(MAX_NAME_LENGTH),
    target: amountSchema,
    higher_is_better: z.boolean(),
  },
  immutable: { initiative_id: idSchema },
  derived: {
    latest_value: z.number().nullable(),
    latest_measured_on: dateSchema.nullable(),
    attainment: z.int().nullable(),
    is_target_met: z.boolean().nullable(),
  },
  required: ['initiative_id', 'name', 'kind', 'target', 'higher_is_better'],
  filters: { initiative_id: createOneOfFilter(idSchema) },
  references: [INITIATIVE_REFERENCE],
  historyTitleField: 'name',
  getDefaults: () => ({
    unit: '',
    latest_value: null,
    latest_measured_on: null,
    attainment: null,
    is_target_met: null,
  }),
});

export const measurementDefinition = defineEntity({
  path: '/measurements',
  writable: { value: amountSchema, measured_on: dateSchema },
  immutable: { indicator_id: idSchema },
  derived: { initiative_id: idSchema, entered_by: idSchema },
  required: ['indicator_id', 'value', 'measured_on'],
  filters: { indicator_id: createOneOfFilter(idSchema), initiative_id: createOneOfFilter(idSchema) },
  references: [
    {
      field: 'indicator_id',
      entityName: 'indicator',
      onDelete: 'cascade',
      inherit: { initiative_id: 'initiative_id' },
    },
    INITIATIVE_REFERENCE,
  ],
  historyTitleField: 'measured_on',
  getDefaults: (memberId) => ({ entered_by: memberId }),
});
