import { removePushTokenContract } from '../../../domain/notifications/contracts';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();
const PHONE_ID = '11111111-1111-4111-8111-111111111111';
const TABLET_ID = '22222222-2222-4222-8222-222222222222';

test('removes only the token of the signed-out device', async () => {
  for (const id of [PHONE_ID, TABLET_ID]) await server.saveDocument('users/amara/pushTokens', { id });

  await server.invokeCallable(removePushTokenContract, null, { userId: 'amara', deviceId: PHONE_ID });

  expect(await server.listDocuments('users/amara/pushTokens')).toEqual([{ id: TABLET_ID }]);
});
