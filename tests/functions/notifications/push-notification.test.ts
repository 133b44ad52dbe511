import { buildNotification } from '../../../functions/src/notifications/add-notification';
import { pushNotification } from '../../../functions/src/notifications/push-notification';
import { createUser } from '../../factories/accounts';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

function createNotification(user, overrides = {}) {
  const content = { id: 'hire', userId: user.id, type: 'hire', title: 'Hired', body: 'See you at 09:00' };
  return server.saveDocument(
    'notifications',
    buildNotification(
      { ...content, payload: { screen: 'shifts' }, subjectUserId: null, ...overrides },
      server.now,
    ),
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

test('sends one push when the trigger is replayed', async () => {
  const event = { data: await createNotification(await createUser(server)) };

  await Promise.all([pushNotification(event, server), pushNotification(event, server)]);

  expect(server.gateways.push.sentPushes).toHaveLength(1);
});

test('sends no push for a notification that has since been deleted', async () => {
  const notification = await createNotification(await createUser(server));
  await server.db.doc('notifications/hire').delete();

  await pushNotification({ data: notification }, server);

  expect(server.gateways.push.sentPushes).toEqual([]);
});

test('keeps a push of 2,000 four-byte characters under 3 KB', async () => {
  const text = '🔥'.repeat(2000);
  const notification = await createNotification(await createUser(server), { title: text, body: text });

  await pushNotification({ data: notification }, server);

  expect(Buffer.byteLength(JSON.stringify(server.gateways.push.sentPushes[0]))).toBeLessThan(3072);
});
