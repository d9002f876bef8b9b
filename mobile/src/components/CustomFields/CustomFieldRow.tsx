import type { CustomField } from '@throughline/domain/entities';
import { type CustomValues, customValuesSchema, dateSchema } from '@throughline/domain/fields';
import { formatDate, formatNumber } from '@throughline/domain/format';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { useAdapters, useCurrentDate } from '../../hooks/useSession';
import { useZodForm } from '../../hooks/useZodForm';
import { PropertyRow, SelectSheet, Sheet, Text } from '../Common';
import { FormSheet } from '../Form';
import { CustomFieldInput } from './CustomFieldInputs';
import { FIELD_TYPE_ICONS, listChoiceOptions } from './fieldTypes';

/** The row may truncate a longer value, so a read-only row opens it in a sheet. */
const MAX_INLINE_LENGTH = 50;

const valueFormSchema = z.object({ custom: customValuesSchema });

interface ValueSheetProps {
  field: CustomField;
  value: CustomValues[string];
  onChange(changes: CustomValues): Promise<unknown>;
  onClose(): void;
}

function ChoiceSheet({ field, value, onChange, onClose }: ValueSheetProps): ReactNode {
  return (
    <SelectSheet
      title={field.label}
      options={listChoiceOptions(field)}
      value={value as string | null}
      emptyLabel="Not set"
      onSelect={(option) => option !== value && onChange({ [field.id]: option })}
      onClose={onClose}
    />
  );
}

function InputSheet({ field, value, onChange, onClose }: ValueSheetProps): ReactNode {
  const form = useZodForm({
    schema: valueFormSchema,
    defaultValues: { custom: { [field.id]: value } },
    onSubmit: async (_values, changes) => changes.custom && onChange(changes.custom),
  });
  return (
    <FormSheet title={field.label} form={form} onClose={onClose}>
      <CustomFieldInput control={form.control} field={field} isStandalone />
    </FormSheet>
  );
}

/** An empty date needs no form around the picker, because there is nothing to clear. */
function EmptyDatePicker({ field, onChange, onClose }: ValueSheetProps): ReactNode {
  const { DatePicker } = useAdapters();
  const currentDate = useCurrentDate();
  return (
    <DatePicker
      title={field.label}
      value={currentDate}
      onSelect={(date) => onChange({ [field.id]: date })}
      onClose={onClose}
    />
  );
}

function formatCustomValue(field: CustomField, value: string | number): string {
  if (typeof value === 'number') return formatNumber(value, 6);
  return field.type === 'date' && dateSchema.safeParse(value).success ? formatDate(value) : value;
}

interface CustomFieldRowProps {
  field: CustomField;
  values: CustomValues;
  /** Receives only the edited key. Without it the row is read-only. */
  onChange?(changes: CustomValues): Promise<unknown>;
}

export function CustomFieldRow({ field, values, onChange }: CustomFieldRowProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const value = values[field.id] ?? null;
  const text = value === null ? 'Not set' : formatCustomValue(field, value);
  const ValueSheet = {
    text: InputSheet,
    number: InputSheet,
    choice: ChoiceSheet,
    date: value ? InputSheet : EmptyDatePicker,
  }[field.type];
  return (
    <>
      <PropertyRow
        icon={FIELD_TYPE_ICONS[field.type]}
        label={field.label}
        value={text}
        valueColor={value === null ? 'textMuted' : 'text'}
        onPress={onChange || text.length > MAX_INLINE_LENGTH ? () => setIsOpen(true) : undefined}
      />
      {isOpen && onChange && (
        <ValueSheet field={field} value={value} onChange={onChange} onClose={() => setIsOpen(false)} />
      )}
      {isOpen && !onChange && (
        <Sheet title={field.label} onClose={() => setIsOpen(false)}>
          <Text selectable>{text}</Text>
        </Sheet>
      )}
    </>
  );
}
