import { setImmediate } from 'node:timers/promises';
import type { FieldValues } from '@throughline/domain/entities';
import { DomainError } from '@throughline/domain/errors';
import type { ImportOptions } from '@throughline/domain/imports';
import { chunk, isEqual } from 'es-toolkit';
import { type MappedColumn, resolveConventions } from './conventions';
import type { Table } from './header';
import type { Conventions, Importer, ParsedRow } from './importer';
import { type ProblemLog, type ProblemReporter, quoteCell } from './ProblemLog';
import { type Cell, isFilled, type SheetRow } from './sheet';

const ROW_BATCH_SIZE = 500;
/** The replacement character, NUL, a C1 control, or UTF-8 that was read as Windows-1252. */
const GARBLED_TEXT_PATTERN = /[\ufffd\0\u0080-\u009f]|Ã[¡-¿ŸœƒŒ‰]|â€/;
const TOTAL_LABEL_PATTERN = /^((grand |sub-?)?totals?|sum|(zwischen)?summe|gesamt)\s?:?$/i;

interface ParseOptions<Column = MappedColumn> {
  table: Table;
  columns: readonly Column[];
  importer: Importer;
  options: ImportOptions;
  timeZone: string;
  currency: string;
  log: ProblemLog;
}

/** Returns whether `cell` is garbled. */
function reportGarbledText(cell: Cell, { addError }: ProblemReporter): boolean {
  const isGarbled = GARBLED_TEXT_PATTERN.test(String(cell));
  if (isGarbled)
    addError('invalid_encoding', `${quoteCell(cell)} is garbled: it was saved in another text encoding.`);
  return isGarbled;
}

function describeMalformedRow(row: SheetRow, header: SheetRow): string | undefined {
  if (row.hasInvalidQuotes) return 'A quotation mark is misplaced or never closed.';
  if (!row.cells.slice(header.cells.length).some(isFilled)) return undefined;
  return 'This row has more cells than the header. Put text that contains a separator in quotation marks.';
}

function validateHeader({ table: { header, dataRows }, columns, importer, log }: ParseOptions): void {
  const reporter = log.createReporter(header.rowNumber);
  if (header.cells.some((cell) => reportGarbledText(cell, reporter))) return;
  const malformation = describeMalformedRow(header, header);
  if (malformation) return reporter.addError('malformed_row', malformation);
  for (const { field, label, isRequired } of importer.fields) {
    if (isRequired && !columns.some((column) => column.field === field))
      reporter.addError('missing_column', `Choose the column that holds the ${label.toLowerCase()}.`);
  }
  if (dataRows.length === 0) reporter.addError('missing_value', 'There are no rows under the header.');
}

/** A ruled line, a code fence, or the header repeated where two files were joined. */
function isSeparatorRow({ cells }: SheetRow, header: SheetRow): boolean {
  return (
    cells.every((cell) => /^([-=_`]{3,})?$/.test(String(cell))) ||
    (cells.length > 1 && isEqual(cells, header.cells))
  );
}

/** A row that holds a label such as "Total" and otherwise only numbers. */
function isTotalRow({ cells }: SheetRow): boolean {
  if (!TOTAL_LABEL_PATTERN.test(String(cells.find(isFilled)))) return false;
  const values = cells.filter(isFilled).slice(1).map(String);
  return values.length > 0 && values.every((value) => /^-?[\d\s.,:'\p{Sc}]+$/u.test(value));
}

/** Returns the create input of a row, or undefined after reporting its errors. */
function parseRow(
  row: SheetRow,
  { table, columns, importer, timeZone, currency, log }: ParseOptions<MappedColumn & Conventions>,
): FieldValues | undefined {
  const getReporter = (path: string): ProblemReporter =>
    log.createReporter(row.rowNumber, columns.find(({ field }) => `${path}.`.startsWith(`${field}.`))?.name);
  const malformation = describeMalformedRow(row, table.header);
  if (malformation) return log.createReporter(row.rowNumber).addError('malformed_row', malformation);

  const values: FieldValues = {};
  const invalidFields = new Set<string>();
  for (const { index, name, field, label, isRequired, reader, dateOrder, decimalSeparator } of columns) {
    const cell = row.cells[index];
    const reporter = log.createReporter(row.rowNumber, name);
    const errorCount = log.summary.error_count;
    if (isFilled(cell) && !reportGarbledText(cell, reporter)) {
      const value = reader.readCell(cell, { ...reporter, dateOrder, decimalSeparator, timeZone, currency });
      if (value !== undefined) values[field] = value;
    }
    if (isRequired && !(field in values) && log.summary.error_count === errorCount)
      reporter.addError('missing_value', `The ${label.toLowerCase()} is missing.`);
    if (log.summary.error_count > errorCount) invalidFields.add(field);
  }

  try {
    const input = importer.createInput(values, getReporter);
    return invalidFields.size === 0 ? input : undefined;
  } catch (error) {
    if (!(error instanceof DomainError) || !error.details.field_errors) throw error;
    for (const [path, message] of Object.entries(error.details.field_errors)) {
      if (!invalidFields.has(path)) getReporter(path).addError('invalid_value', `${message}.`);
    }
    return undefined;
  }
}

/** Returns the valid rows of the table, and reports the problems of the others to `log`. */
export async function parseRows(parseOptions: ParseOptions): Promise<ParsedRow[]> {
  const { table, options, log } = parseOptions;
  validateHeader(parseOptions);
  if (log.summary.error_count > 0) return [];

  const rows = table.dataRows.filter((row) => !isSeparatorRow(row, table.header));
  const columns = resolveConventions(parseOptions.columns, rows, options);
  const parsedRows: ParsedRow[] = [];
  for (const batch of chunk(rows, ROW_BATCH_SIZE)) {
    for (const row of batch) {
      const input = isTotalRow(row)
        ? log.createReporter(row.rowNumber).addWarning('ignored_row', 'This row is a total and is left out.')
        : parseRow(row, { ...parseOptions, columns });
      if (input) parsedRows.push({ rowNumber: row.rowNumber, input });
    }
    await setImmediate();
  }
  return parsedRows;
}
