import { MILLISECONDS_PER_DAY } from '@throughline/domain/dates';
import {
  describeNotification,
  PUSH_CHANNEL_ID,
  type PushPayload,
  pushPayloadSchema,
} from '@throughline/domain/notifications';
import { truncateText } from '@throughline/domain/text';
import { compact } from 'es-toolkit';
import { Expo, type ExpoPushMessage } from 'expo-server-sdk';
import { findRecords } from '../../resources/repository';
import type { TenantContext } from '../../services';
import { findActivePushTokens } from './repository';

/** Keeps a message under the 4,096 bytes that Apple and Google accept. */
const MAX_BODY_LENGTH = 300;
const MAX_MESSAGE_AGE_MS = MILLISECONDS_PER_DAY;

export type PushMessage = ExpoPushMessage & { to: string; data: PushPayload };

/** Builds messages for the recipients' current tokens. A notification that is read or outdated gets none. */
export async function buildPushMessages(
  context: TenantContext,
  notificationIds: readonly string[],
): Promise<PushMessage[]> {
  const notifications = await findRecords(context, 'notification', { id: notificationIds, read: false });
  const tokens = await findActivePushTokens(
    context,
    notifications.map((notification) => notification.member_id),
  );
  const actors = await findRecords(context, 'member', {
    id: compact(notifications.map((notification) => notification.actor_id)),
  });
  const earliestTime = context.services.clock.now().getTime() - MAX_MESSAGE_AGE_MS;

  return notifications.flatMap((notification): PushMessage[] => {
    const token = tokens.get(notification.member_id);
    if (!Expo.isExpoPushToken(token) || Date.parse(notification.created_at) < earliestTime) return [];
    const actorName = actors.find(({ id }) => id === notification.actor_id)?.display_name;
    const { title, body } = describeNotification(notification, actorName, context.currentDate);
    return [
      {
        to: token,
        title,
        body: truncateText(body, MAX_BODY_LENGTH),
        data: pushPayloadSchema.parse(notification),
        channelId: PUSH_CHANNEL_ID,
        priority: 'high',
        sound: 'default',
      },
    ];
  });
}
