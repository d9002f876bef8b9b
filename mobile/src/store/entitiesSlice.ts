import { createEntityAdapter, createSlice, current, type EntityState, original } from '@reduxjs/toolkit';
import {
  type AnyEntity,
  ENTITY_NAMES,
  type EntityName,
  getEntityDefinition,
} from '@throughline/domain/entities';
import { isEqual } from 'es-toolkit';
import { clearCache, receiveEvents, receiveQueryResult, restoreCache } from './actions';
import { listCascadedDeletions } from './tables';

interface EntitiesState {
  /** Only what the server confirmed. */
  tables: Record<EntityName, EntityState<AnyEntity, string>>;
  /** Keeps a late event or response from restoring a deleted record. */
  deletedIds: Record<string, true>;
}

const adapter = createEntityAdapter<AnyEntity>();

const initialState: EntitiesState = {
  tables: Object.fromEntries(
    ENTITY_NAMES.map((name) => [name, adapter.getInitialState()]),
  ) as EntitiesState['tables'],
  deletedIds: {},
};

/** An equal version is accepted, because derived fields change with the date. Equal content keeps its identity. */
function mergeRecords(state: EntitiesState, entityName: EntityName, records: readonly AnyEntity[]): void {
  const storedRecords = original(state)?.tables[entityName].entities ?? {};
  const deletedIds = current(state.deletedIds);
  const parentFields = getEntityDefinition(entityName)
    .references.filter(({ onDelete }) => onDelete === 'cascade')
    .map(({ field }) => field);
  const acceptedRecords = new Map<string, AnyEntity>();
  for (const record of records) {
    if (deletedIds[record.id] || parentFields.some((field) => deletedIds[record[field] as string])) continue;
    const latest = acceptedRecords.get(record.id) ?? storedRecords[record.id];
    if (
      !latest ||
      record.version > latest.version ||
      (record.version === latest.version && !isEqual(record, latest))
    ) {
      acceptedRecords.set(record.id, record);
    }
  }
  adapter.setMany(state.tables[entityName], [...acceptedRecords.values()]);
}

function deleteRecords(state: EntitiesState, entityName: EntityName, ids: string[]): void {
  for (const deletion of listCascadedDeletions(
    (name) => current(state.tables[name]).entities,
    entityName,
    ids,
  )) {
    adapter.removeMany(state.tables[deletion.entityName], deletion.ids);
    for (const id of deletion.ids) state.deletedIds[id] = true;
  }
}

export const entitiesSlice = createSlice({
  name: 'entities',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(clearCache, () => initialState)
      .addCase(restoreCache, (state, { payload }) => {
        for (const entityName of ENTITY_NAMES)
          mergeRecords(state, entityName, payload.records[entityName] ?? []);
      })
      .addCase(receiveQueryResult, (state, { payload: { scope } }) => {
        if (!scope) return;
        mergeRecords(state, scope.entityName, scope.records);
        adapter.removeMany(state.tables[scope.entityName], scope.removedIds);
      })
      .addCase(receiveEvents, (state, { payload: { events } }) => {
        const listPayloads = (eventName: string): AnyEntity[] =>
          events.filter(({ name }) => name === eventName).map(({ payload }) => payload as AnyEntity);
        for (const entityName of ENTITY_NAMES) {
          const changedRecords = listPayloads(`${entityName}.changed`);
          if (changedRecords.length > 0) mergeRecords(state, entityName, changedRecords);
          deleteRecords(
            state,
            entityName,
            listPayloads(`${entityName}.deleted`).map(({ id }) => id),
          );
        }
      }),
});
