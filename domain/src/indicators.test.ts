import { expect, test } from 'vitest';
import { calculateBudgetShare, evaluateIndicator, sortMeasurements } from './indicators';

test.each([
  ['higher', 100, 80, 80, false],
  ['higher', 100, 99.6, 99, false],
  ['higher', 100, 100, 100, true],
  ['higher', 100, 350, 200, true],
  ['higher', 100, -5, 0, false],
  ['lower', 40, 50, 80, false],
  ['lower', 40, 40, 100, true],
  ['lower', 40, 10, 200, true],
  ['lower', 40, 0, 200, true],
  ['lower', 0, 0, 100, true],
  ['lower', 0, 3, 0, false],
  ['higher', -100, -200, 0, false],
  ['higher', -100, -50, 150, true],
  ['lower', -100, -150, 150, true],
  ['higher', 100, null, null, null],
])('%s is better, target %d: the value %s attains %s', (direction, target, value, attainment, isMet) => {
  expect(
    evaluateIndicator({ higher_is_better: direction === 'higher', target, latest_value: value }),
  ).toEqual({
    attainment,
    is_target_met: isMet,
  });
});

test('measurements sort by date, then by the time of entry', () => {
  const measurements = [
    { value: 3, measured_on: '2027-01-05', created_at: '2027-01-05T12:00:00.000Z' },
    { value: 1, measured_on: '2027-01-04', created_at: '2027-01-06T08:00:00.000Z' },
    { value: 2, measured_on: '2027-01-05', created_at: '2027-01-05T09:00:00.000Z' },
  ];
  expect(sortMeasurements(measurements).map(({ value }) => value)).toEqual([1, 2, 3]);
});

test.each([
  [265_000, 480_000, 55],
  [1000, 1000, 100],
  [1001, 1000, 101],
  [3500, 1000, 350],
  [null, 1000, null],
  [10, 0, null],
  [10, null, null],
])('a spend of %s against a budget of %s is a share of %s', (spend, budget, expectedShare) => {
  expect(calculateBudgetShare(spend, budget)).toBe(expectedShare);
});
