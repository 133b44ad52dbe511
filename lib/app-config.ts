import Constants from 'expo-constants';
import type { FirebaseOptions } from 'firebase/app';

interface AppConfig {
  firebase: FirebaseOptions;
  supportPhone: string;
  hasGoogleMapsKey: boolean;
}

/** Returns the `extra` section of app.config.js, which checks each value at build time. */
export function readAppConfig(): AppConfig {
  return Constants.expoConfig?.extra as AppConfig;
}

export function getAppVersion(): string | undefined {
  return Constants.expoConfig?.version;
}
