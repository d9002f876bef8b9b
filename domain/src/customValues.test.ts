import { expect, test } from 'vitest';
import { assertValidCustomValues, assertValidFieldDefinition, matchesCustomFilters } from './customValues';
import type { CustomField } from './entities';

function createField(values: Partial<CustomField>) {
  return {
    id: 'field',
    entity: 'task',
    label: values.id ?? 'Field',
    type: 'text',
    options: [],
    archived: false,
    ...values,
  } as CustomField;
}

test.each([
  ['text', 'CC-410', 410],
  ['number', 0, '0'],
  ['date', '2027-03-12', '2027-02-30'],
  ['choice', 'High', 'high'],
] as const)('a %s field accepts %j and refuses %j', (type, validValue, invalidValue) => {
  const fields = [createField({ type, options: ['High'] })];
  expect(() => assertValidCustomValues(fields, { field: validValue })).not.toThrow();
  expect(() => assertValidCustomValues(fields, { field: invalidValue })).toThrow('custom.field');
});

test('checks only changed values', () => {
  expect(() => assertValidCustomValues([], { unknown: 'a' }, { unknown: 'a' })).not.toThrow();
  expect(() => assertValidCustomValues([], { unknown: 'b' }, { unknown: 'a' })).toThrow('does not exist');
});

test('ignores a filter on a field that is not listed', () => {
  expect(matchesCustomFilters([createField({})], { field: 'Low' }, { field: 'High' })).toBe(false);
  expect(matchesCustomFilters([], { field: 'Low' }, { field: 'High' })).toBe(true);
});

test.each([
  [[], 'options: Add at least one option'],
  [['High', 'Low', 'HIGH'], 'options.2: This option is already in the list'],
  [['Caf\u00e9', 'Cafe\u0301'], 'options.1: This option is already in the list'],
])('refuses a choice field with the options %j', (options, expectedMessage) => {
  expect(() => assertValidFieldDefinition([], createField({ type: 'choice', options }))).toThrow(
    expectedMessage,
  );
});

test('allows 50 fields per entity, apart from archived ones', () => {
  const fields = Array.from({ length: 50 }, (_, index) => createField({ id: String(index) }));
  expect(() => assertValidFieldDefinition(fields, createField({}))).toThrow('over the limit of 50');
  for (const values of [{ id: '0' }, { archived: true }, { entity: 'initiative' }] as const)
    expect(() => assertValidFieldDefinition(fields, createField(values))).not.toThrow();
});
