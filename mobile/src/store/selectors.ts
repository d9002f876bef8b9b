import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import type { Member } from '@throughline/domain/entities';
import { mapValues } from 'es-toolkit';
import { applyCommand } from '../sync/applyCommand';
import { TableDraft } from '../sync/TableDraft';
import type { RootState } from '.';
import type { Tables } from './tables';

const LAST_RESULT_ONLY = { memoize: lruMemoize, argsMemoize: lruMemoize };

/** The confirmed tables with the queued writes applied: what every screen shows. */
export const selectTables = createSelector(
  [
    (state: RootState) => state.entities,
    (state: RootState) => state.queue.pending,
    (state: RootState) => state.session.currentDate,
  ],
  ({ tables, deletedIds }, commands, currentDate): Tables => {
    const draft = new TableDraft(
      mapValues(tables, (table) => table.entities) as unknown as Tables,
      currentDate,
    );
    for (const command of commands) {
      if (!deletedIds[command.recordId]) applyCommand(draft, command);
    }
    return draft.tables;
  },
  LAST_RESULT_ONLY,
);

/** The ids of the records and checklist items that have a queued write. */
export const selectPendingIds = createSelector(
  [(state: RootState) => state.queue.pending],
  (commands): ReadonlySet<string | undefined> =>
    new Set(commands.flatMap(({ recordId, itemId = recordId }) => [recordId, itemId])),
  LAST_RESULT_ONLY,
);

export function selectPendingWriteCount(state: RootState): number {
  return state.queue.pending.filter((command) => !command.isBackground).length;
}

export function selectCurrentMember(state: RootState): Member | null {
  const accountMember = state.session.account?.member ?? null;
  const tableMember = accountMember && selectTables(state).member[accountMember.id];
  return tableMember && tableMember.version >= accountMember.version ? tableMember : accountMember;
}
