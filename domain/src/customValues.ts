import { z } from 'zod';
import type { CustomField } from './entities';
import { createNotFoundError, createValidationError } from './errors';
import { amountSchema, type CustomValues, dateSchema, longTextSchema } from './fields';
import { assertWithinLimit } from './limits';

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

/** Checks a new or edited definition against the stored `fields`. Archived fields do not count towards the limit. */
export function assertValidFieldDefinition(
  fields: readonly Pick<CustomField, 'id' | 'entity' | 'archived'>[],
  field: Pick<CustomField, 'id' | 'entity' | 'archived' | 'type' | 'options'>,
): void {
  const activeFields = [field, ...fields.filter(({ id }) => id !== field.id)].filter(
    ({ entity, archived }) => entity === field.entity && !archived,
  );
  assertWithinLimit('custom_fields_per_entity', activeFields.length);
  if (field.type !== 'choice') return;

  if (field.options.length === 0) throw createValidationError({ options: 'Add at least one option' });
  const keys = field.options.map((option) => option.normalize().toLowerCase());
  const duplicateIndex = keys.findIndex((key, index) => keys.indexOf(key) < index);
  if (duplicateIndex >= 0)
    throw createValidationError({ [`options.${duplicateIndex}`]: 'This option is already in the list' });
}
