import {
  type AnyEntity,
  type EntityName,
  type FieldValues,
  getEntityDefinition,
  getInitiativeId,
  getRecordTitle,
} from '@throughline/domain/entities';
import { listFieldPaths, readFieldPath } from '@throughline/domain/fieldPaths';
import { chunk, isEqual, pick, union } from 'es-toolkit';
import type { MemberContext } from '../services';
import { INSERT_BATCH_SIZE, insertRows } from './repository';
import type { CompletedWrite } from './resource';

/** A create is compared with the entity's defaults, and so is a delete. */
function listChanges(
  context: MemberContext,
  entityName: EntityName,
  { previous, current }: CompletedWrite<AnyEntity>,
): FieldValues {
  const { updateSchema, getDefaults } = getEntityDefinition(entityName);
  const fields = [...Object.keys(updateSchema.shape), 'checklist'];
  const [oldValues = {}, newValues = {}] = [previous, current].map((record) =>
    pick(record ?? getDefaults(context.actor.id), fields),
  );
  const changes = union(listFieldPaths(oldValues), listFieldPaths(newValues))
    .map(
      (path) => [path, { old: readFieldPath(oldValues, path), new: readFieldPath(newValues, path) }] as const,
    )
    .filter(([, change]) => !isEqual(change.old, change.new));
  return Object.fromEntries(changes);
}

/** Stores one activity event per write that changed a field that users edit. */
export function recordActivity(
  context: MemberContext,
  entityName: EntityName,
  writes: readonly CompletedWrite<AnyEntity>[],
): void {
  const { historyTitleField } = getEntityDefinition(entityName);
  if (!historyTitleField) return;
  const now = context.services.clock.now().toISOString();
  const rows = writes.flatMap((write) => {
    const { previous, current, record } = write;
    const changes = listChanges(context, entityName, write);
    if (previous && current && Object.keys(changes).length === 0) return [];
    return {
      org_id: context.organisation.id,
      created_at: now,
      updated_at: now,
      actor_id: context.actor.id,
      entity_type: entityName,
      entity_id: record.id,
      entity_title: getRecordTitle(entityName, record),
      action: previous ? (current ? 'update' : 'delete') : 'create',
      changes: JSON.stringify(changes),
      initiative_id: getInitiativeId(entityName, record),
      task_id: (entityName === 'task' ? record.id : (record.task_id ?? null)) as string | null,
      member_id: (record.member_id ?? null) as string | null,
    };
  });
  for (const batch of chunk(rows, INSERT_BATCH_SIZE)) {
    context.sendStatement(context.db.insertInto('activity_events').values(batch).compile());
  }
}

/** Tells each member in `fieldsByMember` that the actor replaced values that they wrote. */
export async function createOverwriteNotices(
  context: MemberContext,
  entityName: EntityName,
  record: AnyEntity,
  fieldsByMember: Map<string, string[]>,
): Promise<void> {
  const notices = await insertRows(
    context,
    'overwrite_notice',
    [...fieldsByMember].map(([memberId, fields]) => ({
      member_id: memberId,
      entity_type: entityName,
      entity_id: record.id,
      entity_title: getRecordTitle(entityName, record),
      overwritten_fields: fields,
      overwritten_by: context.actor.id,
    })),
  );
  for (const notice of notices)
    context.events.addEvent({ name: 'write.overwritten', payload: notice }, [notice.member_id]);
}
