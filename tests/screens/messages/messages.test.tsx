import { screen, waitFor } from '@testing-library/react-native';

import { getSupportThreadId } from '../../../domain/messages/thread';
import { createChef, createRecruiter } from '../../factories/accounts';
import { createBookingThread, createMessage, getReadReceipt } from '../../factories/messages';
import { press, setUpTestApp } from '../../support/test-app';

const { server, renderApp } = setUpTestApp();

/** The bell stays mounted under an open thread, so it shows which notifications the app has received. */
function waitForBell(label) {
  return screen.findByLabelText(label, { includeHiddenElements: true });
}

test('opening a thread clears its unread count and its notification', async () => {
  const { chef, client, thread } = await createBookingThread(server);
  await createMessage(server, thread.id, client);
  await renderApp({ user: chef, path: '/chef/messages' });
  await screen.findByLabelText('1 unread');

  await press(/The Copper Larder/);

  await waitFor(async () => expect((await getReadReceipt(server, chef, thread.id)).unreadCount).toBe(0));
  await waitFor(async () =>
    expect(await server.listDocuments('notifications', { readAt: null })).toEqual([]),
  );
});

test('shows no banner for a message in the open thread', async () => {
  const { chef, client, thread } = await createBookingThread(server);
  await createMessage(server, thread.id, client);
  await renderApp({ user: chef, path: '/chef/messages' });
  await waitForBell('Notifications, 1 unread');
  const [earlier] = await server.listDocuments('notifications', { userId: chef.id });
  await press(/Chef de partie ·/);
  await waitForBell('Notifications');

  await server.saveDocument('notifications', {
    ...earlier,
    id: 'later',
    body: 'Green door',
    createdAt: server.now,
  });

  await waitForBell('Notifications, 1 unread');
  expect(screen.queryByText('Green door')).toBeNull();
});

test('lists unanswered support threads first, and leaves out those without a message', async () => {
  const recruiter = await createRecruiter(server);
  const waitingChef = await createChef(server, { fullName: 'Chef Waiting' });
  const answeredChef = await createChef(server, { fullName: 'Chef Answered' });
  await createChef(server, { fullName: 'Chef Silent' });
  await createMessage(server, getSupportThreadId(waitingChef.id), waitingChef, { sentAt: server.now - 1000 });
  await createMessage(server, getSupportThreadId(answeredChef.id), recruiter);

  await renderApp({ user: recruiter, path: '/staff/support' });

  await waitFor(() =>
    expect(screen.getAllByText(/^Chef \w+$/).map(({ props }) => props.children)).toEqual([
      'Chef Waiting',
      'Chef Answered',
    ]),
  );
});
