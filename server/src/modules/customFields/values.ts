import { assertValidCustomValues } from '@throughline/domain/customValues';
import type { CustomField } from '@throughline/domain/entities';
import type { CustomValues } from '@throughline/domain/fields';
import { findRecords } from '../../resources/repository';
import type { PendingWrite } from '../../resources/resource';
import type { TenantContext } from '../../services';

export async function validateCustomValues(
  context: TenantContext,
  entity: CustomField['entity'],
  write: PendingWrite<{ custom: CustomValues }>,
): Promise<void> {
  if (!write.hasChanged('custom') || Object.keys(write.record.custom).length === 0) return;
  assertValidCustomValues(
    await findRecords(context, 'custom_field', { entity }),
    write.record.custom,
    write.previous?.custom,
  );
}
