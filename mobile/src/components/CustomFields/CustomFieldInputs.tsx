import type { CustomField } from '@throughline/domain/entities';
import type { Control, FieldValues } from 'react-hook-form';
import type { ReactNode } from 'react';

export function CustomFieldInputs<Values extends FieldValues>(_props: {
  control: Control<Values>;
  entity: CustomField['entity'];
}): ReactNode {
  return null; // UNBUILT
}
