import type { ParseResult } from './parseResult';

export type DecimalSeparator = '.' | ',';

const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^[-+]?(\d*|[1-9]\d{0,2}(,\d{2,3})*,\d{3})(\.\d*)?$/,
  ',': /^[-+]?(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d*)?$/,
};

/** A space between digits that does not start a group of three, as in `10 20`. */
const MISPLACED_SPACE_PATTERN = /\d\s+(?!\d{3}(?!\d))\d/;

/** Removes spaces, apostrophe grouping, a percent sign and a currency symbol or ISO code. */
function stripAmountDecorations(input: string): string {
  return input
    .normalize('NFKC')
    .replace(/[\s'’%$£¥\u20a0-\u20bf]/g, '')
    .replace(/^[A-Z]{3}|[A-Z]{3}$/, '')
    .replace('−', '-');
}

/** Reads `input` under one separator convention. Returns null where it is not a number in that convention. */
export function readAmount(input: string, decimalSeparator: DecimalSeparator): number | null {
  if (MISPLACED_SPACE_PATTERN.test(input)) return null;
  const text = stripAmountDecorations(input);
  if (!/\d/.test(text) || !NUMBER_PATTERNS[decimalSeparator].test(text)) return null;
  const groupSeparator = decimalSeparator === '.' ? ',' : '.';
  return Number(text.replaceAll(groupSeparator, '').replace(',', '.'));
}

/** Tests for a code or symbol that `readAmount` would drop although it changes the meaning, as in `USD 5` or `2 MIO`. */
export function hasForeignUnit(input: string, currency: string): boolean {
  const ownSymbol = (0).toLocaleString('en', { style: 'currency', currency });
  return (input.match(/[A-Z]{3}|\p{Sc}/gu) ?? []).some(
    (unit) => unit !== currency && !ownSymbol.includes(unit),
  );
}

/** Accepts both conventions. `preferredSeparator` settles a value such as `480,000` that is valid in both. */
export function parseAmount(input: string, preferredSeparator: DecimalSeparator): ParseResult<number> {
  const value =
    readAmount(input, preferredSeparator) ?? readAmount(input, preferredSeparator === '.' ? ',' : '.');
  return value === null ? { isValid: false, message: 'Enter a number' } : { isValid: true, value };
}
