import { z } from 'zod';
import { defineEntity } from '../entityDefinition';
import { bodySchema, idListSchema, idSchema, longTextSchema, nameSchema, timestampSchema } from '../fields';
import { createOneOfFilter } from '../filters';
import { HEALTH_LEVELS, INITIATIVE_REFERENCE } from './strategy';

export const ISSUE_SEVERITIES = ['low', 'medium', 'high', 'critical'] as const;
export type IssueSeverity = (typeof ISSUE_SEVERITIES)[number];
export const ISSUE_STATUSES = ['open', 'in_progress', 'resolved', 'closed'] as const;
export type IssueStatus = (typeof ISSUE_STATUSES)[number];
export const OPEN_ISSUE_STATUSES: readonly IssueStatus[] = ['open', 'in_progress'];
const POST_KINDS = ['message', 'status_update'] as const;
export const COMMENT_TARGET_TYPES = ['post', 'task', 'issue', 'decision'] as const;
export type CommentTargetType = (typeof COMMENT_TARGET_TYPES)[number];

export const issueDefinition = defineEntity({
  path: '/issues',
  writable: {
    title: nameSchema,
    description: longTextSchema,
    severity: z.enum(ISSUE_SEVERITIES),
    status: z.enum(ISSUE_STATUSES),
    task_id: idSchema.nullable(),
    owner_id: idSchema.nullable(),
    resolution: longTextSchema.nullable(),
  },
  immutable: { initiative_id: idSchema },
  derived: { created_by: idSchema, comment_count: z.int() },
  required: ['initiative_id', 'title', 'severity'],
  filters: {
    initiative_id: createOneOfFilter(idSchema),
    task_id: createOneOfFilter(idSchema),
    owner_id: createOneOfFilter(idSchema),
    status: createOneOfFilter(z.enum(ISSUE_STATUSES)),
    severity: createOneOfFilter(z.enum(ISSUE_SEVERITIES)),
  },
  references: [
    INITIATIVE_REFERENCE,
    { field: 'task_id', entityName: 'task', onDelete: 'set_null' },
    { field: 'owner_id', entityName: 'member' },
  ],
  sortDirection: 'desc',
  historyTitleField: 'title',
  getDefaults: (memberId) => ({
    description: '',
    status: 'open' as const,
    task_id: null,
    owner_id: null,
    resolution: null,
    created_by: memberId,
    comment_count: 0,
  }),
  listCounterContributions: (issue) => [
    {
      entityName: 'task',
      id: issue.task_id,
      amounts: { open_issue_count: OPEN_ISSUE_STATUSES.includes(issue.status) ? 1 : 0 },
    },
  ],
});

export const postDefinition = defineEntity({
  path: '/posts',
  writable: {
    body: bodySchema,
    image_path: z
      .string()
      .regex(/^\/images\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'Attach the image again')
      .nullable(),
    mentioned_member_ids: idListSchema,
  },
  immutable: { initiative_id: idSchema.nullable(), kind: z.enum(POST_KINDS) },
  derived: {
    author_id: idSchema,
    edited_at: timestampSchema.nullable(),
    progress: z.int().nullable(),
    previous_progress: z.int().nullable(),
    health: z.enum(HEALTH_LEVELS).nullable(),
    liked_by_member_ids: z.array(idSchema),
    like_count: z.int(),
    comment_count: z.int(),
  },
  required: ['body'],
  filters: { initiative_id: createOneOfFilter(idSchema), kind: createOneOfFilter(z.enum(POST_KINDS)) },
  references: [INITIATIVE_REFERENCE, { field: 'mentioned_member_ids', entityName: 'member' }],
  sortDirection: 'desc',
  getDefaults: (memberId) => ({
    image_path: null,
    mentioned_member_ids: [],
    initiative_id: null,
    kind: 'message' as const,
    author_id: memberId,
    edited_at: null,
    progress: null,
    previous_progress: null,
    health: null,
    liked_by_member_ids: [],
    like_count: 0,
    comment_count: 0,
  }),
});

export const commentDefinition = defineEntity({
  path: '/comments',
  writable: { body: bodySchema, mentioned_member_ids: idListSchema },
  immutable: { target_type: z.enum(COMMENT_TARGET_TYPES), target_id: idSchema },
  derived: { author_id: idSchema, initiative_id: idSchema.nullable(), edited_at: timestampSchema.nullable() },
  required: ['target_type', 'target_id', 'body'],
  filters: {
    target_type: createOneOfFilter(z.enum(COMMENT_TARGET_TYPES)),
    target_id: createOneOfFilter(idSchema),
  },
  references: [
    ...COMMENT_TARGET_TYPES.map((entityName) => ({
      field: 'target_id',
      typeField: 'target_type',
      entityName,
      onDelete: 'cascade' as const,
      inherit: { initiative_id: 'initiative_id' },
    })),
    INITIATIVE_REFERENCE,
    { field: 'mentioned_member_ids', entityName: 'member' },
  ],
  getDefaults: (memberId) => ({
    mentioned_member_ids: [],
    author_id: memberId,
    initiative_id: null,
    edited_at: null,
  }),
  listCounterContributions: (comment) => [
    { entityName: comment.target_type, id: comment.target_id, amounts: { comment_count: 1 } },
  ],
});
