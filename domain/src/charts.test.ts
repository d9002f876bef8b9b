import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calculateChartGeometry } from './charts';
import { addDays } from './dates';

const SIZE = { width: 300, height: 100 };
const createPoint = (dayOffset, value) => ({ date: addDays('2027-01-01', dayOffset), value });
const calculateGeometry = (pairs, options = {}) =>
  calculateChartGeometry({
    ...SIZE,
    points: pairs.map(([day, value]) => createPoint(day, value)),
    ...options,
  });

test('without points only the target line is drawn', () => {
  expect(calculateGeometry([], { target: 50 })).toMatchObject({
    linePath: '',
    areaPath: '',
    dateTicks: [],
    targetY: 50,
  });
});

test('a single point is centred and labelled with its date', () => {
  expect(calculateGeometry([[0, 5]])).toMatchObject({
    points: [{ x: 150, y: 50 }],
    linePath: '',
    dateTicks: [{ date: '2027-01-01', x: 150, format: 'day' }],
  });
});

test('x is proportional to time, not to the index of a point', () => {
  const geometry = calculateGeometry([
    [10, 100],
    [0, 0],
    [1, 50],
  ]);
  expect(geometry.linePath).toBe('M0,100L30,50L300,0');
  expect(geometry.areaPath).toBe('M0,100L30,50L300,0V100H0Z');
});

test('the area of a series with negative values closes at zero', () => {
  const geometry = calculateGeometry([
    [0, -100],
    [1, 100],
  ]);
  expect(geometry.areaPath).toBe('M0,100L300,0V50H0Z');
  expect(geometry.valueTicks).toContainEqual({ value: 0, y: 50 });
});

test.each([
  [5, 50],
  [-5, 50],
  [0, 100],
])('a flat series of %d is a horizontal line at y %d', (value, y) => {
  expect(
    calculateGeometry([
      [0, value],
      [9, value],
    ]).linePath,
  ).toBe(`M0,${y}L300,${y}`);
});

test.each([
  [2, 'day', ['2027-01-01', '2027-01-02', '2027-01-03']],
  [20, 'day', ['2027-01-04', '2027-01-11', '2027-01-18']],
  [200, 'month', ['2027-01-01', '2027-03-01', '2027-05-01', '2027-07-01']],
  [999, 'monthYear', ['2027-01-01', '2028-01-01', '2029-01-01']],
])('%d days of daily points get %s ticks on calendar boundaries', (dayCount, format, dates) => {
  const geometry = calculateGeometry(Array.from({ length: dayCount + 1 }, (_, day) => [day, Math.sin(day)]));
  expect(geometry.points).toHaveLength(dayCount + 1);
  expect(geometry.dateTicks).toMatchObject(dates.map((date) => ({ date, format })));
});

test('every coordinate lies in the plot area, and date labels keep their distance', () => {
  const amount = fc.double({ min: -1e13, max: 1e13, noNaN: true });
  const pairs = fc.nat(60_000).chain((maxDay) => fc.array(fc.tuple(fc.nat(maxDay), amount)));
  fc.assert(
    fc.property(pairs, fc.option(amount), (values, target) => {
      const { points, valueTicks, dateTicks, targetY } = calculateGeometry(values, { target });
      const xValues = [...points, ...dateTicks].map(({ x }) => x);
      const yValues = [...points, ...valueTicks].map(({ y }) => y).concat(targetY ?? []);
      expect(xValues.every((x) => x >= 0 && x <= SIZE.width)).toBe(true);
      expect(yValues.every((y) => y >= 0 && y <= SIZE.height)).toBe(true);
      expect(dateTicks.slice(1).every(({ x }, index) => x - dateTicks[index].x >= 44)).toBe(true);
      expect(valueTicks.length).toBeGreaterThanOrEqual(2);
      expect(valueTicks.length).toBeLessThanOrEqual(6);
    }),
    { numRuns: 2000 },
  );
});
