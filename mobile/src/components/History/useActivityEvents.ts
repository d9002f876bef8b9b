import {
  type ActivityEvent,
  ENTITY_NAMES,
  type EntityName,
  type Filter,
  getEntityDefinition,
} from '@throughline/domain/entities';
import { isString, uniq } from 'es-toolkit';
import { type Scope, useScope } from '../../hooks/useQueries';

const ENTITIES_WITH_HISTORY = ENTITY_NAMES.filter((name) => getEntityDefinition(name).historyTitleField);

function listChangedReferenceIds(events: readonly ActivityEvent[], targetName: EntityName): string[] {
  const ids = events.flatMap(({ entity_type: entityName, changes }) =>
    getEntityDefinition(entityName)
      .references.filter((reference) => reference.entityName === targetName)
      .flatMap(({ field }) => [changes[field]?.old, changes[field]?.new]),
  );
  return uniq(ids.filter(isString)).sort();
}

/** Loads pages of history, newest first, with the records that are needed to show names instead of ids. */
export function useActivityEvents(filter: Filter<'activity_event'>, pageSize: number): Scope<ActivityEvent> {
  // The server emits no activity events, so the events of the entities that they describe reload them.
  const refetchOn = [filter.entity_type ?? ENTITIES_WITH_HISTORY].flat();
  const scope = useScope('activity_event', filter, { pageSize, refetchOn });
  const events = scope.records;
  const { records: measurements } = useScope('measurement', {
    id: uniq(events.flatMap((event) => (event.entity_type === 'measurement' ? event.entity_id : []))),
  });
  const measuredIndicatorIds = measurements.map((measurement) => measurement.indicator_id);
  useScope('indicator', {
    id: uniq([...listChangedReferenceIds(events, 'indicator'), ...measuredIndicatorIds]),
  });
  useScope('milestone', { id: listChangedReferenceIds(events, 'milestone') });
  useScope('task', { id: listChangedReferenceIds(events, 'task') });
  return scope;
}
