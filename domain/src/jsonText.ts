import { z } from 'zod';

/** Parses a query parameter or multipart field that holds JSON. */
export function createJsonTextSchema<Value>(schema: z.ZodType<Value>): z.ZodType<Value, string> {
  return z
    .string()
    .transform((text, context): unknown => {
      try {
        return JSON.parse(text);
      } catch {
        context.addIssue('Enter valid JSON');
        return z.NEVER;
      }
    })
    .pipe(schema);
}
