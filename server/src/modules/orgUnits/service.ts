import { ENTITY_NAMES, getEntityDefinition } from '@throughline/domain/entities';
import { DomainError } from '@throughline/domain/errors';
import { assertValidParent } from '@throughline/domain/orgUnits';
import { sql } from 'kysely';
import { countRows, findRecords } from '../../resources/repository';
import type { Resource } from '../../resources/resource';
import type { TenantContext } from '../../services';

async function countReferringRecords(context: TenantContext, unitId: string): Promise<number> {
  let recordCount = 0;
  for (const entityName of ENTITY_NAMES) {
    for (const { field, entityName: targetName } of getEntityDefinition(entityName).references) {
      if (targetName === 'org_unit')
        recordCount += await countRows(context, entityName, sql<boolean>`${sql.ref(field)} = ${unitId}`);
    }
  }
  return recordCount;
}

export const orgUnitResource: Resource<'org_unit'> = {
  // Two concurrent moves could each pass the cycle check, and form a cycle together.
  lockMode: 'exclusive',
  async prepareWrite(context, { record, hasChanged }) {
    if (hasChanged('parent_id')) assertValidParent(await findRecords(context, 'org_unit', {}), record);
  },
  async beforeDelete(context, { id }) {
    const recordCount = await countReferringRecords(context, id);
    if (recordCount === 0) return;
    throw new DomainError('resource_in_use', `${recordCount} records refer to org_unit ${id}`, {
      record_count: recordCount,
    });
  },
};
