import { formatHours } from '@throughline/domain/durations';
import type { Changes, Task } from '@throughline/domain/entities';
import { formatShortDate } from '@throughline/domain/format';
import { isTaskOverdue } from '@throughline/domain/tasks';
import { type ReactNode, useState } from 'react';
import { useCustomFields } from '../../hooks/useCustomFields';
import { useEntity } from '../../hooks/useEntities';
import { useScope } from '../../hooks/useQueries';
import { useCurrentDate, useWrites } from '../../hooks/useSession';
import { ENTITY_ICONS } from '../../theme/appearances';
import { describeDueDate } from '../../utils/dueDates';
import { MemberAvatar, PropertyRow, RowGroup, SelectSheet } from '../Common';
import { CustomFieldRow } from '../CustomFields/CustomFieldRow';
import { AssigneeSheet } from './AssigneeSheet';
import { DueDateSheet } from './DueDateSheet';
import { EstimateSheet } from './EstimateSheet';
import { listMilestoneOptions } from './milestoneOptions';

type PropertyName = 'assignee' | 'due' | 'estimate' | 'milestone';

export function TaskProperties({ task, canEdit }: { task: Task; canEdit: boolean }): ReactNode {
  const writes = useWrites();
  const currentDate = useCurrentDate();
  const customFields = useCustomFields('task');
  const assignee = useEntity('member', task.assignee_id);
  const milestone = useEntity('milestone', task.milestone_id);
  const { records: milestones } = useScope('milestone', { initiative_id: task.initiative_id });
  const [openProperty, setOpenProperty] = useState<PropertyName | null>(null);

  const updateTask = (changes: Changes<'task'>): Promise<void> =>
    writes.updateRecord('task', task.id, changes);
  const getPressHandler = (name: PropertyName): (() => void) | undefined =>
    canEdit ? () => setOpenProperty(name) : undefined;
  const sheetProps = { subtitle: task.title, onClose: () => setOpenProperty(null) };
  const dueDate = describeDueDate(task, currentDate);
  const overdueDate =
    task.due && isTaskOverdue(task, currentDate) ? formatShortDate(task.due, currentDate) : null;
  return (
    <>
      <RowGroup>
        <PropertyRow
          icon="account-outline"
          label="Assignee"
          value={assignee?.display_name ?? 'Unassigned'}
          valueColor={assignee ? 'text' : 'textMuted'}
          valuePrefix={<MemberAvatar memberId={task.assignee_id} />}
          onPress={getPressHandler('assignee')}
        />
        <PropertyRow
          icon="calendar-outline"
          label="Due"
          value={overdueDate ? `${overdueDate} · ${dueDate.label}` : dueDate.label}
          valueColor={task.due && dueDate.color === 'textMuted' ? 'text' : dueDate.color}
          onPress={getPressHandler('due')}
        />
        <PropertyRow
          icon="timer-sand"
          label="Estimate"
          value={task.estimate_hours === null ? 'No estimate' : formatHours(task.estimate_hours)}
          valueColor={task.estimate_hours === null ? 'textMuted' : 'text'}
          onPress={getPressHandler('estimate')}
        />
        <PropertyRow
          icon={ENTITY_ICONS.milestone}
          label="Milestone"
          value={milestone?.title ?? (task.milestone_id ? 'Not loaded yet' : 'No milestone')}
          valueColor={milestone ? 'text' : 'textMuted'}
          onPress={getPressHandler('milestone')}
        />
        {customFields.map((field) => (
          <CustomFieldRow
            key={field.id}
            field={field}
            values={task.custom}
            onChange={canEdit ? (custom) => updateTask({ custom }) : undefined}
          />
        ))}
      </RowGroup>
      {openProperty === 'assignee' && (
        <AssigneeSheet
          {...sheetProps}
          value={task.assignee_id}
          onSelect={(memberId) => updateTask({ assignee_id: memberId })}
        />
      )}
      {openProperty === 'due' && (
        <DueDateSheet {...sheetProps} value={task.due} onSelect={(due) => updateTask({ due })} />
      )}
      {openProperty === 'estimate' && <EstimateSheet task={task} onClose={sheetProps.onClose} />}
      {openProperty === 'milestone' && (
        <SelectSheet
          {...sheetProps}
          title="Milestone"
          emptyLabel="No milestone"
          options={listMilestoneOptions(milestones)}
          value={task.milestone_id}
          onSelect={(milestoneId) => updateTask({ milestone_id: milestoneId })}
        />
      )}
    </>
  );
}
