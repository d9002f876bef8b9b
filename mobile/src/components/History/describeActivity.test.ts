import { expect, test } from 'vitest';
import { describeActivity } from './describeActivity';

const CONTEXT = {
  currency: 'EUR',
  tables: {
    member: { m1: { display_name: 'Alex Morgan' } },
    decision: { d1: { title: 'Cut cost' }, d2: { title: 'Grow' } },
    custom_field: { f1: { label: 'Cost centre' } },
    indicator: { i1: { name: 'Coverage', unit: '%' } },
    measurement: { record: { indicator_id: 'i1' } },
    milestone: {},
  },
};

function describeEvent(entityName, action, changes, { title = 'Tender', openRecordId } = {}) {
  const event = {
    entity_type: entityName,
    entity_id: 'record',
    task_id: null,
    entity_title: title,
    action,
    changes,
  };
  const description = describeActivity(CONTEXT, event, openRecordId);
  return [`${description.action} ${description.subject}`.trim(), ...description.details];
}

test('an update lists old and new values by name, never by id', () => {
  const item = { text: 'Call Legal', done: false };
  const changes = {
    status: { old: 'todo', new: 'in_progress' },
    assignee_id: { old: null, new: 'm1' },
    milestone_id: { old: 'deleted-id', new: null },
    'custom.f1': { old: 'CC-1', new: 'CC-2' },
    'checklist.c1': { old: item, new: { ...item, done: true } },
  };
  expect(describeEvent('task', 'update', changes)).toEqual([
    'changed the task Tender',
    'Status: To do → In progress',
    'Assignee: None → Alex Morgan',
    'Milestone: another milestone → None',
    'Cost centre: CC-1 → CC-2',
    'Checklist: ticked “Call Legal”',
  ]);
});

test('a changed list names what was added and removed', () => {
  const changes = { decision_ids: { old: ['d1'], new: ['d2'] } };
  expect(describeEvent('initiative', 'update', changes, { openRecordId: 'record' })).toEqual([
    'changed this initiative',
    'Linked decisions: added Grow; removed Cut cost',
  ]);
});

test('time entries and measurements are described by their amounts', () => {
  expect(describeEvent('time_entry', 'delete', { hours: { old: 1.5, new: null } })[0]).toBe(
    'removed 1:30 from Tender',
  );
  const [sentence] = describeEvent(
    'measurement',
    'create',
    { value: { old: null, new: 64 } },
    { title: '2027-01-05' },
  );
  expect(sentence).toBe('recorded 64% for Coverage');
});

test('an edit beyond the truncation of a long text does not repeat the text', () => {
  const text = 'x'.repeat(200);
  const [, line] = describeEvent('task', 'update', { description: { old: text, new: `${text}y` } });
  expect(line).toBe('Description: edited');
});

test('a link to a deleted record says so', () => {
  const [, line] = describeEvent('initiative', 'update', { decision_ids: { old: ['deleted-id'], new: [] } });
  expect(line).toBe('Linked decisions: removed a deleted decision');
});
