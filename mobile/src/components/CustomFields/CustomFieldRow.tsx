import type { CustomField } from '@throughline/domain/entities';
import type { CustomValues } from '@throughline/domain/fields';
import type { ReactNode } from 'react';

export function CustomFieldRow(_props: {
  field: CustomField;
  values: CustomValues;
  onChange?(changes: CustomValues): Promise<unknown>;
}): ReactNode {
  return null; // UNBUILT
}
