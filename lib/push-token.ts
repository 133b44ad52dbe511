import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { deleteDoc, doc, setDoc, type Firestore } from 'firebase/firestore';

import type { AppGateways } from './gateways/types';
import { getCollection } from './queries/collections';

const DEVICE_ID_KEY = 'hotpass.deviceId';

/** The document is keyed by installation, so a rotated token replaces the old one. */
async function getTokenReference(db: Firestore, userId: string) {
  const deviceId = (await AsyncStorage.getItem(DEVICE_ID_KEY)) ?? randomUUID();
  await AsyncStorage.setItem(DEVICE_ID_KEY, deviceId);
  return doc(getCollection(db, 'pushTokens', `users/${userId}`), deviceId);
}

/** Returns the stored token, or null when the device has none. */
export async function savePushToken(
  { db, push, getCurrentTime }: AppGateways,
  userId: string,
): Promise<string | null> {
  const token = await push.register();
  if (token === null) return null;
  const reference = await getTokenReference(db, userId);
  await setDoc(reference, { id: reference.id, token, updatedAt: getCurrentTime() });
  return token;
}

/** Stays pending while offline, as every Firestore write does. */
export async function deletePushToken({ db }: AppGateways, userId: string): Promise<void> {
  await deleteDoc(await getTokenReference(db, userId));
}
