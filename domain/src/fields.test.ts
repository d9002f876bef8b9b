import { expect, test } from 'vitest';
import { bodySchema, dateSchema, emailSchema, nameSchema, timestampSchema } from './fields';

test('a name is trimmed, required and counted in code points', () => {
  expect(nameSchema.parse(` ${'😀'.repeat(120)} `)).toBe('😀'.repeat(120));
  expect(nameSchema.safeParse('x'.repeat(121)).error.issues[0].message).toBe('Use at most 120 characters');
  expect(nameSchema.safeParse(' \n').error.issues[0].message).toBe('This is required');
});

test('a post has 1 to 4,000 characters', () => {
  expect([0, 1, 4000, 4001].map((length) => bodySchema.safeParse('x'.repeat(length)).success)).toEqual([
    false,
    true,
    true,
    false,
  ]);
});

test('a date must exist', () => {
  expect(['2028-02-29', '2027-02-29', '2027-3-1'].map((date) => dateSchema.safeParse(date).success)).toEqual([
    true,
    false,
    false,
  ]);
});

test('e-mail addresses and timestamps are normalised', () => {
  expect(emailSchema.parse(' First.Last@Example.TEST ')).toBe('first.last@example.test');
  expect(timestampSchema.parse('2027-01-07T10:00:00+02:00')).toBe('2027-01-07T08:00:00.000Z');
  expect(timestampSchema.safeParse('yesterday').success).toBe(false);
});
