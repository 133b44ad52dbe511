import type { RemovePushTokenRequest } from '../../../domain/notifications/contracts';
import type { ServerContext } from '../core/context';
import { getCollection } from '../core/firestore';

export async function removePushToken(
  { userId, deviceId }: RemovePushTokenRequest,
  { db }: ServerContext,
): Promise<void> {
  await getCollection(getCollection(db, 'users').doc(userId), 'pushTokens').doc(deviceId).delete();
}
