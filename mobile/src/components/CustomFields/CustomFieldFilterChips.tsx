import type { CustomField } from '@throughline/domain/entities';
import type { CustomValues } from '@throughline/domain/fields';
import { omit } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useCustomFields } from '../../hooks/useCustomFields';
import { FilterChip } from '../Common';
import { listChoiceOptions } from './fieldTypes';

interface CustomFieldFilterChipsProps {
  entity: CustomField['entity'];
  /** The selected option by field id. A cleared filter has no key. */
  filters: CustomValues;
  onChange(filters: CustomValues): void;
}

/** One chip per choice field, for a FilterBar. Apply `filters` with `matchesCustomFilters`. */
export function CustomFieldFilterChips({
  entity,
  filters,
  onChange,
}: CustomFieldFilterChipsProps): ReactNode {
  return useCustomFields(entity)
    .filter((field) => field.type === 'choice')
    .map((field) => (
      <FilterChip
        key={field.id}
        label={field.label}
        options={listChoiceOptions(field)}
        value={filters[field.id] as string | undefined}
        onChange={(option) =>
          onChange(option ? { ...filters, [field.id]: option } : omit(filters, [field.id]))
        }
      />
    ));
}
