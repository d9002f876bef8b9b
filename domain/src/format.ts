import { compact, memoize } from 'es-toolkit';
import type { DecimalSeparator } from './amounts';
import { type CalendarDate, countDaysBetween, toLocalCalendarDate } from './dates';

// Every formatter follows the device locale. Constructing one is slow, so they are cached.

const DATE_FORMATS = {
  weekday: { weekday: 'short' },
  weekdayLong: { weekday: 'long' },
  month: { month: 'short' },
  monthYear: { month: 'short', year: 'numeric' },
  day: { day: 'numeric', month: 'short' },
  dayYear: { day: 'numeric', month: 'short', year: 'numeric' },
  weekdayDay: { weekday: 'short', day: 'numeric', month: 'short' },
  weekdayDayYear: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  long: { weekday: 'long', day: 'numeric', month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateFormat = keyof typeof DATE_FORMATS;

// A cached formatter keeps the zone in which it was created, so calendar dates are formatted in UTC.
const getDateFormatter = memoize(
  (format: DateFormat) => new Intl.DateTimeFormat(undefined, { ...DATE_FORMATS[format], timeZone: 'UTC' }),
);
const getNumberFormatter = memoize(
  (options: Intl.NumberFormatOptions) => new Intl.NumberFormat(undefined, options),
  {
    getCacheKey: (options) => JSON.stringify(options),
  },
);

export function formatDate(date: CalendarDate, format: DateFormat = 'dayYear'): string {
  return getDateFormatter(format).format(new Date(`${date}T12:00:00Z`));
}

/** Omits the current year. */
export function formatShortDate(date: CalendarDate, currentDate: CalendarDate): string {
  return formatDate(date, date.slice(0, 4) === currentDate.slice(0, 4) ? 'day' : 'dayYear');
}

/** "Yesterday", "Today", "Tomorrow" or the short date. */
export function formatRelativeDate(date: CalendarDate, currentDate: CalendarDate): string {
  return (
    ['Yesterday', 'Today', 'Tomorrow'][countDaysBetween(currentDate, date) + 1] ??
    formatShortDate(date, currentDate)
  );
}

/** "Just now", "5 min ago", "2 h ago", "Yesterday", "Monday" or the short date. */
export function formatElapsedTime(timestamp: string, now: Date): string {
  const minutes = Math.floor((now.getTime() - Date.parse(timestamp)) / 60_000);
  if (minutes < 60) return minutes < 1 ? 'Just now' : `${minutes} min ago`;
  const [date, currentDate] = [toLocalCalendarDate(new Date(timestamp)), toLocalCalendarDate(now)];
  const dayCount = countDaysBetween(date, currentDate);
  if (dayCount === 0) return `${Math.floor(minutes / 60)} h ago`;
  return dayCount > 1 && dayCount < 7
    ? formatDate(date, 'weekdayLong')
    : formatRelativeDate(date, currentDate);
}

export function formatNumber(value: number, maximumFractionDigits = 2): string {
  return getNumberFormatter({ maximumFractionDigits }).format(value);
}

/** Shows cents only where the amount has them. */
export function formatMoney(amount: number, currency: string): string {
  const fractionDigits = Number.isInteger(amount) ? 0 : 2;
  return getNumberFormatter({
    style: 'currency',
    currency,
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  }).format(amount);
}

const COMPACT_UNITS = [
  { threshold: 999.95e6, divisor: 1e9, suffix: 'B' },
  { threshold: 999.95e3, divisor: 1e6, suffix: 'M' },
  { threshold: 10e3, divisor: 1e3, suffix: 'K' },
];

/** "1.4M", or "€1.4M" with a currency. Hermes has no compact notation on iOS. */
export function formatCompactNumber(value: number, currency?: string): string {
  const unit = COMPACT_UNITS.find(({ threshold }) => Math.abs(value) >= threshold);
  if (!unit) return currency ? formatMoney(value, currency) : formatNumber(value);
  const formatter = getNumberFormatter({
    ...(currency && { style: 'currency', currency }),
    minimumFractionDigits: 0,
    maximumFractionDigits: 1,
  });
  return formatter.format(value / unit.divisor).replace(/\p{Nd}(?=\P{Nd}*$)/u, `$&${unit.suffix}`);
}

/** "1 task", "3 tasks". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** A total for overviews, such as "1,265 h" or "1.5 h". Entries and timesheets use `formatHours`. */
export function formatHourTotal(hours: number): string {
  return `${formatNumber(hours, hours < 10 ? 1 : 0)} h`;
}

export function getDecimalSeparator(): DecimalSeparator {
  return formatNumber(1.5).includes(',') ? ',' : '.';
}

/** Joins the parts of a details line, skipping the empty ones. */
export function joinDetails(parts: readonly (string | false | null | undefined)[]): string {
  return compact(parts).join(' · ');
}
