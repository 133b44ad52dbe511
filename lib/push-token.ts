import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { doc } from 'firebase/firestore';

import { removePushTokenContract } from '../domain/notifications/contracts';
import { invokeCallable } from './callable-client';
import type { AppGateways } from './gateways/types';
import { getCollection } from './queries/collections';
import { writeToServer } from './server-write';

const DEVICE_ID_KEY = 'hotpass.deviceId';
/** The uid under which the server may hold this phone's token. It outlasts sign-out. */
const OWNER_ID_KEY = 'hotpass.pushTokenOwnerId';

/** A token's document is keyed by installation, so a rotated token replaces the old one. */
async function getDeviceId(): Promise<string> {
  const deviceId = (await AsyncStorage.getItem(DEVICE_ID_KEY)) ?? randomUUID();
  await AsyncStorage.setItem(DEVICE_ID_KEY, deviceId);
  return deviceId;
}

async function removePreviousToken({ functions }: AppGateways, userId: string | null): Promise<void> {
  const ownerId = await AsyncStorage.getItem(OWNER_ID_KEY);
  if (ownerId === null || ownerId === userId) return;
  await invokeCallable(functions, removePushTokenContract, {
    userId: ownerId,
    deviceId: await getDeviceId(),
  });
  await AsyncStorage.removeItem(OWNER_ID_KEY);
}

async function saveToken({ db, push, getCurrentTime }: AppGateways, userId: string): Promise<void> {
  const token = await push.register();
  if (token === null) return;
  const id = await getDeviceId();
  await AsyncStorage.setItem(OWNER_ID_KEY, userId);
  const reference = doc(getCollection(db, 'pushTokens', `users/${userId}`), id);
  await writeToServer(db, (transaction) =>
    transaction.set(reference, { id, token, updatedAt: getCurrentTime() }),
  );
}

/**
 * Returns a function that leaves this phone's token stored for `userId` alone, or for nobody when it is
 * null. Its calls run in order, so that the removal after a sign-out cannot delete the next sign-in's token.
 */
export function createPushTokenSync(gateways: AppGateways): (userId: string | null) => Promise<void> {
  let previousSync: Promise<unknown> = Promise.resolve();
  return (userId) => {
    const sync = previousSync.then(async () => {
      await removePreviousToken(gateways, userId);
      if (userId !== null) await saveToken(gateways, userId);
    });
    previousSync = Promise.allSettled([sync]);
    return sync;
  };
}
