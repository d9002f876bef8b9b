import type { Notification } from '@throughline/domain/entities';
import { compact, uniq, uniqBy } from 'es-toolkit';
import { sql } from 'kysely';
import { lockAggregate } from '../../resources/locks';
import { insertRows } from '../../resources/repository';
import type { MemberContext, TenantContext } from '../../services';
import { enqueuePushJobs } from '../push/jobs';
import { findActivePushTokens } from '../push/repository';
import { updateNotifications } from './repository';

interface NotificationContent extends Pick<
  Notification,
  'kind' | 'target_type' | 'target_id' | 'target_title'
> {
  details?: Notification['details'];
}

export interface NotificationDraft extends NotificationContent {
  recipientIds: readonly (string | null | undefined)[];
}

/** Stores the notifications of active members, and enqueues a push for those who have a token. */
export async function deliverNotifications(
  context: TenantContext,
  candidates: readonly (NotificationContent & { member_id: string })[],
): Promise<void> {
  if (candidates.length === 0) return;
  const tokens = await findActivePushTokens(
    context,
    uniq(candidates.map((candidate) => candidate.member_id)),
  );
  const notifications = await insertRows(
    context,
    'notification',
    candidates
      .filter((candidate) => tokens.has(candidate.member_id))
      .map((candidate) => ({ ...candidate, actor_id: context.actor?.id ?? null })),
  );
  await enqueuePushJobs(
    context,
    notifications.filter((notification) => tokens.get(notification.member_id)).map(({ id }) => id),
  );
}

/**
 * Notifies members of one event. The actor and deactivated members are skipped, and a member named
 * in several drafts gets only the first.
 */
export async function createNotifications(
  context: TenantContext,
  drafts: readonly NotificationDraft[],
): Promise<void> {
  const candidates = drafts.flatMap(({ recipientIds, ...content }) =>
    compact(recipientIds)
      .filter((memberId) => memberId !== context.actor?.id)
      .map((memberId) => ({ ...content, member_id: memberId })),
  );
  await deliverNotifications(
    context,
    uniqBy(candidates, (candidate) => candidate.member_id),
  );
}

/** `requestedAt` is when the user asked. A request queued offline leaves later notifications unread. */
export async function markAllRead(context: MemberContext, requestedAt: string | undefined): Promise<void> {
  const memberId = context.actor.id;
  const cutoff = requestedAt ? new Date(requestedAt) : 'infinity';
  lockAggregate(context, memberId);
  await updateNotifications(
    context,
    sql<boolean>`member_id = ${memberId} and not read and created_at <= ${cutoff}`,
    { read: true },
  );
}
