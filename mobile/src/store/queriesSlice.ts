import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Query } from '../sync/queries';
import { clearCache, receiveQueryResult, restoreCache } from './actions';

/** The last successful load of a query. The records of a scope are in the entity tables. */
export interface QueryState {
  key: string;
  query: Query;
  loadedAt: number;
  /** The response of a report. */
  data?: unknown;
  /** Set while a paginated scope has further pages. */
  nextPage?: { cursor: string; lastCreatedAt: string; lastId: string };
}

interface QueriesState {
  results: Record<string, QueryState>;
  /** The users' text for each query whose last load failed. */
  errorMessages: Record<string, string>;
}

const initialState: QueriesState = { results: {}, errorMessages: {} };

export const queriesSlice = createSlice({
  name: 'queries',
  initialState,
  reducers: {
    failQuery(state, { payload }: PayloadAction<{ key: string; message: string }>) {
      state.errorMessages[payload.key] = payload.message;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(clearCache, () => initialState)
      .addCase(restoreCache, (state, { payload }) => {
        for (const result of payload.queries) state.results[result.key] = result;
      })
      .addCase(receiveQueryResult, (state, { payload }) => {
        state.results[payload.state.key] = payload.state;
        delete state.errorMessages[payload.state.key];
      }),
});

export const { failQuery } = queriesSlice.actions;
