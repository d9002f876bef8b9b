import { useNavigation } from '@react-navigation/native';
import type { Milestone } from '@throughline/domain/entities';
import { formatCount, formatNumber } from '@throughline/domain/format';
import type { ReactNode } from 'react';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { useCanWrite } from '../../hooks/useEntities';
import { useCurrentDate, useWrites } from '../../hooks/useSession';
import { ENTITY_ICONS } from '../../theme/appearances';
import { describeDueDate } from '../../utils/dueDates';
import { ActionMenu, type MenuAction, PendingBadge, Row, Text } from '../Common';

/** Opens the Board with the milestone's tasks. */
export function MilestoneRow({ milestone, onEdit }: { milestone: Milestone; onEdit(): void }): ReactNode {
  const { id, title, due, done, initiative_id: initiativeId, task_count: taskCount } = milestone;
  const navigation = useNavigation();
  const writes = useWrites();
  const deleteMilestone = useDeleteRecord('milestone');
  const canEdit = useCanWrite('milestone', 'update', milestone);
  const { label, color } = describeDueDate({ due, status: done ? 'done' : 'todo' }, useCurrentDate());
  const actions: MenuAction[] = [
    {
      label: done ? 'Mark as not done' : 'Mark as done',
      icon: done ? ENTITY_ICONS.milestone : 'flag-checkered',
      onPress: () => writes.updateRecord('milestone', id, { done: !done }),
    },
    { label: 'Edit milestone', icon: 'pencil-outline', onPress: onEdit },
    {
      label: 'Delete milestone',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => deleteMilestone(id, `“${title}” is removed. Its tasks stay on the board.`),
    },
  ];
  return (
    <Row
      testID="milestone"
      title={title}
      titleSize={14}
      subtitle={
        <>
          <Text size={12} color={color}>
            {done ? `Done · ${label}` : label}
          </Text>
          {taskCount > 0 &&
            ` · ${formatNumber(milestone.done_task_count)} of ${formatCount(taskCount, 'task')} done`}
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
