import { PUSH_CHANNEL_ID, type PushPayload, pushPayloadSchema } from '@throughline/domain/notifications';
import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

/** `undetermined` while the system can still show its prompt; `unavailable` in a build that cannot receive push. */
export type PushPermissionStatus = 'granted' | 'denied' | 'undetermined' | 'unavailable';

export interface PushService {
  getPermissionStatus(): Promise<PushPermissionStatus>;
  requestPermission(): Promise<PushPermissionStatus>;
  openSettings(): Promise<void>;
  /** Requires the status `granted` and a connection. */
  fetchToken(): Promise<string>;
  /**
   * Shows the messages for `memberId` while the app is in the foreground, and reports each tap on one of them
   * once, including the tap that launched the app. Returns the function that unsubscribes.
   */
  subscribeToMessages(memberId: string, onTap: (payload: PushPayload) => void): () => void;
  /** Removes the delivered messages from the system's notification list. */
  dismissMessages(): Promise<void>;
}

function getProjectId(): string | undefined {
  return Constants.expoConfig?.extra?.eas?.projectId;
}

/** Requesting a token throws without a `projectId`, and in Expo Go on Android. */
function isPushAvailable(): boolean {
  return Boolean(getProjectId()) && !(Platform.OS === 'android' && isRunningInExpoGo());
}

/** Android 13 can report `denied` before the first prompt, so `canAskAgain` decides. */
function toPermissionStatus({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(PUSH_CHANNEL_ID, {
    name: 'Assignments, mentions and reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Returns null for a message that is malformed or was sent to another member. */
function parsePayload({ request }: Notifications.Notification, memberId: string): PushPayload | null {
  const { data: payload } = pushPayloadSchema.safeParse(request.content.data);
  return payload?.member_id === memberId ? payload : null;
}

export const devicePushService: PushService = {
  async getPermissionStatus() {
    return isPushAvailable() ? toPermissionStatus(await Notifications.getPermissionsAsync()) : 'unavailable';
  },

  async requestPermission() {
    // Android shows the prompt only after a channel exists.
    await createAndroidChannel();
    return (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied';
  },

  openSettings: () => Linking.openSettings(),

  async fetchToken() {
    await createAndroidChannel();
    return (await Notifications.getExpoPushTokenAsync({ projectId: getProjectId() })).data;
  },

  subscribeToMessages(memberId, onTap) {
    // The tap that launches the app can arrive both as the last response and as an event.
    let lastTappedId: string | undefined;
    function handleResponse({ notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      const payload = parsePayload(notification, memberId);
      if (!payload || payload.id === lastTappedId) return;
      lastTappedId = payload.id;
      onTap(payload);
    }

    Notifications.setNotificationHandler({
      async handleNotification(notification) {
        const isShown = parsePayload(notification, memberId) !== null;
        // Android shows no banner for a message without sound.
        return {
          shouldShowBanner: isShown,
          shouldShowList: isShown,
          shouldPlaySound: isShown,
          shouldSetBadge: false,
        };
      },
    });
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => {
      subscription.remove();
      Notifications.setNotificationHandler(null);
    };
  },

  dismissMessages: () => Notifications.dismissAllNotificationsAsync(),
};
