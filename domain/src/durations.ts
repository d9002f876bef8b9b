import type { ParseResult } from './parseResult';

export const MINUTES_PER_DAY = 24 * 60;

const DECIMAL_HOURS_PATTERN = /^(\d+[.,]?\d*|[.,]\d+) ?(?:h|hrs?|hours?)?$/;
const MINUTES_PATTERN = /^(\d+) ?(?:m|mins?|minutes?)$/;
const CLOCK_PATTERN = /^(\d*):(\d{2})(?::([0-5]\d))? ?h?$/;
const HOURS_AND_MINUTES_PATTERN = /^(\d+) ?(?:h|hrs?|hours?) ?(\d{1,2}) ?(?:m|mins?|minutes?)?$/;

export function toMinutes(hours: number): number {
  return Math.round(hours * 60);
}

export function toHours(minutes: number): number {
  return minutes / 60;
}

/** Sums in integer minutes, so that three times 0:20 is exactly one hour. */
export function sumHours(hourValues: readonly number[]): number {
  return toHours(hourValues.reduce((totalMinutes, hours) => totalMinutes + toMinutes(hours), 0));
}

/** Formats a duration as `h:mm`. */
export function formatHours(hours: number): string {
  const minutes = toMinutes(hours);
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}

/** Parses `1.5`, `1,5`, `1:30`, `1:30:15`, `1h 30m`, `1h30` or `90m`. The caller's schema checks the range. */
export function parseDurationMinutes(input: string): ParseResult<number> {
  const text = input.normalize('NFKC').trim().toLowerCase().replace(/\s+/g, ' ');
  if (/^[-−]/.test(text)) return { isValid: false, message: 'A duration cannot be negative' };

  const decimalHours = DECIMAL_HOURS_PATTERN.exec(text)?.[1];
  if (decimalHours) return { isValid: true, value: toMinutes(Number(decimalHours.replace(',', '.'))) };

  const wholeMinutes = MINUTES_PATTERN.exec(text)?.[1];
  if (wholeMinutes) return { isValid: true, value: Number(wholeMinutes) };

  const match = CLOCK_PATTERN.exec(text) ?? HOURS_AND_MINUTES_PATTERN.exec(text);
  if (!match) return { isValid: false, message: 'Enter a duration such as 1:30, 1.5 or 90m' };
  const minutes = Number(match[2]);
  if (minutes > 59) return { isValid: false, message: 'Minutes must be between 0 and 59' };
  return { isValid: true, value: Number(match[1]) * 60 + minutes + Math.round(Number(match[3] ?? 0) / 60) };
}
