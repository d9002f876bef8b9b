import { type AnyEntity, ENTITY_NAMES, type EntityName } from '@throughline/domain/entities';
import { groupBy, orderBy, sumBy } from 'es-toolkit';
import { MAX_CACHE_BYTES, MAX_CACHED_QUERY_COUNT } from '../config';
import type { RootState } from '../store';
import type { QueryState } from '../store/queriesSlice';
import { listRecords } from '../store/tables';
import { createScopePredicate } from './queries';

const byteCounts = new WeakMap<object, number>();
const textEncoder = new TextEncoder();

function countBytes(value: object): number {
  const byteCount = byteCounts.get(value) ?? textEncoder.encode(JSON.stringify(value)).length;
  byteCounts.set(value, byteCount);
  return byteCount;
}

function listConfirmedRecords(state: RootState, entityName: EntityName): readonly AnyEntity[] {
  return listRecords(state.entities.tables[entityName].entities);
}

/** Takes queries in the given order while their records fit. Records with a queued write are always taken. */
function selectWithinBudget(
  state: RootState,
  candidates: QueryState[],
): { queries: QueryState[]; records: Set<AnyEntity> } {
  const records = new Set(
    state.queue.pending.flatMap(
      ({ entityName, recordId }) => state.entities.tables[entityName].entities[recordId] ?? [],
    ),
  );
  let remainingBytes = MAX_CACHE_BYTES;
  const queries = candidates.filter((result) => {
    const { query, nextPage } = result;
    const scopeRecords =
      'path' in query
        ? []
        : listConfirmedRecords(state, query.entityName).filter(createScopePredicate(query, nextPage));
    const newRecords = scopeRecords.filter((record) => !records.has(record));
    const byteCount = sumBy([result, ...newRecords], countBytes);
    if (byteCount > remainingBytes) return false;
    remainingBytes -= byteCount;
    for (const record of newRecords) records.add(record);
    return true;
  });
  return { queries, records };
}

/**
 * Returns the lists to cache, by key: the subscribed queries first, then the most recently loaded.
 * A table is split by the first character of the id, which keeps each value far below Android's 2 MB row limit.
 */
export function selectCacheEntries(
  state: RootState,
  isSubscribed: (key: string) => boolean,
): Map<string, object[]> {
  const candidates = orderBy(
    Object.values(state.queries.results),
    [({ key }) => isSubscribed(key), 'loadedAt'],
    ['desc'],
  ).slice(0, MAX_CACHED_QUERY_COUNT);
  const tables = ENTITY_NAMES.map(
    (entityName) => [entityName, listConfirmedRecords(state, entityName)] as const,
  );
  const totalBytes =
    sumBy(candidates, countBytes) + sumBy(tables, ([, records]) => sumBy(records, countBytes));
  const selection = totalBytes > MAX_CACHE_BYTES ? selectWithinBudget(state, candidates) : null;

  const entries = new Map<string, object[]>([
    ['account', state.session.account ? [state.session.account] : []],
  ]);
  for (const result of selection?.queries ?? candidates) entries.set(`query/${result.key}`, [result]);
  for (const [entityName, records] of tables) {
    const buckets = groupBy(
      selection ? records.filter((record) => selection.records.has(record)) : records,
      ({ id }) => id.charAt(0),
    );
    for (const [bucket, bucketRecords] of Object.entries(buckets))
      entries.set(`${entityName}/${bucket}`, bucketRecords);
  }
  return entries;
}
