import { type AnyEntity, type FieldValues, getEntityDefinition } from '@throughline/domain/entities';
import type { Page } from '@throughline/domain/events';
import { MAX_PAGE_SIZE } from '@throughline/domain/limits';
import { chunk } from 'es-toolkit';
import { receiveQueryResult } from '../store/actions';
import { createScopePredicate, getQueryKey, type ScopeQuery, toQueryParams } from './queries';
import type { SessionContext } from './sessionContext';

/** Keeps a request line under the 8 KB that proxies commonly allow. */
export const MAX_FILTER_VALUE_COUNT = 150;

/** Splits long value lists over several requests. An empty list matches nothing and needs no request. */
function splitFilter(filter: FieldValues): FieldValues[] {
  return Object.entries(filter).reduce<FieldValues[]>(
    (filters, [name, value]) =>
      filters.flatMap((partial) =>
        (Array.isArray(value) ? chunk(value, MAX_FILTER_VALUE_COUNT) : [value]).map((part) => ({
          ...partial,
          [name]: part,
        })),
      ),
    [{}],
  );
}

/** Loads up to `recordLimit` records of a scope, from its start or from `startCursor`. */
export async function loadScope(
  context: SessionContext,
  query: ScopeQuery,
  recordLimit: number,
  startCursor?: string,
): Promise<void> {
  const { entityName } = query;
  const getTable = (): Record<string, AnyEntity> => context.getState().entities.tables[entityName].entities;
  const tableBefore = getTable();
  const records: AnyEntity[] = [];
  let cursor: string | undefined;
  for (const filter of splitFilter(query.filter)) {
    cursor = startCursor;
    do {
      const params = {
        ...toQueryParams(filter),
        cursor,
        limit: Math.min(recordLimit - records.length, MAX_PAGE_SIZE),
      };
      const page: Page<AnyEntity> = await context.api.fetchJson(getEntityDefinition(entityName).path, params);
      records.push(...page.items);
      cursor = page.next_cursor ?? undefined;
    } while (cursor && records.length < recordLimit);
  }

  const lastRecord = records.at(-1);
  const nextPage =
    cursor && lastRecord
      ? { cursor, lastCreatedAt: lastRecord.created_at, lastId: lastRecord.id }
      : undefined;
  const isInScope = createScopePredicate(query, nextPage);
  const receivedIds = new Set(records.map(({ id }) => id));
  // A record that arrived or changed after the load began can be newer than the response.
  const removedRecords = startCursor
    ? []
    : Object.values(getTable()).filter(
        (record) => !receivedIds.has(record.id) && record === tableBefore[record.id] && isInScope(record),
      );
  context.dispatch(
    receiveQueryResult({
      state: { key: getQueryKey(query), query, loadedAt: context.getServerTime(), nextPage },
      scope: { entityName, records, removedIds: removedRecords.map(({ id }) => id) },
    }),
  );
}
