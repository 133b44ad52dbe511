import { getSupportThreadId } from '../../../domain/messages/thread';
import { deliverMessage } from '../../../functions/src/messages/deliver-message';
import { createChef, createRecruiter } from '../../factories/accounts';
import { createBookingThread, createMessage, getReadReceipt } from '../../factories/messages';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

async function sendMessage(threadId, sender, overrides) {
  const params = await createMessage(server, threadId, sender, overrides);
  await deliverMessage({ params }, server);
  return params;
}

describe('a booking thread', () => {
  let chef, client, thread;
  beforeEach(async () => ({ chef, client, thread } = await createBookingThread(server)));

  test('shows the message as its last', async () => {
    await sendMessage(thread.id, client, { text: 'Back door,\nplease', sentAt: 1_800_000_000_000 });

    expect(await server.getDocument('threads', thread.id)).toMatchObject({
      lastMessage: { senderId: client.id, text: 'Back door, please' },
      updatedAt: 1_800_000_000_000,
      supportStatus: null,
    });
  });

  test('keeps the later message as its last when triggers run out of order', async () => {
    await sendMessage(thread.id, client, { text: 'Second', sentAt: server.now + 2 });
    await sendMessage(thread.id, client, { text: 'First', sentAt: server.now + 1 });

    expect((await server.getDocument('threads', thread.id)).lastMessage.text).toBe('Second');
  });

  test('notifies only the other participant', async () => {
    await sendMessage(thread.id, client, { text: 'Back door, please' });

    expect(await server.listDocuments('notifications')).toMatchObject([
      {
        userId: chef.id,
        type: 'message',
        title: 'The Copper Larder',
        body: 'Back door, please',
        payload: { screen: 'thread', threadId: thread.id },
        subjectUserId: client.id,
        readAt: null,
      },
    ]);
  });

  test('counts each message as unread for the recipient', async () => {
    await sendMessage(thread.id, client);
    await sendMessage(thread.id, client);

    expect((await getReadReceipt(server, chef, thread.id)).unreadCount).toBe(2);
  });

  test('makes one notification of a burst, with its latest text', async () => {
    await sendMessage(thread.id, client, { text: 'First', sentAt: server.now });
    await sendMessage(thread.id, client, { text: 'Third', sentAt: server.now + 2 });
    await sendMessage(thread.id, client, { text: 'Second', sentAt: server.now + 1 });

    expect(await server.listDocuments('notifications')).toMatchObject([{ body: 'Third' }]);
  });

  test('notifies again of a message five minutes later', async () => {
    await sendMessage(thread.id, client, { sentAt: server.now });
    await sendMessage(thread.id, client, { sentAt: server.now + 300_000 });

    expect(await server.listDocuments('notifications')).toHaveLength(2);
  });

  test('notifies again once the recipient has read the thread', async () => {
    await sendMessage(thread.id, client, { sentAt: server.now });
    await server.db.doc(`users/${chef.id}/threadReadReceipts/${thread.id}`).update({ readUntil: server.now });

    await sendMessage(thread.id, client, { sentAt: server.now + 1 });

    expect(await server.listDocuments('notifications')).toHaveLength(2);
  });

  test('counts a sender’s consecutive messages for the rules’ limit', async () => {
    await sendMessage(thread.id, client);
    await sendMessage(thread.id, client);

    expect((await server.getDocument('threads', thread.id)).sendCounter.messageCount).toBe(2);
  });

  test('counts a message once when its trigger repeats', async () => {
    const params = await sendMessage(thread.id, client);

    await deliverMessage({ params }, server);

    expect((await getReadReceipt(server, chef, thread.id)).unreadCount).toBe(1);
  });

  test('leaves nothing unread for a message that was read before its trigger ran', async () => {
    const receipt = { id: thread.id, unreadCount: 0, lastReceivedAt: 0, readUntil: server.now };
    await server.db.doc(`users/${chef.id}/threadReadReceipts/${thread.id}`).set(receipt);

    await sendMessage(thread.id, client, { sentAt: server.now });

    expect((await getReadReceipt(server, chef, thread.id)).unreadCount).toBe(0);
    expect(await server.listDocuments('notifications', { readAt: null })).toEqual([]);
  });

  test('notifies nobody once it is closed', async () => {
    await server.saveDocument('threads', { ...thread, participantIds: [chef.id] });

    await sendMessage(thread.id, client);

    expect(await server.listDocuments('notifications')).toEqual([]);
  });
});

describe('a support thread', () => {
  let chef, recruiter, threadId;
  beforeEach(async () => {
    chef = await createChef(server);
    recruiter = await createRecruiter(server, { id: 'grace' });
    threadId = getSupportThreadId(chef.id);
  });

  test('is unanswered after its user writes', async () => {
    await sendMessage(threadId, chef);

    expect((await server.getDocument('threads', threadId)).supportStatus).toBe('unanswered');
  });

  test('is answered after a recruiter replies', async () => {
    await sendMessage(threadId, chef);
    await sendMessage(threadId, recruiter, { sentAt: server.now + 1 });

    expect((await server.getDocument('threads', threadId)).supportStatus).toBe('answered');
  });

  test('notifies every recruiter of its user’s message', async () => {
    await createRecruiter(server, { id: 'idris' });

    await sendMessage(threadId, chef);

    expect(await server.listDocuments('notifications')).toMatchObject([
      { userId: 'grace', title: 'Amara Okafor' },
      { userId: 'idris', title: 'Amara Okafor' },
    ]);
  });

  test('notifies its user of a reply, in the team’s name', async () => {
    await sendMessage(threadId, recruiter);

    expect(await server.listDocuments('notifications')).toMatchObject([
      { userId: chef.id, title: 'Hotpass team' },
    ]);
  });
});
