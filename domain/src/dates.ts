import dayjs from 'dayjs';
import isoWeek from 'dayjs/plugin/isoWeek.js';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);
dayjs.extend(isoWeek);

const DATE_FORMAT = 'YYYY-MM-DD';

/** A `YYYY-MM-DD` string. Arithmetic runs in UTC, so no time zone or DST change affects it. */
export type CalendarDate = string;

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export const MILLISECONDS_PER_DAY = 86_400_000;

/** Returns the number of days since 1970-01-01. */
export function toDayNumber(date: CalendarDate): number {
  return Date.parse(`${date}T00:00:00Z`) / MILLISECONDS_PER_DAY;
}

export function fromDayNumber(dayNumber: number): CalendarDate {
  return new Date(dayNumber * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return toDayNumber(endDate) - toDayNumber(startDate);
}

/** Returns the Monday of the ISO week that contains `date`. */
export function getWeekStart(date: CalendarDate): CalendarDate {
  return dayjs.utc(date).startOf('isoWeek').format(DATE_FORMAT);
}

export function getWeekEnd(date: CalendarDate): CalendarDate {
  return addDays(getWeekStart(date), 6);
}

export function listWeekDates(weekStart: CalendarDate): CalendarDate[] {
  return Array.from({ length: 7 }, (_, index) => addDays(weekStart, index));
}

/** Both dates are inclusive. The names are those of the API's query parameters. */
export type DateRange = { start_date: CalendarDate; end_date: CalendarDate };

export function getWeekRange(date: CalendarDate): DateRange {
  return { start_date: getWeekStart(date), end_date: getWeekEnd(date) };
}

/** Returns the calendar month that lies `monthOffset` months after the one that contains `date`. */
export function getMonthRange(date: CalendarDate, monthOffset = 0): DateRange {
  const month = dayjs.utc(date).startOf('month').add(monthOffset, 'month');
  return { start_date: month.format(DATE_FORMAT), end_date: month.endOf('month').format(DATE_FORMAT) };
}

/** An ISO week belongs to the year that contains its Thursday. */
export function getIsoWeek(date: CalendarDate): { year: number; week: number } {
  return { year: dayjs.utc(date).isoWeekYear(), week: dayjs.utc(date).isoWeek() };
}

/** Returns the calendar date of `instant` in the device's time zone. */
export function toLocalCalendarDate(instant: Date): CalendarDate {
  return dayjs(instant).format(DATE_FORMAT);
}

/** Returns local noon, which exists on every date whatever the DST rules, for pickers and formatters. */
export function toLocalNoon(date: CalendarDate): Date {
  return dayjs(`${date}T12:00`).toDate();
}
