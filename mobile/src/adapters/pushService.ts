import * as Notifications from 'expo-notifications';

export interface PushService {
  getPermissionStatus(): Promise<'granted' | 'denied' | 'undetermined'>;
}

export const devicePushService: PushService = {
  getPermissionStatus: async () => (await Notifications.getPermissionsAsync()).status,
};
