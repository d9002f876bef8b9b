import { withTimeout } from 'es-toolkit';
import { Expo, type ExpoPushMessage, type ExpoPushReceipt, type ExpoPushTicket } from 'expo-server-sdk';
import type { Config } from '../config';

const PUSH_TIMEOUT_MS = 30_000;

export interface PushSender {
  /** Sends at most 100 messages. Returns one ticket per message, in order. */
  sendMessages(messages: ExpoPushMessage[]): Promise<ExpoPushTicket[]>;
  fetchReceipts(ticketIds: string[]): Promise<Record<string, ExpoPushReceipt>>;
}

export function createExpoPushSender(config: Pick<Config, 'EXPO_ACCESS_TOKEN'>): PushSender {
  const expo = new Expo({ accessToken: config.EXPO_ACCESS_TOKEN });
  return {
    sendMessages: (messages) => withTimeout(() => expo.sendPushNotificationsAsync(messages), PUSH_TIMEOUT_MS),
    fetchReceipts: (ticketIds) =>
      withTimeout(() => expo.getPushNotificationReceiptsAsync(ticketIds), PUSH_TIMEOUT_MS),
  };
}
