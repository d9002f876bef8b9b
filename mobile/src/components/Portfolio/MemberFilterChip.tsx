import { compact, uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTable } from '../../hooks/useEntities';
import { sortOptions } from '../../utils/options';
import { FilterChip } from '../Common';

interface MemberFilterChipProps {
  label: string;
  /** The members that the listed records name, deactivated ones included. */
  memberIds: readonly (string | null)[];
  value: string | null | undefined;
  onChange(memberId: string | null): void;
}

export function MemberFilterChip({ memberIds, ...chipProps }: MemberFilterChipProps): ReactNode {
  const membersById = useTable('member');
  const members = compact(uniq([...memberIds, chipProps.value]).map((id) => membersById[id ?? '']));
  const options = members.map((member) => ({
    value: member.id,
    label: member.display_name,
    hasAvatar: true,
  }));
  return <FilterChip {...chipProps} options={sortOptions(options)} />;
}
