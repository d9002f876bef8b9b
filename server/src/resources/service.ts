import { randomUUID } from 'node:crypto';
import {
  CREATE_PATH,
  type FieldWrite,
  type FieldWrites,
  resolveFieldConflicts,
  type WriteMetadata,
} from '@throughline/domain/conflicts';
import { listCounterDeltas } from '@throughline/domain/counters';
import {
  type AnyEntity,
  type Changes,
  type CreateInput,
  type Entity,
  type EntityName,
  type FieldValues,
  getEntityDefinition,
  getInheritedValues,
  getInitiativeId,
  listReferencedIds,
  type WriteAction,
} from '@throughline/domain/entities';
import { createNotFoundError, DomainError } from '@throughline/domain/errors';
import { applyFieldPaths, getFieldChanges } from '@throughline/domain/fieldPaths';
import { assertCanWrite } from '@throughline/domain/permissions';
import { isEqual, pickBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { MemberContext } from '../services';
import { getUntypedDatabase, toColumnEntry, toEntities } from './columns';
import { createOverwriteNotices, recordActivity } from './history';
import { getAggregateRootId, lockAggregate, lockAggregateOfStoredRecord } from './locks';
import { assertReferencesExist, releaseReferences } from './references';
import { deleteRows, insertRows, selectRecords, updateRows } from './repository';
import { type CompletedWrite, getResource } from './resource';

/** The body of a create or PATCH. */
type WriteInput = WriteMetadata & FieldValues;

interface LockedRecord<Name extends EntityName> {
  entityName: Name;
  record: Entity<Name>;
  fieldWrites: FieldWrites;
  initiativeOwnerId: string | null;
}

export async function assertWritePermitted(
  context: MemberContext,
  entityName: EntityName,
  action: WriteAction,
  record: FieldValues,
): Promise<void> {
  const { actor, db } = context;
  // Ownership gives rights to leaders only.
  const initiativeId = actor.role === 'leader' && getInitiativeId(entityName, record);
  const initiative = initiativeId
    ? await db.selectFrom('initiatives').select('owner_id').where('id', '=', initiativeId).executeTakeFirst()
    : undefined;
  assertCanWrite(entityName, { actor, action, record, initiativeOwnerId: initiative?.owner_id ?? null });
}

/** Locks the record's aggregate and loads the record. */
export async function lockRecord<Name extends EntityName>(
  context: MemberContext,
  entityName: Name,
  id: string,
): Promise<LockedRecord<Name>> {
  lockAggregateOfStoredRecord(context, entityName, id);
  const { schema, table } = getEntityDefinition(entityName);
  const ownerId =
    'initiative_id' in schema.shape
      ? sql`(select owner_id from initiatives where id = ${sql.ref(`${table}.initiative_id`)})`
      : sql.raw(entityName === 'initiative' ? 'owner_id' : 'null');
  const { fieldWrites, initiativeOwnerId, ...row } = await selectRecords(
    context,
    entityName,
    sql<boolean>`id = ${id}`,
  )
    .select([sql.ref('field_writes').as('fieldWrites'), ownerId.as('initiativeOwnerId')])
    .executeTakeFirstOrThrow(() => createNotFoundError(entityName, id));
  const [record] = await toEntities(context, entityName, [row]);
  return { entityName, record, fieldWrites, initiativeOwnerId } as LockedRecord<Name>;
}

/** `updatedAt` is clamped to the current time, which is never earlier than the record's last change. */
export function createFieldWrite(
  context: MemberContext,
  previous: AnyEntity | null,
  updatedAt: string | undefined,
): FieldWrite {
  const now = Math.max(
    context.services.clock.now().getTime(),
    previous ? Date.parse(previous.updated_at) : 0,
  );
  return {
    timestamp: updatedAt ? Math.min(Date.parse(updatedAt), now) : now,
    member_id: context.actor.id,
    version: (previous?.version ?? 0) + 1,
  };
}

export function describeWrite(
  previous: AnyEntity | null,
  current: AnyEntity | null,
): CompletedWrite<AnyEntity> {
  return {
    previous,
    current,
    record: (current ?? previous) as AnyEntity,
    hasChanged: (field) => !previous || !current || !isEqual(previous[field], current[field]),
  };
}

async function completeWrite(
  context: MemberContext,
  entityName: EntityName,
  write: CompletedWrite<AnyEntity>,
): Promise<void> {
  recordActivity(context, entityName, [write]);
  for (const { entityName: targetName, id, amounts } of listCounterDeltas(
    entityName,
    write.previous,
    write.current,
  )) {
    const increments = Object.entries(amounts)
      .map(toColumnEntry)
      .map(([column, amount]) => [column, sql`${sql.ref(column)} + ${amount}`]);
    await updateRows(context, targetName, sql<boolean>`id = ${id}`, Object.fromEntries(increments));
  }
  await getResource(context.services.resources, entityName).afterWrite?.(context, write);
}

/** An `afterWrite` hook may have changed the record again. */
function getLatestState<Name extends EntityName>(
  context: MemberContext,
  entityName: Name,
  id: string,
): Entity<Name> {
  return context.events.findPayload(`${entityName}.changed`, id) as Entity<Name>;
}

export function buildNewRecord(
  context: MemberContext,
  entityName: EntityName,
  input: FieldValues,
): AnyEntity {
  const now = context.services.clock.now().toISOString();
  const baseValues = {
    id: randomUUID() as string,
    org_id: context.organisation.id,
    version: 1,
    created_at: now,
    updated_at: now,
  };
  const defaults = getEntityDefinition(entityName).getDefaults(context.actor.id);
  return applyFieldPaths({ ...defaults, ...baseValues }, getFieldChanges(entityName, input));
}

export async function createRecord<Name extends EntityName>(
  context: MemberContext,
  entityName: Name,
  createInput: CreateInput<Name>,
): Promise<Entity<Name>> {
  const input = createInput as WriteInput;
  // Precedes the record's updated_at, so that a write stamped after updated_at never loses to the create.
  const write = createFieldWrite(context, null, input.updated_at);
  const record = buildNewRecord(context, entityName, input);
  const parent = listReferencedIds(entityName, input).find(({ reference }) => reference.inherit)?.reference;
  if (parent) {
    const { record: parentRecord } = await lockRecord(
      context,
      parent.entityName,
      input[parent.field] as string,
    );
    Object.assign(record, getInheritedValues(parent, parentRecord));
  } else {
    lockAggregate(context, getAggregateRootId(record));
  }
  await assertReferencesExist(context, entityName, parent ? { ...input, [parent.field]: null } : input);
  await assertWritePermitted(context, entityName, 'create', record);

  const { prepareWrite } = getResource(context.services.resources, entityName);
  const writtenAt = new Date(write.timestamp).toISOString();
  const serverValues = await prepareWrite?.(context, {
    ...describeWrite(null, record),
    input,
    writtenAt,
    conflictingFields: [],
  });
  const fieldWrites = { [CREATE_PATH]: write };
  const [current] = await insertRows<EntityName>(context, entityName, [
    { ...record, ...serverValues, field_writes: fieldWrites },
  ]);
  await completeWrite(context, entityName, describeWrite(null, current as AnyEntity));
  return getLatestState(context, entityName, record.id);
}

/**
 * Writes `changes`, keyed by field path, under last-write-wins. Returns the entity, or a `write_conflict`
 * error where some paths lost; the other paths are applied in both cases.
 */
export async function updateFieldPaths<Name extends EntityName>(
  context: MemberContext,
  { entityName, record: storedRecord, fieldWrites, initiativeOwnerId }: LockedRecord<Name>,
  changes: FieldValues,
  input: WriteInput,
): Promise<Entity<Name> | DomainError> {
  const previous = storedRecord as AnyEntity;
  assertCanWrite<EntityName>(entityName, {
    actor: context.actor,
    action: 'update',
    record: previous,
    initiativeOwnerId,
  });
  const write = createFieldWrite(context, previous, input.updated_at);
  const resolution = resolveFieldConflicts({
    record: previous,
    fieldWrites,
    changes,
    write,
    baseVersion: input.base_version,
  });
  const { acceptedChanges, conflictingFields } = resolution;
  await assertReferencesExist(context, entityName, acceptedChanges);

  const record = applyFieldPaths(previous, acceptedChanges);
  const { prepareWrite } = getResource(context.services.resources, entityName);
  const writtenAt = new Date(write.timestamp).toISOString();
  const serverValues = await prepareWrite?.(context, {
    ...describeWrite(previous, record),
    input,
    writtenAt,
    conflictingFields,
  });
  const changedValues = pickBy<FieldValues>(
    { ...record, ...serverValues },
    (value, field) => !isEqual(value, previous[field]),
  );
  const idCondition = sql<boolean>`id = ${previous.id}`;

  let entity = storedRecord;
  if (Object.keys(changedValues).length > 0) {
    const [current] = await updateRows<EntityName>(context, entityName, idCondition, {
      ...changedValues,
      field_writes: resolution.fieldWrites,
    });
    await completeWrite(context, entityName, describeWrite(previous, current as AnyEntity));
    await createOverwriteNotices(context, entityName, record, resolution.overwrittenFieldsByMember);
    entity = getLatestState(context, entityName, previous.id);
  } else {
    const { table } = getEntityDefinition(entityName);
    await getUntypedDatabase(context)
      .updateTable(table)
      .set({ field_writes: resolution.fieldWrites })
      .where(idCondition)
      .execute();
  }

  if (conflictingFields.length === 0) return entity;
  return new DomainError(
    'write_conflict',
    `a write later than updated_at ${input.updated_at} set ${conflictingFields.join(', ')}`,
    {
      current_entity: entity,
      conflicting_fields: conflictingFields,
    },
  );
}

export async function updateRecord<Name extends EntityName>(
  context: MemberContext,
  entityName: Name,
  id: string,
  input: Changes<Name>,
): Promise<Entity<Name> | DomainError> {
  return updateFieldPaths(
    context,
    await lockRecord(context, entityName, id),
    getFieldChanges(entityName, input),
    input,
  );
}

export async function deleteRecord(
  context: MemberContext,
  entityName: EntityName,
  id: string,
): Promise<void> {
  const { record, initiativeOwnerId } = await lockRecord(context, entityName, id);
  assertCanWrite(entityName, { actor: context.actor, action: 'delete', record, initiativeOwnerId });
  await getResource(context.services.resources, entityName).beforeDelete?.(context, record);
  await releaseReferences(context, entityName, record);
  await deleteRows(context, entityName, sql<boolean>`id = ${id}`);
  await completeWrite(context, entityName, describeWrite(record, null));
}
