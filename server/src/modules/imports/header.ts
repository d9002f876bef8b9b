import { maxBy } from 'es-toolkit';
import { type Cell, isFilled, type SheetRow } from './sheet';

const MAX_LEADING_ROW_COUNT = 30;

/** Counts the cells of a row that name a field. */
export type HeaderScorer = (cells: readonly Cell[]) => number;

export interface Table {
  header: SheetRow;
  headerScore: number;
  dataRows: SheetRow[];
}

/**
 * Splits `rows` at the header, dropping any title above it. The header is the row that names the most fields.
 * A title or a value can name one field by chance, so below two names it must be wider than every row above it.
 */
export function findTable(rows: readonly SheetRow[], scoreHeader: HeaderScorer): Table | undefined {
  const candidates = rows.slice(0, MAX_LEADING_ROW_COUNT).map((row, index) => ({
    row,
    index,
    score: scoreHeader(row.cells),
    width: row.cells.filter(isFilled).length,
  }));
  const widerCandidates = candidates.filter(({ index, width }) =>
    candidates.slice(0, index).every((previous) => previous.width < width),
  );
  const best =
    maxBy(
      candidates.filter(({ score }) => score > 1),
      ({ score }) => score,
    ) ??
    widerCandidates.findLast(({ score }) => score > 0) ??
    widerCandidates.at(-1);
  return best && { header: best.row, headerScore: best.score, dataRows: rows.slice(best.index + 1) };
}
