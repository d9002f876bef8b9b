import { createSubscriptionService } from '../api/subscriptionService';
import type { AppAdapters } from '.';
import { DeviceDatePicker } from './DeviceDatePicker';
import { deviceFileSharing } from './fileSharing';
import { deviceFileStore } from './fileStore';
import { devicePushService } from './pushService';
import { secureTokenStorage } from './tokenStorage';

export function createDeviceAdapters(apiUrl: string): AppAdapters {
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    tokenStorage: secureTokenStorage,
    fileStore: deviceFileStore,
    fileSharing: deviceFileSharing,
    pushService: devicePushService,
    DatePicker: DeviceDatePicker,
    createSubscriptionService,
  };
}
