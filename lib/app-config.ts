import Constants from 'expo-constants';
import type { FirebaseOptions } from 'firebase/app';

import type { AppGateways } from './gateways/types';

interface AppConfig extends Pick<AppGateways, 'supportPhone' | 'legalUrls'> {
  firebase: FirebaseOptions;
  hasGoogleMapsKey: boolean;
}

/** Returns the `extra` section of app.config.js, which checks each value at build time. */
export function readAppConfig(): AppConfig {
  return Constants.expoConfig?.extra as AppConfig;
}

export function getAppVersion(): string | undefined {
  return Constants.expoConfig?.version;
}
