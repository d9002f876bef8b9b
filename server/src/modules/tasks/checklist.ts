import { randomUUID } from 'node:crypto';
import type { WriteMetadata } from '@throughline/domain/conflicts';
import type { ChecklistItem, Task } from '@throughline/domain/entities';
import { createNotFoundError, DomainError } from '@throughline/domain/errors';
import { lockRecord, updateFieldPaths } from '../../resources/service';
import type { MemberContext } from '../../services';

type NewChecklistItem = Partial<ChecklistItem> & Pick<ChecklistItem, 'text'>;

export function createChecklistItem({
  id = randomUUID(),
  text,
  done = false,
}: NewChecklistItem): ChecklistItem {
  return { id, text, done };
}

export async function addChecklistItem(
  context: MemberContext,
  taskId: string,
  input: NewChecklistItem & WriteMetadata,
): Promise<Task | DomainError> {
  const lockedTask = await lockRecord(context, 'task', taskId);
  const item = createChecklistItem(input);
  if (lockedTask.record.checklist.some(({ id }) => id === item.id)) {
    throw new DomainError('already_exists', `checklist item ${item.id} exists`);
  }
  return updateFieldPaths(context, lockedTask, { [`checklist.${item.id}`]: item }, { ...input });
}

/** Null `changes` remove the item. */
export async function updateChecklistItem(
  context: MemberContext,
  taskId: string,
  itemId: string,
  changes: (Partial<ChecklistItem> & WriteMetadata) | null,
): Promise<Task | DomainError> {
  const lockedTask = await lockRecord(context, 'task', taskId);
  const item = lockedTask.record.checklist.find(({ id }) => id === itemId);
  if (!item) throw createNotFoundError('checklist_item', itemId);
  const newItem = changes && createChecklistItem({ ...item, ...changes });
  return updateFieldPaths(context, lockedTask, { [`checklist.${itemId}`]: newItem }, { ...changes });
}
