import type { CalendarDate } from '@throughline/domain/dates';
import { formatHours } from '@throughline/domain/durations';
import type { Task } from '@throughline/domain/entities';
import { formatCount } from '@throughline/domain/format';
import { countDoneItems } from '@throughline/domain/tasks';
import { compact } from 'es-toolkit';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEntity } from '../../hooks/useEntities';
import { useCurrentDate } from '../../hooks/useSession';
import { ENTITY_ICONS } from '../../theme/appearances';
import { describeDueDate } from '../../utils/dueDates';
import { Avatar, IconLabel, Inline, PendingBadge, Text } from '../Common';

function listDetails(task: Task, currentDate: CalendarDate): ComponentProps<typeof IconLabel>[] {
  const { checklist, estimate_hours: estimateHours, comment_count: commentCount } = task;
  const dueDate = describeDueDate(task, currentDate);
  const doneItemCount = countDoneItems(checklist);
  const logged = formatHours(task.logged_hours);
  const estimate = estimateHours ? formatHours(estimateHours) : null;
  return compact([
    task.due !== null && {
      ...dueDate,
      icon: 'calendar-outline',
      accessibilityLabel: `Due: ${dueDate.label}`,
    },
    checklist.length > 0 && {
      icon: 'checkbox-marked-outline',
      label: `${doneItemCount}/${checklist.length}`,
      accessibilityLabel: `Checklist: ${doneItemCount} of ${checklist.length}`,
    },
    task.logged_hours > 0 && {
      icon: ENTITY_ICONS.time_entry,
      label: estimate ? `${logged} / ${estimate}` : logged,
      color: estimateHours && task.logged_hours > estimateHours ? 'warning' : 'textMuted',
      accessibilityLabel: estimate ? `${logged} logged of ${estimate}` : `${logged} logged`,
    },
    commentCount > 0 && {
      icon: ENTITY_ICONS.comment,
      label: String(commentCount),
      accessibilityLabel: formatCount(commentCount, 'comment'),
    },
    task.open_issue_count > 0 && {
      icon: ENTITY_ICONS.issue,
      label: formatCount(task.open_issue_count, 'issue'),
      color: 'error',
    },
  ]);
}

interface CardContentProps {
  task: Task;
  /** Keeps the top right corner free. */
  hasControl: boolean;
  /** On `surfaceElevated`, where `error` text has too little contrast. */
  isElevated?: boolean;
}

/** What a card shows, in its column and while it is dragged. */
export function CardContent({ task, hasControl, isElevated }: CardContentProps): ReactNode {
  const assignee = useEntity('member', task.assignee_id);
  const details = listDetails(task, useCurrentDate());
  return (
    <View style={styles.content}>
      <Text numberOfLines={4} style={hasControl && styles.titleBesideControl}>
        {task.title}
      </Text>
      <Inline align="flex-end" style={details.length === 0 && !assignee && styles.emptyRow}>
        <View style={styles.details}>
          {details.map((detail) => (
            <IconLabel
              key={detail.icon}
              {...detail}
              color={isElevated && detail.color === 'error' ? 'text' : detail.color}
            />
          ))}
          <PendingBadge id={task.id} />
        </View>
        {assignee && (
          <View accessible role="img" aria-label={`Assigned to ${assignee.display_name}`}>
            <Avatar name={assignee.display_name} />
          </View>
        )}
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  // A touch must start on the card itself: recycling can unmount a detail in the middle of a drag.
  content: { gap: 8, paddingLeft: 16, paddingRight: 12, paddingVertical: 12, pointerEvents: 'none' },
  titleBesideControl: { paddingRight: 28 },
  emptyRow: { marginVertical: -4 },
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignSelf: 'center',
    columnGap: 8,
    rowGap: 4,
  },
});
