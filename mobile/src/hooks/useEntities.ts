import {
  type Entity,
  type EntityName,
  getInitiativeId,
  type WriteAction,
} from '@throughline/domain/entities';
import { canWrite } from '@throughline/domain/permissions';
import { useMemo } from 'react';
import { selectCurrentMember, selectPendingIds, selectTables } from '../store/selectors';
import type { Table } from '../store/tables';
import { createListComparator } from '../sync/queries';
import { useAppSelector } from './useSession';

// These hooks read the store, with queued writes applied, and load nothing.
// Members, org units, custom fields, initiatives and decisions are always loaded in full.

export function useTable<Name extends EntityName>(entityName: Name): Table<Name> {
  return useAppSelector((state) => selectTables(state)[entityName]);
}

/** Returns every stored record, in list order. */
export function useEntities<Name extends EntityName>(entityName: Name): readonly Entity<Name>[] {
  const table = useTable(entityName);
  return useMemo(() => Object.values(table).sort(createListComparator(entityName)), [table, entityName]);
}

export function useEntity<Name extends EntityName>(
  entityName: Name,
  id: string | null | undefined,
): Entity<Name> | undefined {
  return useAppSelector((state) => (id ? selectTables(state)[entityName][id] : undefined));
}

/** Whether a record or checklist item has a queued write. */
export function useIsPending(id: string): boolean {
  return useAppSelector((state) => selectPendingIds(state).has(id));
}

/** For a create, `record` needs only the fields that the permission depends on, such as `initiative_id`. */
export function useCanWrite<Name extends EntityName>(
  entityName: Name,
  action: WriteAction,
  record: Partial<Entity<Name>> = {},
): boolean {
  return useAppSelector((state) => {
    const actor = selectCurrentMember(state);
    const initiativeOwnerId =
      selectTables(state).initiative[getInitiativeId(entityName, record) ?? '']?.owner_id ?? null;
    return actor !== null && canWrite(entityName, { actor, action, record, initiativeOwnerId });
  });
}
