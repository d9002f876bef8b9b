import type { BaseEntity } from '@throughline/domain/entities';
import type { Page } from '@throughline/domain/events';
import { idSchema, timestampSchema } from '@throughline/domain/fields';
import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE } from '@throughline/domain/limits';
import { z } from 'zod';

const cursorSchema = z
  .string()
  .transform((cursor) => Buffer.from(cursor, 'base64url').toString().split(' '))
  .pipe(z.tuple([timestampSchema, idSchema], 'must be a next_cursor value'));

export const pageQuerySchema = z.object({
  cursor: cursorSchema.optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export function createPageSchema(itemSchema: z.ZodType): z.ZodType<Page<unknown>> {
  return z.strictObject({ items: z.array(itemSchema), next_cursor: z.string().nullable() });
}

/** `records` is the result of a query for `limit + 1` rows. */
export function createPage<Item extends BaseEntity>(records: Item[], limit: number): Page<Item> {
  const items = records.slice(0, limit);
  const lastItem = records.length > limit ? items.at(-1) : undefined;
  return {
    items,
    next_cursor: lastItem ? Buffer.from(`${lastItem.created_at} ${lastItem.id}`).toString('base64url') : null,
  };
}
