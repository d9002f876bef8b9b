import type { AnyEntity, Entity, EntityName, FieldValues, Filter } from '@throughline/domain/entities';
import type { Expression, RawBuilder, SqlBool } from 'kysely';
import type { MemberContext, TenantContext } from '../services';

export interface PendingWrite<Record> {
  /** Null for a create. */
  previous: Record | null;
  /** The record as it will be stored. */
  record: Record;
  /** The request's values, including those that are not fields, such as `after_task_id`. */
  input: FieldValues;
  /** When the user made the write, which precedes the current time for a write queued offline. */
  writtenAt: string;
  /** Field paths of `input` that lost to a later write. */
  conflictingFields: readonly string[];
  /** True for every field of a create. */
  hasChanged(field: keyof Record): boolean;
}

export interface CompletedWrite<Record> {
  /** Null for a create. */
  previous: Record | null;
  /** Null for a delete. */
  current: Record | null;
  /** `current`, or `previous` for a delete. */
  record: Record;
  /** True for every field of a create or a delete. */
  hasChanged(field: keyof Record): boolean;
}

/** What an entity adds to the generic routes. Permissions, references, counters, history and events are generic. */
interface ResourceHooks<Record, FilterValues> {
  /** Excludes every other write in the organisation. For entities that other aggregates refer to. */
  lockMode?: 'exclusive';
  /** Fields with no column. `selectColumns` or `completeRecords` supplies them. */
  virtualFields?: readonly (keyof Record & string)[];
  /** SQL expressions selected beside the columns, by alias. */
  selectColumns?(context: TenantContext): { [alias: string]: RawBuilder<unknown> };
  /** Converts selected rows into entities, with a fixed number of statements. */
  completeRecords?(context: TenantContext, rows: Record[]): Record[] | Promise<Record[]>;
  /** Adjusts the filter of a list request, for example to add a default. */
  resolveFilter?(context: MemberContext, filter: FilterValues): FilterValues | Promise<FilterValues>;
  /** Checks the rules of a create or update. Returns the field values that the server sets. */
  prepareWrite?(context: MemberContext, write: PendingWrite<Record>): Promise<Partial<Record> | void>;
  beforeDelete?(context: MemberContext, record: Record): Promise<void>;
  /** Updates dependent records, creates notifications and enqueues jobs. */
  afterWrite?(context: MemberContext, write: CompletedWrite<Record>): Promise<void>;
}

export type Resource<Name extends EntityName> = ResourceHooks<Entity<Name>, Filter<Name>>;
export type ResourceRegistry = { [Name in EntityName]?: Resource<Name> };
export type Condition = Expression<SqlBool>;

export function getResource(
  registry: ResourceRegistry,
  entityName: EntityName,
): ResourceHooks<AnyEntity, FieldValues> {
  return (registry[entityName] ?? {}) as never;
}
