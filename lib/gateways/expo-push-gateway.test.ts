import {
  dismissAllNotificationsAsync,
  getLastNotificationResponse,
  unregisterForNotificationsAsync,
  getPermissionsAsync,
} from 'expo-notifications';

import { expoPushGateway } from './expo-push-gateway';

jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

function listLaunchPayloads(data, pushPayload) {
  const request = { content: { data }, trigger: { type: 'push', payload: pushPayload } };
  getLastNotificationResponse.mockReturnValue({ notification: { request } });
  const payloads = [];
  expoPushGateway.onReceive((payload) => payloads.push(payload));
  return payloads;
}

test.each([
  ['before the first prompt on Android 13', 'undetermined', { status: 'denied', canAskAgain: true }],
  ['before the first prompt on iOS', 'undetermined', { status: 'undetermined', canAskAgain: true }],
  ['after a final refusal', 'denied', { status: 'denied', canAskAgain: false }],
  ['after consent', 'granted', { status: 'granted', granted: true, canAskAgain: true }],
])('the permission %s is %s', async (_description, expectedPermission, response) => {
  getPermissionsAsync.mockResolvedValue(response);

  expect(await expoPushGateway.getPermission()).toBe(expectedPermission);
});

const JOB = { screen: 'job', bookingId: 'dinner' };

// Each `data` is what expo-notifications 57 gives the app for that push.
test.each([
  ['APNs with the fields under `body`', JOB, { aps: {}, body: JOB }],
  ['APNs with the fields beside `aps`', null, { aps: {}, ...JOB }],
  ['FCM with the fields as JSON in `data.body`', JOB, undefined],
  ['FCM with the fields in `data`', { ...JOB, 'google.message_id': '0:1' }, undefined],
])('reads the push that started the app from %s', (_description, data, pushPayload) => {
  expect(listLaunchPayloads(data, pushPayload)).toEqual([{ screen: 'job', bookingId: 'dinner' }]);
});

test('clears received pushes even when the token cannot be invalidated', async () => {
  unregisterForNotificationsAsync.mockRejectedValue(new Error('No network'));

  await expect(expoPushGateway.unregister()).rejects.toThrow('No network');

  expect(dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

test.each([[undefined], [{}], [{ screen: 'job' }], [{ screen: 'rota' }]])(
  'ignores a push whose data is %j',
  (data) => expect(listLaunchPayloads(data)).toEqual([]),
);
