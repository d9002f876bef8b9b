import { addDays, type CalendarDate } from '@throughline/domain/dates';
import { dateSchema } from '@throughline/domain/fields';
import { type DateOrder, toMatchKey } from '@throughline/domain/imports';
import { normalizeText } from '@throughline/domain/text';
import { once, range } from 'es-toolkit';
import { getZonedDate } from '../../timeZones';

const LOCALES = ['en-US', 'en-GB', 'de', 'fr', 'es', 'it', 'nl', 'pt'];
const FILLER_WORDS = ['st', 'nd', 'rd', 'th', 'of', 'er', 'de'];
const MAX_DATE_LENGTH = 80;
const EXCEL_EPOCH = '1899-12-30';
/** Excel's day numbers from 1982 to 2091. */
const SERIAL_NUMBER_PATTERN = /^[3-6]\d{4}([.,]\d+)?$/;
const TIME_PATTERN = /(t|,? (at )?)\d{1,2}:\d{2}[\d:.,]* ?([ap]\.?m\.?)? ?([a-z]{1,4})? ?([+-][\d:]{2,5})?$/;
const INSTANT_PATTERN = /^\d{4}-\d{2}-\d{2}T(?!00:00)[\d:.]+Z$/;

/** Month numbers by month name. Weekdays and filler words map to 0. */
const getDateWords = once(() => {
  const listNames = (options: Intl.DateTimeFormatOptions, date: number): string[] =>
    LOCALES.map((locale) =>
      toMatchKey(new Date(date).toLocaleDateString(locale, { ...options, timeZone: 'UTC' })),
    );
  // Excel abbreviates März as Mrz.
  const words = new Map([...FILLER_WORDS.map((word): [string, number] => [word, 0]), ['mrz', 3]]);
  for (const style of ['short', 'long'] as const) {
    for (const day of range(7))
      for (const name of listNames({ weekday: style }, Date.UTC(2000, 0, day))) words.set(name, 0);
    for (const month of range(12))
      for (const name of listNames({ month: style }, Date.UTC(2000, month))) words.set(name, month + 1);
  }
  return words;
});

/** Returns the year, month and day as they are written. */
function splitDate(text: string, order: DateOrder): (string | undefined)[] {
  const numbers = text.replace(/^(\d{4})(\d{2})(\d{2})$/, '$1-$2-$3').match(/\d+/g) ?? [];
  const months = (text.match(/\p{L}+/gu) ?? []).map((word) => getDateWords().get(word));
  if (months.includes(undefined)) return [];
  const [first, second, third] = numbers;
  const isYearFirst = first?.length === 4;
  const month = months.findLast(Boolean)?.toString();
  if (numbers.length === 2) return isYearFirst ? [first, month, second] : [second, month, first];
  // `3-5 March 2027` is a range, whereas the word in `mar. 02/03/27` is a weekday.
  if (numbers.length !== 3 || (month && !/\d([-/.])\d+\1\d/.test(text))) return [];
  if (isYearFirst) return numbers;
  return order === 'dmy' ? [third, second, first] : [third, first, second];
}

/** Reads `input` under one day and month order. Returns null where it is not a date in that order. */
export function readDate(input: string, order: DateOrder, timeZone = 'UTC'): CalendarDate | null {
  if (input.length > MAX_DATE_LENGTH) return null;
  if (SERIAL_NUMBER_PATTERN.test(input)) return addDays(EXCEL_EPOCH, Number.parseInt(input, 10));

  const text = normalizeText(input.normalize('NFKC')).replace(/\s+/g, ' ').replace(TIME_PATTERN, '');
  const [year, month, day] = splitDate(text, order);
  if (!year || !month || !day) return null;
  const fullYear = year.length === 2 ? `${year < '70' ? 20 : 19}${year}` : year;
  const date = `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  if (!dateSchema.safeParse(date).success) return null;
  // Trello exports a due date as a UTC instant. Midnight is excluded, because it stands for a plain date.
  const instant = INSTANT_PATTERN.test(input) && Date.parse(input);
  return instant ? getZonedDate(new Date(instant), timeZone) : date;
}
