import {
  Accuracy,
  enableNetworkProviderAsync,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { LocationGateway } from './types';

export const expoLocationGateway: LocationGateway = {
  async requestAccess() {
    const { granted } = await requestForegroundPermissionsAsync();
    // Android's dialog for turning location on. Otherwise `getCurrentPositionAsync` would show it.
    if (granted) await enableNetworkProviderAsync();
    return granted;
  },

  async getPosition() {
    // The default accuracy is about 100 m, which is half of a geofence.
    const { coords, mocked } = await getCurrentPositionAsync({ accuracy: Accuracy.High });
    const { latitude: lat, longitude: lng, accuracy: accuracyM } = coords;
    // iOS reports invalid coordinates with a negative accuracy.
    if (mocked || accuracyM === null || accuracyM < 0) return { status: 'unavailable' };
    return { status: 'found', position: { lat, lng }, accuracyM };
  },
};
