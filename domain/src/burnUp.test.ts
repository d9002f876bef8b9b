import { expect, test } from 'vitest';
import { calculateBurnUpSeries, calculateScheduleVariance } from './burnUp';

const INITIATIVE = {
  status: 'active',
  start_date: '2027-01-01',
  end_date: '2027-01-10',
  task_count: 10,
  done_task_count: 3,
} as const;
const REPORT = {
  items: [
    { date: '2026-12-01', task_count: 8, done_task_count: 1 },
    { date: '2027-01-03', task_count: 10, done_task_count: 2 },
  ],
};

test.each([
  ['2026-12-20', 3],
  ['2027-01-04', 0],
  ['2027-01-06', -2],
  ['2027-03-01', -7],
])('the schedule variance on %s is %d tasks', (date, expectedVariance) => {
  expect(calculateScheduleVariance(INITIATIVE, date)).toBe(expectedVariance);
});

test('the series run in steps from the start date to the current counters', () => {
  const { done, scope } = calculateBurnUpSeries(INITIATIVE, REPORT, '2027-01-06');
  expect(done).toEqual([
    { date: '2027-01-01', value: 1 },
    { date: '2027-01-02', value: 1 },
    { date: '2027-01-03', value: 2 },
    { date: '2027-01-05', value: 2 },
    { date: '2027-01-06', value: 3 },
  ]);
  expect(scope.map(({ value }) => value)).toEqual([8, 8, 10, 10, 10]);
});

test('the series of a closed initiative end at its last change', () => {
  const { done } = calculateBurnUpSeries({ ...INITIATIVE, status: 'closed' }, REPORT, '2030-01-01');
  expect(done.at(-1)).toEqual({ date: '2027-01-03', value: 3 });
});
