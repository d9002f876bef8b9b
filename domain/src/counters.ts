import { type AnyEntity, type EntityName, getEntityDefinition } from './entities';

interface CounterDelta {
  entityName: EntityName;
  id: string;
  amounts: Record<string, number>;
}

/**
 * Lists the counter changes that follow when `previous` becomes `current` (null for a create or a delete).
 * The server applies them in the write transaction, and the app applies them to its optimistic records.
 */
export function listCounterDeltas(
  entityName: EntityName,
  previous: AnyEntity | null,
  current: AnyEntity | null,
): CounterDelta[] {
  const definition = getEntityDefinition(entityName);
  const deltas = new Map<string, CounterDelta>();
  for (const [record, sign] of [
    [previous, -1],
    [current, 1],
  ] as const) {
    for (const { entityName: targetName, id, amounts } of record
      ? definition.listCounterContributions(record)
      : []) {
      if (!id) continue;
      const key = `${targetName}:${id}`;
      const delta = deltas.get(key) ?? { entityName: targetName, id, amounts: {} };
      for (const [field, amount] of Object.entries(amounts)) {
        delta.amounts[field] = (delta.amounts[field] ?? 0) + sign * amount;
      }
      deltas.set(key, delta);
    }
  }
  return [...deltas.values()].filter(({ amounts }) => Object.values(amounts).some((amount) => amount !== 0));
}
