import { ENTITY_NAMES, initiativeDefinition } from '@throughline/domain/entities';
import { expect, test } from 'vitest';
import { applyCommand } from '../applyCommand';
import { TableDraft } from '../TableDraft';

function createDraft(initiativeValues, tables = {}) {
  const initiative = {
    ...initiativeDefinition.getDefaults('m1'),
    id: 'i1',
    end_date: '2099-01-01',
    ...initiativeValues,
  };
  const emptyTables = Object.fromEntries(ENTITY_NAMES.map((name) => [name, {}]));
  const draft = new TableDraft({ ...emptyTables, ...tables, initiative: { i1: initiative } }, '2027-01-07');
  const applyWrite = (kind, entityName, recordId, values = {}) =>
    applyCommand(draft, { kind, entityName, recordId, values, updatedAt: '2027-01-07T10:00:00.000Z' });
  return { tables: draft.tables, applyWrite };
}

test('queued milestone writes move the next milestone date', () => {
  const { tables, applyWrite } = createDraft({ next_milestone_due: '2027-03-01' });
  applyWrite('create', 'milestone', 'later', { initiative_id: 'i1', due: '2027-04-01' });
  expect(tables.initiative.i1.next_milestone_due).toBe('2027-03-01');
  applyWrite('create', 'milestone', 'earlier', { initiative_id: 'i1', due: '2027-02-01' });
  applyWrite('update', 'milestone', 'later', { due: '2027-02-15' });
  expect(tables.initiative.i1.next_milestone_due).toBe('2027-02-01');
  applyWrite('update', 'milestone', 'earlier', { done: true });
  expect(tables.initiative.i1.next_milestone_due).toBe('2027-02-15');
});

test('the spend indicator follows queued writes without its measurements being loaded', () => {
  const spend = {
    id: 'spend',
    initiative_id: 'i1',
    kind: 'KFI',
    latest_value: 400,
    latest_measured_on: '2027-01-05',
  };
  const { tables, applyWrite } = createDraft(
    { spend_indicator_id: 'spend', actual_spend: 400 },
    { indicator: { spend } },
  );
  applyWrite('create', 'measurement', 'backdated', {
    indicator_id: 'spend',
    value: 1,
    measured_on: '2027-01-04',
  });
  expect(tables.initiative.i1.actual_spend).toBe(400);
  applyWrite('create', 'measurement', 'tie', {
    indicator_id: 'spend',
    value: 450,
    measured_on: '2027-01-05',
  });
  expect(tables.initiative.i1.actual_spend).toBe(450);
  applyWrite('update', 'initiative', 'i1', { budget: 300 });
  expect(tables.indicator.spend).toMatchObject({ target: 300, is_target_met: false });
  applyWrite('delete', 'indicator', 'spend');
  expect(tables.initiative.i1).toMatchObject({
    spend_indicator_id: null,
    actual_spend: null,
    health: 'green',
  });
});
