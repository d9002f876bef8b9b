import type { CalendarDate } from '@throughline/domain/dates';
import { memoize } from 'es-toolkit';

// The sv-SE locale formats as `YYYY-MM-DD HH:mm`.
const getFormatter = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' }),
);

export function getZonedDate(instant: Date, timeZone: string): CalendarDate {
  return getFormatter(timeZone).format(instant).slice(0, 10);
}

export function getZonedHour(instant: Date, timeZone: string): number {
  return Number(getFormatter(timeZone).format(instant).slice(11, 13));
}
