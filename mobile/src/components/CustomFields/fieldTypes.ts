import type { CustomField } from '@throughline/domain/entities';
import type { IconName } from '../../theme/appearances';
import type { Option } from '../../utils/options';

export const FIELD_TYPE_LABELS: Record<CustomField['type'], string> = {
  text: 'Text',
  number: 'Number',
  date: 'Date',
  choice: 'Choice',
};

export const FIELD_TYPE_ICONS: Record<CustomField['type'], IconName> = {
  text: 'text-short',
  number: 'pound',
  date: 'calendar-blank-outline',
  choice: 'tag-outline',
};

export function listChoiceOptions(field: CustomField): Option[] {
  return field.options.map((option) => ({ value: option, label: option }));
}

export const FIELD_ENTITY_LABELS: Record<CustomField['entity'], string> = {
  initiative: 'Initiatives',
  task: 'Tasks',
};
