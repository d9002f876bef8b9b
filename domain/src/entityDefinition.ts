import { z } from 'zod';
import { idSchema, timestampSchema } from './fields';
import { createOneOfFilter, type FilterDefinition } from './filters';

export const ENTITY_NAMES = [
  'member',
  'invitation',
  'org_unit',
  'custom_field',
  'decision',
  'initiative',
  'milestone',
  'task',
  'time_entry',
  'timesheet_submission',
  'indicator',
  'measurement',
  'issue',
  'post',
  'comment',
  'widget',
  'notification',
  'activity_event',
  'overwrite_notice',
] as const;

export type EntityName = (typeof ENTITY_NAMES)[number];
export type WriteAction = 'create' | 'update' | 'delete';
export type FieldValues = Record<string, unknown>;

const baseShape = {
  id: idSchema,
  org_id: idSchema,
  version: z.int(),
  created_at: timestampSchema,
  updated_at: timestampSchema,
};

export type BaseEntity = z.infer<z.ZodObject<typeof baseShape>>;
/** An entity of any type, for code that is generic over entities. */
export type AnyEntity = BaseEntity & FieldValues;

export interface Reference {
  field: string;
  entityName: EntityName;
  /** Omitted where the reference does not react to the deletion of its target. */
  onDelete?: 'cascade' | 'set_null';
  /** For a polymorphic reference: the field that must hold `entityName` for the reference to apply. */
  typeField?: string;
  /** Fields copied from the target on create, as `{ ownField: targetField }`. */
  inherit?: Record<string, string>;
}

/** What one record adds to the counter fields of another. */
export interface CounterContribution {
  entityName: EntityName;
  id: string | null;
  amounts: Record<string, number>;
}

/** Who may read a record, in lists and in events. */
export type Audience = 'organisation' | 'admins' | 'own_member' | 'own_member_and_managers';

interface EntityOptions<
  Writable extends z.ZodRawShape,
  Immutable extends z.ZodRawShape,
  Derived extends z.ZodRawShape,
  RequiredField,
  Filters,
  Entity,
> {
  /** The REST path. The table has the same name in snake_case. */
  path: string;
  /** Fields accepted by create and update. Their schemas have no defaults, so a PATCH resets nothing. */
  writable: Writable;
  /** Fields accepted by create only. */
  immutable: Immutable;
  /** Fields that the server sets. */
  derived: Derived;
  required: readonly RequiredField[];
  filters: Filters;
  actions?: readonly WriteAction[];
  audience?: Audience;
  references?: readonly Reference[];
  /** Lists are ordered by `created_at`, then `id`. */
  sortDirection?: 'asc' | 'desc';
  /** The field that names a record in activity events. Entities without it have no history. */
  historyTitleField?: string;
  /** Initial values of the fields that a create omits, on the server and in the app's optimistic record. */
  getDefaults?(memberId: string): NoInfer<Partial<Entity>>;
  listCounterContributions?(entity: NoInfer<Entity>): CounterContribution[];
}

type Output<Shape extends z.ZodRawShape> = { [Field in keyof Shape]: z.output<Shape[Field]> };
type Flatten<Value> = { [Field in keyof Value]: Value[Field] } & {};

export interface EntityDefinition<
  Entity = AnyEntity,
  CreateInput = FieldValues,
  Changes = FieldValues,
  Filters = Record<string, FilterDefinition>,
> {
  path: string;
  table: string;
  schema: z.ZodObject & z.ZodType<Entity>;
  createSchema: z.ZodObject & z.ZodType<CreateInput>;
  updateSchema: z.ZodObject & z.ZodType<Changes>;
  filters: Filters;
  actions: readonly WriteAction[];
  audience: Audience;
  references: readonly Reference[];
  sortDirection: 'asc' | 'desc';
  historyTitleField?: string;
  getDefaults(memberId: string): Partial<Entity>;
  listCounterContributions(entity: Entity): CounterContribution[];
  /** Carries the inferred types; never set at run time. */
  types?: { entity: Entity; createInput: CreateInput; changes: Changes };
}

/** Declares an entity once. Routes, events, store tables and the generated route tests derive from it. */
export function defineEntity<
  Writable extends z.ZodRawShape,
  Immutable extends z.ZodRawShape,
  Derived extends z.ZodRawShape,
  RequiredField extends keyof (Writable & Immutable),
  Filters extends Record<string, FilterDefinition>,
>(
  options: EntityOptions<
    Writable,
    Immutable,
    Derived,
    RequiredField,
    Filters,
    BaseEntity & Output<Writable & Immutable & Derived>
  >,
): EntityDefinition<
  Flatten<BaseEntity & Output<Writable & Immutable & Derived>>,
  Flatten<
    { id?: string } & Partial<Output<Writable & Immutable>> &
      Pick<Output<Writable & Immutable>, RequiredField>
  >,
  Partial<Output<Writable>>,
  Filters & { id: FilterDefinition<string | readonly string[]> }
> {
  const { writable, immutable, derived, required, filters, ...otherOptions } = options;
  const inputShape: z.ZodRawShape = { ...writable, ...immutable };
  const requiredShape = Object.fromEntries(required.map((field) => [field, inputShape[field as string]]));
  const definition = {
    actions: ['create', 'update', 'delete'],
    audience: 'organisation',
    references: [],
    sortDirection: 'asc',
    getDefaults: () => ({}),
    listCounterContributions: () => [],
    ...otherOptions,
    table: options.path.slice(1).replaceAll('-', '_'),
    filters: { id: createOneOfFilter(idSchema), ...filters },
    schema: z.strictObject({ ...baseShape, ...inputShape, ...derived }),
    createSchema: z
      .strictObject({ ...inputShape, id: idSchema })
      .partial()
      .extend(requiredShape),
    updateSchema: z.strictObject(writable).partial(),
  };
  // The schemas are assembled from field lists at run time; the return type states the same result.
  return definition as never;
}
