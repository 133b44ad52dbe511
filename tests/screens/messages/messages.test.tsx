import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getSupportThreadId } from '../../../domain/messages/thread';
import { createChef, createRecruiter } from '../../factories/accounts';
import { updateDocument } from '../../factories/hiring';
import { createBookingThread, createMessage, getReadReceipt } from '../../factories/messages';
import { press, setUpTestApp } from '../../support/test-app';

const { server, renderApp } = setUpTestApp({ hasTriggers: true });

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
  expect(screen.queryByText('Green door')).not.toBeOnTheScreen();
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

test('lists a conversation, and not a thread without a message', async () => {
  const { chef, client, thread } = await createBookingThread(server);
  const participantNames = { ...thread.participantNames, [client.id]: 'Marlowe House' };
  await server.saveDocument('threads', { ...thread, id: 'silent', participantNames });
  await createMessage(server, thread.id, client);

  await renderApp({ user: chef, path: '/chef/messages' });

  await screen.findByText('The Copper Larder');
  expect(screen.queryByText('Marlowe House')).not.toBeOnTheScreen();
});

test('names the venue in a client’s row', async () => {
  const { chef, client, thread } = await createBookingThread(server);
  await createMessage(server, thread.id, chef);

  await renderApp({ user: client, path: '/client/messages' });

  expect(await screen.findByText(/^The Copper Larder\sChef de partie · Tue 12 Jan$/)).toBeOnTheScreen();
});

test('says that a thread’s booking was cancelled', async () => {
  const { chef, booking, thread } = await createBookingThread(server);
  await updateDocument(server, 'bookings', booking.id, { status: 'cancelled' });

  await renderApp({ user: chef, path: `/thread/${thread.id}` });

  expect(await screen.findByText('This booking was cancelled')).toBeOnTheScreen();
});

test('tells staff that a support thread’s account has been deleted', async () => {
  await renderApp({ user: await createRecruiter(server), path: '/thread/support_deleted' });

  expect(await screen.findByText('This account has been deleted')).toBeOnTheScreen();
});

test('staff mark a support thread as done', async () => {
  const chef = await createChef(server);
  const threadId = getSupportThreadId(chef.id);
  await createMessage(server, threadId, chef);
  await renderApp({ user: await createRecruiter(server), path: `/thread/${threadId}` });

  await press('Mark done');

  await waitFor(async () =>
    expect((await server.getDocument('threads', threadId)).supportStatus).toBe('answered'),
  );
});

describe('a message that arrives while the reader is scrolled up', () => {
  let getUnreadCount;

  function scrollTo(y) {
    const size = { width: 390, height: 844 };
    const nativeEvent = { contentOffset: { x: 0, y }, contentSize: size, layoutMeasurement: size };
    fireEvent.scroll(screen.getByLabelText('Conversation'), { nativeEvent });
  }

  beforeEach(async () => {
    const { chef, client, thread } = await createBookingThread(server);
    getUnreadCount = async () => (await getReadReceipt(server, chef, thread.id))?.unreadCount;
    await createMessage(server, thread.id, client, { text: 'First' });
    await renderApp({ user: chef, path: `/thread/${thread.id}` });
    await waitFor(async () =>
      expect(await getReadReceipt(server, chef, thread.id)).toMatchObject({ readUntil: server.now }),
    );
    scrollTo(400);
    await createMessage(server, thread.id, client, { text: 'Second', sentAt: server.now + 1 });
    await screen.findByRole('button', { name: '1 new message' });
  });

  test('stays unread', async () => {
    await waitFor(async () => expect(await getUnreadCount()).toBe(1));
  });

  test('is read when the reader returns to the newest end', async () => {
    await waitFor(async () => expect(await getUnreadCount()).toBe(1));

    scrollTo(0);

    await waitFor(async () => expect(await getUnreadCount()).toBe(0));
  });
});
