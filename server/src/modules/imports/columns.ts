import { createValidationError } from '@throughline/domain/errors';
import { type ImportColumn, type ImportOptions, toMatchKey } from '@throughline/domain/imports';
import { compact, uniq } from 'es-toolkit';
import type { Table } from './header';
import type { ImportField } from './importer';
import { getCellExcerpt } from './ProblemLog';
import { type Cell, isFilled } from './sheet';

const MAX_HEADER_LENGTH = 300;

type ColumnMapping = NonNullable<ImportOptions['column_mapping']>;

/** Removes Jira's `Custom field (…)` wrapper and a format hint such as `(dd/mm/yyyy)`. */
function toHeaderKey(cell: Cell): string {
  const name = String(cell).slice(0, MAX_HEADER_LENGTH);
  return toMatchKey(name.replace(/^custom field \((.+)\)$/i, '$1').replace(/\([dmyjta./-]{8,10}\)$/i, ''));
}

/** Returns the field of each header cell. `overrides` come first, then labels, then aliases; a field is used once. */
function matchHeader(
  cells: readonly Cell[],
  fields: readonly ImportField[],
  overrides: ColumnMapping = {},
): (string | null | undefined)[] {
  const keys = cells.map(toHeaderKey);
  const mapping = cells.map((_cell, index) => overrides[index]);
  const mappedFields = new Set(mapping);
  const aliasedFields = [
    ...fields.filter(({ aliasCondition }) => aliasCondition && keys.includes(toHeaderKey(aliasCondition))),
    ...fields.filter(({ aliasCondition }) => !aliasCondition),
  ];
  const candidates = [
    ...fields.map(({ field, label }) => ({ field, name: label })),
    ...aliasedFields.flatMap(({ field, aliases = [] }) => aliases.map((name) => ({ field, name }))),
  ];
  for (const { field, name } of candidates) {
    if (mappedFields.has(field)) continue;
    const nameKey = toHeaderKey(name);
    const columnIndex = keys.findIndex((key, index) => key === nameKey && mapping[index] === undefined);
    if (columnIndex < 0) continue;
    mapping[columnIndex] = field;
    mappedFields.add(field);
  }
  return mapping;
}

/** Counts the cells that name a field. `completed` is excluded, because its names are also common statuses. */
export function countFieldNames(cells: readonly Cell[], fields: readonly ImportField[]): number {
  return matchHeader(cells, fields).filter((field) => field && field !== 'completed').length;
}

function assertValidMapping(fields: readonly ImportField[], overrides: ColumnMapping): void {
  const mappedFields = compact(Object.values(overrides));
  const isValid =
    uniq(mappedFields).length === mappedFields.length &&
    mappedFields.every((mappedField) => fields.some(({ field }) => field === mappedField));
  if (!isValid)
    throw createValidationError({ column_mapping: 'Choose an existing field, and each only once' });
}

/** Lists the columns that have a name or a value, each with the field that it is imported as. */
export function mapColumns(
  { header, dataRows }: Table,
  fields: readonly ImportField[],
  overrides: ColumnMapping = {},
): ImportColumn[] {
  assertValidMapping(fields, overrides);
  const mapping = matchHeader(header.cells, fields, overrides);
  return header.cells.flatMap((headerCell, index) => {
    const sample = dataRows.find(({ cells }) => isFilled(cells[index]))?.cells[index] ?? '';
    if (!isFilled(headerCell) && !isFilled(sample)) return [];
    return {
      index,
      name: getCellExcerpt(headerCell) || `Column ${index + 1}`,
      field: mapping[index] || null,
      sample: getCellExcerpt(sample),
    };
  });
}
