import { expect, test } from 'vitest';
import { describeBudgetShare, formatIndicatorTicks, formatIndicatorValue } from './indicatorFormat';

test.each([
  [1_812_400, 'EUR', '€1.8M', '€1,812,400'],
  [-25_000, '$', '-$25K', '-$25,000'],
  [12.5, 'FTE', '12.5 FTE', '12.5 FTE'],
  [99.995, '%', '99.995%', '99.995%'],
  [8, 'days', '8 days', '8 days'],
  [340, '', '340', '340'],
  [null, 'EUR', '—', '—'],
])('%s with the unit %j is %s, or exactly %s', (value, unit, compactText, exactText) => {
  expect(formatIndicatorValue(value, unit)).toBe(compactText);
  expect(formatIndicatorValue(value, unit, { isExact: true })).toBe(exactText);
});

test('tick labels omit a word unit and never repeat', () => {
  expect(formatIndicatorTicks([0, 20_000], 'orders')).toEqual(['0', '20K']);
  expect(formatIndicatorTicks([1_000_000, 1_010_000], 'EUR')).toEqual(['€1,000,000', '€1,010,000']);
});

test.each([
  [100, 100, '100% of budget', 'textMuted'],
  [100.01, 100, '101% of budget', 'error'],
  [5, 0, 'Over budget', 'error'],
  [5, null, 'No budget set', 'textMuted'],
])('a spend of %d against a budget of %s is "%s"', (spend, budget, label, color) => {
  expect(describeBudgetShare(spend, budget)).toMatchObject({ label, color });
});
