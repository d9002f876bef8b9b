import type { Page } from '@throughline/domain/events';
import { idSchema } from '@throughline/domain/fields';
import { SEARCH_ENTITY_TYPES, type SearchEntityType, type SearchResult } from '@throughline/domain/search';
import { omit } from 'es-toolkit';
import { sql } from 'kysely';
import { z } from 'zod';
import type { TenantContext } from '../../services';

const sortKeySchema = z
  .tuple(
    [z.enum(SEARCH_ENTITY_TYPES), z.coerce.number<string>().pipe(z.int32()), idSchema],
    'must be a next_cursor value',
  )
  .transform(([entityType, rank, id]) => ({ entity_type: entityType, rank, id }));
type SortKey = z.infer<typeof sortKeySchema>;

/** A cursor holds the sort key of the last result of each type. */
export const searchCursorSchema = z
  .string()
  .transform((cursor) =>
    Buffer.from(cursor, 'base64url')
      .toString()
      .split(',')
      .map((key) => key.split(' ')),
  )
  .pipe(z.array(sortKeySchema));

function findLastKey(keys: readonly SortKey[], entityType: SearchEntityType): SortKey | undefined {
  return keys.findLast((key) => key.entity_type === entityType);
}

function encodeCursor(keys: readonly SortKey[]): string {
  const lastKeys = SEARCH_ENTITY_TYPES.flatMap((entityType) => findLastKey(keys, entityType) ?? []);
  return Buffer.from(lastKeys.map((key) => `${key.entity_type} ${key.rank} ${key.id}`).join(',')).toString(
    'base64url',
  );
}

interface SearchOptions {
  entityTypes: readonly SearchEntityType[];
  cursor?: readonly SortKey[];
  limit: number;
}

/** Interleaves the types, so that thousands of matching tasks do not push the one matching decision off the first page. */
export async function searchRecords(
  { db }: TenantContext,
  query: string,
  { entityTypes, cursor = [], limit }: SearchOptions,
): Promise<Page<SearchResult>> {
  const startKeys = entityTypes.map(
    (entityType) => findLastKey(cursor, entityType) ?? { entity_type: entityType },
  );
  const { rows } = await sql<SearchResult & SortKey>`
    select entity_type, matches.id, title, status, initiative_id, matches.rank
    from json_to_recordset(${JSON.stringify(startKeys)}) as start_key (entity_type text, rank integer, id uuid),
      search_records(${query}, entity_type, start_key.rank, start_key.id, ${limit + 1}) with ordinality as matches
    order by ordinality, matches.rank, entity_type
    limit ${limit + 1}`.execute(db);
  const pageRows = rows.slice(0, limit);
  return {
    items: pageRows.map((row) => omit(row, ['rank'])),
    next_cursor: rows.length > limit ? encodeCursor([...cursor, ...pageRows]) : null,
  };
}
