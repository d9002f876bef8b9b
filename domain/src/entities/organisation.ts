import { z } from 'zod';
import { defineEntity } from '../entityDefinition';
import { emailSchema, idSchema, nameSchema, timestampSchema } from '../fields';
import { createOneOfFilter } from '../filters';

/** In ascending order of rights. */
export const ROLES = ['viewer', 'member', 'leader', 'admin'] as const;
export type Role = (typeof ROLES)[number];
export const PLANS = ['full', 'limited'] as const;
export type Plan = (typeof PLANS)[number];
const CUSTOM_FIELD_TYPES = ['text', 'number', 'date', 'choice'] as const;
const CUSTOM_FIELD_ENTITIES = ['initiative', 'task'] as const;

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return /^[a-z]/i.test(timeZone);
  } catch {
    return false;
  }
}

export const organisationSettingsSchema = z.strictObject({
  name: nameSchema,
  time_zone: z.string().trim().refine(isTimeZone, 'Choose a time zone such as Europe/Berlin'),
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'Choose a currency such as EUR'),
});

export const organisationSchema = organisationSettingsSchema.extend({
  id: idSchema,
  plan: z.enum(PLANS),
  version: z.int(),
  created_at: timestampSchema,
  updated_at: timestampSchema,
});
export type Organisation = z.infer<typeof organisationSchema>;

export const memberDefinition = defineEntity({
  path: '/members',
  actions: ['update'],
  writable: { role: z.enum(ROLES), org_unit_id: idSchema.nullable(), active: z.boolean() },
  immutable: {},
  derived: { user_id: idSchema, email: emailSchema, display_name: nameSchema },
  required: [],
  filters: { role: createOneOfFilter(z.enum(ROLES)), active: createOneOfFilter(z.stringbool()) },
  references: [{ field: 'org_unit_id', entityName: 'org_unit' }],
  historyTitleField: 'display_name',
});

export const invitationDefinition = defineEntity({
  path: '/invitations',
  actions: ['create', 'delete'],
  audience: 'admins',
  writable: {},
  immutable: { email: emailSchema, role: z.enum(ROLES), org_unit_id: idSchema.nullable() },
  derived: { invited_by: idSchema.nullable(), expires_at: timestampSchema },
  required: ['email', 'role'],
  filters: {},
  references: [{ field: 'org_unit_id', entityName: 'org_unit' }],
  getDefaults: (memberId) => ({ org_unit_id: null, invited_by: memberId }),
});

export const orgUnitDefinition = defineEntity({
  path: '/org-units',
  writable: { name: nameSchema, parent_id: idSchema.nullable() },
  immutable: {},
  derived: {},
  required: ['name'],
  filters: {},
  references: [{ field: 'parent_id', entityName: 'org_unit' }],
  historyTitleField: 'name',
  getDefaults: () => ({ parent_id: null }),
});

export const customFieldDefinition = defineEntity({
  path: '/custom-fields',
  writable: {
    label: nameSchema,
    type: z.enum(CUSTOM_FIELD_TYPES),
    options: z.array(nameSchema).max(200, 'Use at most 200 options'),
    archived: z.boolean(),
  },
  immutable: { entity: z.enum(CUSTOM_FIELD_ENTITIES) },
  derived: {},
  required: ['entity', 'label', 'type'],
  filters: { entity: createOneOfFilter(z.enum(CUSTOM_FIELD_ENTITIES)) },
  historyTitleField: 'label',
  getDefaults: () => ({ options: [], archived: false }),
});
