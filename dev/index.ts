import { createApp } from '@throughline/mobile/App';
import type { AppAdapters } from '@throughline/mobile/src/adapters';
import { createDeviceAdapters } from '@throughline/mobile/src/adapters/deviceAdapters';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createBrowserAdapters } from './standIns/browserAdapters';

const apiPort = process.env.EXPO_PUBLIC_API_PORT ?? '3000';

function createAdapters(): AppAdapters {
  if (Platform.OS === 'web') return createBrowserAdapters(apiPort);
  // The phone reaches the server on the host from which it loaded the bundle.
  return createDeviceAdapters(`http://${Constants.expoConfig?.hostUri?.replace(/:\d+$/, '')}:${apiPort}`);
}

registerRootComponent(createApp(createAdapters()));
