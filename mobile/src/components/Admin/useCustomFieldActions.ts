import type { CustomField } from '@throughline/domain/entities';
import { DomainError } from '@throughline/domain/errors';
import { formatCount } from '@throughline/domain/format';
import { ENTITY_LABELS } from '@throughline/domain/labels';
import { useConfirm } from '../../hooks/useConfirm';
import { mapToFieldErrors } from '../Account/fieldErrors';
import { useAdminWrites } from './useAdminWrites';

const throwRestoreError = mapToFieldErrors({
  already_exists: { label: 'Another field has this label. Rename one of them first.' },
});

/** Returns the records that a `resource_in_use` error counts, such as "3 tasks". Rethrows any other error. */
export function describeFieldUsage(error: unknown, entity: CustomField['entity']): string {
  if (!(error instanceof DomainError) || error.code !== 'resource_in_use') throw error;
  return formatCount(Number(error.details.record_count), ENTITY_LABELS[entity]);
}

interface CustomFieldActions {
  setArchived(field: CustomField, archived: boolean): Promise<unknown>;
  /** Offers to archive a field that has values. Resolves to whether the field was deleted or archived. */
  deleteField(field: CustomField): Promise<boolean>;
}

export function useCustomFieldActions(): CustomFieldActions {
  const writes = useAdminWrites();
  const confirmAction = useConfirm();

  function setArchived(field: CustomField, archived: boolean): Promise<unknown> {
    return writes.updateRecord('custom_field', field.id, { archived }).catch(throwRestoreError);
  }

  async function offerArchiving(field: CustomField, error: unknown): Promise<boolean> {
    if (field.archived) throw error;
    const isConfirmed = await confirmAction({
      title: 'Archive it instead?',
      message: `“${field.label}” is filled in on ${describeFieldUsage(error, field.entity)}, so it cannot be deleted. Archiving hides it and keeps the values.`,
      confirmLabel: 'Archive',
    });
    if (isConfirmed) await setArchived(field, true);
    return isConfirmed;
  }

  async function deleteField(field: CustomField): Promise<boolean> {
    const isConfirmed = await confirmAction({
      title: 'Delete this field?',
      message: `“${field.label}” will be removed for everyone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    return writes.deleteRecord('custom_field', field.id).then(
      () => true,
      (error: unknown) => offerArchiving(field, error),
    );
  }

  return { setArchived, deleteField };
}
