import { expect, test } from 'vitest';
import { hasForeignUnit, parseAmount, readAmount } from './amounts';

test.each([
  ['480,000', '.', 480_000],
  ['480.000', ',', 480_000],
  ['480,000', ',', 480],
] as const)('%s with the preferred separator %s is %d', (input, separator, value) => {
  expect(parseAmount(input, separator)).toEqual({ isValid: true, value });
});

test.each([
  ['480 000', 480_000],
  ['480\u202f000', 480_000],
  ['€1.200.000,50', 1_200_000.5],
  ['1,200,000.50', 1_200_000.5],
  ["CHF 1'200.50", 1200.5],
  ['0,125', 0.125],
  ['−12,5%', -12.5],
])('%s is %d in every locale', (input, value) => {
  expect(parseAmount(input, '.')).toEqual({ isValid: true, value });
  expect(parseAmount(input, ',')).toEqual({ isValid: true, value });
});

test.each(['', '-', 'abc', '1,5,0', '1.2.3', '1e5', '1.2M', '10 20'])('%j is refused', (input) => {
  expect(parseAmount(input, '.')).toEqual({ isValid: false, message: 'Enter a number' });
});

test.each([
  ['€1.200', 'EUR', false],
  ['1200 EUR', 'EUR', false],
  ['$1,200', 'CAD', false],
  ['$1,200', 'EUR', true],
  ['USD 500', 'EUR', true],
  ['2 MIO', 'EUR', true],
])('%s in an organisation that uses %s has a foreign unit: %s', (input, currency, expected) => {
  expect(hasForeignUnit(input, currency)).toBe(expected);
});

test('480,000 has a different reading under each separator', () => {
  expect([readAmount('480,000', '.'), readAmount('480,000', ',')]).toEqual([480_000, 480]);
});
