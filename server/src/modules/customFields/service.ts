import { assertValidFieldDefinition } from '@throughline/domain/customValues';
import type { CustomField } from '@throughline/domain/entities';
import { DomainError } from '@throughline/domain/errors';
import { difference } from 'es-toolkit';
import { sql } from 'kysely';
import { countRows, findRecords } from '../../resources/repository';
import type { Resource } from '../../resources/resource';
import type { TenantContext } from '../../services';

/** Refuses while a record has a value for `field`, or, given `removedOptions`, one of those values. */
async function assertUnused(
  context: TenantContext,
  field: CustomField,
  removedOptions?: string[],
): Promise<void> {
  const value = sql`custom ->> ${field.id}`;
  const recordCount = await countRows(
    context,
    field.entity,
    removedOptions ? sql<boolean>`${value} = any(${removedOptions})` : sql<boolean>`${value} is not null`,
  );
  if (recordCount === 0) return;
  const usage = removedOptions ? `one of the options ${JSON.stringify(removedOptions)}` : 'a value';
  throw new DomainError(
    'resource_in_use',
    `${recordCount} ${field.entity} records have ${usage} for custom_field ${field.id}`,
    { record_count: recordCount, removed_options: removedOptions },
  );
}

export const customFieldResource: Resource<'custom_field'> = {
  lockMode: 'exclusive',
  async prepareWrite(context, { previous, record, hasChanged }) {
    const options = record.type === 'choice' ? record.options : [];
    const removedOptions = difference(previous?.options ?? [], options);
    if (previous && hasChanged('type')) await assertUnused(context, record);
    else if (removedOptions.length > 0) await assertUnused(context, record, removedOptions);
    assertValidFieldDefinition(await findRecords(context, 'custom_field', { entity: record.entity }), record);
    return { options };
  },
  beforeDelete: assertUnused,
};
