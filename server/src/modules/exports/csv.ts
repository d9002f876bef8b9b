import type { DecimalSeparator } from '@throughline/domain/amounts';
import Papa from 'papaparse';
import { escapeFormula } from './formulaEscaping';

/** Without it Excel reads UTF-8 as the regional encoding. */
const BYTE_ORDER_MARK = '\ufeff';

type CsvValue = string | number | null | undefined;
export type CsvColumn<Row> = readonly [name: string, getValue: (row: Row) => CsvValue];

export interface CsvTable<Row> {
  /** The file name derives from it. */
  title: string;
  columns: readonly CsvColumn<Row>[];
  rowBatches: Iterable<Row[]> | AsyncIterable<Row[]>;
}

function formatValue(value: CsvValue, decimalSeparator: DecimalSeparator): string {
  if (typeof value !== 'number') return escapeFormula(value ?? '');
  // Exactly three decimals would look like a thousands group to the importer.
  return String(value)
    .replace(/\.\d{3}$/, '$&0')
    .replace('.', decimalSeparator);
}

/** Where the decimal separator is a comma, Excel expects semicolons between cells. */
export async function* generateCsv<Row>(
  { columns, rowBatches }: CsvTable<Row>,
  decimalSeparator: DecimalSeparator,
): AsyncGenerator<string> {
  const delimiter = decimalSeparator === ',' ? ';' : ',';
  const formatLines = (lines: CsvValue[][]): string => {
    const cells = lines.map((values) => values.map((value) => formatValue(value, decimalSeparator)));
    // An Excel that splits at the other delimiter must not find the start of a formula inside unquoted text.
    return `${Papa.unparse(cells, { delimiter, quotes: (text: string) => /[,;\t]\D/.test(text) })}\r\n`;
  };
  yield BYTE_ORDER_MARK + formatLines([columns.map(([name]) => name)]);
  for await (const rows of rowBatches) {
    if (rows.length > 0) yield formatLines(rows.map((row) => columns.map(([, getValue]) => getValue(row))));
  }
}
