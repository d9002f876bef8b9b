import type { Milestone, Task } from '@throughline/domain/entities';
import { compact, uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTable } from '../../hooks/useEntities';
import { useCurrentMember } from '../../hooks/useSession';
import { type Option, sortOptions } from '../../utils/options';
import { Chip, FilterBar, FilterChip } from '../Common';
import { CustomFieldFilterChips } from '../CustomFields/CustomFieldFilterChips';
import { listMilestoneOptions } from '../Task/milestoneOptions';
import { type BoardFilters, UNASSIGNED } from './boardFilters';

interface BoardFilterBarProps {
  tasks: readonly Task[];
  milestones: readonly Milestone[];
  filters: BoardFilters;
  onChange(changes: Partial<BoardFilters>): void;
}

export function BoardFilterBar({ tasks, milestones, filters, onChange }: BoardFilterBarProps): ReactNode {
  const members = useTable('member');
  const currentMember = useCurrentMember();
  const assigneeIds = uniq([filters.assigneeId, ...tasks.map((task) => task.assignee_id)]);
  const assigneeOptions: Option[] = compact(assigneeIds.map((id) => members[id ?? ''])).map((member) => ({
    value: member.id,
    label: member.display_name,
    description: member.id === currentMember.id ? 'You' : undefined,
    hasAvatar: true,
  }));
  return (
    <FilterBar>
      <FilterChip
        label="Assignee"
        options={[{ value: UNASSIGNED, label: 'Unassigned' }, ...sortOptions(assigneeOptions)]}
        value={filters.assigneeId}
        onChange={(assigneeId) => onChange({ assigneeId })}
      />
      <Chip
        label="Overdue"
        role="checkbox"
        isSelected={filters.isOverdue}
        onPress={() => onChange({ isOverdue: !filters.isOverdue })}
      />
      <FilterChip
        label="Milestone"
        options={listMilestoneOptions(milestones)}
        value={filters.milestoneId}
        onChange={(milestoneId) => onChange({ milestoneId })}
      />
      <CustomFieldFilterChips
        entity="task"
        filters={filters.custom}
        onChange={(custom) => onChange({ custom })}
      />
    </FilterBar>
  );
}
