import {
  Accuracy,
  enableNetworkProviderAsync,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
} from 'expo-location';

import { MINUTE_MS } from '../../domain/core/durations';
import type { LocationGateway, LocationResult } from './types';

const MAX_LAST_KNOWN_AGE_MS = 2 * MINUTE_MS;

function buildLocationResult(location: LocationObject | null): LocationResult {
  if (location === null || location.mocked) return { status: 'unavailable' };
  const { latitude: lat, longitude: lng, accuracy: accuracyM } = location.coords;
  // iOS reports invalid coordinates with a negative accuracy.
  if (accuracyM === null || accuracyM < 0) return { status: 'unavailable' };
  return { status: 'found', position: { lat, lng }, accuracyM };
}

export const expoLocationGateway: LocationGateway = {
  async requestAccess() {
    const { granted } = await requestForegroundPermissionsAsync();
    // This shows Android's network location dialog, and rejects if the user declines. GPS can still work.
    if (granted) await Promise.allSettled([enableNetworkProviderAsync()]);
    return granted;
  },

  async getPosition() {
    // The default accuracy is about 100 m, which is half of a geofence.
    return buildLocationResult(
      await getCurrentPositionAsync({ accuracy: Accuracy.High, mayShowUserSettingsDialog: false }),
    );
  },

  async getLastKnownPosition() {
    return buildLocationResult(await getLastKnownPositionAsync({ maxAge: MAX_LAST_KNOWN_AGE_MS }));
  },
};
