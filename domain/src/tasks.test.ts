import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { taskDefinition } from './entities';
import {
  calculatePosition,
  createTaskCopy,
  groupTasksByStatus,
  isSamePlacement,
  isTaskOverdue,
  needsRenumbering,
} from './tasks';

function buildTask(values = {}) {
  return {
    ...taskDefinition.getDefaults(randomUUID()),
    id: randomUUID(),
    initiative_id: randomUUID(),
    title: 'Task',
    ...values,
  };
}

test.each([
  ['todo', '2027-01-06', true],
  ['blocked', '2027-01-06', true],
  ['todo', '2027-01-07', false],
  ['done', '2027-01-06', false],
  ['todo', null, false],
])('on 2027-01-07, a %s task due %s is overdue: %s', (status, due, expected) => {
  expect(isTaskOverdue({ status, due }, '2027-01-07')).toBe(expected);
});

test('a column is ordered by position, then by id', () => {
  const { todo, done } = groupTasksByStatus([
    buildTask({ id: 'c', position: 5 }),
    buildTask({ id: 'b', position: 5 }),
    buildTask({ id: 'a', position: 1, status: 'done' }),
    buildTask({ id: 'd', position: -3 }),
  ]);
  expect([todo.map(({ id }) => id), done.map(({ id }) => id)]).toEqual([['d', 'b', 'c'], ['a']]);
});

test('a position lies strictly between its neighbours unless the column needs renumbering', () => {
  const positionArbitrary = fc.double({ min: -1e12, max: 1e12, noNaN: true });
  const gapArbitrary = fc.double({ min: 1e-9, max: 1e4, noNaN: true });
  fc.assert(
    fc.property(positionArbitrary, gapArbitrary, (previous, gap) => {
      const next = previous + gap;
      const position = calculatePosition(previous, next);
      return needsRenumbering(previous, next) || (previous < position && position < next);
    }),
  );
  expect(needsRenumbering(1e12, 1e12 + 2 ** -13)).toBe(true);
  expect(needsRenumbering(1024, 1025)).toBe(false);
});

test.each([
  ['a', null, true],
  ['b', 'a', true],
  ['b', 'b', true],
  ['b', null, false],
  ['a', 'b', false],
  ['other', null, false],
])('in the column a, b, placing %s after %s changes nothing: %s', (taskId, afterTaskId, expected) => {
  expect(isSamePlacement([{ id: 'a' }, { id: 'b' }], taskId, afterTaskId)).toBe(expected);
});

describe('createTaskCopy', () => {
  test('returns valid input with an unticked checklist for a done task with the longest title', () => {
    const item = { id: randomUUID(), text: 'Item', done: true };
    const task = buildTask({ title: '🚚'.repeat(120), status: 'done', estimate_hours: 2, checklist: [item] });
    const copy = taskDefinition.createSchema.parse(createTaskCopy(task, undefined, randomUUID));
    expect(copy).toMatchObject({ estimate_hours: 2, checklist: [{ text: 'Item', done: false }] });
    expect(copy.title).toMatch(/… \(copy\)$/);
    expect(copy.status).toBeUndefined();
    expect(copy.checklist[0].id).not.toBe(item.id);
  });

  test.each([
    ['member', true, 'member-id'],
    ['member', false, null],
    ['viewer', true, null],
  ])('an assignee with role %s and active %s gives assignee_id %s', (role, active, expected) => {
    expect(createTaskCopy(buildTask(), { id: 'member-id', role, active }, randomUUID).assignee_id).toBe(
      expected,
    );
  });
});
