import { expect, test } from 'vitest';
import { describeDueDate, listDueDatePresets } from './dueDates';

test.each([
  ['2027-01-04', ['2027-01-04', '2027-01-05', '2027-01-11', '2027-01-11']],
  ['2027-01-10', ['2027-01-10', '2027-01-11', '2027-01-11', '2027-01-17']],
  ['2026-12-31', ['2026-12-31', '2027-01-01', '2027-01-04', '2027-01-07']],
])('the due date presets on %s', (currentDate, expectedDates) => {
  expect(listDueDatePresets(currentDate).map(({ date }) => date)).toEqual(expectedDates);
});

test.each([
  ['todo', '2027-01-05', { label: '2 days late', color: 'error' }],
  ['todo', '2027-01-07', { label: 'Today', color: 'warning' }],
  ['done', '2027-01-06', { label: 'Yesterday', color: 'textMuted' }],
  ['todo', null, { label: 'No due date', color: 'textMuted' }],
])('on 2027-01-07, a %s task due %s', (status, due, expected) => {
  expect(describeDueDate({ status, due }, '2027-01-07')).toEqual(expected);
});
