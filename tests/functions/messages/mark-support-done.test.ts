import { markSupportDoneContract } from '../../../domain/messages/contracts';
import { deliverMessage } from '../../../functions/src/messages/deliver-message';
import { createChef, createRecruiter } from '../../factories/accounts';
import { expectRefusal } from '../../factories/hiring';
import { createBookingThread, createMessage, getReadReceipt } from '../../factories/messages';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();
const THREAD_ID = 'support_amara';

const markDone = (threadId = THREAD_ID) =>
  server.invokeCallable(markSupportDoneContract, { id: 'grace' }, { threadId, seenUpdatedAt: server.now });
const getSupportStatus = async () => (await server.getDocument('threads', THREAD_ID)).supportStatus;

async function sendChefMessage(sentAt) {
  await deliverMessage(
    { params: await createMessage(server, THREAD_ID, { id: 'amara' }, { sentAt }) },
    server,
  );
}

beforeEach(async () => {
  await createChef(server, { id: 'amara' });
  await createRecruiter(server, { id: 'grace' });
  await createRecruiter(server, { id: 'idris' });
  await sendChefMessage(server.now);
});

test('takes the thread out of the queue', async () => {
  await markDone();

  expect(await getSupportStatus()).toBe('answered');
});

test('clears a colleague’s unread count', async () => {
  await markDone();

  expect((await getReadReceipt(server, { id: 'idris' }, THREAD_ID)).unreadCount).toBe(0);
});

test('marks every recruiter’s notification as read', async () => {
  await markDone();

  expect(await server.listDocuments('notifications', { readAt: null })).toEqual([]);
});

test('returns the thread to the queue at the next message', async () => {
  await markDone();

  await sendChefMessage(server.now + 1);

  expect(await getSupportStatus()).toBe('unanswered');
});

test('refuses when a message arrived after the recruiter looked', async () => {
  await sendChefMessage(server.now + 1);

  await expectRefusal(markDone(), 'thread_changed');
});

test('refuses a booking thread', async () => {
  const { thread } = await createBookingThread(server);

  await expectRefusal(markDone(thread.id), 'not_found');
});
