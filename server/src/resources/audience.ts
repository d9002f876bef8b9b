import {
  type AnyEntity,
  type Entity,
  type EntityName,
  getEntityDefinition,
} from '@throughline/domain/entities';
import { compact, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import type { TenantContext } from '../services';
import type { Condition } from './resource';

/** Returns the condition on the rows of an entity's table that the actor may read. A job reads every row. */
export function createAudienceCondition({ actor }: TenantContext, entityName: EntityName): Condition {
  const { audience, table } = getEntityDefinition(entityName);
  const memberId = sql.ref(`${table}.member_id`);
  if (actor && audience === 'own_member') return sql`${memberId} = ${actor.id}`;
  if (!actor || actor.role === 'admin' || audience === 'organisation') return sql`true`;
  if (audience === 'admins') return sql`false`;
  return sql`(${memberId} is null or ${memberId} = ${actor.id}
    or ${sql.ref(`${table}.initiative_id`)} in (select id from initiatives where owner_id = ${actor.id}))`;
}

/** Returns a function from a record to the ids of its readers, or to undefined where every member may read it. */
async function createReaderResolver(
  { db }: TenantContext,
  entityName: EntityName,
  records: AnyEntity[],
): Promise<(record: AnyEntity) => string[] | undefined> {
  const { audience } = getEntityDefinition(entityName);
  if (audience === 'organisation') return () => undefined;
  if (audience === 'own_member') return (record) => [record.member_id as string];

  const admins = await db.selectFrom('members').select('id').where('role', '=', sql.lit('admin')).execute();
  const adminIds = admins.map(({ id }) => id);
  if (audience === 'admins') return () => adminIds;

  const initiativeIds = uniq(records.map((record) => record.initiative_id));
  const initiatives = await db
    .selectFrom('initiatives')
    .select(['id', 'owner_id'])
    .where(sql<boolean>`id = any(${initiativeIds})`)
    .execute();
  const ownerIds = new Map<unknown, string>(initiatives.map(({ id, owner_id: ownerId }) => [id, ownerId]));
  return (record) =>
    uniq(compact([...adminIds, record.member_id as string, ownerIds.get(record.initiative_id)]));
}

/** Queues a `changed` or `deleted` event per record, for the members who may read it. */
export async function emitRecordEvents<Name extends EntityName>(
  context: TenantContext,
  entityName: Name,
  change: 'changed' | 'deleted',
  entities: readonly Entity<Name>[],
): Promise<void> {
  if (entities.length === 0) return;
  const records = entities as unknown as AnyEntity[];
  const getReaderIds = await createReaderResolver(context, entityName, records);
  const name: EntityName = entityName;
  for (const record of records) {
    context.events.addEvent(
      change === 'changed'
        ? { name: `${name}.changed`, payload: record }
        : { name: `${name}.deleted`, payload: { id: record.id } },
      getReaderIds(record),
    );
  }
}
