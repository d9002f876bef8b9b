import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { devicePushService } from '../src/adapters/pushService';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));
jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));
jest.mock('expo-notifications');

const MEMBER_ID = '00000000-0000-4000-8000-000000000001';
const OTHER_MEMBER_ID = '00000000-0000-4000-8000-000000000002';
const PAYLOAD = {
  id: '00000000-0000-4000-8000-000000000003',
  member_id: MEMBER_ID,
  target_type: 'task',
  target_id: '00000000-0000-4000-8000-000000000004',
};

const notifications = jest.mocked(Notifications);
const isAndroid = Platform.OS === 'android';

function createResponse(data) {
  return { notification: { request: { content: { data } } } } as Notifications.NotificationResponse;
}

beforeEach(() => {
  jest.clearAllMocks();
  Constants.expoConfig = { extra: { eas: { projectId: 'test-project' } } };
  jest.mocked(isRunningInExpoGo).mockReturnValue(false);
  notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  notifications.getLastNotificationResponse.mockReturnValue(null);
  notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove: jest.fn() });
});

test('push is unavailable without a projectId', async () => {
  Constants.expoConfig = { extra: {} };
  expect(await devicePushService.getPermissionStatus()).toBe('unavailable');
});

test('in Expo Go the library can be imported, and push is unavailable on Android', async () => {
  jest.mocked(isRunningInExpoGo).mockReturnValue(true);
  const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
  const library = jest.requireActual('expo-notifications');
  if (isAndroid) expect(() => library.addPushTokenListener(jest.fn())).toThrow('removed from Expo Go');
  warnSpy.mockRestore();
  expect(await devicePushService.getPermissionStatus()).toBe(isAndroid ? 'unavailable' : 'granted');
});

test.each([
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('the permission %j is %s, and reading it shows no prompt', async (permission, expectedStatus) => {
  notifications.getPermissionsAsync.mockResolvedValue(permission);
  expect(await devicePushService.getPermissionStatus()).toBe(expectedStatus);
  expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('the Android channel exists before the prompt, and the token is requested for the project', async () => {
  notifications.requestPermissionsAsync.mockImplementation(async () => {
    const channelIds = notifications.setNotificationChannelAsync.mock.calls.map(([channelId]) => channelId);
    expect(channelIds).toEqual(isAndroid ? ['default'] : []);
    return { granted: true };
  });
  notifications.getExpoPushTokenAsync.mockResolvedValue({ data: 'ExponentPushToken[device]' });
  expect(await devicePushService.requestPermission()).toBe('granted');
  expect(await devicePushService.fetchToken()).toBe('ExponentPushToken[device]');
  expect(notifications.getExpoPushTokenAsync).toHaveBeenCalledWith({ projectId: 'test-project' });
});

test('each tap is reported once, from a cold start too, and only to its recipient', () => {
  notifications.getLastNotificationResponse.mockReturnValue(createResponse(PAYLOAD));
  const onTap = jest.fn();
  devicePushService.subscribeToMessages(MEMBER_ID, onTap);
  expect(onTap.mock.calls).toEqual([[PAYLOAD]]);
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();

  const [emitResponse] = notifications.addNotificationResponseReceivedListener.mock.lastCall;
  const laterPayload = { ...PAYLOAD, id: '00000000-0000-4000-8000-000000000005' };
  for (const data of [PAYLOAD, { ...laterPayload, member_id: OTHER_MEMBER_ID }, undefined, laterPayload])
    emitResponse(createResponse(data));
  expect(onTap.mock.calls).toEqual([[PAYLOAD], [laterPayload]]);
});

test('in the foreground only the signed-in member’s messages are shown', async () => {
  const unsubscribeFromMessages = devicePushService.subscribeToMessages(MEMBER_ID, jest.fn());
  const [{ handleNotification }] = notifications.setNotificationHandler.mock.lastCall;
  const isShown = async (data) =>
    (await handleNotification(createResponse(data).notification)).shouldShowBanner;
  expect(await isShown(PAYLOAD)).toBe(true);
  expect(await isShown({ ...PAYLOAD, member_id: OTHER_MEMBER_ID })).toBe(false);
  unsubscribeFromMessages();
  expect(notifications.setNotificationHandler).toHaveBeenLastCalledWith(null);
});
