import {
  addDoc,
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
} from 'firebase/firestore';

import {
  buildBookingThreadsQuery,
  buildMessagesQuery,
  buildSupportInboxQuery,
  buildUnreadReceiptsQuery,
} from '../../../lib/queries/messages';
import { saveReadReceipt } from '../../../lib/read-receipt';
import { expectDenied, setUpRules } from '../../support/test-rules';

const { saveDocuments, listAllowedActors, getDatabase } = setUpRules();

const RECEIPT_PATH = 'users/chef/threadReadReceipts/booking';

beforeEach(() =>
  saveDocuments({
    'threads/booking': { kind: 'booking', participantIds: ['chef', 'client'] },
    'threads/booking/messages/first': { senderId: 'chef', text: 'Hello' },
    'threads/support': { kind: 'support', participantIds: ['chef'] },
    'threads/closed': { kind: 'booking', participantIds: ['chef'] },
    'threads/blocked': { kind: 'booking', participantIds: ['chef', 'client'], isBlocked: true },
    'shifts/own': { chefId: 'chef', clientId: 'client' },
    'shifts/other': { chefId: 'otherChef', clientId: 'client' },
  }),
);

function sendMessage(actor, threadId, overrides = {}) {
  const message = {
    senderId: actor,
    text: 'Hello',
    shiftId: null,
    outboxId: 'entry',
    authTime: 0,
    sentAt: serverTimestamp(),
  };
  return addDoc(collection(getDatabase(actor), `threads/${threadId}/messages`), { ...message, ...overrides });
}

describe.each([
  ['booking', ['chef', 'client']],
  ['support', ['chef', 'recruiter']],
])('a %s thread', (threadId, expectedActors) => {
  test(`is readable only by ${expectedActors.join(' and ')}`, async () => {
    expect(await listAllowedActors((db) => getDoc(doc(db, 'threads', threadId)))).toEqual(expectedActors);
  });

  test(`shows its messages only to ${expectedActors.join(' and ')}`, async () => {
    expect(await listAllowedActors((db) => getDocs(buildMessagesQuery(db, threadId, 30)))).toEqual(
      expectedActors,
    );
  });

  test(`takes messages only from ${expectedActors.join(' and ')}`, async () => {
    expect(await listAllowedActors((_db, actor) => sendMessage(actor, threadId))).toEqual(expectedActors);
  });
});

describe('threads', () => {
  test('only the participant lists their booking threads', async () => {
    expect(await listAllowedActors((db) => getDocs(buildBookingThreadsQuery(db, 'chef', 30)))).toEqual([
      'chef',
    ]);
  });

  test('only staff list the support inbox', async () => {
    expect(await listAllowedActors((db) => getDocs(buildSupportInboxQuery(db, 30)))).toEqual(['recruiter']);
  });

  test('nobody changes the participants', async () => {
    const changeParticipants = (db) =>
      updateDoc(doc(db, 'threads/booking'), { participantIds: ['otherChef'] });
    expect(await listAllowedActors(changeParticipants)).toEqual([]);
  });

  test('a closed thread takes no message', () => expectDenied(sendMessage('chef', 'closed')));

  test('a blocked thread takes a message from nobody', async () => {
    expect(await listAllowedActors((_db, actor) => sendMessage(actor, 'blocked'))).toEqual([]);
  });

  test.each([
    ['booking', ['client']],
    ['support', ['chef', 'recruiter']],
  ])(
    'while the chef is suspended, a %s thread takes messages only from %j',
    async (threadId, expectedActors) => {
      await saveDocuments({
        'users/chef': { role: 'chef', suspension: { reason: 'Abuse', suspendedAt: 1 } },
      });

      expect(await listAllowedActors((_db, actor) => sendMessage(actor, threadId))).toEqual(expectedActors);
    },
  );

  test.each([
    ['29 in a row', { messageCount: 29, resetsAt: 9e12 }, ['chef', 'client']],
    ['30 in a row', { messageCount: 30, resetsAt: 9e12 }, ['client']],
    ['30 in a row in an hour that has ended', { messageCount: 30, resetsAt: 0 }, ['chef', 'client']],
  ])(
    'after the chef’s %s, a thread takes messages only from those under the limit',
    async (_description, counter, expectedActors) => {
      const sendCounter = { senderId: 'chef', ...counter };
      await saveDocuments({
        'threads/busy': { kind: 'booking', participantIds: ['chef', 'client'], sendCounter },
      });

      expect(await listAllowedActors((_db, actor) => sendMessage(actor, 'busy'))).toEqual(expectedActors);
    },
  );
});

describe('messages', () => {
  test('nobody edits one', async () => {
    const editMessage = (db) => updateDoc(doc(db, 'threads/booking/messages/first'), { text: 'Edited' });
    expect(await listAllowedActors(editMessage)).toEqual([]);
  });

  test('nobody deletes one', async () => {
    expect(await listAllowedActors((db) => deleteDoc(doc(db, 'threads/booking/messages/first')))).toEqual([]);
  });

  test.each([
    ['2,000 two-byte characters', { text: '£'.repeat(2000) }],
    ['line breaks and a joined emoji', { text: 'On my way\n👩‍🍳' }],
    ['the sender’s own shift', { shiftId: 'own' }],
  ])('accepts %s', (_description, overrides) =>
    expect(sendMessage('chef', 'booking', overrides)).resolves.toBeDefined(),
  );

  test.each([
    ['another sender’s id', { senderId: 'client' }],
    ['empty text', { text: '' }],
    ['only spaces', { text: '   ' }],
    ['a NUL', { text: 'On my\nway\u0000' }],
    ['a direction override', { text: 'Pay \u202e001' }],
    ['a message from an earlier sign-in', { authTime: 1 }],
    ['the server’s delivery mark', { isDelivered: true }],
    ['2,001 characters', { text: 'a'.repeat(2001) }],
    ['a time that the sender chose', { sentAt: Timestamp.fromMillis(0) }],
    ['another chef’s shift', { shiftId: 'other' }],
    ['an unknown field', { isPinned: true }],
  ])('refuses %s', (_description, overrides) => expectDenied(sendMessage('chef', 'booking', overrides)));
});

describe('read receipts', () => {
  const unreadReceipt = { id: 'booking', unreadCount: 2, lastReceivedAt: 200, readUntil: 0 };

  async function getUnreadCountAfterReading(readUntil) {
    const db = getDatabase('chef');
    await saveDocuments({ [RECEIPT_PATH]: unreadReceipt });
    await saveReadReceipt(db, { userId: 'chef', threadId: 'booking', readUntil });
    return (await getDoc(doc(db, RECEIPT_PATH))).get('unreadCount');
  }

  test('only the owner lists them', async () => {
    expect(await listAllowedActors((db) => getDocs(buildUnreadReceiptsQuery(db, 'chef', 10)))).toEqual([
      'chef',
    ]);
  });

  test('only the owner writes one', async () => {
    const writeReceipt = (db) => setDoc(doc(db, RECEIPT_PATH), { ...unreadReceipt, unreadCount: 0 });
    expect(await listAllowedActors(writeReceipt)).toEqual(['chef']);
  });

  test('reading the newest message clears the count', async () => {
    expect(await getUnreadCountAfterReading(200)).toBe(0);
  });

  test('a receipt that arrives after a newer message keeps the count', async () => {
    expect(await getUnreadCountAfterReading(100)).toBe(2);
  });
});
