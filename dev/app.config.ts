import type { ExpoConfig } from 'expo/config';
import appJson from '../mobile/app.json';

export default {
  ...(appJson.expo as ExpoConfig),
  platforms: ['ios', 'android', 'web'],
  icon: '../mobile/src/assets/icon.png',
  // Native settings apply only to builds, which are made from mobile/.
  android: {},
  plugins: [],
  web: { favicon: '../mobile/src/assets/icon.png' },
} satisfies ExpoConfig;
