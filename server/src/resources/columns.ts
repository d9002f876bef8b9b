import { toMinutes } from '@throughline/domain/durations';
import {
  type AnyEntity,
  type Entity,
  type EntityName,
  type FieldValues,
  getEntityDefinition,
} from '@throughline/domain/entities';
import { memoize } from 'es-toolkit';
import type { AliasedExpression, Kysely } from 'kysely';
import type { TenantContext } from '../services';
import { getResource } from './resource';

/** The generic repository addresses tables and columns by name, so it works without the generated table types. */
export function getUntypedDatabase(context: TenantContext): Kysely<Record<string, FieldValues>> {
  return context.db as never;
}

const getStoredColumns = memoize(
  ({ entityName, virtualFields }: { entityName: EntityName; virtualFields: readonly string[] }) =>
    Object.keys(getEntityDefinition(entityName).schema.shape).filter(
      (field) => !virtualFields.includes(field),
    ),
  { getCacheKey: ({ entityName }) => entityName },
);

/** Lists what a SELECT or RETURNING clause needs for an entity. Columns outside its schema are never selected. */
export function listSelections(
  context: TenantContext,
  entityName: EntityName,
): (string | AliasedExpression<unknown, string>)[] {
  const { virtualFields = [], selectColumns } = getResource(context.services.resources, entityName);
  const expressions = Object.entries(selectColumns?.(context) ?? {}).map(([alias, expression]) =>
    expression.as(alias),
  );
  return [...getStoredColumns({ entityName, virtualFields }), ...expressions];
}

export async function toEntities<Name extends EntityName>(
  context: TenantContext,
  entityName: Name,
  rows: FieldValues[],
): Promise<Entity<Name>[]> {
  const { completeRecords } = getResource(context.services.resources, entityName);
  return (
    completeRecords && rows.length > 0 ? await completeRecords(context, rows as AnyEntity[]) : rows
  ) as never;
}

/** Maps a field to its column. Durations are stored as minutes; their `hours` columns are generated. */
export function toColumnEntry([field, value]: [string, unknown]): [string, unknown] {
  if (field.endsWith('hours'))
    return [field.replace(/hours$/, 'minutes'), value === null ? null : toMinutes(value as number)];
  // pg would send an array as a PostgreSQL array.
  return [field, field === 'checklist' ? JSON.stringify(value) : value];
}

export function toRow(context: TenantContext, entityName: EntityName, values: FieldValues): FieldValues {
  const { virtualFields = [] } = getResource(context.services.resources, entityName);
  return Object.fromEntries(
    Object.entries(values)
      .filter(([field]) => !virtualFields.includes(field))
      .map(toColumnEntry),
  );
}
