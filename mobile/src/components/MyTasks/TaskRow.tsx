import { type CalendarDate, countDaysBetween } from '@throughline/domain/dates';
import type { Task } from '@throughline/domain/entities';
import { formatDate, joinDetails } from '@throughline/domain/format';
import { TASK_STATUS_LABELS } from '@throughline/domain/labels';
import { getDueGroup } from '@throughline/domain/taskGroups';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCanWrite, useEntity } from '../../hooks/useEntities';
import { useCurrentDate } from '../../hooks/useSession';
import { type ColorName, sizes } from '../../theme';
import { TASK_STATUS_APPEARANCES } from '../../theme/appearances';
import { describeDueDate } from '../../utils/dueDates';
import { Icon, IconButton, Inline, PendingBadge, Stack, Text, Touchable } from '../Common';

export interface TaskRowActions {
  openTask(task: Task): void;
  toggleDone(task: Task): Promise<void>;
  rescheduleTask(task: Task): void;
  logTime(task: Task): void;
}

interface TaskRowProps {
  task: Task;
  actions: TaskRowActions;
  /** What the heading above the row already says. */
  groupedBy?: 'due' | 'assignee';
  isCompleting: boolean;
}

function describeDueWithWeekday(task: Task, currentDate: CalendarDate): { label: string; color: ColorName } {
  const { due } = task;
  const showsWeekday =
    due && getDueGroup(due, currentDate) === 'this_week' && countDaysBetween(currentDate, due) > 1;
  return showsWeekday
    ? { label: formatDate(due, 'weekdayDay'), color: 'textMuted' }
    : describeDueDate(task, currentDate);
}

function TaskDetails({ task, groupedBy }: Pick<TaskRowProps, 'task' | 'groupedBy'>): ReactNode {
  const currentDate = useCurrentDate();
  const initiative = useEntity('initiative', task.initiative_id);
  const assignee = useEntity('member', task.assignee_id);
  const showsDue = task.status !== 'done' && !(groupedBy === 'due' && task.due === currentDate);
  const details = compact([
    showsDue && describeDueWithWeekday(task, currentDate),
    (task.status !== 'todo' || !showsDue) && {
      label: TASK_STATUS_LABELS[task.status],
      color: TASK_STATUS_APPEARANCES[task.status].color,
    },
  ]);
  return (
    <Text size={12} color="textMuted" numberOfLines={3}>
      {details.map(({ label, color }) => (
        <Text key={label} size={12} color={color}>{`${label} · `}</Text>
      ))}
      {joinDetails([!groupedBy && (assignee?.display_name ?? 'Unassigned'), initiative?.name])}
    </Text>
  );
}

export function TaskRow({ task, actions, groupedBy, isCompleting }: TaskRowProps): ReactNode {
  const canEdit = useCanWrite('task', 'update', task);
  const canLogTime = useCanWrite('time_entry', 'create');
  const { icon, color } = TASK_STATUS_APPEARANCES[isCompleting ? 'done' : task.status];
  const isDone = task.status === 'done';
  return (
    <Inline gap={0} testID="task-row">
      {canEdit ? (
        <IconButton
          icon={icon}
          color={color}
          label={`${isDone ? 'Reopen' : 'Complete'} ${task.title}`}
          onPress={() => actions.toggleDone(task)}
        />
      ) : (
        <Stack align="center" style={{ width: sizes.touchTarget }}>
          <Icon name={icon} color={color} size={16} />
        </Stack>
      )}
      <Touchable
        style={[styles.content, !canLogTime && { paddingRight: 12 }]}
        onPress={() => actions.openTask(task)}
      >
        <Text color={isDone ? 'textMuted' : 'text'} numberOfLines={3}>
          {task.title}
        </Text>
        <TaskDetails task={task} groupedBy={groupedBy} />
        <PendingBadge id={task.id} />
      </Touchable>
      {canEdit && !isDone && (
        <IconButton
          icon="calendar-arrow-right"
          color="textMuted"
          size={20}
          label={`Reschedule ${task.title}`}
          onPress={() => actions.rescheduleTask(task)}
        />
      )}
      {canLogTime && (
        <IconButton
          icon="clock-plus-outline"
          color="secondary"
          size={22}
          label={`Log time on ${task.title}`}
          onPress={() => actions.logTime(task)}
        />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: 2, alignItems: 'flex-start', paddingVertical: 10 },
});
