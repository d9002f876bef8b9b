import type { Role } from '@throughline/domain/entities';
import { flattenUnitTree } from '@throughline/domain/orgUnits';
import { isEligibleMember } from '@throughline/domain/permissions';
import { type Option, sortOptions } from '../utils/options';
import { useEntities, useTable } from './useEntities';

/** Active members with at least `minimumRole`: `member` for an assignee, `leader` for an initiative owner. */
export function useMemberOptions(minimumRole: Role = 'viewer'): Option[] {
  const units = useTable('org_unit');
  const members = useEntities('member').filter((member) => isEligibleMember(member, minimumRole));
  return sortOptions(
    members.map((member) => ({
      value: member.id,
      label: member.display_name,
      description: units[member.org_unit_id ?? '']?.name,
      hasAvatar: true,
    })),
  );
}

export function useOrgUnitOptions(): Option[] {
  return flattenUnitTree(useEntities('org_unit')).map(({ unit, depth }) => ({
    value: unit.id,
    label: unit.name,
    depth,
  }));
}
