import { expect, test } from 'vitest';
import { newPasswordSchema, signInSchema } from './accounts';

test.each([
  [9, false],
  [10, true],
  [128, true],
  [129, false],
])('a password of %i code points is valid: %s', (length, isValid) => {
  expect(newPasswordSchema.safeParse('🔑'.repeat(length)).success).toBe(isValid);
});

test('sign-in normalises the address and leaves the password as typed', () => {
  expect(signInSchema.parse({ email: ' Ann@Example.COM ', password: ' Secret ' })).toEqual({
    email: 'ann@example.com',
    password: ' Secret ',
  });
});
