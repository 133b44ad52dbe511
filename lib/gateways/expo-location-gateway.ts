import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

import type { LocationGateway } from './types';

export const expoLocationGateway: LocationGateway = {
  async getPosition() {
    const { granted } = await requestForegroundPermissionsAsync();
    if (!granted) return { status: 'denied' };
    // The default accuracy is about 100 m, which is half of a geofence.
    const { coords, mocked } = await getCurrentPositionAsync({ accuracy: Accuracy.High });
    if (mocked) return { status: 'unavailable' };
    return { status: 'found', position: { lat: coords.latitude, lng: coords.longitude } };
  },
};
