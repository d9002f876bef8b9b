import { z } from 'zod';
import type { CustomField } from './entities';
import { createNotFoundError, createValidationError } from './errors';
import { amountSchema, type CustomValues, dateSchema, longTextSchema } from './fields';

export function createCustomValueSchema(
  field: Pick<CustomField, 'type' | 'options'>,
): z.ZodType<string | number> {
  if (field.type === 'choice') return z.enum(field.options, 'Choose one of the options');
  return { text: longTextSchema, number: amountSchema, date: dateSchema }[field.type];
}

/** Checks only the values that differ from `previousValues`, so a record with an archived field stays editable. */
export function assertValidCustomValues(
  fields: readonly CustomField[],
  values: CustomValues,
  previousValues: CustomValues = {},
): void {
  for (const [fieldId, value] of Object.entries(values)) {
    if (value === previousValues[fieldId]) continue;
    const field = fields.find(({ id }) => id === fieldId);
    if (!field) throw createNotFoundError('custom_field', fieldId);
    const [issue] = createCustomValueSchema(field).safeParse(value).error?.issues ?? [];
    if (issue) throw createValidationError({ [`custom.${fieldId}`]: issue.message });
  }
}

/** A filter on a field that is not among `fields`, such as an archived one, is ignored. */
export function matchesCustomFilters(
  fields: readonly CustomField[],
  values: CustomValues,
  filters: CustomValues,
): boolean {
  return fields.every(({ id }) => !filters[id] || values[id] === filters[id]);
}
