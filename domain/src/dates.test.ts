import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';
import {
  addDays,
  countDaysBetween,
  fromDayNumber,
  getIsoWeek,
  getMonthRange,
  getWeekRange,
  getWeekStart,
  listWeekDates,
  toLocalCalendarDate,
  toLocalNoon,
} from './dates';

afterEach(() => vi.unstubAllEnvs());

describe('time zones', () => {
  test.each(['America/Los_Angeles', 'Pacific/Auckland', 'America/Santiago', 'Pacific/Kiritimati'])(
    'every date of 2027 survives the round trip through a picker in %s',
    (timeZone) => {
      vi.stubEnv('TZ', timeZone);
      const dates = Array.from({ length: 365 }, (_, index) => addDays('2027-01-01', index));
      expect(dates.map((date) => toLocalCalendarDate(toLocalNoon(date)))).toEqual(dates);
    },
  );

  test.each([
    ['Australia/Sydney', '2027-01-10T21:00Z', '2027-01-11'],
    ['America/New_York', '2027-01-08T03:00Z', '2027-01-07'],
    ['America/New_York', '2027-01-08T05:00Z', '2027-01-08'],
  ])('the local date in %s at %s is %s', (timeZone, timestamp, expectedDate) => {
    vi.stubEnv('TZ', timeZone);
    expect(toLocalCalendarDate(new Date(timestamp))).toBe(expectedDate);
  });

  test.each([
    ['2027-03-22', '2027-03-28'],
    ['2027-10-25', '2027-10-31'],
  ])('the DST week of %s has seven distinct dates in Europe/Berlin', (weekStart, expectedWeekEnd) => {
    vi.stubEnv('TZ', 'Europe/Berlin');
    const dates = listWeekDates(weekStart);
    expect([new Set(dates).size, dates.at(-1)]).toEqual([7, expectedWeekEnd]);
  });
});

describe('weeks', () => {
  test.each([
    ['2027-01-01', 2026, 53, '2026-12-28', '2027-01-03'],
    ['2027-01-04', 2027, 1, '2027-01-04', '2027-01-10'],
    ['2027-01-10', 2027, 1, '2027-01-04', '2027-01-10'],
    ['2024-12-30', 2025, 1, '2024-12-30', '2025-01-05'],
  ])('%s is in %i week %i', (date, year, week, startDate, endDate) => {
    expect(getIsoWeek(date)).toEqual({ year, week });
    expect(getWeekRange(date)).toEqual({ start_date: startDate, end_date: endDate });
  });

  test('the week of any date starts on a Monday and contains the date', () => {
    fc.assert(
      fc.property(fc.integer({ min: -25_000, max: 84_000 }).map(fromDayNumber), (date) => {
        expect(Math.abs(countDaysBetween('2027-01-04', getWeekStart(date)) % 7)).toBe(0);
        expect(listWeekDates(getWeekStart(date))).toContain(date);
      }),
    );
  });
});

test.each([
  ['2027-01-07', 0, '2027-01-01', '2027-01-31'],
  ['2027-01-07', -1, '2026-12-01', '2026-12-31'],
  ['2028-03-31', -1, '2028-02-01', '2028-02-29'],
])('getMonthRange(%s, %i)', (date, monthOffset, startDate, endDate) => {
  expect(getMonthRange(date, monthOffset)).toEqual({ start_date: startDate, end_date: endDate });
});
