import { DomainError } from '@throughline/domain/errors';
import { assertWithinLimit } from '@throughline/domain/limits';
import { maxBy } from 'es-toolkit';
import { findTable, type HeaderScorer, type Table } from './header';
import { type ProblemLog, quoteCell } from './ProblemLog';
import { readCsvSheet } from './readCsv';
import { readXlsxSheets } from './readXlsx';
import type { Sheet } from './sheet';

const ZIP_SIGNATURE = '504b0304';
/** The container of XLS files and of encrypted XLSX files. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

interface ReadOptions {
  encoding: string;
  scoreHeader: HeaderScorer;
  log: ProblemLog;
}

function reportInvalidFile(log: ProblemLog, message: string): undefined {
  return log.createReporter(1).addError('invalid_file', message);
}

async function readSheets(
  file: Buffer,
  { encoding, scoreHeader, log }: ReadOptions,
): Promise<Sheet[] | undefined> {
  const signature = file.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE_SIGNATURE)
    return reportInvalidFile(
      log,
      'This is an old or protected Excel file. Save it as XLSX or CSV with no password.',
    );
  if (signature !== ZIP_SIGNATURE) return [await readCsvSheet(file, encoding, scoreHeader)];
  return readXlsxSheets(file).catch((error: unknown) => {
    if (error instanceof DomainError) throw error;
    return reportInvalidFile(
      log,
      'This file is damaged or is not an Excel workbook. Save it again as XLSX or CSV.',
    );
  });
}

/** Reads a CSV file, or a workbook's first sheet with a recognisable header. Returns undefined after `invalid_file`. */
export async function readTable(file: Buffer, options: ReadOptions): Promise<Table | undefined> {
  const { scoreHeader, log } = options;
  const sheets = await readSheets(file, options);
  if (!sheets) return undefined;
  const tables = sheets.flatMap(({ name, rows }) => {
    const table = findTable(rows, scoreHeader);
    return table ? { ...table, name } : [];
  });
  const table = maxBy(tables, ({ headerScore }) => Math.min(headerScore, 2));
  if (!table) return reportInvalidFile(log, 'This file is empty.');
  assertWithinLimit('import_rows', table.dataRows.length);
  if (tables.some((other) => other !== table && other.headerScore > 0)) {
    log
      .createReporter(table.header.rowNumber)
      .addWarning('ignored_sheet', `Only the sheet ${quoteCell(table.name)} is imported.`);
  }
  return table;
}
