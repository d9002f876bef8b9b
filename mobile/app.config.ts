import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds to app.json the values that differ between the companies that build the app. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const appId = process.env.APP_ID ?? 'app.throughline';
  const projectId = process.env.EXPO_PROJECT_ID;
  return {
    ...config,
    ios: { ...config.ios, bundleIdentifier: appId },
    android: { ...config.android, package: appId, googleServicesFile: process.env.GOOGLE_SERVICES_FILE },
    extra: projectId ? { eas: { projectId } } : {},
  };
}
