import type { ImportProblem, ImportResult } from '@throughline/domain/imports';
import { truncateText } from '@throughline/domain/text';
import type { Cell } from './sheet';

const MAX_LISTED_PROBLEM_COUNT = 1000;
const MAX_EXCERPT_LENGTH = 60;

/** Reports the problems of one row or cell. Both methods return undefined, which a cell reader returns for no value. */
export interface ProblemReporter {
  addError(code: ImportProblem['code'], message: string): undefined;
  addWarning(code: ImportProblem['code'], message: string): undefined;
}

/** Returns the start of a cell on one line, without the characters that a stored jsonb response cannot hold. */
export function getCellExcerpt(cell: Cell): string {
  const text = String(cell).slice(0, MAX_EXCERPT_LENGTH * 4);
  return truncateText(text.replace(/\s+/g, ' ').replace(/[\p{Cc}\p{Cs}]/gu, '\ufffd'), MAX_EXCERPT_LENGTH);
}

export function quoteCell(cell: Cell): string {
  return `“${getCellExcerpt(cell)}”`;
}

export class ProblemLog {
  readonly summary: Pick<ImportResult, 'errors' | 'warnings' | 'error_count' | 'warning_count'> = {
    errors: [],
    warnings: [],
    error_count: 0,
    warning_count: 0,
  };

  createReporter(rowNumber: number, columnName: string | null = null): ProblemReporter {
    const location = { row_number: rowNumber, column_name: columnName };
    return {
      addError: (code, message) => this.addProblem('error', { ...location, code, message }),
      addWarning: (code, message) => this.addProblem('warning', { ...location, code, message }),
    };
  }

  private addProblem(severity: 'error' | 'warning', problem: ImportProblem): undefined {
    this.summary[`${severity}_count`] += 1;
    const problems = this.summary[`${severity}s`];
    if (problems.length < MAX_LISTED_PROBLEM_COUNT) problems.push(problem);
  }
}
