import { describe, expect, test } from 'vitest';
import { findAlignmentGaps } from './alignment';
import {
  calculateRollup,
  deriveApproval,
  filterDecisions,
  rollUpDecisions,
  sortDecisions,
} from './decisions';
import { initiativeDefinition } from './entities';

const createInitiative = (values) => ({
  ...initiativeDefinition.getDefaults('owner'),
  status: 'active',
  ...values,
});

describe('calculateRollup', () => {
  test('weights progress by tasks, omits closed initiatives from health and drafts from money', () => {
    const initiatives = [
      { task_count: 1, done_task_count: 1, status: 'closed', health: 'red', budget: 0.1, actual_spend: 5 },
      { task_count: 8, done_task_count: 1, health: 'amber', budget: 0.2, logged_hours: 1 / 3 },
      { task_count: 1, status: 'draft', budget: 900, actual_spend: 900, logged_hours: 2 / 3 },
    ];
    expect(calculateRollup(initiatives.map(createInitiative))).toEqual({
      progress: 20,
      health: 'amber',
      task_count: 10,
      done_task_count: 2,
      total_budget: 0.3,
      actual_spend: 5,
      logged_hours: 1,
    });
  });

  test('has no health without an open initiative', () => {
    expect(calculateRollup([])).toMatchObject({ health: null, progress: 0 });
    expect(calculateRollup([createInitiative({ status: 'closed' })]).health).toBeNull();
  });
});

test('rollUpDecisions replaces outdated links and counts a shared initiative under each decision', () => {
  const decisions = [{ id: 'first' }, { id: 'second' }, { id: 'unlinked', initiative_ids: ['shared'] }];
  const initiative = createInitiative({
    id: 'shared',
    decision_ids: ['first', 'second', 'deleted'],
    task_count: 4,
  });
  expect(rollUpDecisions(decisions, [initiative])).toMatchObject([
    { initiative_ids: ['shared'], task_count: 4 },
    { initiative_ids: ['shared'], task_count: 4 },
    { initiative_ids: [], task_count: 0 },
  ]);
});

test.each([
  [null, 'approved', null, { approved_by: 'actor', decided_on: '2027-01-07' }],
  ['proposed', 'completed', '2026-06-12', { approved_by: 'actor', decided_on: '2026-06-12' }],
  ['withdrawn', 'approved', '2026-06-12', { approved_by: 'actor', decided_on: '2026-06-12' }],
  ['approved', 'approved', null, {}],
  ['approved', 'completed', null, {}],
  ['approved', 'withdrawn', null, {}],
  ['approved', 'proposed', '2026-06-12', { approved_by: null }],
])(
  'deriveApproval from %s to %s with decided_on %s sets %j',
  (previousStatus, status, decidedOn, expected) => {
    const previous = previousStatus && { status: previousStatus };
    expect(deriveApproval(previous, { status, decided_on: decidedOn }, 'actor', '2027-01-07')).toEqual(
      expected,
    );
  },
);

describe('the decision list', () => {
  const decisions = [
    { id: 'withdrawn', status: 'withdrawn', health: 'red' },
    { id: 'proposed', status: 'proposed', health: null },
    { id: 'earlier', status: 'approved', health: 'green', decided_on: '2026-01-01' },
    { id: 'later', status: 'approved', health: 'green', decided_on: '2026-06-01' },
    { id: 'red', status: 'approved', health: 'red', decided_on: '2025-01-01' },
  ];
  const listIds = (records) => records.map(({ id }) => id);

  test('sorts by status, then worst health, then recency', () => {
    expect(listIds(sortDecisions(decisions))).toEqual(['red', 'later', 'earlier', 'proposed', 'withdrawn']);
  });

  test('applies every filter that is set', () => {
    const filters = { status: 'approved', health: 'red', committee: null };
    expect(listIds(filterDecisions(decisions, filters))).toEqual(['red']);
  });
});

test('alignment gaps concern approved decisions, active initiatives and open reviews', () => {
  const decisions = [
    { id: 'served', status: 'approved', review_date: '2027-01-07' },
    { id: 'unserved', status: 'approved', review_date: '2027-01-06' },
    { id: 'completed', status: 'completed', review_date: '2027-01-06' },
    { id: 'withdrawn', status: 'withdrawn', review_date: '2027-01-06' },
    { id: 'proposed', status: 'proposed', review_date: null },
  ];
  const initiatives = [
    { id: 'aligned', decision_ids: ['served', 'withdrawn'] },
    { id: 'follow-up', decision_ids: ['completed'] },
    { id: 'unaligned', decision_ids: ['withdrawn'] },
    { id: 'on-hold', decision_ids: ['unserved'], status: 'on_hold' },
    { id: 'draft', status: 'draft' },
  ];
  expect(findAlignmentGaps(decisions, initiatives.map(createInitiative), '2027-01-07')).toEqual({
    decision_ids_without_initiative: ['unserved'],
    initiative_ids_without_decision: ['unaligned'],
    decision_ids_past_review: ['unserved'],
  });
});
