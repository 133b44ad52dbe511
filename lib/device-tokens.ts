/** The tokens that `verifyCode` gave this phone, newest first. They outlast sign-out, and name no account. */
import AsyncStorage from '@react-native-async-storage/async-storage';

import { MAX_DEVICE_TOKEN_COUNT } from '../domain/auth/contracts';

const STORAGE_KEY = 'hotpass.deviceTokens';

export async function listDeviceTokens(): Promise<string[]> {
  return (await AsyncStorage.getItem(STORAGE_KEY))?.split(' ') ?? [];
}

export async function saveDeviceToken(deviceToken: string): Promise<void> {
  const tokens = new Set([deviceToken, ...(await listDeviceTokens())]);
  await AsyncStorage.setItem(STORAGE_KEY, [...tokens].slice(0, MAX_DEVICE_TOKEN_COUNT).join(' '));
}
