import { countBy, groupBy, round } from 'es-toolkit';
import { matchesCustomFilters } from './customValues';
import type { CalendarDate } from './dates';
import {
  type CustomField,
  type Health,
  HEALTH_LEVELS,
  type Initiative,
  type InitiativeStatus,
  type Milestone,
  type OrgUnit,
} from './entities';
import type { CustomValues } from './fields';
import { flattenUnitTree, listSubtreeIds } from './orgUnits';
import { compareText } from './text';

/** A null or absent filter matches every initiative. */
export interface PortfolioFilters {
  /** Includes the unit's descendants. */
  org_unit_id?: string | null;
  status?: InitiativeStatus | null;
  owner_id?: string | null;
  health?: Health | null;
  /** The required option of each choice field, by field id. */
  custom?: CustomValues;
}

interface UnitGroup {
  /** Null for the initiatives that have no unit. */
  unit: OrgUnit | null;
  depth: number;
  /** Those of the unit and of its descendants. */
  initiatives: Initiative[];
}

/** The health that lists and totals use. A closed initiative has none. */
export function getReportedHealth({ status, health }: Pick<Initiative, 'status' | 'health'>): Health | null {
  return status === 'closed' ? null : health;
}

/** Higher is worse. No health ranks below green. */
export function getHealthRank(health: Health | null): number {
  return health ? HEALTH_LEVELS.indexOf(health) : -1;
}

export function countByHealth(initiatives: readonly Initiative[]): Record<Health | 'closed', number> {
  const counts: Partial<Record<Health | 'closed', number>> = countBy(
    initiatives,
    (initiative) => getReportedHealth(initiative) ?? 'closed',
  );
  return { green: 0, amber: 0, red: 0, closed: 0, ...counts };
}

/** Returns the amount by which the spend exceeds the budget: 0 within it, and 0 without a budget. */
export function calculateOverspend({
  budget,
  actual_spend: spend,
}: Pick<Initiative, 'budget' | 'actual_spend'>): number {
  return budget === null || spend === null ? 0 : Math.max(0, round(spend - budget, 2));
}

export function isMilestoneLate(
  { done, due }: Pick<Milestone, 'done' | 'due'>,
  currentDate: CalendarDate,
): boolean {
  return !done && due < currentDate;
}

export function filterInitiatives(
  initiatives: readonly Initiative[],
  filters: PortfolioFilters,
  { units, customFields }: { units: readonly OrgUnit[]; customFields: readonly CustomField[] },
): Initiative[] {
  const unitIds = filters.org_unit_id && new Set<string | null>(listSubtreeIds(units, filters.org_unit_id));
  const filterFields = customFields.filter(({ entity, archived }) => entity === 'initiative' && !archived);
  return initiatives.filter(
    (initiative) =>
      (!unitIds || unitIds.has(initiative.org_unit_id)) &&
      (!filters.status || initiative.status === filters.status) &&
      (!filters.owner_id || initiative.owner_id === filters.owner_id) &&
      (!filters.health || getReportedHealth(initiative) === filters.health) &&
      matchesCustomFilters(filterFields, initiative.custom, filters.custom ?? {}),
  );
}

/** Worst health first and closed last, then by name. */
export function sortInitiatives(initiatives: readonly Initiative[]): Initiative[] {
  return [...initiatives].sort(
    (first, second) =>
      getHealthRank(getReportedHealth(second)) - getHealthRank(getReportedHealth(first)) ||
      compareText(first.name, second.name),
  );
}

/** Lists the unit tree depth first, each unit with the initiatives of its subtree, then any initiatives without a unit. */
export function groupInitiativesByUnit(
  initiatives: readonly Initiative[],
  units: readonly OrgUnit[],
): UnitGroup[] {
  const initiativesByUnitId = groupBy(initiatives, (initiative) => initiative.org_unit_id ?? '');
  const pathGroups: UnitGroup[] = [];
  const groups = flattenUnitTree(units).map(({ unit, depth }) => {
    const group = { unit, depth, initiatives: [] };
    pathGroups.splice(depth, Infinity, group);
    for (const pathGroup of pathGroups) pathGroup.initiatives.push(...(initiativesByUnitId[unit.id] ?? []));
    return group;
  });
  const unassignedInitiatives = initiativesByUnitId[''];
  return unassignedInitiatives
    ? [...groups, { unit: null, depth: 0, initiatives: unassignedInitiatives }]
    : groups;
}
