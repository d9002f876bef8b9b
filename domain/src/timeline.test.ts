import { describe, expect, test } from 'vitest';
import { createTimelineWindow, getTimelineSpan } from './timeline';

test('a window holds whole months around the current one, across years and leap days', () => {
  expect(createTimelineWindow('2027-01-31', 12, 0)).toMatchObject({
    startDate: '2026-08-01',
    endDate: '2027-07-31',
  });
  expect(createTimelineWindow('2027-01-31', 3, 12)).toEqual({
    startDate: '2027-12-01',
    endDate: '2028-02-29',
    monthStarts: ['2027-12-01', '2028-01-01', '2028-02-01'],
  });
});

describe('getTimelineSpan in April 2027', () => {
  const getSpan = (startDate, endDate, lengthPercent?) =>
    getTimelineSpan(
      createTimelineWindow('2027-04-10', 1, 0),
      { start_date: startDate, end_date: endDate },
      lengthPercent,
    );

  test('includes the end date', () => {
    expect(getSpan('2027-04-16', '2027-04-30')).toEqual({
      offsetPercent: 50,
      widthPercent: 50,
      isStartClipped: false,
      isEndClipped: false,
    });
    expect(getSpan('2027-04-01', '2027-04-01').widthPercent).toBeCloseTo(100 / 30);
  });

  test('clips a range that exceeds the window', () => {
    expect(getSpan('1900-01-01', '2199-12-31')).toEqual({
      offsetPercent: 0,
      widthPercent: 100,
      isStartClipped: true,
      isEndClipped: true,
    });
  });

  test('is null outside the window', () => {
    expect([getSpan('2027-03-01', '2027-03-31'), getSpan('2027-05-01', '2027-05-31')]).toEqual([null, null]);
  });

  test('measures progress over the whole range, not over its visible part', () => {
    expect(getSpan('2027-03-02', '2027-04-30', 75).widthPercent).toBe(50);
    expect(getSpan('2027-03-02', '2027-04-30', 50)).toBeNull();
    expect(getSpan('2027-04-02', '2027-04-30', 0)).toBeNull();
  });
});
