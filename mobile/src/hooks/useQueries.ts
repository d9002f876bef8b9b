import { useFocusEffect } from '@react-navigation/native';
import { lruMemoize } from '@reduxjs/toolkit';
import type { AnyEntity, Entity, EntityName, FieldValues, Filter } from '@throughline/domain/entities';
import { idSchema } from '@throughline/domain/fields';
import { useCallback, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { selectTables } from '../store/selectors';
import { listRecords } from '../store/tables';
import type { Command } from '../sync/commands';
import {
  createListComparator,
  createScopePredicate,
  getQueryKey,
  type Query,
  type ScopeQuery,
} from '../sync/queries';
import { hasSameItems } from '../utils/hasSameItems';
import { useAppSelector, useSession } from './useSession';

export interface QueryStatus {
  /** The first load is running and nothing is cached. */
  isLoading: boolean;
  /** Set when the first load failed and nothing is cached. */
  errorMessage: string | undefined;
}

export interface Scope<Record> extends QueryStatus {
  /** In the server's list order, with queued writes applied. */
  records: readonly Record[];
  hasNextPage: boolean;
  loadNextPage(): void;
}

/** The server holds nothing under a record whose create is still queued, so such a scope is complete without a load. */
function isUnderQueuedRecord(query: Query, commands: readonly Command[]): boolean {
  const filterValues = 'filter' in query ? Object.values(query.filter) : [];
  return commands.some(
    ({ kind, recordId }) => kind === 'create' && filterValues.some((value) => String(value) === recordId),
  );
}

/** While the screen is focused, the query loads and is refetched on reconnect, date change and polling. */
function useQuery<Kind extends Query>(inlineQuery: Kind): QueryStatus & { query: Kind; key: string } {
  const { queries } = useSession();
  const serializedQuery = JSON.stringify(inlineQuery);
  const query = useMemo(() => JSON.parse(serializedQuery) as Kind, [serializedQuery]);
  const key = getQueryKey(query);
  useFocusEffect(useCallback(() => queries.subscribeToQuery(query), [queries, query]));
  const hasResult = useAppSelector(
    (state) => key in state.queries.results || isUnderQueuedRecord(query, state.queue.pending),
  );
  const errorMessage = useAppSelector((state) => (hasResult ? undefined : state.queries.errorMessages[key]));
  return { query, key, errorMessage, isLoading: !hasResult && !errorMessage };
}

/** Loads and follows the records that match `filter`. An empty list as a filter value matches nothing. */
export function useScope<Name extends EntityName>(
  entityName: Name,
  filter: Filter<Name> = {},
  options: { pageSize?: number; refetchOn?: EntityName[] } = {},
): Scope<Entity<Name>> {
  const { queries } = useSession();
  const { query, key, isLoading, errorMessage } = useQuery<ScopeQuery>({ entityName, filter, ...options });
  const nextPage = useAppSelector((state) => state.queries.results[key]?.nextPage, shallowEqual);
  const filterTable = useMemo(
    () =>
      lruMemoize((table: Readonly<Record<string, AnyEntity>>) =>
        listRecords(table)
          .filter(createScopePredicate(query, nextPage))
          .sort(createListComparator(query.entityName)),
      ),
    [query, nextPage],
  );
  const records = useAppSelector((state) => filterTable(selectTables(state)[query.entityName]), hasSameItems);
  return {
    records: records as unknown as Entity<Name>[],
    isLoading,
    errorMessage,
    hasNextPage: Boolean(nextPage),
    loadNextPage: () => void queries.loadNextPage(key),
  };
}

/** Loads and follows one record. After a load, an undefined `record` means that it was deleted. */
export function useRecord<Name extends EntityName>(
  entityName: Name,
  id: string | null | undefined,
): QueryStatus & { record: Entity<Name> | undefined } {
  const { records, isLoading, errorMessage } = useScope(entityName, {
    id: idSchema.safeParse(id).data ?? [],
  } as Filter<Name>);
  return { record: records[0], isLoading, errorMessage };
}

/** Loads and caches a GET route that returns figures instead of entities. */
export function useReport<Data>(
  path: string,
  params: FieldValues,
  refetchOn: EntityName[],
  initiativeId?: string,
): QueryStatus & { data: Data | undefined } {
  const { key, isLoading, errorMessage } = useQuery({ path, params, refetchOn, initiativeId });
  return {
    data: useAppSelector((state) => state.queries.results[key]?.data as Data | undefined),
    isLoading,
    errorMessage,
  };
}
