/** A `YYYY-MM-DD` string. Arithmetic runs on day numbers, so no time zone or DST change affects it. */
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
  const daysSinceMonday = (new Date(`${date}T00:00:00Z`).getUTCDay() + 6) % 7;
  return addDays(date, -daysSinceMonday);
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
  const [year, monthIndex] = [Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1 + monthOffset];
  return {
    start_date: fromDayNumber(Date.UTC(year, monthIndex, 1) / MILLISECONDS_PER_DAY),
    end_date: fromDayNumber(Date.UTC(year, monthIndex + 1, 0) / MILLISECONDS_PER_DAY),
  };
}

/** An ISO week belongs to the year that contains its Thursday. */
export function getIsoWeek(date: CalendarDate): { year: number; week: number } {
  const thursday = addDays(getWeekStart(date), 3);
  const year = thursday.slice(0, 4);
  return { year: Number(year), week: Math.floor(countDaysBetween(`${year}-01-01`, thursday) / 7) + 1 };
}

/** Returns the calendar date of `instant` in the device's time zone. */
export function toLocalCalendarDate(instant: Date): CalendarDate {
  return fromDayNumber(
    Date.UTC(instant.getFullYear(), instant.getMonth(), instant.getDate()) / MILLISECONDS_PER_DAY,
  );
}

/** Returns local noon, which exists on every date whatever the DST rules, for pickers and formatters. */
export function toLocalNoon(date: CalendarDate): Date {
  return new Date(Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, Number(date.slice(8, 10)), 12);
}
