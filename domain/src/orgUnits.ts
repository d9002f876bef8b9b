import { groupBy } from 'es-toolkit';
import type { OrgUnit } from './entities';

type UnitNode = Pick<OrgUnit, 'id' | 'name' | 'parent_id'>;

/** Lists the units under `parentId` depth first, siblings by name. Direct children have depth 0. */
export function flattenUnitTree<Unit extends UnitNode>(
  units: readonly Unit[],
  parentId: string | null = null,
): { unit: Unit; depth: number }[] {
  const unitsByParent = groupBy(units, (unit) => unit.parent_id ?? '');
  const listSubtree = (id: string, depth: number): { unit: Unit; depth: number }[] =>
    (unitsByParent[id] ?? [])
      .filter((unit) => unit.id !== parentId)
      .sort((first, second) => first.name.localeCompare(second.name))
      .flatMap((unit) => [{ unit, depth }, ...listSubtree(unit.id, depth + 1)]);
  return listSubtree(parentId ?? '', 0);
}

/** Returns `unitId` and the ids of all its descendants. */
export function listSubtreeIds(units: readonly UnitNode[], unitId: string): string[] {
  return [unitId, ...flattenUnitTree(units, unitId).map(({ unit }) => unit.id)];
}
