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
  type NotificationResponse,
} from 'expo-notifications';

import { notificationPayloadSchema } from '../../domain/notifications/notification';
import type { PushGateway } from './types';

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
      // expo-notifications fills `data` from the push's `body` key. A push that names no known screen
      // only opens the app.
      const payload = notificationPayloadSchema.safeParse(notification.request.content.data);
      if (payload.success) callback(payload.data);
    }
    const launchResponse = getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
