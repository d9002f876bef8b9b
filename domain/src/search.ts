import { z } from 'zod';
import { DECISION_STATUSES, INITIATIVE_STATUSES, ISSUE_STATUSES, TASK_STATUSES } from './entities';
import { idSchema } from './fields';

/** In the order in which results are grouped. */
export const SEARCH_ENTITY_TYPES = ['decision', 'initiative', 'task', 'issue'] as const;
export type SearchEntityType = (typeof SEARCH_ENTITY_TYPES)[number];

export const searchResultSchema = z.strictObject({
  entity_type: z.enum(SEARCH_ENTITY_TYPES),
  id: idSchema,
  title: z.string(),
  status: z.enum([...DECISION_STATUSES, ...INITIATIVE_STATUSES, ...TASK_STATUSES, ...ISSUE_STATUSES]),
  /** The initiative of a task or issue. */
  initiative_id: idSchema.nullable(),
});
export type SearchResult = z.infer<typeof searchResultSchema>;
