import { difference, union } from 'es-toolkit';
import { useState } from 'react';

/** Each selected task becomes one queued write. */
export const MAX_SELECTION_SIZE = 50;

interface CardSelection {
  /** Null outside selection mode. */
  selectedIds: readonly string[] | null;
  /** Enters selection mode. Deselects `taskIds` if all are selected, and otherwise selects them up to the limit. */
  toggleTasks(taskIds: readonly string[]): void;
  endSelection(): void;
}

function toggleIds(selectedIds: readonly string[], taskIds: readonly string[]): string[] {
  const extendedIds = union(selectedIds, taskIds).slice(0, MAX_SELECTION_SIZE);
  return extendedIds.length > selectedIds.length ? extendedIds : difference(selectedIds, taskIds);
}

export function useCardSelection(): CardSelection {
  const [selectedIds, setSelectedIds] = useState<readonly string[] | null>(null);
  return {
    selectedIds,
    toggleTasks: (taskIds) => setSelectedIds((currentIds) => toggleIds(currentIds ?? [], taskIds)),
    endSelection: () => setSelectedIds(null),
  };
}
