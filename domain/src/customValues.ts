import { z } from 'zod';
import type { CustomField } from './entities';
import { createNotFoundError, createValidationError, DomainError } from './errors';
import { amountSchema, type CustomValues, dateSchema, longTextSchema } from './fields';
import { toMatchKey } from './imports';
import { assertWithinLimit } from './limits';

function createCustomValueSchema(field: Pick<CustomField, 'type' | 'options'>): z.ZodType<string | number> {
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

/** Compares labels as an import does, which matches columns by label. */
function assertUniqueLabel(otherFields: readonly CustomField[], label: string): void {
  const duplicate = otherFields.find((field) => toMatchKey(field.label) === toMatchKey(label));
  if (!duplicate) return;
  throw new DomainError('already_exists', `label "${label}" matches that of custom_field ${duplicate.id}`, {
    entity_type: 'custom_field',
    field_errors: { label: 'Another field has this label' },
  });
}

/** Checks a new or edited definition against those of the stored `fields` that are not archived. */
export function assertValidFieldDefinition(fields: readonly CustomField[], field: CustomField): void {
  if (!field.archived) {
    const otherFields = fields.filter(
      ({ id, entity, archived }) => id !== field.id && entity === field.entity && !archived,
    );
    assertWithinLimit('custom_fields_per_entity', otherFields.length + 1);
    assertUniqueLabel(otherFields, field.label);
  }
  if (field.type !== 'choice') return;

  if (field.options.length === 0) throw createValidationError({ options: 'Add at least one option' });
  const keys = field.options.map((option) => option.normalize().toLowerCase());
  const duplicateIndex = keys.findIndex((key, index) => keys.indexOf(key) < index);
  if (duplicateIndex >= 0)
    throw createValidationError({ [`options.${duplicateIndex}`]: 'This option is already in the list' });
}
