import { useNavigation } from '@react-navigation/native';
import type { CalendarDate } from '@throughline/domain/dates';
import type { Milestone } from '@throughline/domain/entities';
import { formatCount, formatNumber } from '@throughline/domain/format';
import type { ReactNode } from 'react';
import { useConfirm } from '../../hooks/useConfirm';
import { useCanWrite } from '../../hooks/useEntities';
import { useCurrentDate, useWrites } from '../../hooks/useSession';
import type { ColorName } from '../../theme';
import { ENTITY_ICONS } from '../../theme/appearances';
import { describeDueDate } from '../../utils/dueDates';
import { ActionMenu, type MenuAction, PendingBadge, Row, Text } from '../Common';

function describeMilestone(
  { done, due, task_count: taskCount, done_task_count: doneTaskCount }: Milestone,
  currentDate: CalendarDate,
): { dateLabel: string; color: ColorName; taskLabel: string } {
  const { label, color } = describeDueDate({ due, status: done ? 'done' : 'todo' }, currentDate);
  return {
    dateLabel: done ? `Done · ${label}` : label,
    color,
    taskLabel:
      taskCount > 0 ? ` · ${formatNumber(doneTaskCount)} of ${formatCount(taskCount, 'task')} done` : '',
  };
}

/** Opens the Board with the milestone's tasks. */
export function MilestoneRow({ milestone, onEdit }: { milestone: Milestone; onEdit(): void }): ReactNode {
  const { id, title, done, initiative_id: initiativeId } = milestone;
  const navigation = useNavigation();
  const writes = useWrites();
  const confirmAction = useConfirm();
  const canEdit = useCanWrite('milestone', 'update', milestone);
  const { dateLabel, color, taskLabel } = describeMilestone(milestone, useCurrentDate());

  async function deleteMilestone(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete this milestone?',
      message: `“${title}” is removed. Its tasks stay on the board.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await writes.deleteRecord('milestone', id);
  }

  const actions: MenuAction[] = [
    {
      label: done ? 'Mark as not done' : 'Mark as done',
      icon: done ? ENTITY_ICONS.milestone : 'flag-checkered',
      onPress: () => writes.updateRecord('milestone', id, { done: !done }),
    },
    { label: 'Edit milestone', icon: 'pencil-outline', onPress: onEdit },
    { label: 'Delete milestone', icon: 'trash-can-outline', isDestructive: true, onPress: deleteMilestone },
  ];
  return (
    <Row
      testID="milestone"
      title={title}
      titleSize={14}
      subtitle={
        <>
          <Text size={12} color={color}>
            {dateLabel}
          </Text>
          {taskLabel}
        </>
      }
      icon={done ? 'flag-checkered' : ENTITY_ICONS.milestone}
      iconColor={done ? 'success' : color}
      badge={<PendingBadge id={id} />}
      trailing={canEdit ? null : undefined}
      trailingControl={
        canEdit && (
          <ActionMenu label={`Actions for ${title}`} color="textMuted" title={title} actions={actions} />
        )
      }
      onPress={() => navigation.navigate('Board', { initiativeId, milestoneId: id })}
    />
  );
}
