import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';
import { endSession } from './actions';
import { entitiesSlice } from './entitiesSlice';
import { preferencesSlice } from './preferencesSlice';
import { queriesSlice } from './queriesSlice';
import { queueSlice } from './queueSlice';
import { sessionSlice } from './sessionSlice';

const combinedReducer = combineSlices(
  sessionSlice,
  entitiesSlice,
  queriesSlice,
  queueSlice,
  preferencesSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;
export type AppStore = Store<RootState>;

export function createStore(): AppStore {
  return configureStore({
    reducer: (state: RootState | undefined, action) =>
      combinedReducer(endSession.match(action) ? undefined : state, action),
    // Both development checks walk every record on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
}
