import { z } from 'zod';
import { type CalendarDate, countDaysBetween } from './dates';
import { type IssueStatus, type Notification, NOTIFICATION_TARGET_TYPES } from './entities';
import { idSchema } from './fields';
import { truncateText } from './text';

/** Keeps the action visible after a long name. */
const MAX_ACTOR_NAME_LENGTH = 32;

/** The Android channel that the app creates and push messages name. It matches `defaultChannel` in app.json. */
export const PUSH_CHANNEL_ID = 'default';

/** The `data` of a push message: the fields of its notification that the app needs to open the target. */
export const pushPayloadSchema = z.object({
  id: idSchema,
  member_id: idSchema,
  target_type: z.enum(NOTIFICATION_TARGET_TYPES),
  target_id: idSchema,
});
export type PushPayload = z.infer<typeof pushPayloadSchema>;

type NotificationContent = Pick<Notification, 'kind' | 'target_type' | 'target_title' | 'details'>;

const ISSUE_STATUS_ACTIONS: Record<IssueStatus, string> = {
  open: 'reopened',
  in_progress: 'started work on',
  resolved: 'resolved',
  closed: 'closed',
};

/** "a task", "an issue", "3 tasks". */
function formatQuantity(noun: string, count = 1): string {
  if (count !== 1) return `${count} ${noun}s`;
  return `${/^[aeiou]/.test(noun) ? 'an' : 'a'} ${noun}`;
}

function describeAssignment({ target_type: targetType, details }: NotificationContent): string {
  const quantities = ['task', 'issue', 'initiative'].flatMap((noun) => {
    const count = Number(details[`${noun}_count`]);
    return count > 0 ? [formatQuantity(noun, count)] : [];
  });
  const action =
    targetType === 'initiative' && !details.task_count ? 'made you the owner of' : 'assigned you';
  return `${action} ${quantities.join(', ').replace(/, (?=[^,]*$)/, ' and ') || formatQuantity(targetType)}`;
}

function describeIssueChange({ change, status, severity }: Notification['details']): string {
  if (change === 'raised')
    return severity === 'critical' ? 'raised a critical issue' : `raised a ${severity}-severity issue`;
  if (change === 'severity') return `changed the severity of an issue to ${severity}`;
  return `${ISSUE_STATUS_ACTIONS[status as IssueStatus]} an issue`;
}

function describeDeadline(dayCount: number): string {
  if (dayCount < -1) return `was due ${-dayCount} days ago`;
  if (dayCount === -1) return 'was due yesterday';
  if (dayCount === 0) return 'is due today';
  return dayCount === 1 ? 'is due tomorrow' : `is due in ${dayCount} days`;
}

function describeAction(notification: NotificationContent, currentDate: CalendarDate): string {
  const { kind, target_type: targetType, details } = notification;
  switch (kind) {
    case 'assigned':
      return describeAssignment(notification);
    case 'mentioned':
      return `mentioned you ${targetType === 'post' ? 'in' : 'on'} ${formatQuantity(targetType)}`;
    case 'comment':
      return `commented on your ${targetType}`;
    case 'issue_changed':
      return describeIssueChange(details);
    case 'due_soon':
      return describeDeadline(countDaysBetween(currentDate, String(details.due)));
  }
}

/** The text of a notification, in the list and in a push message: `title` says who did what, `body` to which record. */
export function describeNotification(
  notification: NotificationContent,
  actorName: string | undefined,
  currentDate: CalendarDate,
): { title: string; body: string } {
  const { kind, target_type: targetType, target_title: targetTitle, details } = notification;
  const subject =
    kind === 'due_soon' ? 'Your task' : truncateText(actorName ?? 'Someone', MAX_ACTOR_NAME_LENGTH);
  const title = `${subject} ${describeAction(notification, currentDate)}`;
  if (!details.excerpt) return { title, body: targetTitle };
  const quotation = `“${String(details.excerpt).replace(/\s+/g, ' ')}”`;
  // The title of a post is the start of its own text.
  return { title, body: targetType === 'post' ? quotation : `${targetTitle}\n${quotation}` };
}
