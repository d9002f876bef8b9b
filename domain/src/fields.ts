import { z } from 'zod';
import { toHours, toMinutes } from './durations';
import { createValidationError } from './errors';
import { MAX_AMOUNT, MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from './limits';
import { countCodePoints } from './text';

// The messages in these schemas appear under form fields.

/** PostgreSQL text cannot hold NUL, and UTF-8 cannot encode a lone surrogate. */
function isStorableText(text: string): boolean {
  return !text.includes('\0') && !/[\ud800-\udfff]/u.test(text);
}

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string('Enter text')
    .trim()
    .refine(isStorableText, 'Remove the characters that cannot be saved')
    .refine((text) => countCodePoints(text) <= maxLength, `Use at most ${maxLength} characters`)
    .meta({ maxLength });
}

/** Hours, rounded to the nearest minute before the range checks that follow. */
export function createHoursSchema(): z.ZodNumber {
  return z.number('Enter a duration').overwrite((hours) => toHours(toMinutes(hours)));
}

export const idSchema = z.guid('Choose one').toLowerCase();
export const idListSchema = z
  .array(idSchema)
  .max(500, 'Choose at most 500')
  .overwrite((ids) => [...new Set(ids)].sort());
export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1, 'This is required');
export const longTextSchema = createTextSchema(MAX_TEXT_LENGTH);
export const bodySchema = longTextSchema.min(1, 'Write something first');
export const dateSchema = z.iso
  .date('Choose a valid date')
  .refine((date) => date >= '1900' && date < '2200', 'Choose a date between 1900 and 2199');
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine((timestamp) => timestamp >= '1900' && timestamp < '9999', 'Use a time between 1900 and 9998')
  .overwrite((timestamp) => new Date(timestamp).toISOString());
export const amountSchema = z
  .number('Enter a number')
  .refine((amount) => Math.abs(amount) <= MAX_AMOUNT, 'This number is too large');
export const emailSchema = z
  .string('Enter an e-mail address')
  .trim()
  .toLowerCase()
  .max(254, 'Use at most 254 characters')
  .regex(z.regexes.email, 'Enter a valid e-mail address');

/** Values keyed by custom field id. In a write, null removes a value and absent keys keep theirs. */
export const customValuesSchema = z.record(idSchema, z.union([longTextSchema, amountSchema]).nullable());
export type CustomValues = z.infer<typeof customValuesSchema>;

/** Parses `input`, or throws `validation_failed` with one message per field. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const fieldErrors = new Map<string, string>();
  for (const issue of result.error.issues) {
    const field = issue.path.join('.') || 'input';
    if (!fieldErrors.has(field)) fieldErrors.set(field, issue.message);
  }
  throw createValidationError(Object.fromEntries(fieldErrors));
}
