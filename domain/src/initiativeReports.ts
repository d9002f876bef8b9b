import { z } from 'zod';
import { HEALTH_LEVELS } from './entities';
import { dateSchema, idSchema, timestampSchema } from './fields';

// Responses of the routes that summarise one initiative, so that the app need not load its rows.

/** Cumulative counts, with one item per date on which a task was created or completed. */
export const burnUpSchema = z.strictObject({
  items: z.array(z.strictObject({ date: dateSchema, task_count: z.int(), done_task_count: z.int() })),
});
export type BurnUp = z.infer<typeof burnUpSchema>;

/** `estimate_hours` covers the tasks assigned to the member. A null `member_id` holds the unassigned tasks. */
export const memberHoursSchema = z.strictObject({
  items: z.array(
    z.strictObject({ member_id: idSchema.nullable(), logged_hours: z.number(), estimate_hours: z.number() }),
  ),
});
export type MemberHours = z.infer<typeof memberHoursSchema>;

export const deletionSummarySchema = z.strictObject({
  task_count: z.int(),
  issue_count: z.int(),
  logged_hours: z.number(),
  has_locked_entries: z.boolean(),
});
export type DeletionSummary = z.infer<typeof deletionSummarySchema>;

/** `titles` holds the first few of `count` records. */
const titleSampleSchema = z.strictObject({ count: z.int(), titles: z.array(z.string()) });
export type TitleSample = z.infer<typeof titleSampleSchema>;

/** What changed since `previous_update`, or since the initiative was created where that is null. */
export const statusChangesSchema = z.strictObject({
  previous_update: z
    .strictObject({
      created_at: timestampSchema,
      progress: z.int().nullable(),
      health: z.enum(HEALTH_LEVELS).nullable(),
    })
    .nullable(),
  completed_tasks: titleSampleSchema,
  blocked_tasks: titleSampleSchema,
  reached_milestones: titleSampleSchema,
  raised_issues: titleSampleSchema,
  resolved_issues: titleSampleSchema,
  indicators: z.array(
    z.strictObject({
      name: z.string(),
      unit: z.string(),
      previous_value: z.number().nullable(),
      latest_value: z.number().nullable(),
    }),
  ),
});
export type StatusChanges = z.infer<typeof statusChangesSchema>;
