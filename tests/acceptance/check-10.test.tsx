import { screen, waitFor } from '@testing-library/react-native';

import { createBookingThread } from '../factories/messages';
import { press, setUpTestApp, typeText } from '../support/test-app';

const { server, renderApp } = setUpTestApp();

test('check 10: a client’s message reaches the hired chef as a push and in the thread', async () => {
  const { chef, client, thread } = await createBookingThread(server);
  await renderApp({ user: client, path: `/thread/${thread.id}` });

  await typeText('Message', 'Use the green door.');
  await press('Send');

  const listPushes = () => server.listDocuments('devPushes', { userId: chef.id });
  await waitFor(async () => expect(await listPushes()).toHaveLength(1));
  const [push] = await listPushes();
  expect(push).toEqual({
    userId: chef.id,
    title: 'The Copper Larder',
    body: 'Use the green door.',
    data: { screen: 'thread', threadId: thread.id },
  });

  const gateways = await renderApp({ user: chef, path: '/chef/learning' });
  gateways.push.openPush(push.data);

  expect(await screen.findByHintText('From The Copper Larder')).toHaveTextContent('Use the green door.');
});
