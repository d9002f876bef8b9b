import { z } from 'zod';
import { defineEntity, ENTITY_NAMES } from '../entityDefinition';
import { idSchema, timestampSchema } from '../fields';
import { createFieldFilter, createOneOfFilter } from '../filters';

export const activityEventDefinition = defineEntity({
  path: '/activity-events',
  actions: [],
  audience: 'own_member_and_managers',
  writable: {},
  immutable: {},
  derived: {
    actor_id: idSchema,
    entity_type: z.enum(ENTITY_NAMES),
    entity_id: idSchema,
    entity_title: z.string(),
    action: z.enum(['create', 'update', 'delete']),
    /** Keyed by field path, such as `status`, `custom.<field id>` or `checklist.<item id>`. */
    changes: z.record(z.string(), z.strictObject({ old: z.unknown(), new: z.unknown() })),
    initiative_id: idSchema.nullable(),
    task_id: idSchema.nullable(),
    /** The member whose time the event concerns. Null for an event that every member may read. */
    member_id: idSchema.nullable(),
  },
  required: [],
  filters: {
    entity_type: createOneOfFilter(z.enum(ENTITY_NAMES)),
    entity_id: createOneOfFilter(idSchema),
    initiative_id: createOneOfFilter(idSchema),
    task_id: createOneOfFilter(idSchema),
    member_id: createOneOfFilter(idSchema),
    created_since: createFieldFilter('created_at', '>=', timestampSchema),
  },
  sortDirection: 'desc',
});

export const overwriteNoticeDefinition = defineEntity({
  path: '/overwrite-notices',
  actions: ['delete'],
  audience: 'own_member',
  writable: {},
  immutable: {},
  derived: {
    member_id: idSchema,
    entity_type: z.enum(ENTITY_NAMES),
    entity_id: idSchema,
    entity_title: z.string(),
    overwritten_fields: z.array(z.string()),
    overwritten_by: idSchema,
  },
  required: [],
  filters: {},
});
