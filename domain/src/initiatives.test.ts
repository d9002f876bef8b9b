import { expect, test } from 'vitest';
import { describeHealthReason } from './healthReasons';
import { calculateProgress, evaluateHealth, getScheduleWeek, isStatusUpdateDue } from './initiatives';

const CURRENT_DATE = '2027-01-20';
const HEALTHY_INPUT = {
  status: 'active',
  end_date: CURRENT_DATE,
  task_count: 10,
  overdue_task_count: 0,
  critical_issue_ids: [],
  missed_kpi_ids: [],
} as const;

test('progress is rounded, and 0 without tasks', () => {
  expect([calculateProgress(0, 0), calculateProgress(1, 3), calculateProgress(2, 3)]).toEqual([0, 33, 67]);
});

test.each([
  [{}, 'green'],
  [{ overdue_task_count: 2 }, 'green'],
  [{ overdue_task_count: 3 }, 'amber'],
  [{ missed_kpi_ids: ['kpi'] }, 'amber'],
  [{ missed_kpi_ids: ['kpi'], critical_issue_ids: ['issue'] }, 'red'],
  [{ end_date: '2027-01-19' }, 'red'],
  [{ end_date: '2027-01-19', status: 'closed' }, 'green'],
] as const)('health with %j is %s', (changes, expectedHealth) => {
  expect(evaluateHealth({ ...HEALTHY_INPUT, ...changes }, CURRENT_DATE).health).toBe(expectedHealth);
});

test('each cause has its own sentence, with the red causes first', () => {
  const input = {
    ...HEALTHY_INPUT,
    end_date: '2027-01-01',
    overdue_task_count: 3,
    critical_issue_ids: ['issue', 'unloaded'],
    missed_kpi_ids: ['kpi', 'unloaded'],
  };
  const causes = {
    issues: { issue: { title: 'Data loss' } },
    indicators: { kpi: { name: 'Contract coverage', attainment: 80 } },
  };
  const reasons = evaluateHealth(input, CURRENT_DATE).health_reasons;
  expect(reasons.map((reason) => describeHealthReason(reason, input, causes))).toEqual([
    'Critical issue: Data loss',
    'A critical issue is open',
    'The end date has passed',
    'Contract coverage is at 80% of target',
    'A KPI misses its target',
    '3 of 10 tasks are overdue',
  ]);
});

test('a health reason shortens a long KPI name', () => {
  const causes = { issues: {}, indicators: { kpi: { name: 'x'.repeat(120), attainment: 80 } } };
  const counts = { task_count: 0, overdue_task_count: 0 };
  expect(describeHealthReason({ code: 'kpi_missed', target_id: 'kpi' }, counts, causes)).toBe(
    `${'x'.repeat(49)}… is at 80% of target`,
  );
});

test.each([
  ['active', '2027-01-06', null, true],
  ['active', '2027-01-07', null, false],
  ['active', '2026-06-01', '2027-01-06T12:00', true],
  ['active', '2026-06-01', '2027-01-07T12:00', false],
  ['active', '2027-02-01', '2026-12-01T12:00', false],
  ['on_hold', '2026-06-01', null, false],
] as const)(
  'status %s, start %s, last update %s: an update is due is %s',
  (status, startDate, updatedAt, isDue) => {
    const initiative = { status, start_date: startDate, last_status_update_at: updatedAt };
    expect(isStatusUpdateDue(initiative, CURRENT_DATE)).toBe(isDue);
  },
);

test('schedule weeks count from the start date', () => {
  const schedule = { start_date: '2027-01-01', end_date: '2027-01-15' };
  const dates = ['2026-12-31', '2027-01-07', '2027-01-08', '2027-01-15', '2027-01-16'];
  expect(dates.map((date) => getScheduleWeek(schedule, date)?.week)).toEqual([undefined, 1, 2, 3, undefined]);
  expect(getScheduleWeek(schedule, '2027-01-01')).toEqual({ week: 1, weekCount: 3 });
});
