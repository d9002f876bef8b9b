import { type DecimalSeparator, hasForeignUnit, readAmount } from '@throughline/domain/amounts';
import { parseDurationMinutes, toHours } from '@throughline/domain/durations';
import type { DateOrder } from '@throughline/domain/imports';
import { COUNT_LIMITS } from '@throughline/domain/limits';
import { compact, isNotNil, uniq } from 'es-toolkit';
import type { CellReader } from './importField';
import { toMatchKey } from './matching';
import { quoteCell } from './ProblemLog';
import { readDate } from './readDate';
import type { Cell } from './sheet';

export const DATE_ORDERS: readonly DateOrder[] = ['dmy', 'mdy'];
export const DECIMAL_SEPARATORS: readonly DecimalSeparator[] = ['.', ','];

const MAX_NUMBER_LENGTH = 400;
const PLACEHOLDER_PATTERN = /^([-–—?]+|#?n\/?a|none|null|tb[acd]|unassigned)$/i;
/** No locale writes the month first with dots. */
const DOTTED_DATE_PATTERN = /^\D*\d{1,2}\. ?\d{1,2}\./;
const AFFIRMATIVE_WORDS = new Set([
  'yes',
  'y',
  'true',
  'x',
  '1',
  '100',
  'done',
  'ja',
  'wahr',
  'oui',
  'vrai',
  '✓',
]);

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
      const text = String(cell);
      if (!/[:hm]/i.test(text) || text.length > MAX_NUMBER_LENGTH) {
        const unitCount = numberReader.readCell(cell, context);
        return unitCount && toHours(unitCount * minutesPerUnit);
      }
      const minutes = parseDurationMinutes(text);
      if (minutes.isValid) return toHours(minutes.value);
      return context.addError('invalid_value', `${quoteCell(cell)} is not a duration. ${minutes.message}.`);
    },
  };
}

/** True for a tick, a yes or a completion date. */
export const completionReader: CellReader = {
  readCell: (cell) =>
    AFFIRMATIVE_WORDS.has(toMatchKey(String(cell))) ||
    DATE_ORDERS.some((order) => readDate(String(cell), order)),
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
