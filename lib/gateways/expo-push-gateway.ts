import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getDevicePushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  setNotificationChannelAsync,
  unregisterForNotificationsAsync,
  type NotificationRequest,
  type NotificationResponse,
} from 'expo-notifications';

import { notificationPayloadSchema, type NotificationPayload } from '../../domain/notifications/notification';
import type { PushGateway } from './types';

/**
 * On iOS, `content.data` holds only the APNs payload's `body` key, and `trigger.payload` holds all of it.
 * Returns null for a push that names no known screen, which only opens the app.
 */
function readPayload({ content, trigger }: NotificationRequest): NotificationPayload | null {
  const apnsPayload = trigger && 'payload' in trigger ? trigger.payload : undefined;
  return notificationPayloadSchema.safeParse(content.data ?? apnsPayload).data ?? null;
}

export const expoPushGateway: PushGateway = {
  async getPermission() {
    // Before its first prompt, Android 13 reports `status` as denied.
    const { granted, canAskAgain } = await getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },

  async register() {
    // Android 13 shows the permission prompt only once a channel exists.
    await setNotificationChannelAsync('default', {
      name: 'Jobs and shifts',
      importance: AndroidImportance.HIGH,
    });
    if (!(await requestPermissionsAsync()).granted) return null;
    try {
      return String((await getDevicePushTokenAsync()).data);
    } catch {
      // The call throws in Expo Go on Android, and in a build without a push provider's credentials.
      return null;
    }
  },

  async unregister() {
    await Promise.all([dismissAllNotificationsAsync(), unregisterForNotificationsAsync()]);
  },

  onReceive(callback) {
    function handleResponse({ notification }: NotificationResponse) {
      clearLastNotificationResponse();
      const payload = readPayload(notification.request);
      if (payload) callback(payload);
    }
    const launchResponse = getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
