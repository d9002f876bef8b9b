import { createAction } from '@reduxjs/toolkit';
import type { AnyEntity, EntityName } from '@throughline/domain/entities';
import type { ServerEvent } from '@throughline/domain/events';
import type { QueryState } from './queriesSlice';
import type { AccountState } from './sessionSlice';

// Actions that several slices handle, so that each takes effect in one state change.

interface CacheContent {
  account: AccountState | null;
  queries: QueryState[];
  records: Partial<Record<EntityName, AnyEntity[]>>;
}

export const restoreCache = createAction<CacheContent>('restoreCache');
export const clearCache = createAction('clearCache');
export const endSession = createAction('endSession');

/** `commandId` is the queued command that these events confirm. */
export const receiveEvents = createAction<{ events: ServerEvent[]; commandId?: string }>('receiveEvents');

export const receiveQueryResult = createAction<{
  state: QueryState;
  scope?: { entityName: EntityName; records: AnyEntity[]; removedIds: string[] };
}>('receiveQueryResult');
