import { DomainError } from '@throughline/domain/errors';

const MAX_COLUMN_COUNT = 2000;
const MAX_CELL_COUNT = 2_000_000;

/** Trimmed text, or the value of a numeric XLSX cell, which no separator convention affects. */
export type Cell = string | number;

export interface SheetRow {
  rowNumber: number;
  cells: Cell[];
  hasInvalidQuotes?: boolean;
}

export interface Sheet {
  name: string;
  /** Excludes empty rows. */
  rows: SheetRow[];
}

export function createOversizeError(message: string, limitText: string): DomainError {
  return new DomainError('payload_too_large', message, {
    field_errors: {
      file: `This file is over the limit of ${limitText}. Copy what you need into a new file.`,
    },
  });
}

export function assertCellCount(cellCount: number): void {
  if (cellCount > MAX_CELL_COUNT)
    throw createOversizeError(
      `the file has at least ${cellCount} cells, over the limit of ${MAX_CELL_COUNT}`,
      `${MAX_CELL_COUNT / 1e6} million cells`,
    );
}

export function isFilled(cell: Cell | undefined): cell is Cell {
  return cell !== undefined && cell !== '';
}

export function toSheetRows<Value>(
  grid: Value[][],
  toCell: (value: Value) => Cell,
  firstRowNumber = 1,
): SheetRow[] {
  return grid.flatMap((values, index) => {
    const rowNumber = firstRowNumber + index;
    if (values.length > MAX_COLUMN_COUNT) {
      throw createOversizeError(
        `row ${rowNumber} has ${values.length} columns, over the limit of ${MAX_COLUMN_COUNT}`,
        `${MAX_COLUMN_COUNT} columns`,
      );
    }
    const cells = values.map(toCell);
    return cells.some(isFilled) ? { rowNumber, cells } : [];
  });
}
