import { listCounterDeltas } from '@throughline/domain/counters';
import { sumHours } from '@throughline/domain/durations';
import {
  type AnyEntity,
  type EntityName,
  type FieldValues,
  getEntityDefinition,
  getInheritedValues,
  listReferencedIds,
} from '@throughline/domain/entities';
import { applyFieldPaths, getFieldChanges, readFieldPath } from '@throughline/domain/fieldPaths';
import { calculateProgress } from '@throughline/domain/initiatives';
import { getLikes } from '@throughline/domain/posts';
import { mapValues } from 'es-toolkit';
import type { Command } from './commands';
import { getWriteRules } from './rules';
import type { TableDraft } from './TableDraft';

function addCounterAmounts(record: FieldValues, amounts: Record<string, number>): FieldValues {
  // Summing in minutes is exact for durations and for counts.
  const counters = mapValues(amounts, (amount, field) => sumHours([record[field] as number, amount]));
  if (!('progress' in record) || counters.task_count === undefined) return counters;
  return { ...counters, progress: calculateProgress(counters.done_task_count ?? 0, counters.task_count) };
}

function writeRecord(
  draft: TableDraft,
  command: Command,
  previous: AnyEntity | null,
  record: AnyEntity | null,
): void {
  const { entityName, recordId } = command;
  const { deriveFields, applyEffects } = getWriteRules(entityName);
  const current = record && {
    ...record,
    updated_at: command.updatedAt,
    ...deriveFields?.(draft, { command, previous, record }),
  };
  if (current) draft.setRecord(entityName, current as never);
  else draft.deleteRecord(entityName, recordId);
  for (const delta of listCounterDeltas(entityName, previous, current)) {
    draft.updateRecord<EntityName>(delta.entityName, delta.id, (target) =>
      addCounterAmounts(target, delta.amounts),
    );
  }
  applyEffects?.(draft, { command, previous, current, record: (current ?? previous) as AnyEntity });
}

function buildNewRecord(
  { tables }: TableDraft,
  { entityName, recordId, values, orgId, memberId, updatedAt }: Command,
): AnyEntity {
  const record = {
    ...getEntityDefinition(entityName).getDefaults(memberId),
    id: recordId,
    org_id: orgId,
    version: 1,
    created_at: updatedAt,
    updated_at: updatedAt,
  };
  for (const {
    reference,
    ids: [targetId = ''],
  } of listReferencedIds(entityName, values)) {
    Object.assign(record, getInheritedValues(reference, tables[reference.entityName][targetId] ?? {}));
  }
  return applyFieldPaths(record, getFieldChanges(entityName, values));
}

/** Applies the expected effect of a queued write. Applying it to tables that already contain that effect changes nothing. */
export function applyCommand(draft: TableDraft, command: Command): void {
  const { kind, entityName, recordId, itemId, values, memberId } = command;
  const previous: AnyEntity | undefined = draft.tables[entityName][recordId];
  if (kind === 'mark_all_read') {
    for (const notification of Object.values(draft.tables.notification)) {
      if (!notification.read && notification.created_at <= command.updatedAt)
        draft.setRecord('notification', { ...notification, read: true });
    }
  }
  if (!previous)
    return kind === 'create' ? writeRecord(draft, command, null, buildNewRecord(draft, command)) : undefined;

  const writeChanges = (changes: FieldValues): void =>
    writeRecord(draft, command, previous, applyFieldPaths(previous, changes));
  const itemPath = `checklist.${itemId}`;
  switch (kind) {
    case 'update':
      return writeChanges(getFieldChanges(entityName, values));
    case 'delete':
      return writeRecord(draft, command, previous, null);
    case 'add_checklist_item':
      return writeChanges({ [itemPath]: { id: itemId, done: false, ...values } });
    case 'update_checklist_item': {
      const item = readFieldPath(previous, itemPath);
      return writeChanges({ [itemPath]: item && { ...item, ...values } });
    }
    case 'remove_checklist_item':
      return writeChanges({ [itemPath]: null });
    case 'like':
    case 'unlike':
      return draft.updateRecord('post', recordId, (post) => getLikes(post, memberId, kind === 'like'));
  }
}
