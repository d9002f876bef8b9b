import type { ImportColumn, ImportOptions } from '@throughline/domain/imports';
import { isString } from 'es-toolkit';
import { DATE_ORDERS, DECIMAL_SEPARATORS, HOUR_UNIT_PATTERN, readNumber } from './cellReaders';
import type { Conventions, ImportField } from './importer';
import { readDate } from './readDate';
import type { SheetRow } from './sheet';

export type MappedColumn = Pick<ImportColumn, 'index' | 'name'> & ImportField;

/** Returns the one convention under which every readable text is valid, if there is exactly one. */
function inferConvention<Convention>(
  texts: readonly string[],
  conventions: readonly Convention[],
  readText: (text: string, convention: Convention) => unknown,
): Convention | undefined {
  let candidates = conventions;
  for (const text of new Set(texts)) {
    const validConventions = conventions.filter((convention) => readText(text, convention) !== null);
    if (validConventions.length === 0) continue;
    candidates = candidates.filter((convention) => validConventions.includes(convention));
  }
  return candidates.length === 1 ? candidates[0] : undefined;
}

/** Adds the conventions to each column. The date order holds for the file, the decimal separator for a column. */
export function resolveConventions(
  columns: readonly MappedColumn[],
  rows: readonly SheetRow[],
  options: ImportOptions,
): (MappedColumn & Conventions)[] {
  const listTexts = ({ index, reader }: MappedColumn, convention: keyof Conventions): string[] =>
    reader.convention === convention ? rows.map(({ cells }) => cells[index]).filter(isString) : [];
  const dateTexts = columns.flatMap((column) => listTexts(column, 'dateOrder'));
  const dateOrder = options.date_order ?? inferConvention(dateTexts, DATE_ORDERS, readDate);
  return columns.map((column) => ({
    ...column,
    dateOrder,
    decimalSeparator:
      inferConvention(
        listTexts(column, 'decimalSeparator').map((text) => text.replace(HOUR_UNIT_PATTERN, '')),
        DECIMAL_SEPARATORS,
        readNumber,
      ) ?? options.decimal_separator,
  }));
}
