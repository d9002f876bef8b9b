import type { CustomField } from '@throughline/domain/entities';
import type { ReactNode } from 'react';
import { type Control, type FieldValues, useController } from 'react-hook-form';
import { useCustomFields } from '../../hooks/useCustomFields';
import { Input } from '../Common';
import { AmountField, DateField, FieldFrame, SelectField } from '../Form';
import { listChoiceOptions } from './fieldTypes';

interface CustomFieldInputProps<Values extends FieldValues> {
  control: Control<Values>;
  field: CustomField;
  /** For the only input of a sheet whose title names the field. */
  isStandalone?: boolean;
}

/** Edits the form value `custom.<field id>`, which is null while the input is empty. */
export function CustomFieldInput<Values extends FieldValues>({
  control,
  field,
  isStandalone,
}: CustomFieldInputProps<Values>): ReactNode {
  const props = {
    control: control as unknown as Control,
    name: `custom.${field.id}`,
    label: field.label,
    isLabelHidden: isStandalone,
  };
  // A record has no key for an unset value. This default keeps the form valid and pristine in that case.
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: props.control, name: props.name, defaultValue: null });

  if (field.type === 'number') return <AmountField {...props} autoFocus={isStandalone} />;
  if (field.type === 'date') return <DateField {...props} isClearable />;
  if (field.type === 'choice')
    return <SelectField {...props} options={listChoiceOptions(field)} emptyLabel="Not set" />;
  return (
    <FieldFrame label={field.label} isLabelHidden={isStandalone} errorMessage={error?.message}>
      <Input
        ref={ref}
        label={field.label}
        value={value ?? ''}
        onChangeText={(text) => onChange(text.trim() ? text : null)}
        onBlur={onBlur}
        hasError={Boolean(error)}
        autoFocus={isStandalone}
      />
    </FieldFrame>
  );
}

export function CustomFieldInputs<Values extends FieldValues>({
  control,
  entity,
}: {
  control: Control<Values>;
  entity: CustomField['entity'];
}): ReactNode {
  return useCustomFields(entity).map((field) => (
    <CustomFieldInput key={field.id} control={control} field={field} />
  ));
}
