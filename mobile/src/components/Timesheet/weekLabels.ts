import { type CalendarDate, getIsoWeek, getWeekEnd } from '@throughline/domain/dates';
import { formatDate } from '@throughline/domain/format';

export function formatWeekNumber(weekStart: CalendarDate): string {
  return `Week ${getIsoWeek(weekStart).week}`;
}

/** "4 Jan – 10 Jan 2027". The first date has a year only where it differs from that of the last. */
export function formatWeekDates(weekStart: CalendarDate): string {
  const weekEnd = getWeekEnd(weekStart);
  const isWithinOneYear = weekStart.slice(0, 4) === weekEnd.slice(0, 4);
  return `${formatDate(weekStart, isWithinOneYear ? 'day' : 'dayYear')} – ${formatDate(weekEnd)}`;
}
