import { ENTITY_NAMES } from '@throughline/domain/entities';
import { keyBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { applyCommand } from '../applyCommand';
import { TableDraft } from '../TableDraft';
import { timeRules } from './time';

const ENTRY = {
  id: 'entry',
  member_id: 'alex',
  task_id: 'task',
  task_title: 'Freight contracts',
  initiative_id: 'initiative',
  work_date: '2027-01-07',
  hours: 20,
};
const LATER_ENTRY = { ...ENTRY, id: 'later-entry', work_date: '2027-01-11' };
const SUBMISSION = { id: 'submission', member_id: 'alex', week_start: '2027-01-04' };

function createDraft(submissions = []) {
  const records = { time_entry: [ENTRY, LATER_ENTRY], timesheet_submission: submissions };
  const tables = ENTITY_NAMES.map((name) => [name, keyBy(records[name] ?? [], ({ id }) => id)]);
  return new TableDraft(Object.fromEntries(tables), '2027-01-07');
}

function getRefusalCode(submissions, previous, current) {
  try {
    timeRules.time_entry.validateWrite(createDraft(submissions), { previous, current });
    return null;
  } catch (error) {
    return error.code;
  }
}

test.each([
  ['a create up to the limit', null, { ...ENTRY, id: 'new', hours: 4 }, null],
  ['a create over the limit', null, { ...ENTRY, id: 'new', hours: 5 }, 'daily_hours_exceeded'],
  ["another member's create", null, { ...ENTRY, id: 'new', member_id: 'priya' }, null],
  ['an edit, without its old value', ENTRY, { ...ENTRY, hours: 24 }, null],
])('the daily limit: %s', (_name, previous, current, expectedCode) => {
  expect(getRefusalCode([], previous, current)).toBe(expectedCode);
});

test.each([
  ['a create', null, { ...ENTRY, id: 'new', hours: 1 }],
  ['a delete', ENTRY, null],
  ['a move out', ENTRY, { ...ENTRY, work_date: '2027-01-12' }],
  ['a move in', LATER_ENTRY, { ...LATER_ENTRY, work_date: '2027-01-10' }],
])('a submitted week refuses %s', (_name, previous, current) => {
  expect(getRefusalCode([SUBMISSION], previous, current)).toBe('week_locked');
});

test.each([
  ['create', 'new', { work_date: '2027-01-10' }, true],
  ['create', 'new', { work_date: '2027-01-11' }, false],
  ['update', ENTRY.id, { hours: 1 }, true],
  ['update', ENTRY.id, { work_date: '2027-01-11' }, true],
  ['delete', ENTRY.id, {}, true],
  ['update', LATER_ENTRY.id, { work_date: '2027-01-10' }, true],
  ['update', LATER_ENTRY.id, { work_date: '2027-01-12' }, false],
  ['delete', LATER_ENTRY.id, {}, false],
])('a submission depends on a queued %s of %s with %j: %s', (kind, recordId, values, expectedResult) => {
  const draft = createDraft();
  const confirmedEntry = draft.tables.time_entry[recordId];
  const command = { kind, entityName: 'time_entry', recordId, memberId: 'alex', values };
  applyCommand(draft, command);
  const { dependsOnCommand } = timeRules.timesheet_submission;
  expect(dependsOnCommand(draft, { current: SUBMISSION }, command, confirmedEntry)).toBe(expectedResult);
});

test('a queued delete of a task marks its entries, so that the Timesheet offers no new ones', () => {
  const draft = createDraft();
  draft.setRecord('task', { id: 'task', title: 'Renamed' });
  applyCommand(draft, { kind: 'delete', entityName: 'task', recordId: 'task', values: {} });
  expect(draft.tables.time_entry.entry).toMatchObject({ task_title: 'Renamed', is_task_deleted: true });
});

test('a queued entry of a task that is not stored takes its title from another entry', () => {
  const draft = createDraft();
  const values = { task_id: 'task', work_date: '2027-01-08', hours: 1 };
  applyCommand(draft, {
    kind: 'create',
    entityName: 'time_entry',
    recordId: 'new',
    memberId: 'alex',
    values,
  });
  expect(draft.tables.time_entry.new).toMatchObject({
    task_title: 'Freight contracts',
    initiative_id: 'initiative',
  });
});
