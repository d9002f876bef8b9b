import type { Changes, ChecklistItem, CreateInput, EntityName } from '@throughline/domain/entities';
import type { CommandInput } from './createCommand';

type WriteOptions = Pick<CommandInput, 'attachment' | 'baseVersion' | 'isBackground'>;

/**
 * The writes that work offline. Each resolves when the write is stored and visible, before it is sent, and
 * rejects with the reason where it is invalid. A background write never rejects.
 */
export interface Writes {
  /** Returns the id of the new record. */
  createRecord<Name extends EntityName>(
    entityName: Name,
    values: CreateInput<Name>,
    options?: WriteOptions,
  ): Promise<string>;
  /** Pass only the changed fields, so that concurrent edits of other fields survive. */
  updateRecord<Name extends EntityName>(
    entityName: Name,
    id: string,
    changes: Changes<Name>,
    options?: WriteOptions,
  ): Promise<void>;
  deleteRecord(entityName: EntityName, id: string, options?: WriteOptions): Promise<void>;
  addChecklistItem(taskId: string, text: string): Promise<void>;
  updateChecklistItem(
    taskId: string,
    itemId: string,
    changes: Partial<Omit<ChecklistItem, 'id'>>,
    options?: WriteOptions,
  ): Promise<void>;
  removeChecklistItem(taskId: string, itemId: string): Promise<void>;
  setLike(postId: string, isLiked: boolean): Promise<void>;
  markAllRead(): Promise<void>;
}

export function createWrites(
  enqueueCommand: (input: CommandInput) => Promise<void>,
  generateId: () => string,
): Writes {
  const enqueueWrite = (input: CommandInput): Promise<void> =>
    enqueueCommand(input).catch((error: unknown) => {
      if (!input.isBackground) throw error;
    });
  return {
    async createRecord(entityName, { id = generateId(), ...values }, options) {
      await enqueueWrite({ ...options, kind: 'create', entityName, recordId: id, values });
      return id;
    },
    async updateRecord(entityName, recordId, values, options) {
      if (Object.keys(values).length > 0 || options?.attachment)
        await enqueueWrite({ ...options, kind: 'update', entityName, recordId, values });
    },
    deleteRecord: (entityName, recordId, options) =>
      enqueueWrite({ ...options, kind: 'delete', entityName, recordId }),
    addChecklistItem: (recordId, text) =>
      enqueueWrite({
        kind: 'add_checklist_item',
        entityName: 'task',
        recordId,
        itemId: generateId(),
        values: { text },
      }),
    updateChecklistItem: (recordId, itemId, values, options) =>
      enqueueWrite({
        ...options,
        kind: 'update_checklist_item',
        entityName: 'task',
        recordId,
        itemId,
        values,
      }),
    removeChecklistItem: (recordId, itemId) =>
      enqueueWrite({ kind: 'remove_checklist_item', entityName: 'task', recordId, itemId }),
    setLike: (recordId, isLiked) =>
      enqueueWrite({ kind: isLiked ? 'like' : 'unlike', entityName: 'post', recordId }),
    markAllRead: () => enqueueWrite({ kind: 'mark_all_read', entityName: 'notification', recordId: '' }),
  };
}
