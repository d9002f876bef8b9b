import {
  type AnyEntity,
  type Entity,
  ENTITY_NAMES,
  type EntityName,
  getEntityDefinition,
} from '@throughline/domain/entities';

export type Table<Name extends EntityName> = Readonly<Record<string, Entity<Name>>>;
export type Tables = { readonly [Name in EntityName]: Table<Name> };

const recordLists = new WeakMap<object, readonly unknown[]>();

/** Enumerating a large table is slow, so its readers share one list. Not for the tables of a TableDraft, which change. */
export function listRecords<Record>(table: Readonly<{ [id: string]: Record }>): readonly Record[] {
  if (!recordLists.has(table)) recordLists.set(table, Object.values(table));
  return recordLists.get(table) as readonly Record[];
}

/** Lists the records that the deletion of `ids` removes, `ids` included. */
export function listCascadedDeletions(
  getTable: (entityName: EntityName) => Readonly<Record<string, AnyEntity>>,
  entityName: EntityName,
  ids: string[],
): { entityName: EntityName; ids: string[] }[] {
  if (ids.length === 0) return [];
  const deletedIds = new Set<unknown>(ids);
  const childDeletions = ENTITY_NAMES.flatMap((childName) =>
    getEntityDefinition(childName)
      .references.filter(
        (reference) => reference.entityName === entityName && reference.onDelete === 'cascade',
      )
      .flatMap(({ field }) => {
        const children = Object.values(getTable(childName)).filter((child) => deletedIds.has(child[field]));
        return listCascadedDeletions(
          getTable,
          childName,
          children.map(({ id }) => id),
        );
      }),
  );
  return [{ entityName, ids }, ...childDeletions];
}
