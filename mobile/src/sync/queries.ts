import {
  type AnyEntity,
  type BaseEntity,
  type EntityName,
  type FieldValues,
  getEntityDefinition,
  getInitiativeId,
} from '@throughline/domain/entities';
import { createFilterPredicate } from '@throughline/domain/filters';
import type { QueryState } from '../store/queriesSlice';

/** The records of one entity that match a filter. Without `pageSize` every page is loaded. */
export interface ScopeQuery {
  entityName: EntityName;
  filter: FieldValues;
  pageSize?: number;
}

/** A GET route whose response is not a list of entities. */
export interface ReportQuery {
  path: string;
  params: FieldValues;
}

export type Query = (ScopeQuery | ReportQuery) & {
  /** An event of one of these entities reloads the query. */
  refetchOn?: EntityName[];
  /** Restricts `refetchOn` to the events of one initiative. Defaults to the query's `initiative_id`. */
  initiativeId?: string;
};

export function isInvalidatedByEvent(
  query: Query,
  { name, payload = {} }: { name: string; payload?: FieldValues },
): boolean {
  const entityName = query.refetchOn?.find((candidate) => name.startsWith(`${candidate}.`));
  if (!entityName) return false;
  const queryInitiativeIds =
    query.initiativeId ?? ('path' in query ? query.params : query.filter).initiative_id;
  // The event of a deletion does not name the initiative.
  const eventInitiativeId = getInitiativeId(entityName, payload);
  return !queryInitiativeIds || !eventInitiativeId || [queryInitiativeIds].flat().includes(eventInitiativeId);
}

export function toQueryParams(values: FieldValues): Record<string, string> {
  const entries = Object.entries(values).filter(([, value]) => value !== undefined);
  return Object.fromEntries(entries.map(([name, value]) => [name, String(value)] as const).sort());
}

export function getQueryKey(query: Query): string {
  return 'path' in query
    ? query.path + JSON.stringify(toQueryParams(query.params))
    : query.entityName + JSON.stringify(toQueryParams({ ...query.filter, limit: query.pageSize }));
}

type SortKey = Pick<BaseEntity, 'created_at' | 'id'>;

/** Returns the order in which the server lists an entity. */
export function createListComparator(entityName: EntityName): (first: SortKey, second: SortKey) => number {
  const sign = getEntityDefinition(entityName).sortDirection === 'asc' ? 1 : -1;
  return (first, second) => {
    if (first.id === second.id) return 0;
    return (
      first.created_at === second.created_at ? first.id < second.id : first.created_at < second.created_at
    )
      ? -sign
      : sign;
  };
}

/** A record is in a scope when it matches the filter and does not lie beyond the loaded pages. */
export function createScopePredicate(
  { entityName, filter }: ScopeQuery,
  nextPage: QueryState['nextPage'],
): (record: AnyEntity) => boolean {
  const matchesFilter = createFilterPredicate(getEntityDefinition(entityName).filters, filter);
  if (!nextPage) return matchesFilter;
  const compareRecords = createListComparator(entityName);
  const lastLoaded = { created_at: nextPage.lastCreatedAt, id: nextPage.lastId };
  return (record) => matchesFilter(record) && compareRecords(record, lastLoaded) <= 0;
}
