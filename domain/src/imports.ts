import { z } from 'zod';
import { createJsonTextSchema } from './jsonText';
import { normalizeText } from './text';

export type ImportEntityName = 'task' | 'initiative';

/** Removes case, accents, spaces and punctuation, but not a symbol that changes the meaning, as in `Task #`. */
export function toMatchKey(text: string): string {
  return normalizeText(text.normalize('NFKC')).replace(/[^\p{L}\p{M}\p{N}\p{Sc}#%+]/gu, '') || text;
}

const dateOrderSchema = z.enum(['dmy', 'mdy']);
export type DateOrder = z.infer<typeof dateOrderSchema>;
export const decimalSeparatorSchema = z.enum(['.', ',']);

/** Each option is text, because it arrives as a query parameter or a multipart field. */
export const importOptionsSchema = z
  .object({
    dry_run: z.stringbool(),
    date_order: dateOrderSchema,
    decimal_separator: decimalSeparatorSchema.describe('For columns whose own values do not determine it'),
    encoding: z.string().max(40).describe('A WHATWG encoding label; a byte order mark overrides it'),
    column_mapping: createJsonTextSchema(
      z.record(z.string().regex(/^\d{1,4}$/), z.string().max(100).nullable()),
    ).describe('JSON: a field, or null, by zero-based column index. Other columns are matched by name'),
  })
  .partial();
export type ImportOptions = z.infer<typeof importOptionsSchema>;

const importProblemSchema = z.strictObject({
  /** As a spreadsheet program numbers it: from 1, counting empty rows. */
  row_number: z.int(),
  column_name: z.string().nullable(),
  code: z.enum([
    'ambiguous_date_order',
    'ambiguous_decimal_separator',
    'invalid_encoding',
    'invalid_file',
    'invalid_value',
    'malformed_row',
    'missing_column',
    'missing_value',
    'existing_record',
    'ignored_row',
    'ignored_sheet',
    'unknown_member',
    'unknown_value',
  ]),
  /** In the users' words, like a field error. */
  message: z.string(),
});
export type ImportProblem = z.infer<typeof importProblemSchema>;

export const importResultSchema = z.strictObject({
  /** The fields that a column can be mapped to. */
  fields: z.array(z.strictObject({ field: z.string(), label: z.string() })),
  columns: z.array(
    z.strictObject({ index: z.int(), name: z.string(), field: z.string().nullable(), sample: z.string() }),
  ),
  /** The first imported text with a character outside ASCII, by which a user can judge the encoding. */
  encoding_sample: z.string().nullable(),
  /** The first valid rows, new ones before duplicates. `values` holds the fields of the entity. */
  preview_rows: z.array(
    z.strictObject({
      row_number: z.int(),
      is_duplicate: z.boolean(),
      values: z.record(z.string(), z.unknown()),
    }),
  ),
  /** Both lists are truncated; the counts are not. */
  errors: z.array(importProblemSchema),
  warnings: z.array(importProblemSchema),
  error_count: z.int(),
  warning_count: z.int(),
  /** Valid rows that match no existing record. */
  new_count: z.int(),
  /** 0 for a dry run, and with any error. */
  created_count: z.int(),
  /** Rows that match an existing record. */
  skipped_count: z.int(),
});
export type ImportResult = z.infer<typeof importResultSchema>;
export type ImportColumn = ImportResult['columns'][number];
