import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatHours, parseDurationMinutes, sumHours, toHours } from './durations';
import { timeEntryDefinition } from './entities';

function getEntryErrorMessage(input: string) {
  const result = parseDurationMinutes(input);
  if (!result.isValid) return result.message;
  return timeEntryDefinition.updateSchema.safeParse({ hours: toHours(result.value) }).error?.issues[0]
    ?.message;
}

test.each(['1,5', '1.5', '1:30', '1h 30m', '1h30', '90m', ' 1 Hour 30 min ', '01:30:00', '１：３０'])(
  '%j is 90 minutes',
  (input) => {
    expect(parseDurationMinutes(input)).toEqual({ isValid: true, value: 90 });
  },
);

test.each([
  ['7.5', 450],
  ['0.1', 6],
  ['1.30', 78],
  ['1.75h', 105],
  ['4.1', 246],
  [':45', 45],
  ['01:29:41', 90],
  [',5', 30],
])('%s is %i minutes', (input, expectedMinutes) => {
  expect(parseDurationMinutes(input)).toEqual({ isValid: true, value: expectedMinutes });
});

test.each([
  ['1,5,0', 'Enter a duration such as 1:30, 1.5 or 90m'],
  ['1:5', 'Enter a duration such as 1:30, 1.5 or 90m'],
  ['1:75', 'Minutes must be between 0 and 59'],
  ['0', 'Enter at least one minute'],
  ['0.001', 'Enter at least one minute'],
  ['-1', 'A duration cannot be negative'],
  ['25', 'One entry cannot be over 24 hours'],
])('%s is refused as a time entry, with the cause', (input, expectedMessage) => {
  expect(getEntryErrorMessage(input)).toBe(expectedMessage);
});

test('three entries of 0:20 total 1:00', () => {
  expect(formatHours(sumHours([0.333, 0.333, 0.333]))).toBe('1:00');
});

test('a formatted duration parses to the same minutes', () => {
  fc.assert(
    fc.property(fc.nat(6_000_000), (minutes) => {
      expect(parseDurationMinutes(formatHours(toHours(minutes)))).toEqual({ isValid: true, value: minutes });
    }),
  );
});
