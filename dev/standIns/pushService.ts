import { pushPayloadSchema } from '@throughline/domain/notifications';
import type { PushPermissionStatus, PushService } from '@throughline/mobile/src/adapters/pushService';

const PERMISSION_KEY = 'dev/pushPermission';
const LAUNCH_PAYLOAD_KEY = 'dev/pushLaunchPayload';

/** A browser receives no push. Browser tests set the two keys in localStorage to simulate a phone. */
export const browserPushService: PushService = {
  getPermissionStatus: async () =>
    (localStorage.getItem(PERMISSION_KEY) as PushPermissionStatus | null) ?? 'unavailable',
  async requestPermission() {
    localStorage.setItem(PERMISSION_KEY, 'granted');
    return 'granted';
  },
  openSettings: async () => {},
  fetchToken: async () => 'ExponentPushToken[browser]',
  subscribeToMessages(memberId, onTap) {
    const { data: payload } = pushPayloadSchema.safeParse(
      JSON.parse(localStorage.getItem(LAUNCH_PAYLOAD_KEY) ?? 'null'),
    );
    localStorage.removeItem(LAUNCH_PAYLOAD_KEY);
    if (payload?.member_id === memberId) onTap(payload);
    return () => {};
  },
  dismissMessages: async () => {},
};
