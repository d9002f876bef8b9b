import {
  type AnyEntity,
  ENTITY_NAMES,
  type EntityName,
  type FieldValues,
  getEntityDefinition,
  listReferencedIds,
} from '@throughline/domain/entities';
import { createNotFoundError } from '@throughline/domain/errors';
import { assertBelongsToInitiative } from '@throughline/domain/initiatives';
import { difference } from 'es-toolkit';
import { sql } from 'kysely';
import type { TenantContext } from '../services';
import { getUntypedDatabase } from './columns';
import { deleteRows, getRecord, updateRows } from './repository';

/** Throws `not_found` unless every id that `values` refers to exists in the organisation. */
export async function assertReferencesExist(
  context: TenantContext,
  entityName: EntityName,
  values: FieldValues,
): Promise<void> {
  for (const { reference, ids } of listReferencedIds(entityName, values)) {
    const rows = await getUntypedDatabase(context)
      .selectFrom(getEntityDefinition(reference.entityName).table)
      .select('id')
      .where(sql<boolean>`id = any(${ids})`)
      .execute();
    const [missingId] = difference(
      ids,
      rows.map((row) => row.id as string),
    );
    if (missingId) throw createNotFoundError(reference.entityName, missingId);
  }
}

/** Checks that the record `id` belongs to the initiative `initiativeId`. A null `id` passes. */
export async function assertSameInitiative(
  context: TenantContext,
  entityName: 'milestone' | 'task' | 'indicator',
  id: string | null,
  initiativeId: string,
): Promise<void> {
  if (id) assertBelongsToInitiative(entityName, await getRecord(context, entityName, id), initiativeId);
}

/**
 * Clears the `set_null` references to a record that is being deleted, and deletes its polymorphic children.
 * Foreign keys cascade to the other children, and clients apply the same cascade without further events.
 */
export async function releaseReferences(
  context: TenantContext,
  entityName: EntityName,
  record: AnyEntity,
): Promise<void> {
  for (const childName of ENTITY_NAMES) {
    for (const { field, typeField, onDelete, entityName: targetName } of getEntityDefinition(childName)
      .references) {
      if (targetName !== entityName) continue;
      const condition = sql<boolean>`${sql.ref(field)} = ${record.id}`;
      if (onDelete === 'set_null') {
        await updateRows(context, childName, condition, { [field]: null });
      } else if (onDelete === 'cascade' && typeField) {
        await deleteRows(
          context,
          childName,
          sql<boolean>`${condition} and ${sql.ref(typeField)} = ${entityName}`,
        );
      }
    }
  }
}
