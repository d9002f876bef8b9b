import type { PushService } from '@throughline/mobile/src/adapters/pushService';

export const browserPushService: PushService = { getPermissionStatus: async () => 'denied' };
