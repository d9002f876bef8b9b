import {
  type Entity,
  type EntityName,
  type FieldValues,
  type Filter,
  getEntityDefinition,
} from '@throughline/domain/entities';
import { createNotFoundError } from '@throughline/domain/errors';
import type { Page } from '@throughline/domain/events';
import { type FilterCondition, listFilterConditions } from '@throughline/domain/filters';
import { chunk } from 'es-toolkit';
import { type Expression, isExpression, type SelectQueryBuilder, sql } from 'kysely';
import { createPage, type PageQuery } from '../http/pagination';
import type { TenantContext } from '../services';
import { createAudienceCondition, emitRecordEvents } from './audience';
import { getUntypedDatabase, listSelections, toEntities, toRow } from './columns';
import type { Condition } from './resource';

/** Keeps a statement under PostgreSQL's limit of 65,535 parameters. */
export const INSERT_BATCH_SIZE = 1000;

/** One of the entity's declared filters, or any SQL condition on its table. */
type Criteria<Name extends EntityName> = Filter<Name> | Condition;
type ColumnValues<Name extends EntityName> = {
  [Field in keyof Entity<Name>]?: Entity<Name>[Field] | Expression<unknown>;
} & FieldValues;

function createFieldCondition(table: string, { field, operator, value }: FilterCondition): Condition {
  const column = sql.ref(`${table}.${field}`);
  if (operator === 'contains') return sql`${value} = any(${column})`;
  if (operator !== 'in') return sql`${column} ${sql.raw(operator)} ${value}`;
  const values = [value].flat();
  // Only an equality lets an index return its rows in order.
  return values.length === 1 ? sql`${column} = ${values[0]}` : sql`${column} = any(${values})`;
}

export function createCondition<Name extends EntityName>(
  entityName: Name,
  criteria: Criteria<Name>,
): Condition {
  if (isExpression(criteria)) return sql`(${criteria})`;
  const { table, filters } = getEntityDefinition(entityName);
  const conditions = listFilterConditions(filters, criteria).map((condition) =>
    createFieldCondition(table, condition),
  );
  return conditions.length === 0 ? sql`true` : sql`${sql.join(conditions, sql` and `)}`;
}

/** An undefined filter value means "any" in a read, which in a write would match every row. */
function createWriteCondition<Name extends EntityName>(
  entityName: Name,
  criteria: Criteria<Name>,
): Condition {
  if (!isExpression(criteria) && Object.values(criteria).includes(undefined)) {
    throw new Error(`criteria for a ${entityName} write contain an undefined value`);
  }
  return createCondition(entityName, criteria);
}

/** Selects the matching records that the actor may read, in list order. */
export function selectRecords<Name extends EntityName>(
  context: TenantContext,
  entityName: Name,
  criteria: Criteria<Name>,
): SelectQueryBuilder<Record<string, FieldValues>, string, FieldValues> {
  const { table, sortDirection } = getEntityDefinition(entityName);
  return getUntypedDatabase(context)
    .selectFrom(table)
    .select(listSelections(context, entityName))
    .where(createAudienceCondition(context, entityName))
    .where(createCondition(entityName, criteria))
    .orderBy('created_at', sortDirection)
    .orderBy('id', sortDirection);
}

export async function findRecords<Name extends EntityName>(
  context: TenantContext,
  entityName: Name,
  criteria: Criteria<Name>,
): Promise<Entity<Name>[]> {
  return toEntities(context, entityName, await selectRecords(context, entityName, criteria).execute());
}

/** Throws `not_found` for an id that does not exist, belongs to another organisation or is hidden from the actor. */
export async function getRecord<Name extends EntityName>(
  context: TenantContext,
  entityName: Name,
  id: string,
): Promise<Entity<Name>> {
  const [record] = await findRecords(context, entityName, sql<boolean>`id = ${id}`);
  if (!record) throw createNotFoundError(entityName, id);
  return record;
}

export async function findPage<Name extends EntityName>(
  context: TenantContext,
  entityName: Name,
  criteria: Criteria<Name>,
  { cursor, limit }: PageQuery,
): Promise<Page<Entity<Name>>> {
  let query = selectRecords(context, entityName, criteria).limit(limit + 1);
  if (cursor) {
    const operator = sql.raw(getEntityDefinition(entityName).sortDirection === 'asc' ? '>' : '<');
    query = query.where(sql<boolean>`(created_at, id) ${operator} (${cursor[0]}, ${cursor[1]})`);
  }
  return createPage(await toEntities(context, entityName, await query.execute()), limit);
}

/** Counts the matching rows of the organisation, including those that the actor may not read. */
export async function countRows<Name extends EntityName>(
  context: TenantContext,
  entityName: Name,
  criteria: Criteria<Name>,
): Promise<number> {
  const table = sql.table(getEntityDefinition(entityName).table);
  const { rows } = await sql<{
    count: number;
  }>`select count(*) from ${table} where ${createCondition(entityName, criteria)}`.execute(context.db);
  return rows[0]?.count ?? 0;
}

async function emitWrittenRows<Name extends EntityName>(
  context: TenantContext,
  entityName: Name,
  change: 'changed' | 'deleted',
  rows: FieldValues[],
): Promise<Entity<Name>[]> {
  const records = await toEntities(context, entityName, rows);
  await emitRecordEvents(context, entityName, change, records);
  return records;
}

// The three functions below write rows and queue their events. They apply no permission, hook, counter or history.

export async function insertRows<Name extends EntityName>(
  context: TenantContext,
  entityName: Name,
  valuesList: readonly ColumnValues<Name>[],
): Promise<Entity<Name>[]> {
  const now = context.services.clock.now().toISOString();
  const commonValues = { org_id: context.organisation.id, created_at: now, updated_at: now };
  const rows: FieldValues[] = [];
  for (const batch of chunk(valuesList, INSERT_BATCH_SIZE)) {
    const query = getUntypedDatabase(context)
      .insertInto(getEntityDefinition(entityName).table)
      .values(batch.map((values) => toRow(context, entityName, { ...commonValues, ...values })))
      .returning(listSelections(context, entityName));
    rows.push(...(await query.execute()));
  }
  return emitWrittenRows(context, entityName, 'changed', rows);
}

/** Increments the version of each updated row. A value may be an SQL expression. */
export async function updateRows<Name extends EntityName>(
  context: TenantContext,
  entityName: Name,
  criteria: Criteria<Name>,
  values: ColumnValues<Name>,
): Promise<Entity<Name>[]> {
  const rows = await getUntypedDatabase(context)
    .updateTable(getEntityDefinition(entityName).table)
    .set({
      ...toRow(context, entityName, values),
      version: sql`version + 1`,
      updated_at: context.services.clock.now().toISOString(),
    })
    .where(createWriteCondition(entityName, criteria))
    .returning(listSelections(context, entityName))
    .execute();
  return emitWrittenRows(context, entityName, 'changed', rows);
}

export async function deleteRows<Name extends EntityName>(
  context: TenantContext,
  entityName: Name,
  criteria: Criteria<Name>,
): Promise<Entity<Name>[]> {
  const rows = await getUntypedDatabase(context)
    .deleteFrom(getEntityDefinition(entityName).table)
    .where(createWriteCondition(entityName, criteria))
    .returning(listSelections(context, entityName))
    .execute();
  return emitWrittenRows(context, entityName, 'deleted', rows);
}
