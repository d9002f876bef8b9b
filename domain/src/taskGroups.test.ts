import { expect, test } from 'vitest';
import { type Task, TASK_STATUSES, taskDefinition } from './entities';
import { createFilterPredicate } from './filters';
import { createStatusFilter, getDueGroup, listWorkloads, sortByUrgency } from './taskGroups';
import { isTaskOverdue } from './tasks';

const createTask = (values: Partial<Task>) =>
  ({ ...taskDefinition.getDefaults('creator'), ...values }) as Task;

test.each([
  ['2027-01-07', '2027-01-06', 'overdue'],
  ['2027-01-07', '2027-01-07', 'today'],
  ['2027-01-07', '2027-01-08', 'this_week'],
  ['2027-01-07', '2027-01-10', 'this_week'],
  ['2027-01-07', '2027-01-11', 'later'],
  ['2027-01-10', '2027-01-11', 'later'],
  ['2027-01-07', null, 'later'],
])('on %s, a task due %s is in the group %s', (currentDate, due, expectedGroup) => {
  expect(getDueGroup(due, currentDate)).toBe(expectedGroup);
});

test('undated tasks sort last', () => {
  const tasks = [null, '2199-12-31', '2027-01-11'].map((due) => createTask({ due }));
  expect(sortByUrgency(tasks).map(({ due }) => due)).toEqual(['2027-01-11', '2199-12-31', null]);
});

test('the overdue filter agrees with isTaskOverdue', () => {
  const tasks = TASK_STATUSES.flatMap((status) =>
    [null, '2027-01-06', '2027-01-07'].map((due) => createTask({ status, due })),
  );
  for (const status of [undefined, ...TASK_STATUSES]) {
    expect(
      tasks.filter(createFilterPredicate(taskDefinition.filters, createStatusFilter(status, '2027-01-07'))),
    ).toEqual(
      tasks.filter((task) => isTaskOverdue(task, '2027-01-07') && (!status || task.status === status)),
    );
  }
});

test('a workload counts overdue tasks, and an overrun does not reduce the remaining hours', () => {
  const tasks = [
    createTask({ assignee_id: 'alex', due: '2027-01-01', estimate_hours: 8, logged_hours: 2.5 }),
    createTask({ assignee_id: 'alex', estimate_hours: 1, logged_hours: 4 }),
    createTask({ estimate_hours: 3 }),
  ];
  expect(listWorkloads(tasks, '2027-01-07')).toMatchObject([
    { assigneeId: 'alex', overdueCount: 1, remainingHours: 5.5 },
    { assigneeId: null, overdueCount: 0, remainingHours: 3 },
  ]);
});
