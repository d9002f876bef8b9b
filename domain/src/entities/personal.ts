import { z } from 'zod';
import { defineEntity } from '../entityDefinition';
import { idSchema } from '../fields';
import { createOneOfFilter } from '../filters';

export const WIDGET_KINDS = ['kpi_tile', 'trend', 'task_counts', 'overdue', 'open_issues'] as const;
export type WidgetKind = (typeof WIDGET_KINDS)[number];
export const WIDGET_SCOPES = ['member', 'initiative', 'organisation'] as const;
export type WidgetScope = (typeof WIDGET_SCOPES)[number];
const NOTIFICATION_KINDS = ['assigned', 'mentioned', 'due_soon', 'issue_changed', 'comment'] as const;
export const NOTIFICATION_TARGET_TYPES = ['task', 'issue', 'post', 'initiative', 'decision'] as const;

export const widgetDefinition = defineEntity({
  path: '/widgets',
  audience: 'own_member',
  writable: {
    /** An indicator for `kpi_tile` and `trend`; an initiative where `scope` is `initiative`. */
    ref_id: idSchema.nullable(),
    scope: z.enum(WIDGET_SCOPES),
    position: z.int().min(0).max(1_000_000),
  },
  immutable: { kind: z.enum(WIDGET_KINDS) },
  derived: { member_id: idSchema },
  required: ['kind'],
  filters: {},
  getDefaults: (memberId) => ({ ref_id: null, scope: 'member' as const, position: 0, member_id: memberId }),
});

export const notificationDefinition = defineEntity({
  path: '/notifications',
  actions: ['update'],
  audience: 'own_member',
  writable: { read: z.boolean() },
  immutable: {},
  derived: {
    member_id: idSchema,
    /** Null for a notification from the daily job. */
    actor_id: idSchema.nullable(),
    kind: z.enum(NOTIFICATION_KINDS),
    target_type: z.enum(NOTIFICATION_TARGET_TYPES),
    target_id: idSchema,
    target_title: z.string(),
    /** Values for the wording, such as an issue's new `status` or the `task_count` of an import. */
    details: z.record(z.string(), z.union([z.string(), z.number()])),
  },
  required: [],
  filters: { read: createOneOfFilter(z.stringbool()) },
  sortDirection: 'desc',
});
