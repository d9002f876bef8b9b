import type { Notification } from '@throughline/domain/entities';
import { compact, uniqBy } from 'es-toolkit';
import { findRecords, insertRows } from '../../resources/repository';
import type { TenantContext } from '../../services';

export interface NotificationDraft extends Pick<
  Notification,
  'kind' | 'target_type' | 'target_id' | 'target_title'
> {
  recipientIds: readonly (string | null | undefined)[];
  details?: Notification['details'];
}

/**
 * Notifies members of one event. The actor and deactivated members are skipped, and a member named
 * in several drafts gets only the first.
 */
export async function createNotifications(
  context: TenantContext,
  drafts: readonly NotificationDraft[],
): Promise<void> {
  const actorId = context.actor?.id ?? null;
  const candidates = uniqBy(
    drafts.flatMap(({ recipientIds, ...draft }) =>
      compact(recipientIds).map((memberId) => ({ ...draft, member_id: memberId, actor_id: actorId })),
    ),
    (notification) => notification.member_id,
  ).filter((notification) => notification.member_id !== actorId);
  if (candidates.length === 0) return;

  const recipients = await findRecords(context, 'member', {
    id: candidates.map((notification) => notification.member_id),
    active: true,
  });
  const activeIds = new Set(recipients.map(({ id }) => id));
  await insertRows(
    context,
    'notification',
    candidates.filter((notification) => activeIds.has(notification.member_id)),
  );
}
