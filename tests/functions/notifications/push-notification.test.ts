import { buildNotification } from '../../../functions/src/notifications/add-notification';
import { pushNotification } from '../../../functions/src/notifications/push-notification';
import { createUser } from '../../factories/accounts';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

function createNotification(user) {
  const content = { id: 'hire', userId: user.id, type: 'hire', title: 'Hired', body: 'See you at 09:00' };
  return server.saveDocument(
    'notifications',
    buildNotification({ ...content, payload: { screen: 'shifts' }, subjectUserId: null }, server.now),
  );
}

test('pushes a notification to its recipient', async () => {
  const user = await createUser(server);

  await pushNotification({ data: await createNotification(user) }, server);

  expect(server.gateways.push.sentPushes).toEqual([
    { userId: user.id, title: 'Hired', body: 'See you at 09:00', data: { screen: 'shifts' } },
  ]);
});

test('sends no push when the recipient turned notifications off', async () => {
  const user = await createUser(server, { notificationsEnabled: false });

  await pushNotification({ data: await createNotification(user) }, server);

  expect(server.gateways.push.sentPushes).toEqual([]);
});

test('keeps the document when the send fails', async () => {
  const user = await createUser(server);
  server.gateways.push.send = () => Promise.reject(new Error('Provider unavailable'));

  await pushNotification({ data: await createNotification(user) }, server);

  expect(await server.getDocument('notifications', 'hire')).toMatchObject({ readAt: null });
});
