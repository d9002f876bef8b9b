import type { CustomField } from '@throughline/domain/entities';
import type { CustomValues } from '@throughline/domain/fields';
import type { ReactNode } from 'react';

export function CustomFieldFilterChips(_props: {
  entity: CustomField['entity'];
  filters: CustomValues;
  onChange(filters: CustomValues): void;
}): ReactNode {
  return null; // UNBUILT
}
