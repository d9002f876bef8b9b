import { expect, test } from 'vitest';
import { assertValidParent, flattenUnitTree, listSubtreeIds } from './orgUnits';

function createUnit(id: string, parentId: string | null = null) {
  return { id, name: id, parent_id: parentId };
}

function createChain(prefix: string, length: number) {
  return Array.from({ length }, (_, index) =>
    createUnit(`${prefix}${index + 1}`, index ? `${prefix}${index}` : null),
  );
}

const UNITS = [
  createUnit('Sales'),
  createUnit('Oslo', 'Nordics'),
  createUnit('Nordics', 'Sales'),
  createUnit('IT'),
];

test('lists the tree depth first with siblings by name', () => {
  expect(flattenUnitTree(UNITS).map(({ unit, depth }) => `${depth} ${unit.name}`)).toEqual([
    '0 IT',
    '0 Sales',
    '1 Nordics',
    '2 Oslo',
  ]);
  expect(listSubtreeIds(UNITS, 'Nordics')).toEqual(['Nordics', 'Oslo']);
});

test.each(['Sales', 'Nordics', 'Oslo'])('refuses to move Sales under %s', (parentId) => {
  expect(() => assertValidParent(UNITS, createUnit('Sales', parentId))).toThrow('its own ancestor');
});

test('limits the depth of a new unit to 12', () => {
  const units = createChain('a', 12);
  expect(() => assertValidParent(units, createUnit('new', 'a11'))).not.toThrow();
  expect(() => assertValidParent(units, createUnit('new', 'a12'))).toThrow('org_unit_depth would be 13');
});

test('counts the descendants of a moved unit towards the depth', () => {
  const units = [...createChain('a', 10), ...createChain('b', 3)];
  expect(() => assertValidParent(units, createUnit('b1', 'a9'))).not.toThrow();
  expect(() => assertValidParent(units, createUnit('b1', 'a10'))).toThrow('org_unit_depth would be 13');
});
