import { createValidationError, DomainError } from '@throughline/domain/errors';

const MAX_COLUMN_COUNT = 2000;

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

export function createFileError(userMessage: string): DomainError {
  return createValidationError({ file: userMessage });
}

export function createOversizeError(message: string): DomainError {
  return new DomainError('payload_too_large', message, {
    field_errors: { file: 'This file holds too much data. Copy the rows to import into a new file.' },
  });
}

export function isFilled(cell: Cell | undefined): cell is Cell {
  return cell !== undefined && cell !== '';
}

export function toSheetRows<Value>(grid: Value[][], toCell: (value: Value) => Cell): SheetRow[] {
  return grid.flatMap((values, index) => {
    if (values.length > MAX_COLUMN_COUNT) {
      throw createOversizeError(
        `row ${index + 1} has ${values.length} columns, over the limit of ${MAX_COLUMN_COUNT}`,
      );
    }
    const cells = values.map(toCell);
    return cells.some(isFilled) ? { rowNumber: index + 1, cells } : [];
  });
}
