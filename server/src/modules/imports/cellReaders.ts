import { type DecimalSeparator, hasForeignUnit, readAmount } from '@throughline/domain/amounts';
import { parseDurationMinutes, toHours } from '@throughline/domain/durations';
import type { DateOrder } from '@throughline/domain/imports';
import { COUNT_LIMITS } from '@throughline/domain/limits';
import { compact, isNotNil, uniq } from 'es-toolkit';
import type { CellReader } from './importer';
import { createMatcher } from './matching';
import { quoteCell } from './ProblemLog';
import { readDate } from './readDate';
import type { Cell } from './sheet';
import { COMPLETION_WORDS } from './vocabulary';

export const DATE_ORDERS: readonly DateOrder[] = ['dmy', 'mdy'];
export const DECIMAL_SEPARATORS: readonly DecimalSeparator[] = ['.', ','];

const MAX_NUMBER_LENGTH = 400;
const PLACEHOLDER_PATTERN = /^([-–—?]+|#?n\/?a|none|null|tb[acd]|unassigned)$/i;
/** No locale writes the month first with dots. */
const DOTTED_DATE_PATTERN = /^\D*\d{1,2}\. ?\d{1,2}\./;
export const HOUR_UNIT_PATTERN = /(?<=\d)\s?(h|hrs?|hours?|std\.?)$/i;

/** Tests for what people type into a cell that has no value. */
export function isPlaceholder(cell: Cell): boolean {
  return PLACEHOLDER_PATTERN.test(String(cell));
}

/** Extends `readAmount` by scientific notation and the accounting forms `(5)` and `5-`. */
export function readNumber(text: string, separator: DecimalSeparator): number | null {
  if (text.length > MAX_NUMBER_LENGTH) return null;
  if (/^-?\d([.,]\d+)?e[-+]?\d+$/i.test(text)) return Number(text.replace(',', '.'));
  return readAmount(text.replace(/^\((.+)\)$|^(.+)-$/, '-$1$2'), separator);
}

export const textReader: CellReader = { readCell: String };

export const dateReader: CellReader = {
  convention: 'dateOrder',
  readCell(cell, { dateOrder, timeZone, addError }) {
    if (isPlaceholder(cell)) return undefined;
    const text = String(cell);
    const order = dateOrder ?? (DOTTED_DATE_PATTERN.test(text) ? 'dmy' : undefined);
    const dates = uniq(
      compact((order ? [order] : DATE_ORDERS).map((each) => readDate(text, each, timeZone))),
    );
    if (dates.length > 1)
      return addError('ambiguous_date_order', `${quoteCell(cell)} can be read in two ways.`);
    return dates[0] ?? addError('invalid_value', `${quoteCell(cell)} is not a valid date.`);
  },
};

export const numberReader = {
  convention: 'decimalSeparator',
  readCell(cell, { decimalSeparator, currency, addError }): number | undefined {
    if (typeof cell === 'number') return cell;
    if (isPlaceholder(cell)) return undefined;
    if (hasForeignUnit(cell, currency)) {
      return addError('invalid_value', `${quoteCell(cell)} is not a number or an amount in ${currency}.`);
    }
    const values = uniq(DECIMAL_SEPARATORS.map((separator) => readNumber(cell, separator)).filter(isNotNil));
    if (values.length < 2)
      return values[0] ?? addError('invalid_value', `${quoteCell(cell)} is not a number.`);
    return decimalSeparator
      ? values[DECIMAL_SEPARATORS.indexOf(decimalSeparator)]
      : addError('ambiguous_decimal_separator', `${quoteCell(cell)} can be read in two ways.`);
  },
} satisfies CellReader;

/** Reads a duration as hours. A plain number counts units of `minutesPerUnit`. */
export function createDurationReader(minutesPerUnit: number): CellReader {
  return {
    convention: 'decimalSeparator',
    readCell(cell, context) {
      const quantity = typeof cell === 'number' ? cell : cell.replace(HOUR_UNIT_PATTERN, '');
      if (typeof quantity === 'number' || !/[:hm]/i.test(quantity) || quantity.length > MAX_NUMBER_LENGTH) {
        const unitCount = numberReader.readCell(quantity, context);
        return unitCount && quantity === cell ? toHours(unitCount * minutesPerUnit) : unitCount;
      }
      const minutes = parseDurationMinutes(quantity);
      if (minutes.isValid) return toHours(minutes.value);
      return context.addError('invalid_value', `${quoteCell(cell)} is not a duration. ${minutes.message}.`);
    },
  };
}

const matchCompletion = createMatcher([true, false], (isDone) => COMPLETION_WORDS[isDone ? 'done' : 'open']);

/** True for a tick, a yes, a completion date, 1 or 100%. */
export const completionReader: CellReader = {
  readCell(cell, { addWarning }) {
    const text = String(cell);
    if (isPlaceholder(cell)) return false;
    if (DATE_ORDERS.some((order) => readDate(text, order))) return true;
    const share = readNumber(text.replace(',', '.'), '.');
    if (share !== null) return share === 100 || (share === 1 && !text.includes('%'));
    return (
      matchCompletion(text)[0] ??
      addWarning('unknown_value', `${quoteCell(cell)} is neither yes nor no, and is ignored.`)
    );
  },
};

/** Reads lines such as `[x] Sign`, as exported, or plain items separated by line breaks or semicolons. */
export const checklistReader: CellReader = {
  readCell(cell, { addError }) {
    const text = String(cell);
    const limit = COUNT_LIMITS.checklist_items_per_task;
    const separator = /^\[[ x]\]/i.test(text) ? /\n(?=\[[ x]\])/i : /[\n;]/;
    const lines = compact(text.split(separator).map((line) => line.trim()));
    if (lines.length > limit) return addError('invalid_value', `Use at most ${limit} checklist items.`);
    return lines.map((line) => ({ text: line.replace(/^\[[ x]\]/i, ''), done: /^\[x\]/i.test(line) }));
  },
};
