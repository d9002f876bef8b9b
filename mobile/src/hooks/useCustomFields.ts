import type { CustomField } from '@throughline/domain/entities';
import { useEntities } from './useEntities';

/** The custom fields of an entity that are not archived. */
export function useCustomFields(entity: CustomField['entity']): CustomField[] {
  return useEntities('custom_field').filter((field) => field.entity === entity && !field.archived);
}
