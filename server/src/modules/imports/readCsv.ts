import { setImmediate } from 'node:timers/promises';
import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { assertWithinLimit, COUNT_LIMITS } from '@throughline/domain/limits';
import { orderBy, sumBy } from 'es-toolkit';
import Papa from 'papaparse';
import { unescapeFormula } from '../exports/formulaEscaping';
import { findTable, type HeaderScorer } from './header';
import { assertCellCount, type Cell, type Sheet, type SheetRow, toSheetRows } from './sheet';

const DELIMITERS = [',', ';', '\t', '|'];
const DELIMITER_SAMPLE_LENGTH = 64 * 1024;
const ROW_BATCH_SIZE = 100;
/** Includes empty rows. */
const MAX_PARSED_ROW_COUNT = COUNT_LIMITS.import_rows * 3;
/** Excel's limit. A cell that is cut to it is still too long for any field. */
const MAX_CELL_LENGTH = 32_767;

function toCell(value: string): Cell {
  return value && unescapeFormula(value.trim().slice(0, MAX_CELL_LENGTH));
}

/** Yields to the event loop between batches. */
async function parseText(text: string, delimiter: string): Promise<SheetRow[]> {
  const rows: SheetRow[] = [];
  let remainder = text;
  let cellCount = 0;
  for (
    let firstRowNumber = 1;
    remainder && firstRowNumber < MAX_PARSED_ROW_COUNT;
    firstRowNumber += ROW_BATCH_SIZE
  ) {
    // Fast mode splits the whole text into lines before it applies `preview`.
    const { data, errors, meta } = Papa.parse<string[]>(remainder, {
      delimiter,
      newline: '\n',
      preview: ROW_BATCH_SIZE,
      fastMode: false,
    });
    cellCount += sumBy(data, (values) => values.length);
    assertCellCount(cellCount);
    const invalidIndexes = new Set(errors.map(({ row }) => row));
    for (const row of toSheetRows(data, toCell, firstRowNumber))
      rows.push({ ...row, hasInvalidQuotes: invalidIndexes.has(row.rowNumber - firstRowNumber) });
    remainder = remainder.slice(meta.cursor);
    await setImmediate();
  }
  if (/[^\s,;|"]/.test(remainder)) assertWithinLimit('import_rows', MAX_PARSED_ROW_COUNT);
  return rows;
}

/** Ranks the delimiters by the table that each yields. Papa's own guess fails under a title row. */
function selectDelimiter(text: string, scoreHeader: HeaderScorer): string {
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const { data } = Papa.parse<string[]>(text.slice(0, DELIMITER_SAMPLE_LENGTH), {
      delimiter,
      skipEmptyLines: 'greedy',
    });
    const table = findTable(
      data.map((cells, index) => ({ rowNumber: index + 1, cells })),
      scoreHeader,
    );
    if (!table) return [];
    const width = table.header.cells.length;
    const alignedRowCount = table.dataRows.filter(({ cells }) => cells.length === width).length;
    const splitRowCount = width > 1 ? alignedRowCount : 0;
    return { delimiter, headerScore: table.headerScore, splitRowCount, alignedRowCount };
  });
  return (
    orderBy(candidates, ['headerScore', 'splitRowCount', 'alignedRowCount'], ['desc'])[0]?.delimiter ?? ','
  );
}

export async function readCsvSheet(
  file: Buffer,
  encoding: string,
  scoreHeader: HeaderScorer,
): Promise<Sheet> {
  // Concatenated files have further byte order marks.
  const text = legacyHookDecode(file, encoding).replaceAll('\ufeff', '').replace(/\r\n?/g, '\n');
  return { name: '', rows: await parseText(text, selectDelimiter(text, scoreHeader)) };
}
