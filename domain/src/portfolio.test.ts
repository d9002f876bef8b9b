import { describe, expect, test } from 'vitest';
import {
  calculateOverspend,
  countByHealth,
  filterInitiatives,
  groupInitiativesByUnit,
  sortInitiatives,
} from './portfolio';

const units = [
  { id: 'operations', name: 'Operations', parent_id: null },
  { id: 'logistics', name: 'Logistics', parent_id: 'operations' },
  { id: 'warehouse', name: 'Warehouse', parent_id: 'logistics' },
  { id: 'purchasing', name: 'Purchasing', parent_id: 'operations' },
  { id: 'sales', name: 'Sales', parent_id: null },
];
const customFields = [
  { id: 'priority', entity: 'initiative', archived: false },
  { id: 'region', entity: 'initiative', archived: true },
];
const initiatives = [
  { name: 'A', org_unit_id: 'operations', health: 'red', status: 'closed' },
  { name: 'E', org_unit_id: 'warehouse', custom: { priority: 'High' } },
  { name: 'C', org_unit_id: 'purchasing', health: 'amber', owner_id: 'priya' },
  { name: 'D', org_unit_id: 'sales', health: 'red', owner_id: 'priya' },
  { name: 'B', org_unit_id: null, status: 'draft' },
].map((values) => ({ status: 'active', health: 'green', custom: {}, ...values }));

const joinNames = (records) => records.map(({ name }) => name).join('');

describe('filterInitiatives', () => {
  test.each([
    [{ status: null, custom: { priority: null } }, 'AECDB'],
    [{ org_unit_id: 'operations' }, 'AEC'],
    [{ org_unit_id: 'operations', owner_id: 'priya' }, 'C'],
    [{ status: 'closed' }, 'A'],
    [{ health: 'red' }, 'D'],
    [{ custom: { priority: 'High' } }, 'E'],
    [{ custom: { region: 'North' } }, 'AECDB'],
  ])('%j matches %s', (filters, expected) => {
    expect(joinNames(filterInitiatives(initiatives, filters, { units, customFields }))).toBe(expected);
  });
});

test('initiatives sort by worst health, then name, with closed ones last', () => {
  expect(joinNames(sortInitiatives(initiatives))).toBe('DCBEA');
});

test('a closed initiative counts under no health level', () => {
  expect(countByHealth(initiatives)).toEqual({ green: 2, amber: 1, red: 1, closed: 1 });
});

test('a unit groups the initiatives of its descendants, and not those of its siblings', () => {
  const groups = groupInitiativesByUnit(initiatives, units);
  expect(groups.map((group) => [group.unit?.id, group.depth, joinNames(group.initiatives)])).toEqual([
    ['operations', 0, 'AEC'],
    ['logistics', 1, 'E'],
    ['warehouse', 2, 'E'],
    ['purchasing', 1, 'C'],
    ['sales', 0, 'D'],
    [undefined, 0, 'B'],
  ]);
});

test.each([
  [100, 100.1, 0.1],
  [100, 100, 0],
  [0, 5, 5],
  [null, 5, 0],
  [100, null, 0],
])('budget %s with spend %s is overspent by %s', (budget, spend, expected) => {
  expect(calculateOverspend({ budget, actual_spend: spend })).toBe(expected);
});
