import { getLastNotificationResponse, getPermissionsAsync } from 'expo-notifications';

import { expoPushGateway } from './expo-push-gateway';

jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
}));

function listLaunchPayloads(data) {
  getLastNotificationResponse.mockReturnValue({ notification: { request: { content: { data } } } });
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

test('reports the push that started the app', () => {
  expect(listLaunchPayloads({ screen: 'job', bookingId: 'dinner' })).toEqual([
    { screen: 'job', bookingId: 'dinner' },
  ]);
});

test.each([[undefined], [{}], [{ screen: 'job' }], [{ screen: 'rota' }]])(
  'ignores a push whose data is %j',
  (data) => expect(listLaunchPayloads(data)).toEqual([]),
);
