import { expect, test } from 'vitest';
import { describeNotification } from './notifications';

const CURRENT_DATE = '2027-01-07';

function getText(kind, targetType, details, actorName = 'Priya') {
  const notification = { kind, target_type: targetType, target_title: 'Sign the contract', details };
  return describeNotification(notification, actorName, CURRENT_DATE);
}

test.each([
  ['assigned', 'task', {}, 'Priya assigned you a task'],
  ['assigned', 'issue', {}, 'Priya assigned you an issue'],
  ['assigned', 'initiative', {}, 'Priya made you the owner of an initiative'],
  ['assigned', 'initiative', { task_count: 12 }, 'Priya assigned you 12 tasks'],
  [
    'assigned',
    'initiative',
    { task_count: 0, initiative_count: 3 },
    'Priya made you the owner of 3 initiatives',
  ],
  [
    'assigned',
    'task',
    { task_count: 2, initiative_count: 1 },
    'Priya assigned you 2 tasks and an initiative',
  ],
  [
    'assigned',
    'task',
    { task_count: 2, issue_count: 3, initiative_count: 4 },
    'Priya assigned you 2 tasks, 3 issues and 4 initiatives',
  ],
  ['mentioned', 'post', {}, 'Priya mentioned you in a post'],
  ['mentioned', 'issue', {}, 'Priya mentioned you on an issue'],
  ['comment', 'decision', {}, 'Priya commented on your decision'],
  ['issue_changed', 'issue', { change: 'raised', severity: 'critical' }, 'Priya raised a critical issue'],
  ['issue_changed', 'issue', { change: 'raised', severity: 'low' }, 'Priya raised a low-severity issue'],
  ['issue_changed', 'issue', { change: 'status', status: 'open' }, 'Priya reopened an issue'],
  [
    'issue_changed',
    'issue',
    { change: 'severity', severity: 'high' },
    'Priya changed the severity of an issue to high',
  ],
  ['due_soon', 'task', { due: '2027-01-09' }, 'Your task is due in 2 days'],
  ['due_soon', 'task', { due: '2027-01-08' }, 'Your task is due tomorrow'],
  ['due_soon', 'task', { due: '2027-01-07' }, 'Your task is due today'],
  ['due_soon', 'task', { due: '2027-01-06' }, 'Your task was due yesterday'],
  ['due_soon', 'task', { due: '2026-12-31' }, 'Your task was due 7 days ago'],
])('%s on a %s with %j reads "%s"', (kind, targetType, details, expectedTitle) => {
  expect(getText(kind, targetType, details)).toEqual({ title: expectedTitle, body: 'Sign the contract' });
});

test('an excerpt follows the title of its record, and replaces the title of a post', () => {
  const details = { excerpt: 'Done.\n\nThanks' };
  expect(getText('comment', 'task', details).body).toBe('Sign the contract\n“Done. Thanks”');
  expect(getText('mentioned', 'post', details).body).toBe('“Done. Thanks”');
});

test('a long actor name is truncated, and the action is not', () => {
  expect(getText('comment', 'task', {}, 'A'.repeat(120)).title).toBe(
    `${'A'.repeat(31)}… commented on your task`,
  );
});
