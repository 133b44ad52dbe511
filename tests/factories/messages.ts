import { randomUUID } from 'node:crypto';

import { buildMessage, buildModule } from '../../dev/builders/messages';
import { buildBookingThread } from '../../domain/messages/thread';
import { createChef, createClientWithVenue } from './accounts';
import { createBooking } from './bookings';

/** Returns the thread between Amara O. and The Copper Larder, with its participants and booking. */
export async function createBookingThread(server) {
  const [chef, { client, venue }] = await Promise.all([createChef(server), createClientWithVenue(server)]);
  const booking = await createBooking(server, venue, { status: 'filled', hiredCount: 1 });
  const thread = buildBookingThread(booking, { chefId: chef.id, chefName: 'Amara O.' }, server.now);
  return { chef, client, venue, booking, thread: await server.saveDocument('threads', thread) };
}

/** Returns the message's path parameters, as its trigger receives them. */
export async function createMessage(server, threadId, sender, { sentAt = server.now, ...overrides } = {}) {
  const messageId = randomUUID();
  await server.db
    .doc(`threads/${threadId}/messages/${messageId}`)
    .set(buildMessage(sender.id, sentAt, overrides));
  return { threadId, messageId };
}

export async function listMessages(server, threadId) {
  const { docs } = await server.db.collection(`threads/${threadId}/messages`).orderBy('sentAt').get();
  return docs.map((document) => document.data());
}

export async function getReadReceipt(server, user, threadId) {
  return (await server.db.doc(`users/${user.id}/threadReadReceipts/${threadId}`).get()).data();
}

export function createModule(server, overrides = {}) {
  return server.saveDocument('modules', buildModule(server.now, overrides));
}
