import { blockUserContract, unblockUserContract } from '../../../domain/moderation/contracts';
import { createChef, createClient } from '../../factories/accounts';
import { createBooking, createShift } from '../../factories/bookings';
import { expectRefusal, submitApplication } from '../../factories/hiring';
import { createBookingThread } from '../../factories/messages';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();
let chef, client, venue, booking, thread;

const blockUser = (caller, { id }, bookingId) =>
  server.invokeCallable(blockUserContract, caller, { userId: id, bookingId });
const unblockUser = (caller, { id }) => server.invokeCallable(unblockUserContract, caller, { userId: id });
const isThreadBlocked = async ({ id }) => (await server.getDocument('threads', id)).isBlocked === true;

beforeEach(async () => ({ chef, client, venue, booking, thread } = await createBookingThread(server)));

describe.each([
  ['chef', () => blockUser(chef, client)],
  ['client', () => blockUser(client, chef)],
])('a block by the %s', (_role, createBlock) => {
  beforeEach(createBlock);

  test('closes their thread', async () => {
    expect(await isThreadBlocked(thread)).toBe(true);
  });

  test('refuses the chef’s application', async () => {
    await expectRefusal(
      submitApplication(server, await createBooking(server, venue), chef),
      'job_unavailable',
    );
  });

  test('notifies nobody', async () => {
    expect(await server.listDocuments('notifications')).toEqual([]);
  });
});

test('keeps a shift that the chef already holds', async () => {
  const shift = await createShift(server, booking, chef);

  await blockUser(client, chef);

  expect((await server.getDocument('shifts', shift.id)).status).toBe('scheduled');
});

test('does not close the client’s thread with another chef', async () => {
  await blockUser(client, await createChef(server));

  expect(await isThreadBlocked(thread)).toBe(false);
});

test('lists a client under the name of the booking’s venue', async () => {
  await blockUser(chef, client, booking.id);

  expect(await server.listDocuments('blocks')).toMatchObject([{ blockedName: 'The Copper Larder' }]);
});

test('lists a chef under their short name', async () => {
  await blockUser(client, chef);

  expect(await server.listDocuments('blocks')).toMatchObject([{ blockedName: 'Amara O.' }]);
});

test('stores one block when the request repeats', async () => {
  await blockUser(chef, client);

  await blockUser(chef, client);

  expect(await server.listDocuments('blocks')).toHaveLength(1);
});

test('refuses to block a user of the same role', async () => {
  await expectRefusal(blockUser(client, await createClient(server)), 'not_found');
});

describe('unblockUser', () => {
  beforeEach(() => blockUser(chef, client));

  test('reopens the thread', async () => {
    await unblockUser(chef, client);

    expect(await isThreadBlocked(thread)).toBe(false);
  });

  test('removes the client from the chef’s profile', async () => {
    await unblockUser(chef, client);

    expect((await server.getDocument('chefProfiles', chef.id)).blockedClientIds).toEqual([]);
  });

  test('keeps the pair blocked while the other party has a block', async () => {
    await blockUser(client, chef);

    await unblockUser(chef, client);

    expect((await server.getDocument('chefProfiles', chef.id)).blockedClientIds).toEqual([client.id]);
  });

  test('does not let the blocked party undo the block', async () => {
    await unblockUser(client, chef);

    expect(await isThreadBlocked(thread)).toBe(true);
  });
});
