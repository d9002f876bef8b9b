import { type EntityName, type FieldValues, getEntityDefinition } from '@throughline/domain/entities';
import { type RawBuilder, sql } from 'kysely';
import type { TenantContext } from '../services';

// Lock order: organisation, idempotency key, aggregate root, then a member's timesheet.

/** The first of these fields that a record sets identifies its aggregate root. All are immutable. */
const ROOT_FIELDS = ['initiative_id', 'member_id', 'target_id', 'id'];

function createLockCall(rootId: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`pg_advisory_xact_lock(hashtextextended(current_setting('app.org_id') || ${rootId}::text, 0))`;
}

/** Makes the transaction's later statements wait until it holds the lock of one aggregate root, such as an initiative. */
export function lockAggregate({ db, sendStatement }: TenantContext, rootId: string): void {
  sendStatement(sql`select ${createLockCall(sql.val(rootId))}`.compile(db));
}

export function lockAggregateOfStoredRecord(
  { db, sendStatement }: TenantContext,
  entityName: EntityName,
  id: string,
): void {
  const { schema, table } = getEntityDefinition(entityName);
  const rootColumns = ROOT_FIELDS.filter((field) => field in schema.shape).map((field) => sql.ref(field));
  const lockCall = createLockCall(sql`coalesce(${sql.join(rootColumns)})`);
  sendStatement(sql`select ${lockCall} from ${sql.table(table)} where id = ${id}`.compile(db));
}

export function getAggregateRootId(record: FieldValues): string {
  return ROOT_FIELDS.map((field) => record[field]).find(Boolean) as string;
}
