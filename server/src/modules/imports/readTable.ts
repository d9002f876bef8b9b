import { assertWithinLimit } from '@throughline/domain/limits';
import { maxBy } from 'es-toolkit';
import { findTable, type HeaderScorer, type Table } from './header';
import { type ProblemLog, quoteCell } from './ProblemLog';
import { readCsvSheet } from './readCsv';
import { readXlsxSheets } from './readXlsx';
import { createFileError, type Sheet } from './sheet';

const ZIP_SIGNATURE = '504b0304';
/** The container of XLS files and of encrypted XLSX files. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

async function readSheets(file: Buffer, encoding: string, scoreHeader: HeaderScorer): Promise<Sheet[]> {
  const signature = file.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE_SIGNATURE) {
    throw createFileError('This is an old or protected Excel file. Save it as XLSX or CSV with no password.');
  }
  return signature === ZIP_SIGNATURE ? readXlsxSheets(file) : [readCsvSheet(file, encoding, scoreHeader)];
}

/** Reads a CSV file, or the first sheet of a workbook that has a recognisable header. */
export async function readTable(
  file: Buffer,
  { encoding, scoreHeader, log }: { encoding: string; scoreHeader: HeaderScorer; log: ProblemLog },
): Promise<Table> {
  const tables = (await readSheets(file, encoding, scoreHeader)).flatMap(({ name, rows }) => {
    const table = findTable(rows, scoreHeader);
    return table ? { ...table, name } : [];
  });
  const table = maxBy(tables, ({ headerScore }) => Math.min(headerScore, 2));
  if (!table) throw createFileError('This file is empty.');
  assertWithinLimit('import_rows', table.dataRows.length);
  if (tables.some((other) => other !== table && other.headerScore > 0)) {
    log
      .createReporter(table.header.rowNumber)
      .addWarning('ignored_sheet', `Only the sheet ${quoteCell(table.name)} is imported.`);
  }
  return table;
}
