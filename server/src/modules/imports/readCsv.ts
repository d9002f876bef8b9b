import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { assertWithinLimit, COUNT_LIMITS } from '@throughline/domain/limits';
import { orderBy } from 'es-toolkit';
import Papa from 'papaparse';
import { unescapeFormula } from '../exports/formulaEscaping';
import { findTable, type HeaderScorer } from './header';
import { type Sheet, type SheetRow, toSheetRows } from './sheet';

const DELIMITERS = [',', ';', '\t', '|'];
const DELIMITER_SAMPLE_LENGTH = 64 * 1024;
/** Includes empty rows. */
const MAX_PARSED_ROW_COUNT = COUNT_LIMITS.import_rows * 3;
/** Excel's limit. A cell that is cut to it is still too long for any field. */
const MAX_CELL_LENGTH = 32_767;

function parseRows(text: string, delimiter: string): { rows: SheetRow[]; remainder: string } {
  // Fast mode splits the whole text into lines before it applies `preview`.
  const { data, errors, meta } = Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    preview: MAX_PARSED_ROW_COUNT,
    fastMode: false,
  });
  const invalidIndexes = new Set(errors.map(({ row }) => row));
  const rows = toSheetRows(data, (value) => unescapeFormula(value.trim().slice(0, MAX_CELL_LENGTH)));
  return {
    rows: rows.map((row) => ({ ...row, hasInvalidQuotes: invalidIndexes.has(row.rowNumber - 1) })),
    remainder: text.slice(meta.cursor),
  };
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

export function readCsvSheet(file: Buffer, encoding: string, scoreHeader: HeaderScorer): Sheet {
  const text = legacyHookDecode(file, encoding).replace(/\r\n?/g, '\n');
  const { rows, remainder } = parseRows(text, selectDelimiter(text, scoreHeader));
  if (/[^\s,;|"]/.test(remainder)) assertWithinLimit('import_rows', MAX_PARSED_ROW_COUNT);
  return { name: '', rows };
}
