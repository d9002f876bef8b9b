import type { Page } from '@throughline/domain/events';
import type { SearchEntityType, SearchResult } from '@throughline/domain/search';
import { sql } from 'kysely';
import type { TenantContext } from '../../services';

interface SearchOptions {
  entityTypes: readonly SearchEntityType[];
  offset: number;
  limit: number;
}

/** Interleaves the types, so that thousands of matching tasks do not push the one matching decision off the first page. */
export async function searchRecords(
  { db }: TenantContext,
  query: string,
  { entityTypes, offset, limit }: SearchOptions,
): Promise<Page<SearchResult>> {
  const { rows } = await sql<SearchResult>`
    select entity_type, id, title, status, initiative_id
    from search_records(${query}, ${entityTypes}, ${offset + limit + 1})
    order by rank_in_type, match_rank, entity_type
    offset ${offset} limit ${limit + 1}`.execute(db);
  return { items: rows.slice(0, limit), next_cursor: rows.length > limit ? String(offset + limit) : null };
}
