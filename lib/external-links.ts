import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import type { Position } from '../domain/core/geo';

export function openDirections({ lat, lng }: Position): Promise<unknown> {
  return openURL(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${lat},${lng}`
      : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`,
  );
}

export function openDialer(phoneNumber: string): Promise<unknown> {
  return openURL(`tel:${phoneNumber.replace(/\s/g, '')}`);
}
