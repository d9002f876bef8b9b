import { expect, test } from 'vitest';
import type { Issue, Task } from './entities';
import { getNextWidgetPosition, listStarterWidgets, summarizeWork } from './widgets';

test('summarizeWork counts by status and severity, and lists the three longest overdue tasks', () => {
  const tasks = [
    { id: 'a', status: 'todo', due: '2027-01-06' },
    { id: 'b', status: 'blocked', due: '2027-01-01' },
    { id: 'c', status: 'todo', due: '2027-01-03' },
    { id: 'd', status: 'todo', due: '2027-01-02' },
    { id: 'e', status: 'done', due: '2026-01-01' },
    { id: 'f', status: 'todo', due: '2027-01-07' },
    { id: 'g', status: 'todo', due: null },
  ] as Task[];
  expect(summarizeWork(tasks, [{ severity: 'high' }] as Issue[], '2027-01-07')).toMatchObject({
    task_counts: { todo: 5, blocked: 1, done: 1 },
    overdue_task_count: 4,
    overdue_tasks: [{ id: 'b' }, { id: 'd' }, { id: 'c' }],
    open_issue_counts: { high: 1 },
  });
});

test('a new widget follows the greatest position', () => {
  expect(getNextWidgetPosition([])).toBe(0);
  expect(getNextWidgetPosition([{ position: 7 }, { position: 2 }])).toBe(8);
  expect(getNextWidgetPosition([{ position: 1_000_000 }])).toBe(1_000_000);
});

test('the starter set depends on the role, and has indicator widgets only where an indicator exists', () => {
  expect(listStarterWidgets('member', ['first'])).toEqual(
    ['task_counts', 'overdue', 'open_issues'].map((kind) => ({ kind, scope: 'member', ref_id: null })),
  );
  expect(listStarterWidgets('viewer', ['first', 'second'])).toMatchObject([
    { kind: 'kpi_tile', ref_id: 'first' },
    { kind: 'open_issues', scope: 'organisation' },
    { kind: 'trend', ref_id: 'second' },
    { kind: 'task_counts', scope: 'organisation' },
    { kind: 'overdue', scope: 'organisation' },
  ]);
  expect(listStarterWidgets('leader', []).map(({ kind }) => kind)).toEqual([
    'open_issues',
    'task_counts',
    'overdue',
  ]);
});
