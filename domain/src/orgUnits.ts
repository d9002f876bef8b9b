import { groupBy } from 'es-toolkit';
import type { OrgUnit } from './entities';
import { DomainError } from './errors';
import { assertWithinLimit } from './limits';
import { compareText } from './text';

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
      .sort((first, second) => compareText(first.name, second.name))
      .flatMap((unit) => [{ unit, depth }, ...listSubtree(unit.id, depth + 1)]);
  return listSubtree(parentId ?? '', 0);
}

/** Returns `unitId` and the ids of all its descendants. */
export function listSubtreeIds(units: readonly UnitNode[], unitId: string): string[] {
  return [unitId, ...flattenUnitTree(units, unitId).map(({ unit }) => unit.id)];
}

/** Returns the ids of the ancestors of `unitId`, nearest first. */
function listAncestorIds(units: readonly UnitNode[], unitId: string): string[] {
  const parentId = units.find(({ id }) => id === unitId)?.parent_id;
  return parentId ? [parentId, ...listAncestorIds(units, parentId)] : [];
}

/** Checks the `parent_id` of a new or moved unit against the stored `units`. A unit moves with its descendants. */
export function assertValidParent(units: readonly UnitNode[], unit: Omit<UnitNode, 'name'>): void {
  if (!unit.parent_id) return;
  const ancestorIds = [unit.parent_id, ...listAncestorIds(units, unit.parent_id)];
  if (ancestorIds.includes(unit.id)) {
    throw new DomainError(
      'cycle_detected',
      `parent_id ${unit.parent_id} would make org_unit ${unit.id} its own ancestor`,
    );
  }
  const subtreeHeight = Math.max(1, ...flattenUnitTree(units, unit.id).map(({ depth }) => depth + 2));
  assertWithinLimit('org_unit_depth', ancestorIds.length + subtreeHeight);
}
