import { type CreateInput, type CustomField, customFieldDefinition } from '@throughline/domain/entities';
import { createValidationError } from '@throughline/domain/errors';
import { difference, dropRightWhile } from 'es-toolkit';
import { z } from 'zod';
import { useZodForm, type ZodForm } from '../../hooks/useZodForm';
import { useAdminWrites } from './useAdminWrites';
import { describeFieldUsage } from './useCustomFieldActions';

type FormValues = CreateInput<'custom_field'>;

// Only trailing blank options are dropped, so the index in an error still identifies its input.
const formSchema = z.preprocess(
  ({ options = [], ...values }: FormValues) => ({
    ...values,
    options: values.type === 'choice' ? dropRightWhile(options, (option) => option.trim() === '') : [],
  }),
  customFieldDefinition.createSchema as z.ZodType<FormValues>,
);

export function useCustomFieldForm(field: CustomField | undefined): ZodForm<FormValues> {
  const writes = useAdminWrites();
  return useZodForm({
    schema: formSchema,
    defaultValues: {
      entity: field?.entity ?? 'initiative',
      label: field?.label ?? '',
      type: field?.type ?? 'text',
      options: field?.type === 'choice' ? field.options : [''],
    },
    async onSubmit(values, changes) {
      if (!field) return writes.createRecord('custom_field', values);
      return writes.updateRecord('custom_field', field.id, changes).catch((error: unknown) => {
        const usage = describeFieldUsage(error, field.entity);
        const removedOptions = difference(field.options, values.options ?? []).map((option) => `“${option}”`);
        throw createValidationError(
          changes.type
            ? { type: `This field is filled in on ${usage}, so its type cannot change` }
            : {
                options: `${removedOptions.join(' or ')} is chosen on ${usage}, so it cannot be removed or renamed`,
              },
        );
      });
    },
  });
}
