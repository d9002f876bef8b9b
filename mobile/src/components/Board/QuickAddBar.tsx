import type { TaskStatus } from '@throughline/domain/entities';
import { TASK_STATUS_LABELS } from '@throughline/domain/labels';
import { isEligibleMember } from '@throughline/domain/permissions';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useEntity } from '../../hooks/useEntities';
import { useWrites } from '../../hooks/useSession';
import { usePagePadding } from '../Layout';
import { InlineEditor } from '../Task/InlineEditor';
import type { BoardFilters } from './boardFilters';

interface QuickAddBarProps {
  initiativeId: string;
  status: TaskStatus;
  /** A new task takes the filtered assignee, milestone and custom values, so that its card is visible. */
  filters: BoardFilters;
  onAdded(): void;
  onClose(): void;
}

export function QuickAddBar({
  initiativeId,
  status,
  filters,
  onAdded,
  onClose,
}: QuickAddBarProps): ReactNode {
  const writes = useWrites();
  const assignee = useEntity('member', filters.assigneeId);
  const milestone = useEntity('milestone', filters.milestoneId);

  async function createTask(title: string): Promise<void> {
    await writes.createRecord('task', {
      initiative_id: initiativeId,
      title,
      status,
      assignee_id: assignee && isEligibleMember(assignee, 'member') ? assignee.id : undefined,
      milestone_id: milestone?.id,
      custom: filters.custom,
    });
    onAdded();
  }

  return (
    <View style={{ paddingHorizontal: usePagePadding(), paddingVertical: 8 }}>
      <InlineEditor
        label="Card title"
        placeholder={`New card in ${TASK_STATUS_LABELS[status]}`}
        submitLabel="Add card"
        onSubmit={createTask}
        onClose={onClose}
      />
    </View>
  );
}
