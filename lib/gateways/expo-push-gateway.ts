import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  getDevicePushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  setNotificationChannelAsync,
  unregisterForNotificationsAsync,
  type NotificationResponse,
} from 'expo-notifications';

import type { NotificationPayload } from '../../domain/models/notification';
import type { PushGateway } from './types';

export const expoPushGateway: PushGateway = {
  async getPermission() {
    return (await getPermissionsAsync()).status;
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

  unregister: unregisterForNotificationsAsync,

  onReceive(callback) {
    function handleResponse({ notification }: NotificationResponse) {
      clearLastNotificationResponse();
      callback(notification.request.content.data as NotificationPayload);
    }
    const launchResponse = getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
